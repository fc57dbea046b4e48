import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText, Icon } from '@/components/ui';
import { radii } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const SIZE = 76;
const ARROW_PATH = 'M0 -21L14 16L0 9L-14 16Z';
const TICK_ANGLES = [45, 90, 135, 180, 225, 270, 315];

interface BearingDialProps {
  /** Null shows a car instead of an arrow. */
  bearingDegrees: number | null;
  /** Turns the dial so that the arrow points at the target itself. Null keeps north at the top. */
  headingDegrees: number | null;
}

export function BearingDial({ bearingDegrees, headingDegrees }: BearingDialProps) {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const dialStyle = [styles.dial, { backgroundColor: colors.tone.info.background }];
  if (bearingDegrees === null) {
    return (
      <View style={dialStyle}>
        <Icon name="car" size={36} color={colors.primary} />
      </View>
    );
  }
  return (
    <View
      aria-hidden
      style={[dialStyle, { transform: [{ rotate: `${-(headingDegrees ?? 0)}deg` }] }]}
    >
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        {TICK_ANGLES.map((angle) => (
          <Circle
            key={angle}
            cy={-31}
            r={1.5}
            fill={colors.border}
            transform={`rotate(${angle})`}
          />
        ))}
        <Path
          d={ARROW_PATH}
          fill={colors.primary}
          transform={`rotate(${Math.round(bearingDegrees)})`}
        />
      </Svg>
      <AppText
        variant="caption"
        color={colors.heading}
        allowFontScaling={false}
        style={styles.north}
      >
        {t('compass.N')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  north: { position: 'absolute', top: 0, fontWeight: '900' },
});
