import type { Coordinates } from '@/domain/geo/coordinates';

import type { EntryFields } from './types';

export function getEntryLocation({
  lat,
  lon,
}: Pick<EntryFields, 'lat' | 'lon'>): Coordinates | null {
  return lat === null || lon === null ? null : { lat, lon };
}
