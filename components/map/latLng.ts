import type { LatLng } from 'react-native-maps';

import type { Coordinates } from '@/domain/geo/coordinates';

export function convertToLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}
