import type { ForestType } from '@/domain/forests/types';

import type { DrawingTraits } from './drawingTraits';

export const EDIBILITIES = ['edible', 'inedible', 'toxic', 'deadly', 'unknown'] as const;
export type Edibility = (typeof EDIBILITIES)[number];

export const CAUTIONS = ['poisonousRaw', 'withAlcohol'] as const;
export type Caution = (typeof CAUTIONS)[number];

export const REGIONS = [
  'northernEurope',
  'centralEurope',
  'southernEurope',
  'easternNorthAmerica',
  'westernNorthAmerica',
  'asia',
  'southernHemisphere',
] as const;
export type Region = (typeof REGIONS)[number];

export const UNDERSIDES = ['gills', 'pores', 'ridges', 'teeth', 'smooth', 'none'] as const;
export type Underside = (typeof UNDERSIDES)[number];

export const HOST_TREES = [
  'alder',
  'ash',
  'aspen',
  'beech',
  'birch',
  'cedar',
  'chestnut',
  'douglasFir',
  'elder',
  'elm',
  'eucalyptus',
  'fir',
  'fruitTrees',
  'hazel',
  'hemlock',
  'hornbeam',
  'larch',
  'lime',
  'maple',
  'oak',
  'olive',
  'pine',
  'poplar',
  'spruce',
  'willow',
  'yew',
] as const;
type HostTree = (typeof HOST_TREES)[number];

export interface SpeciesRequirements {
  /** Northern-hemisphere months, 1-12. */
  seasonMonths: number[];
  rainWindowDays: number;
  minRainMm: number;
  tempMinC: number;
  tempMaxC: number;
  humidityMinPct: number;
  forestTypes: ForestType[];
  /** True for winter species, which keep fruiting after frost. */
  frostTolerant: boolean;
}

export const FEATURES = ['cap', 'gills', 'stem', 'flesh', 'sporePrint'] as const;
export type Feature = (typeof FEATURES)[number];

export interface SpeciesText {
  /** The Latin name when the language has no established common name. */
  commonName: string;
  description: string;
  features: Record<Feature, string>;
  habitat: string;
  /** Required for toxic and deadly species and for species with a caution. */
  toxicity: { effect: string; onset: string } | null;
  /** How this species differs from each look-alike, keyed by the look-alike's id. */
  lookAlikeDifferences: Record<string, string>;
}

export interface PhotoCredit {
  file: string;
  author: string;
  licence: string;
  licenceUrl: string | null;
  sourceUrl: string;
  /** False while the credit rests on a single source. */
  creditConfirmed: boolean;
}

/** The inherited SpeciesText fields are English. */
export interface Species extends SpeciesRequirements, SpeciesText {
  id: string;
  latinName: string;
  synonyms: string[];
  /** Keyed by ISO 639-1 code; the first name of each language is the preferred one. */
  commonNames: Record<string, string[]>;
  edibility: Edibility;
  cautions: Caution[];
  regions: Region[];
  hostTrees: HostTree[];
  underside: Underside;
  lookAlikeIds: string[];
  supportedForSearch: boolean;
  requirementsBasis: { kind: 'published' | 'estimate'; note: string };
  photos: PhotoCredit[];
  imageUrls: string[];
  drawing: DrawingTraits;
  /** Keyed by ISO 639-1 code, excluding English. */
  translations: Record<string, SpeciesText>;
}

export interface SpeciesCatalog {
  version: number;
  species: Species[];
}

export interface SpeciesResponse {
  version: number;
  /** Absent when the caller's version is current. */
  species?: Species[];
  /** Sent with `species`, so that the app can detect a truncated list. */
  speciesCount?: number;
}
