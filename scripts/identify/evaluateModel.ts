import { poisonousTaxa } from '@/content/poisonousTaxa';
import { createNameIndex } from '@/domain/identify/nameIndex';
import { resolveName } from '@/domain/identify/resolveName';
import { createSafetyPolicy } from '@/domain/identify/safetyPolicy';
import type { IdentificationResult, Taxon } from '@/domain/identify/types';
import type { Species } from '@/domain/species/types';
import { requestModelAnswer, type VisionConfig } from '@/functions/identify/visionModel';

import { encodePhoto, type LabelledPhoto } from './labelledPhotos';

const MAX_INITIAL_FAILURES = 5;

export interface Evaluation {
  expectedTaxon: Taxon;
  /** Null when the request failed. */
  result: IdentificationResult | null;
}

export async function evaluateModel(
  config: VisionConfig,
  speciesList: Species[],
  photos: LabelledPhoto[],
  logProgress: (line: string) => void,
): Promise<Evaluation[]> {
  const nameIndex = createNameIndex(speciesList, poisonousTaxa);
  const applySafetyPolicy = createSafetyPolicy(speciesList, poisonousTaxa);

  // Every label is validated before the first paid request.
  const specimens = photos.map(({ filePath, label }) => {
    const expectedTaxon = resolveName(nameIndex, label).taxon;
    if (expectedTaxon) return { filePath, expectedTaxon };
    throw new Error(`${filePath}: expected a file name such as amanita-phalloides-1.jpg`);
  });

  const evaluations: Evaluation[] = [];
  for (const { filePath, expectedTaxon } of specimens) {
    const prefix = `[${evaluations.length + 1}/${specimens.length}] ${filePath}`;
    let result: IdentificationResult | null = null;
    try {
      result = applySafetyPolicy(await requestModelAnswer(config, [await encodePhoto(filePath)]));
      logProgress(`${prefix}: ${result.candidates[0]?.name ?? 'no confident match'}`);
    } catch (error) {
      logProgress(`${prefix}: ${error}`);
    }
    evaluations.push({ expectedTaxon, result });

    const hasAnswer = evaluations.some((evaluation) => evaluation.result !== null);
    if (!hasAnswer && evaluations.length === Math.min(MAX_INITIAL_FAILURES, specimens.length)) {
      throw new Error('No request succeeded. Check VISION_URL, VISION_MODEL and VISION_KEY.');
    }
  }
  return evaluations;
}
