import Svg, { G, Path } from 'react-native-svg';

import {
  LOGO_AMBER_PATH,
  LOGO_INK_PATH,
  LOGO_STROKE_WIDTH,
  LOGO_VIEW_BOX_SIZE,
} from '@/content/brand/logoPaths';
import { useTheme } from '@/hooks/useTheme';

interface LogoProps {
  size: number;
  /** Overrides the ink colour on a background that does not follow the theme. */
  color?: string;
}

export function Logo({ size, color }: LogoProps) {
  const { colors } = useTheme();
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${LOGO_VIEW_BOX_SIZE} ${LOGO_VIEW_BOX_SIZE}`}
      aria-hidden
    >
      <G fill="none" strokeWidth={LOGO_STROKE_WIDTH} strokeLinecap="round" strokeLinejoin="round">
        <Path d={LOGO_AMBER_PATH} stroke={colors.accent} />
        <Path d={LOGO_INK_PATH} stroke={color ?? colors.heading} />
      </G>
    </Svg>
  );
}
