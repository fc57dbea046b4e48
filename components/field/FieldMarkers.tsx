import { Circle, G, Line, Path, Rect } from 'react-native-svg';

import type { PositionFix } from '@/domain/field/positionFix';
import { projectToPixel, truncateLine, type Pixel, type Viewport } from '@/domain/field/viewport';
import { useTheme } from '@/hooks/useTheme';

const MUSHROOM_PATH = 'M-6 1A6 6.5 0 0 1 6 1H2V5Q0 7 -2 5V1Z';
const CAR_BODY_PATH = 'M-8 7V-1L-5.5 -7H5.5L8 -1V7H5V5H-5V7Z';
const CAR_DETAILS_PATH = 'M-5.8 -1.5L-4.3 -5.3H4.3L5.8 -1.5ZM-6.3 1H-3.3V3H-6.3ZM3.3 1H6.3V3H3.3Z';

export function FindMarker({ x, y }: Pixel) {
  const { colors } = useTheme();
  return (
    <G testID="find-marker" transform={`translate(${x} ${y})`}>
      <Circle r={10} fill={colors.accent} stroke={colors.card} strokeWidth={1.5} />
      <Path d={MUSHROOM_PATH} fill={colors.onBand.fair} />
    </G>
  );
}

export function CarMarker({ x, y }: Pixel) {
  const { colors } = useTheme();
  return (
    <G testID="car-marker" transform={`translate(${x} ${y})`}>
      <Rect
        x={-14}
        y={-14}
        width={28}
        height={28}
        rx={8}
        fill={colors.heading}
        stroke={colors.card}
        strokeWidth={2}
      />
      <Path d={CAR_BODY_PATH} fill={colors.card} />
      <Path d={CAR_DETAILS_PATH} fill={colors.heading} />
    </G>
  );
}

export function CarLine({
  start,
  end,
  viewport,
}: {
  start: Pixel;
  end: Pixel;
  viewport: Viewport;
}) {
  const { colors } = useTheme();
  // Dashing the full line to a distant car would be slow.
  const visibleEnd = truncateLine(start, end, Math.hypot(viewport.width, viewport.height));
  return (
    <Line
      x1={start.x}
      y1={start.y}
      x2={visibleEnd.x}
      y2={visibleEnd.y}
      stroke={colors.heading}
      strokeWidth={2.5}
      strokeLinecap="round"
      strokeDasharray="1 7"
    />
  );
}

interface PositionMarkerProps {
  fix: PositionFix;
  isStale: boolean;
  viewport: Viewport;
}

export function PositionMarker({ fix, isStale, viewport }: PositionMarkerProps) {
  const { colors } = useTheme();
  const { x, y } = projectToPixel(fix.coordinates, viewport);
  const accuracyRadius = (fix.accuracyMeters ?? 0) / viewport.metersPerPixel;
  const color = isStale ? colors.border : colors.primary;
  return (
    <G testID="position-marker" transform={`translate(${x} ${y})`}>
      <Circle
        r={accuracyRadius}
        fill={color}
        fillOpacity={0.16}
        stroke={color}
        strokeOpacity={0.5}
      />
      <Circle r={8} fill={color} stroke={colors.card} strokeWidth={3} />
    </G>
  );
}
