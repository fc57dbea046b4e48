import type { MapRegion } from '@/context/mapTypes';

const WORLD_REGION: MapRegion = { center: { lat: 20, lon: 10 }, radiusKm: 6000 };

/** Approximate views of each mainland, by ISO 3166-1 alpha-2 code. */
const COUNTRY_REGIONS: Record<string, MapRegion | undefined> = {
  AD: { center: { lat: 42.5, lon: 1.6 }, radiusKm: 20 },
  AR: { center: { lat: -38, lon: -64 }, radiusKm: 1500 },
  AT: { center: { lat: 47.6, lon: 13.4 }, radiusKm: 290 },
  AU: { center: { lat: -28, lon: 135 }, radiusKm: 2000 },
  BA: { center: { lat: 44, lon: 17.8 }, radiusKm: 160 },
  BE: { center: { lat: 50.6, lon: 4.5 }, radiusKm: 140 },
  BG: { center: { lat: 42.7, lon: 25.4 }, radiusKm: 260 },
  BR: { center: { lat: -15, lon: -52 }, radiusKm: 2000 },
  BY: { center: { lat: 53.6, lon: 28 }, radiusKm: 320 },
  CA: { center: { lat: 55, lon: -95 }, radiusKm: 2400 },
  CH: { center: { lat: 46.8, lon: 8.2 }, radiusKm: 180 },
  CL: { center: { lat: -38, lon: -72 }, radiusKm: 1500 },
  CN: { center: { lat: 35, lon: 105 }, radiusKm: 2200 },
  CZ: { center: { lat: 49.8, lon: 15.5 }, radiusKm: 250 },
  DE: { center: { lat: 51.2, lon: 10.4 }, radiusKm: 400 },
  DK: { center: { lat: 56.1, lon: 10.5 }, radiusKm: 180 },
  EE: { center: { lat: 58.6, lon: 25.2 }, radiusKm: 180 },
  ES: { center: { lat: 40.2, lon: -3.2 }, radiusKm: 520 },
  FI: { center: { lat: 64.5, lon: 26 }, radiusKm: 520 },
  FR: { center: { lat: 46.6, lon: 2.3 }, radiusKm: 500 },
  GB: { center: { lat: 54.3, lon: -3 }, radiusKm: 480 },
  GR: { center: { lat: 38.6, lon: 23.4 }, radiusKm: 350 },
  HR: { center: { lat: 44.7, lon: 16.4 }, radiusKm: 240 },
  HU: { center: { lat: 47.2, lon: 19.5 }, radiusKm: 260 },
  IE: { center: { lat: 53.4, lon: -8 }, radiusKm: 220 },
  IM: { center: { lat: 54.2, lon: -4.5 }, radiusKm: 25 },
  IN: { center: { lat: 22, lon: 80 }, radiusKm: 1500 },
  IS: { center: { lat: 64.9, lon: -19 }, radiusKm: 260 },
  IT: { center: { lat: 42.3, lon: 12.5 }, radiusKm: 550 },
  JP: { center: { lat: 37.5, lon: 137.5 }, radiusKm: 800 },
  KR: { center: { lat: 36.3, lon: 127.8 }, radiusKm: 250 },
  LI: { center: { lat: 47.1, lon: 9.5 }, radiusKm: 15 },
  LT: { center: { lat: 55.2, lon: 23.9 }, radiusKm: 190 },
  LU: { center: { lat: 49.8, lon: 6.1 }, radiusKm: 45 },
  LV: { center: { lat: 56.9, lon: 24.6 }, radiusKm: 230 },
  MX: { center: { lat: 23.5, lon: -102 }, radiusKm: 1400 },
  NL: { center: { lat: 52.2, lon: 5.3 }, radiusKm: 150 },
  NO: { center: { lat: 64, lon: 13 }, radiusKm: 720 },
  NZ: { center: { lat: -41, lon: 172.8 }, radiusKm: 700 },
  PL: { center: { lat: 52, lon: 19.2 }, radiusKm: 350 },
  PT: { center: { lat: 39.6, lon: -8 }, radiusKm: 290 },
  RO: { center: { lat: 45.9, lon: 25 }, radiusKm: 360 },
  RS: { center: { lat: 44.2, lon: 20.9 }, radiusKm: 210 },
  RU: { center: { lat: 57, lon: 55 }, radiusKm: 2000 },
  SE: { center: { lat: 62, lon: 16.5 }, radiusKm: 750 },
  SI: { center: { lat: 46.1, lon: 15 }, radiusKm: 130 },
  SK: { center: { lat: 48.7, lon: 19.7 }, radiusKm: 210 },
  TR: { center: { lat: 39, lon: 35.3 }, radiusKm: 800 },
  UA: { center: { lat: 48.6, lon: 31.2 }, radiusKm: 660 },
  US: { center: { lat: 39, lon: -96 }, radiusKm: 2300 },
  ZA: { center: { lat: -29, lon: 24.8 }, radiusKm: 800 },
};

/** A view of the country `countryCode`, or of the world when it is unknown or not listed. */
export function getCountryMapRegion(countryCode: string | null): MapRegion {
  return COUNTRY_REGIONS[countryCode ?? ''] ?? WORLD_REGION;
}
