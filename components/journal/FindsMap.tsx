import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MapCard } from '@/components/map/MapCard';
import type { MapMarker } from '@/context/mapTypes';
import { clusterFinds, type LocatedEntry } from '@/domain/journalView/clusterFinds';
import { useTheme } from '@/hooks/useTheme';

interface FindsMapProps {
  /** Must not be empty. */
  entries: LocatedEntry[];
  onClusterPress: (entries: LocatedEntry[]) => void;
}

export function FindsMap({ entries, onClusterPress }: FindsMapProps) {
  const { t } = useTranslation('journal');
  const { colors } = useTheme();
  const { region, clusters } = useMemo(() => clusterFinds(entries), [entries]);

  const markers = clusters.map((cluster): MapMarker => {
    const [{ id, lat, lon, speciesText }] = cluster;
    const isSingleFind = cluster.length === 1;
    return {
      id,
      kind: 'badge',
      coordinates: { lat, lon },
      color: colors.primary,
      text: String(cluster.length),
      textColor: colors.onPrimary,
      accessibilityLabel: isSingleFind
        ? speciesText || t('unidentified')
        : t('findCount', { count: cluster.length }),
    };
  });

  function selectMarker(markerId: string): void {
    const cluster = clusters.find(([firstEntry]) => firstEntry.id === markerId);
    if (cluster) onClusterPress(cluster);
  }

  return (
    <MapCard
      region={region}
      markers={markers}
      accessibilityLabel={t('map.label')}
      onMarkerPress={selectMarker}
    />
  );
}
