import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { radii } from '@/constants/theme';
import { getOutlineRings } from '@/domain/forests/outline';
import type { EncodedOutline } from '@/domain/forests/types';
import { computeEnclosingCircle } from '@/domain/geo/bounds';
import { buildRingsPath } from '@/domain/geo/projection';
import { useTheme } from '@/hooks/useTheme';

const HEIGHT = 140;
const MARGIN_FACTOR = 1.1;
const MIN_RADIUS_KM = 0.05;
const STROKE_WIDTH = 2;

export function ForestOutline({ outline, color }: { outline: EncodedOutline; color: string }) {
  const { t } = useTranslation('search');
  const { colors } = useTheme();
  const rings = getOutlineRings(outline);
  const { center, radiusKm } = computeEnclosingCircle(rings[0], MIN_RADIUS_KM);
  const sizeMeters = 2 * radiusKm * 1000 * MARGIN_FACTOR;
  return (
    <View
      accessible
      role="img"
      aria-label={t('forest.outline')}
      style={[styles.frame, { backgroundColor: colors.mapGround }]}
    >
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`${-sizeMeters / 2} ${-sizeMeters / 2} ${sizeMeters} ${sizeMeters}`}
      >
        <Path
          d={buildRingsPath(rings, center)}
          fill={color}
          fillOpacity={0.45}
          fillRule="evenodd"
          stroke={color}
          strokeWidth={(STROKE_WIDTH * sizeMeters) / HEIGHT}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.row },
});
