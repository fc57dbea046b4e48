import type { Coordinates } from '@/domain/geo/coordinates';
import { useKnownForests } from '@/hooks/search/useKnownForests';
import { useFormatter } from '@/hooks/useFormatter';

/** The name of the forest whose centroid is `location`, otherwise the coordinates. */
export function useLocationLabel(location: Coordinates): string {
  const { formatCoordinates } = useFormatter();
  const forest = useKnownForests().find(
    ({ centroid }) => centroid.lat === location.lat && centroid.lon === location.lon,
  );
  return forest?.name ?? formatCoordinates(location);
}
