import type { PhotoCredit, Species } from '@/domain/species/types';

/** Returns a valid, searchable species that is in season all year. */
export function createSpecies(overrides: Partial<Species> = {}): Species {
  return {
    id: 'boletus-exemplaris',
    latinName: 'Boletus exemplaris',
    synonyms: [],
    commonName: 'Test bolete',
    commonNames: { en: [overrides.commonName ?? 'Test bolete'], de: ['Teströhrling'] },
    edibility: 'edible',
    cautions: [],
    description: 'A bolete that exists only in tests.',
    features: {
      cap: 'Brown, 5–12 cm.',
      gills: 'White pores.',
      stem: 'Stout and netted.',
      sporePrint: 'Olive-brown.',
      flesh: 'White, unchanging.',
    },
    habitat: 'Under spruce.',
    toxicity: null,
    lookAlikeIds: [],
    lookAlikeDifferences: {},
    regions: ['centralEurope'],
    hostTrees: ['spruce'],
    underside: 'pores',
    supportedForSearch: true,
    seasonMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12],
    rainWindowDays: 14,
    minRainMm: 20,
    tempMinC: 10,
    tempMaxC: 18,
    humidityMinPct: 70,
    forestTypes: ['coniferous'],
    frostTolerant: false,
    requirementsBasis: { kind: 'estimate', note: 'Test values.' },
    photos: [],
    imageUrls: [],
    drawing: {
      form: 'bolete',
      capShape: 'convex',
      capSurface: 'smooth',
      decurrent: false,
      stemShape: 'barrel',
      stemWidth: 'stout',
      stemLength: 'medium',
      stemSurface: 'netted',
      ring: 'none',
      volva: 'none',
      clustered: false,
      substrate: 'moss',
      colors: { cap: '#C99558', capCenter: '#86491F', underside: '#EBE0AC', stem: '#D8C19A' },
    },
    translations: {},
    ...overrides,
  };
}

export function createPhotoCredit(overrides: Partial<PhotoCredit> = {}): PhotoCredit {
  const file = overrides.file ?? 'bolete.jpg';
  return {
    file,
    author: 'Test author',
    licence: 'CC0',
    licenceUrl: null,
    sourceUrl: `https://wiki.invalid/wiki/File:${file}`,
    creditConfirmed: true,
    ...overrides,
  };
}
