import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { array, lazy, object, type InferType } from 'yup';

import { drawingTraitsSchema } from '@/domain/species/drawingTraits';
import {
  createMapSchema,
  featuresSchema,
  photoCreditSchema,
  proseSchema,
  speciesRecordSchema,
  toxicitySchema,
} from '@/domain/species/speciesSchema';
import { findTextProblems } from '@/domain/species/textRules';
import type { Species, SpeciesText } from '@/domain/species/types';

import { ContentError, readYamlFile } from './readYamlFile';

const REQUIRED_TRANSLATIONS = ['de'];
const UNKNOWN_FIELD_MESSAGE = 'unknown field ${unknown}';

const recordFileSchema = speciesRecordSchema.noUnknown(UNKNOWN_FIELD_MESSAGE);
const photosFileSchema = array(photoCreditSchema.noUnknown(UNKNOWN_FIELD_MESSAGE)).required();
const textFileSchema = object({
  commonName: proseSchema.optional(),
  description: proseSchema,
  features: featuresSchema.noUnknown(UNKNOWN_FIELD_MESSAGE),
  habitat: proseSchema,
  toxicity: toxicitySchema.noUnknown(UNKNOWN_FIELD_MESSAGE).optional(),
  lookAlikes: lazy((value) => (value ? createMapSchema(proseSchema) : object().notRequired())),
}).noUnknown(UNKNOWN_FIELD_MESSAGE);

type SpeciesRecord = InferType<typeof recordFileSchema>;

/** Reads one species. Its look-alikes are only those that its own files declare. */
export function readSpecies(directory: string): Species {
  const id = basename(directory);
  const fileNames = readdirSync(directory);
  const record = readYamlFile(join(directory, 'record.yaml'), recordFileSchema);
  const englishText = readText(directory, record, 'en');
  const translations = listTranslationLanguages(fileNames).map((language) => {
    const text = readText(directory, record, language);
    assertSameLookAlikes(englishText, text, language);
    return [language, text];
  });
  const hasPhotos = fileNames.includes('photos.yaml');

  return {
    id,
    ...record,
    ...englishText,
    lookAlikeIds: Object.keys(englishText.lookAlikeDifferences),
    photos: hasPhotos ? readYamlFile(join(directory, 'photos.yaml'), photosFileSchema) : [],
    imageUrls: [],
    drawing: readYamlFile(join(directory, 'drawing.yaml'), drawingTraitsSchema),
    translations: Object.fromEntries(translations),
  };
}

function listTranslationLanguages(fileNames: string[]): string[] {
  const languages = fileNames
    .filter((fileName) => /^[a-z]{2}\.yaml$/.test(fileName) && fileName !== 'en.yaml')
    .map((fileName) => basename(fileName, '.yaml'));
  return [...new Set([...REQUIRED_TRANSLATIONS, ...languages])];
}

function readText(directory: string, record: SpeciesRecord, language: string): SpeciesText {
  const fileName = `${language}.yaml`;
  const file = readYamlFile(join(directory, fileName), textFileSchema);
  const text = {
    commonName: file.commonName ?? record.commonNames[language]?.[0] ?? record.latinName,
    description: file.description,
    features: file.features,
    habitat: file.habitat,
    toxicity: file.toxicity ?? null,
    lookAlikeDifferences: file.lookAlikes ?? {},
  };
  const problems = findTextProblems(record, text).map((problem) => `${fileName}: ${problem}`);
  if (problems.length > 0) throw new ContentError(problems);
  return text;
}

function assertSameLookAlikes(englishText: SpeciesText, text: SpeciesText, language: string): void {
  const expectedIds = Object.keys(englishText.lookAlikeDifferences).sort().join(', ');
  if (Object.keys(text.lookAlikeDifferences).sort().join(', ') !== expectedIds) {
    throw new ContentError([
      `${language}.yaml: lookAlikes must have the same ids as en.yaml (${expectedIds})`,
    ]);
  }
}
