import type { DrawingTraits } from '@/domain/species/drawingTraits';

/** Drawing units. The origin is the centre of the ground line and y increases downwards. */
export type Point = readonly [x: number, y: number];

/** A parametric surface: `u` runs across it and `v` along it, both in [0, 1]. */
export type Surface = (u: number, v: number) => Point;

/** Returns the next value in [min, max) of a seeded sequence. */
export type Random = (min: number, max: number) => number;

export interface Gradient {
  direction: 'vertical' | 'horizontal' | 'radial';
  stops: { offset: number; color: string; opacity?: number }[];
}

export interface Shape {
  path: string;
  fill?: string | Gradient;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
}

/** Shapes in paint order under one SVG transform. */
export interface Layer {
  transform?: string;
  shapes: Shape[];
}

export type FormRenderer = (traits: DrawingTraits, random: Random) => Layer[];
