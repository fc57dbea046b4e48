import { LinearGradient, RadialGradient, Stop } from 'react-native-svg';

import type { Gradient } from './types';

const END_POINTS = {
  horizontal: { x2: '100%', y2: '0%' },
  vertical: { x2: '0%', y2: '100%' },
};

interface GradientDefinitionProps {
  id: string;
  gradient: Gradient;
}

/** Coordinates are relative to each shape's bounding box, so shapes can share a definition. */
export function GradientDefinition({ id, gradient }: GradientDefinitionProps) {
  const stops = gradient.stops.map(({ offset, color, opacity = 1 }) => (
    <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
  ));
  if (gradient.direction === 'radial') return <RadialGradient id={id}>{stops}</RadialGradient>;
  return (
    <LinearGradient id={id} {...END_POINTS[gradient.direction]}>
      {stops}
    </LinearGradient>
  );
}
