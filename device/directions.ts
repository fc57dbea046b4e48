import { openBrowserAsync } from 'expo-web-browser';

import type { Coordinates } from '@/domain/geo/coordinates';

/** Opens Google Maps' universal link. iOS can show Google's page before the Maps app opens. */
export async function openDirections({ lat, lon }: Coordinates): Promise<void> {
  const destination = encodeURIComponent(`${lat},${lon}`);
  await openBrowserAsync(`https://www.google.com/maps/dir/?api=1&destination=${destination}`);
}
