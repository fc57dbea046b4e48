import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MapCard } from '@/components/map/MapCard';
import { Column } from '@/components/ui';
import type { MapMarker } from '@/context/mapTypes';
import { getOutlineRings } from '@/domain/forests/outline';
import type { Coordinates } from '@/domain/geo/coordinates';
import {
  computeResultsRadiusKm,
  findNearestResult,
  pickBadgeResults,
} from '@/domain/planning/resultsMap';
import { useForestLabel } from '@/hooks/search/useForestLabel';
import type { ForestResult } from '@/hooks/search/useRankedForests';
import { useBandAppearance } from '@/hooks/useBandAppearance';
import { useTheme } from '@/hooks/useTheme';

import { ForestRow } from './ForestRow';
import { MapLegend } from './MapLegend';

interface ResultsMapProps {
  origin: Coordinates;
  results: ForestResult[];
  distantResults: ForestResult[];
  onOpenForest: (forestId: string) => void;
}

export function ResultsMap({ origin, results, distantResults, onOpenForest }: ResultsMapProps) {
  const { t } = useTranslation('search');
  const { colors } = useTheme();
  const { getForestLabel } = useForestLabel();
  const getAppearance = useBandAppearance();
  const [selectedId, setSelectedId] = useState<string>();

  const allResults = useMemo(() => [...results, ...distantResults], [results, distantResults]);
  const selectedResult = allResults.find(({ forest }) => forest.id === selectedId) ?? results[0];
  const radiusKm = computeResultsRadiusKm(allResults);

  const polygons = useMemo(
    () =>
      allResults.map(({ forest, score }) => ({
        id: forest.id,
        rings: getOutlineRings(forest.outline),
        color: getAppearance(score?.band).color,
      })),
    [allResults, getAppearance],
  );
  const badges = [...pickBadgeResults(results, radiusKm), ...distantResults].map(
    ({ forest, score }): MapMarker => {
      const { label, color, textColor } = getAppearance(score?.band);
      const text = String(score?.total ?? '–');
      const accessibilityLabel = `${getForestLabel(forest, origin)}, ${text}, ${label}`;
      return {
        id: forest.id,
        kind: 'badge',
        coordinates: forest.centroid,
        color,
        text,
        textColor,
        accessibilityLabel,
      };
    },
  );
  const originMarker: MapMarker = {
    id: 'origin',
    kind: 'origin',
    coordinates: origin,
    color: colors.primary,
    accessibilityLabel: t('results.origin'),
  };

  return (
    <Column gap="sm" style={styles.container}>
      <MapCard
        accessibilityLabel={t('results.mapLabel')}
        region={{ center: origin, radiusKm }}
        polygons={polygons}
        selectedPolygonId={selectedResult.forest.id}
        markers={[originMarker, ...badges]}
        onPolygonPress={setSelectedId}
        onMarkerPress={setSelectedId}
        // At this scale most forests are smaller than a fingertip.
        onMapPress={(point) => setSelectedId(findNearestResult(allResults, point).forest.id)}
      />
      <MapLegend hasUnscoredForests={allResults.some(({ score }) => score === null)} />
      <ForestRow result={selectedResult} origin={origin} onPress={onOpenForest} />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
