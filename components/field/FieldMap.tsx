import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Icon, Row, type IconName } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import {
  computeVisibleArea,
  containsPixel,
  createViewport,
  MIN_VIEW_RADIUS_KM,
  projectToPixel,
  type Size,
} from '@/domain/field/viewport';
import { useForestLabel } from '@/hooks/search/useForestLabel';
import { useTheme } from '@/hooks/useTheme';

import { FieldDrawing, type FieldLayers } from './FieldDrawing';
import { NorthArrow, ScaleBar, ZoomButtons } from './MapOverlays';

/** A map that needs no tiles. It takes the page's remaining height. */
export function FieldMap(layers: FieldLayers) {
  const { rings, finds, car, fix } = layers;
  const { t } = useTranslation('field');
  const { colors } = useTheme();
  const { formatOffset } = useForestLabel();
  const [size, setSize] = useState<Size | null>(null);
  const [zoomLevel, setZoomLevel] = useState(0);

  const position = fix?.coordinates ?? null;
  const area = computeVisibleArea({ outerRing: rings[0] ?? [], position, car }, zoomLevel);
  if (!area) return null;
  // A screen that is covered by another can be laid out with a size of zero.
  const viewport = size && size.width > 0 ? createViewport(area, size) : null;
  const isOffMap =
    viewport && position && !containsPixel(viewport, projectToPixel(position, viewport));

  return (
    <Card style={styles.card}>
      <View
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        style={[styles.canvas, { backgroundColor: colors.mapGround }]}
      >
        {viewport && <FieldDrawing viewport={viewport} {...layers} />}
        {viewport && <ScaleBar metersPerPixel={viewport.metersPerPixel} />}
        <NorthArrow />
        <ZoomButtons
          zoomLevel={zoomLevel}
          canZoomIn={area.radiusKm > MIN_VIEW_RADIUS_KM}
          onChange={setZoomLevel}
        />
      </View>
      <Row wrap gap="lg" style={styles.legend}>
        {position && <LegendItem icon="ellipse" color={colors.primary} label={t('map.you')} />}
        {car && <LegendItem icon="car" color={colors.heading} label={t('map.car')} />}
        <LegendItem
          icon="mushroom"
          color={colors.accent}
          label={t('map.finds', { count: finds.length })}
        />
        {isOffMap && (
          <AppText variant="label">
            {t('map.offMap', { offset: formatOffset(area.center, position) })}
          </AppText>
        )}
      </Row>
    </Card>
  );
}

function LegendItem({ icon, color, label }: { icon: IconName; color: string; label: string }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={16} color={color} />
      <AppText variant="caption">{label}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: spacing.xs },
  canvas: { flexGrow: 1, minHeight: 320, borderRadius: radii.row, overflow: 'hidden' },
  legend: { padding: spacing.sm, rowGap: spacing.xs },
});
