import { useTranslation } from 'react-i18next';

import type { ForestArea } from '@/domain/forests/types';
import {
  computeBearingDegrees,
  computeDistanceKm,
  getCompassPoint,
  type Coordinates,
} from '@/domain/geo/coordinates';
import { useFormatter } from '@/hooks/useFormatter';

export function useForestLabel() {
  const { t } = useTranslation(['search', 'common']);
  const { formatDistance } = useFormatter();

  /** For example "4 km NE". */
  function formatOffset(origin: Coordinates, target: Coordinates): string {
    const direction = t(`common:compass.${getCompassPoint(computeBearingDegrees(origin, target))}`);
    return `${formatDistance(computeDistanceKm(origin, target))}\u00A0${direction}`;
  }

  /** The forest's name. Most have none, and are labelled by type and offset from `origin`. */
  function getForestLabel(
    forest: Pick<ForestArea, 'name' | 'forestType' | 'centroid'>,
    origin: Coordinates | null,
  ): string {
    if (forest.name) return forest.name;
    const typeLabel = t(`unnamed.${forest.forestType ?? 'unmapped'}`);
    return origin ? `${typeLabel}, ${formatOffset(origin, forest.centroid)}` : typeLabel;
  }

  return { formatOffset, getForestLabel };
}
