import { array, boolean, lazy, number, object, ref, string, type ISchema } from 'yup';

import { FOREST_TYPES } from '@/domain/forests/types';
import { HISTORY_DAYS } from '@/domain/weather/limits';

import { isDangerous } from './edibility';
import { CAUTIONS, EDIBILITIES, HOST_TREES, REGIONS, UNDERSIDES } from './types';

const MAX_TEXT_LENGTH = 2000;

export const proseSchema = string()
  .required()
  .matches(/\S/, '${path} must not be blank')
  .max(MAX_TEXT_LENGTH);

export const httpUrlSchema = string().matches(/^https?:\/\/\S+$/, '${path} must be an http(s) URL');

/** Schema of an object with arbitrary keys. */
export function createMapSchema<T>(valueSchema: ISchema<T>) {
  return lazy((value: object | undefined) => {
    const keys = Object.keys(value ?? {});
    return object(Object.fromEntries(keys.map((key) => [key, valueSchema]))).required();
  }) as ISchema<Record<string, T>>;
}

function createSetSchema<T>(itemSchema: ISchema<T>) {
  return array(itemSchema)
    .required()
    .test({
      message: '${path} must not contain duplicates',
      skipAbsent: true,
      test: (items) => new Set(items).size === items.length,
    });
}

function createEnumSchema<T extends string>(values: readonly T[]) {
  return string().required().oneOf(values);
}

/** The language-independent fields of a species. */
export const speciesRecordSchema = object({
  latinName: string()
    .required()
    .matches(/^[A-Z][a-z]+ [a-z-]+$/, '${path} must be a binomial such as "Boletus edulis"'),
  synonyms: createSetSchema(proseSchema),
  edibility: createEnumSchema(EDIBILITIES),
  cautions: createSetSchema(createEnumSchema(CAUTIONS)),
  commonNames: createMapSchema(createSetSchema(proseSchema).min(1)),
  regions: createSetSchema(createEnumSchema(REGIONS)).min(1),
  hostTrees: createSetSchema(createEnumSchema(HOST_TREES)),
  underside: createEnumSchema(UNDERSIDES),
  seasonMonths: createSetSchema(number().required().integer().min(1).max(12)).min(1),
  forestTypes: createSetSchema(createEnumSchema(FOREST_TYPES)).when('supportedForSearch', {
    is: true,
    then: (schema) => schema.min(1, '${path} must not be empty when supportedForSearch is true'),
  }),
  supportedForSearch: boolean()
    .required()
    .test({
      message: '${path} must be false for a toxic or deadly species',
      test: (isSupported, { parent }) => !(isSupported && isDangerous(parent)),
    }),
  rainWindowDays: number().required().integer().min(1).max(HISTORY_DAYS),
  minRainMm: number().required().positive().max(1000),
  tempMinC: number().required().min(-20),
  tempMaxC: number().required().max(45).moreThan(ref('tempMinC'), '${path} must exceed tempMinC'),
  humidityMinPct: number().required().min(0).max(100),
  frostTolerant: boolean().required(),
  requirementsBasis: object({
    kind: createEnumSchema(['published', 'estimate'] as const),
    note: proseSchema,
  }).required(),
});

export const featuresSchema = object({
  cap: proseSchema,
  gills: proseSchema,
  stem: proseSchema,
  sporePrint: proseSchema,
  flesh: proseSchema,
}).required();

export const toxicitySchema = object({ effect: proseSchema, onset: proseSchema }).nullable();

export const photoCreditSchema = object({
  file: string()
    .required()
    .matches(/^[^/\\]+\.(jpe?g|png)$/i, '${path} must be a JPEG or PNG file name, not a path'),
  author: proseSchema,
  licence: proseSchema,
  licenceUrl: httpUrlSchema.nullable().defined(),
  sourceUrl: httpUrlSchema.required(),
  creditConfirmed: boolean().required(),
}).required();
