import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText, Column, Icon, Row, type IconName } from '@/components/ui';
import { radii, spacing, type Tone } from '@/constants/theme';
import type { RangeCheck } from '@/domain/scoring/dayChecks';
import { useTheme } from '@/hooks/useTheme';

/** Three tiles fit a 320-point screen; at a larger font scale they wrap. */
const MIN_TILE_WIDTH = 80;

const STATUS_APPEARANCES: Record<RangeCheck['status'], { tone: Tone; icon: IconName }> = {
  within: { tone: 'success', icon: 'checkmark-circle' },
  below: { tone: 'warning', icon: 'arrow-down-circle-outline' },
  above: { tone: 'warning', icon: 'arrow-up-circle-outline' },
  unknown: { tone: 'neutral', icon: 'help-circle-outline' },
};

interface RangeCheckTileProps {
  label: string;
  valueText: string;
  status: RangeCheck['status'];
  statusText: string;
}

export function RangeCheckTile({ label, valueText, status, statusText }: RangeCheckTileProps) {
  const { fontScale } = useWindowDimensions();
  const { tone, icon } = STATUS_APPEARANCES[status];
  const { background, foreground } = useTheme().colors.tone[tone];
  return (
    <Column
      style={[styles.tile, { backgroundColor: background, flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <AppText variant="caption" centered>
        {label}
      </AppText>
      <AppText variant="label" centered>
        {valueText}
      </AppText>
      <Row style={styles.status}>
        <Icon name={icon} size={14} color={foreground} />
        <AppText variant="caption" color={foreground}>
          {statusText}
        </AppText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    paddingVertical: spacing.sm,
    paddingHorizontal: 2,
    borderRadius: radii.button,
  },
  status: { justifyContent: 'center', gap: 2 },
});
