import type { Point, Random } from '../types';
import { createArray, interpolatePoint, translatePoint } from './points';

function formatPoint(point: Point): string {
  return `${Math.round(point[0] * 10) / 10} ${Math.round(point[1] * 10) / 10}`;
}

export function buildPolyline(points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function buildPolygon(points: Point[]): string {
  return `${buildPolyline(points)}Z`;
}

/** A quadratic B-spline from the first to the last of three or more `points`. */
export function buildCurve(points: Point[]): string {
  const segments = points.slice(1, -1).map((control, index) => {
    const next = points[index + 2];
    const isLastSegment = index === points.length - 3;
    const end = isLastSegment ? next : interpolatePoint(control, next, 0.5);
    return `Q${formatPoint(control)} ${formatPoint(end)}`;
  });
  return `M${formatPoint(points[0])}${segments.join('')}`;
}

/** A closed curve without corners. */
export function buildLoop(points: Point[]): string {
  const start = interpolatePoint(points[points.length - 1], points[0], 0.5);
  return `${buildCurve([start, ...points, start])}Z`;
}

/** A closed path of consecutive smooth `edges`, with a corner between each pair. */
export function buildOutline(...edges: Point[][]): string {
  return `M${edges.map((edge) => buildCurve(edge).slice(1)).join('L')}Z`;
}

/** A small irregular ellipse. */
export function buildSpot(center: Point, radiusX: number, radiusY: number, random: Random): string {
  const vertexCount = 5;
  const startAngle = random(0, Math.PI);
  return buildLoop(
    createArray(vertexCount, (index) => {
      const angle = startAngle + (2 * Math.PI * index) / vertexCount;
      const scale = random(0.85, 1.4);
      return translatePoint(
        center,
        scale * radiusX * Math.cos(angle),
        scale * radiusY * Math.sin(angle),
      );
    }),
  );
}

/** Near-zero-length segments, which a round line cap renders as dots of the stroke width. */
export function buildDots(points: Point[]): string {
  return points.map((point) => `M${formatPoint(point)}h0.1`).join('');
}

/** A tapered spine or blade. It is open at `base`, so a stroke outlines only its sides. */
export function buildSpike(base: Point, tip: Point, halfWidth: number): string {
  const middle: Point = [base[0], (base[1] + tip[1]) / 2];
  return buildCurve([
    translatePoint(base, -halfWidth, 0),
    translatePoint(middle, -halfWidth, 0),
    tip,
    tip,
    translatePoint(middle, halfWidth, 0),
    translatePoint(base, halfWidth, 0),
  ]);
}
