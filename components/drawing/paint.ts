import { interpolateNumber } from './geometry/points';
import type { Gradient, Layer, Shape } from './types';

// A drawing is an illustration with its own paper, so its colours do not follow the theme.
export const PAPER = '#F1E7D0';
export const INK = '#3D2E22';
export const OUTLINE = { stroke: INK, strokeWidth: 0.55 };

const SHADOW = '#2E1A0E';
const LIGHT = '#FFFDF5';

/** A translucent overlay for light from the left. */
const SHADING: Gradient = {
  direction: 'horizontal',
  stops: [
    { offset: 0, color: LIGHT, opacity: 0.04 },
    { offset: 0.24, color: LIGHT, opacity: 0.16 },
    { offset: 0.5, color: LIGHT, opacity: 0 },
    { offset: 0.51, color: SHADOW, opacity: 0 },
    { offset: 1, color: SHADOW, opacity: 0.24 },
  ],
};

/** Interpolates between two #RRGGBB colours. */
export function mixColors(start: string, end: string, fraction: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const parseChannel = (color: string) => parseInt(color.slice(offset, offset + 2), 16);
    const value = interpolateNumber(parseChannel(start), parseChannel(end), fraction);
    return Math.round(value).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

export function darkenColor(color: string, fraction: number): string {
  return mixColors(color, SHADOW, fraction);
}

export function lightenColor(color: string, fraction: number): string {
  return mixColors(color, LIGHT, fraction);
}

export function createGradient(
  direction: Gradient['direction'],
  startColor: string,
  endColor: string,
  [startOffset, endOffset] = [0.08, 0.92],
): Gradient {
  return {
    direction,
    stops: [
      { offset: startOffset, color: startColor },
      { offset: endOffset, color: endColor },
    ],
  };
}

/** A solid body: its `fill`, then `marks`, then shading and the ink outline over both. */
export function paintBody(path: string, fill: Shape['fill'], marks: Shape[] = []): Shape[] {
  return [{ path, fill }, ...marks, { path, fill: SHADING, ...OUTLINE }];
}

interface Placement {
  x: number;
  y?: number;
  /** Degrees, clockwise before mirroring. */
  rotation?: number;
  mirrored?: boolean;
}

export function createLayer(shapes: Shape[], placement: Placement): Layer {
  const { x, y = 0, rotation = 0, mirrored = false } = placement;
  return {
    shapes,
    transform: `translate(${x} ${y}) scale(${mirrored ? -1 : 1} 1) rotate(${rotation})`,
  };
}
