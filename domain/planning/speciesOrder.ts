import type { Coordinates } from '@/domain/geo/coordinates';
import { assessForest, measureCell } from '@/domain/scoring/assessment';
import { isInSeason } from '@/domain/scoring/season';
import type { Assessment } from '@/domain/scoring/types';
import { occursAt } from '@/domain/species/regions';
import type { Species } from '@/domain/species/types';
import { getCellKey } from '@/domain/weather/cell';
import type { CellWeather } from '@/domain/weather/types';

const AVAILABILITIES = ['inSeason', 'outOfSeason', 'outOfRange'] as const;
type Availability = (typeof AVAILABILITIES)[number];

/** The best-known species of each season. They win ties, so one of them is a new user's default. */
const FEATURED_SPECIES_IDS = [
  'boletus-edulis',
  'cantharellus-cibarius',
  'morchella-esculenta',
  'morchella-americana',
  'pleurotus-ostreatus',
];

export interface SpeciesSuggestion extends Assessment {
  species: Species;
}

export function getAvailability(
  species: Species,
  location: Coordinates,
  date: string,
): Availability {
  if (!occursAt(species, location)) return 'outOfRange';
  return isInSeason(species.seasonMonths, date, location.lat) ? 'inSeason' : 'outOfSeason';
}

/** In season first, featured first within each group, otherwise in the given order. */
export function sortByAvailability(
  speciesList: Species[],
  location: Coordinates,
  date: string,
): Species[] {
  return speciesList
    .map((species) => ({
      species,
      groupIndex: AVAILABILITIES.indexOf(getAvailability(species, location, date)),
      featuredIndex: FEATURED_SPECIES_IDS.includes(species.id) ? 0 : 1,
    }))
    .sort((a, b) => a.groupIndex - b.groupIndex || a.featuredIndex - b.featuredIndex)
    .map(({ species }) => species);
}

/** The species in season at `location`, each scored in its own forest type, best first. */
export function rankSpeciesByWeather(
  speciesList: Species[],
  location: Coordinates,
  weather: CellWeather | undefined,
  date: string,
): SpeciesSuggestion[] {
  return speciesList
    .filter((species) => getAvailability(species, location, date) === 'inSeason')
    .map((species) => {
      const measurement = measureCell(species, getCellKey(location), weather, date);
      return { species, ...assessForest(species, species.forestTypes[0], measurement) };
    })
    .sort(
      (a, b) =>
        (b.score?.total ?? 0) - (a.score?.total ?? 0) ||
        a.limitingFactors.length - b.limitingFactors.length,
    );
}
