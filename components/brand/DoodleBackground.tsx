import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, Path, Pattern, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

import { DOODLE_TILE_SIZE, DOODLES } from './doodles';

/** Fills its parent. Render it as the first child so that it stays behind the content. */
export function DoodleBackground() {
  const { colors } = useTheme();
  const patternId = useId();
  return (
    <View style={[StyleSheet.absoluteFill, styles.background]} aria-hidden>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={DOODLE_TILE_SIZE}
            height={DOODLE_TILE_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <G
              fill="none"
              stroke={colors.heading}
              strokeWidth={1.8}
              strokeLinecap="round"
              strokeLinejoin="round"
            >
              {DOODLES.map(({ path, transform }) => (
                <Path key={transform} d={path} transform={transform} />
              ))}
            </G>
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { opacity: 0.08, pointerEvents: 'none' },
});
