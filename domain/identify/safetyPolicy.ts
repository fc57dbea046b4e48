import type { Species } from '@/domain/species/types';

import { findWorstHazard, getSeverity } from './hazard';
import { createNameIndex, getGenus } from './nameIndex';
import { findHazardousTaxa, resolveName } from './resolveName';
import {
  MAX_CANDIDATES,
  MIN_CONFIDENCE,
  type IdentificationCandidate,
  type IdentificationResult,
  type ModelAnswer,
  type PoisonousTaxa,
  type Taxon,
} from './types';

type SafetyPolicy = (answer: ModelAnswer) => IdentificationResult;

/** Keeps the first item of each name, with the worst hazard of all items of that name. */
function mergeDuplicates<T extends Taxon>(taxa: T[]): T[] {
  const taxaByName = new Map<string, T>();
  for (const taxon of taxa) {
    const first = taxaByName.get(taxon.name) ?? taxon;
    taxaByName.set(taxon.name, { ...first, hazard: findWorstHazard([first.hazard, taxon.hazard]) });
  }
  return [...taxaByName.values()];
}

/** Most severe first. A bare genus is omitted when one of its species is listed. */
function listDangerousTaxa(taxa: Taxon[]): Taxon[] {
  const hazardousTaxa = mergeDuplicates(taxa).filter((taxon) => taxon.hazard !== null);
  const generaOfListedSpecies = hazardousTaxa
    .filter(({ name }) => name !== getGenus(name))
    .map(({ name }) => getGenus(name));
  return hazardousTaxa
    .filter(({ name }) => !generaOfListedSpecies.includes(name))
    .map(({ speciesId, name, hazard }) => ({ speciesId, name, hazard }))
    .sort((first, second) => getSeverity(second.hazard) - getSeverity(first.hazard));
}

/** Creates the function that turns an untrusted model answer into a displayable result. */
export function createSafetyPolicy(
  speciesList: Species[],
  poisonousTaxa: PoisonousTaxa,
): SafetyPolicy {
  const nameIndex = createNameIndex(speciesList, poisonousTaxa);

  /** Uses the habitat because a species' description can mention edibility. */
  function getNotes(taxon: Taxon): string {
    return speciesList.find((species) => species.id === taxon.speciesId)?.habitat ?? '';
  }

  return function applySafetyPolicy(answer) {
    const allCandidates: IdentificationCandidate[] = [];
    const mentionedTaxa = findHazardousTaxa(nameIndex, answer.text);
    for (const { latinName, confidence, poisonous } of answer.candidates) {
      const { taxon, hazardousTaxa } = resolveName(nameIndex, latinName);
      if (!taxon) continue;
      const hazard = taxon.hazard ?? (poisonous ? 'suspected' : null);
      allCandidates.push({ ...taxon, hazard, confidence, notes: getNotes(taxon) });
      mentionedTaxa.push(...hazardousTaxa);
    }
    allCandidates.sort((first, second) => second.confidence - first.confidence);
    const hasDroppedName = allCandidates.length < answer.candidates.length;

    // The warning is computed before any candidate is hidden or truncated.
    const dangerousTaxa = listDangerousTaxa([...allCandidates, ...mentionedTaxa]);
    const danger = dangerousTaxa.length > 0 || answer.candidates.some(({ poisonous }) => poisonous);

    const candidates = mergeDuplicates(answer.isFungus ? allCandidates : [])
      .filter((candidate) => candidate.confidence >= MIN_CONFIDENCE)
      .slice(0, MAX_CANDIDATES);
    return { isFungus: answer.isFungus, candidates, danger, dangerousTaxa, hasDroppedName };
  };
}
