import { openBrowserAsync } from 'expo-web-browser';

import type { Coordinates } from '@/domain/geo/coordinates';

/** Opens Google Maps' universal link, which the system hands to the Maps app when it is installed. */
export async function openDirections({ lat, lon }: Coordinates): Promise<void> {
  const destination = encodeURIComponent(`${lat},${lon}`);
  await openBrowserAsync(`https://www.google.com/maps/dir/?api=1&destination=${destination}`);
}
