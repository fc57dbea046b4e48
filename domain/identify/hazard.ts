import type { Species } from '@/domain/species/types';

import { HAZARDS, type Hazard } from './types';

/** 0 for no hazard; higher is more severe. */
export function getSeverity(hazard: Hazard | null): number {
  return hazard === null ? 0 : HAZARDS.length - HAZARDS.indexOf(hazard);
}

export function findWorstHazard(hazards: (Hazard | null)[]): Hazard | null {
  return HAZARDS.find((hazard) => hazards.includes(hazard)) ?? null;
}

export function getSpeciesHazard(species: Pick<Species, 'edibility'>): Hazard | null {
  return HAZARDS.find((hazard) => hazard === species.edibility) ?? null;
}
