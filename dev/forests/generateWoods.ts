import type { Feature, Polygon, Position } from 'geojson';

import { hashIntegers, sampleNoise } from '@/dev/noise';
import type { ForestArea, ForestType } from '@/domain/forests/types';
import {
  convertToRadians,
  KM_PER_LATITUDE_DEGREE,
  normalizeLongitude,
  type Coordinates,
} from '@/domain/geo/coordinates';

export interface GeneratedWood extends Pick<
  ForestArea,
  'name' | 'forestType' | 'areaHa' | 'access'
> {
  /** Determines the outline, and is the feature's id. */
  seed: number;
  center: Coordinates;
}

interface LandscapeOptions {
  center: Coordinates;
  woodCount: number;
  squareKmPerWood: number;
}

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const MIN_AREA_HA = 6;
const TYPE_DISTRIBUTION = [
  'coniferous',
  'coniferous',
  'deciduous',
  'deciduous',
  'mixed',
  null,
] as const;
const LEAF_TYPES: Record<ForestType, string> = {
  coniferous: 'needleleaved',
  deciduous: 'broadleaved',
  mixed: 'mixed',
};
const NOISE_OCTAVES = [
  { frequency: 0.9, amplitude: 1.6 },
  { frequency: 2.5, amplitude: 0.9 },
  { frequency: 8, amplitude: 0.3 },
];

export function offsetCoordinates(
  origin: Coordinates,
  eastKm: number,
  northKm: number,
): Coordinates {
  const lat = origin.lat + northKm / KM_PER_LATITUDE_DEGREE;
  const lon = origin.lon + eastKm / (KM_PER_LATITUDE_DEGREE * Math.cos(convertToRadians(lat)));
  return { lat, lon: normalizeLongitude(lon) };
}

/** Fills a disc along a jittered sunflower spiral, so a larger `woodCount` only adds to its edge. */
export function* generateWoods({
  center,
  woodCount,
  squareKmPerWood,
}: LandscapeOptions): Generator<GeneratedWood> {
  const jitterKm = 0.6 * Math.sqrt(squareKmPerWood);
  // At most a quarter of a wood's share of the land, so that neighbours rarely overlap.
  const maxExtraAreaHa = Math.min(25 * squareKmPerWood, 500);
  for (let seed = 1; seed <= woodCount; seed++) {
    const distanceKm = Math.sqrt(((seed - 0.5) * squareKmPerWood) / Math.PI);
    const eastKm =
      distanceKm * Math.cos(seed * GOLDEN_ANGLE) + jitterKm * (hashIntegers(seed, 1) - 0.5);
    const northKm =
      distanceKm * Math.sin(seed * GOLDEN_ANGLE) + jitterKm * (hashIntegers(seed, 2) - 0.5);
    yield {
      seed,
      center: offsetCoordinates(center, eastKm, northKm),
      name: null,
      forestType: TYPE_DISTRIBUTION[Math.floor(hashIntegers(seed, 3) * TYPE_DISTRIBUTION.length)],
      areaHa: MIN_AREA_HA + maxExtraAreaHa * hashIntegers(seed, 4) ** 1.5,
    };
  }
}

/** A GeoJSON feature with OpenStreetMap tags and an irregular outline of `wood.areaHa`. */
export function createWoodFeature(wood: GeneratedWood): Feature<Polygon> {
  const { seed, name, forestType, access } = wood;
  return {
    type: 'Feature',
    id: seed,
    properties: {
      landuse: 'forest',
      name,
      access,
      leaf_type: forestType && LEAF_TYPES[forestType],
    },
    geometry: { type: 'Polygon', coordinates: [generateRing(wood)] },
  };
}

function generateRing({ seed, center, areaHa }: GeneratedWood): Position[] {
  // Mapped woods have about this many vertices for their size.
  const vertexCount = Math.round(16 + 12 * Math.sqrt(areaHa));
  const angles = Array.from(
    { length: vertexCount },
    (_, index) => (2 * Math.PI * index) / vertexCount,
  );
  const radii = angles.map((angle) => sampleRadius(seed, angle));
  const unscaledArea = radii.reduce(
    (sum, radius, index) =>
      sum + (radius * radii[(index + 1) % vertexCount] * Math.sin(angles[1])) / 2,
    0,
  );
  const scaleKm = Math.sqrt(areaHa / 100 / unscaledArea);
  const positions = angles.map((angle, index) => {
    const radiusKm = radii[index] * scaleKm;
    const { lat, lon } = offsetCoordinates(
      center,
      radiusKm * Math.cos(angle),
      radiusKm * Math.sin(angle),
    );
    return [Math.round(lon * 1e7) / 1e7, Math.round(lat * 1e7) / 1e7];
  });
  return [...positions, positions[0]];
}

function sampleRadius(seed: number, angle: number): number {
  const exponent = NOISE_OCTAVES.reduce(
    (sum, { frequency, amplitude }, index) =>
      sum +
      amplitude *
        sampleNoise(seed, frequency * Math.cos(angle), frequency * Math.sin(angle), index),
    0,
  );
  const axisAngle = Math.PI * hashIntegers(seed, 5);
  const elongation = 1 + 2 * hashIntegers(seed, 6);
  const ellipseRadius =
    1 / Math.hypot(Math.cos(angle - axisAngle), elongation * Math.sin(angle - axisAngle));
  return ellipseRadius * Math.exp(exponent);
}
