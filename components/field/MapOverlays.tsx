import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Column, Divider, Icon, IconButton } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { chooseScaleMeters } from '@/domain/field/scaleBar';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';

const MAX_SCALE_WIDTH = 110;

export function NorthArrow() {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  return (
    <Column aria-hidden style={styles.north}>
      <Icon name="navigation" size={20} />
      <AppText variant="label" color={colors.heading}>
        {t('compass.N')}
      </AppText>
    </Column>
  );
}

export function ScaleBar({ metersPerPixel }: { metersPerPixel: number }) {
  const { colors } = useTheme();
  const { units, formatDistance } = useFormatter();
  const meters = chooseScaleMeters(MAX_SCALE_WIDTH * metersPerPixel, units);
  return (
    <Column testID="scale-bar" style={[styles.scale, { backgroundColor: colors.card }]}>
      <AppText variant="label" color={colors.heading}>
        {formatDistance(meters / 1000)}
      </AppText>
      <View
        style={[styles.scaleLine, { width: meters / metersPerPixel, borderColor: colors.heading }]}
      />
    </Column>
  );
}

interface ZoomButtonsProps {
  zoomLevel: number;
  canZoomIn: boolean;
  onChange: (zoomLevel: number) => void;
}

export function ZoomButtons({ zoomLevel, canZoomIn, onChange }: ZoomButtonsProps) {
  const { t } = useTranslation('field');
  const { colors, cardShadow } = useTheme();
  return (
    <Column style={[styles.zoom, { backgroundColor: colors.card, boxShadow: cardShadow }]}>
      <IconButton
        icon="add"
        label={t('map.zoomIn')}
        disabled={!canZoomIn}
        onPress={() => onChange(zoomLevel + 1)}
      />
      <Divider />
      <IconButton
        icon="remove"
        label={t('map.zoomOut')}
        disabled={zoomLevel === 0}
        onPress={() => onChange(zoomLevel - 1)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  north: { position: 'absolute', top: spacing.sm, left: spacing.md, alignItems: 'center' },
  scale: {
    position: 'absolute',
    bottom: spacing.sm,
    left: spacing.sm,
    padding: spacing.sm,
    paddingTop: spacing.xs,
    borderRadius: radii.button,
  },
  scaleLine: { height: 7, borderWidth: 2, borderTopWidth: 0 },
  zoom: { position: 'absolute', right: spacing.sm, bottom: spacing.sm, borderRadius: radii.button },
});
