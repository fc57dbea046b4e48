import type { ForestArea, ForestType } from '@/domain/forests/types';

import { isRecord } from './jsonRecords';

/** Keys are lower case; values are trimmed and never empty. */
export type Tags = Map<string, string>;
export type ForestAttributes = Pick<ForestArea, 'name' | 'forestType' | 'access'>;

export const OSM_CREDIT = '© OpenStreetMap contributors, ODbL';
export const CORINE_CREDIT = '© European Union, Copernicus Land Monitoring Service (CORINE)';

const MAX_NAME_LENGTH = 100;
const CORINE_KEY_PATTERN = /^(clc_?)?code_?\d\d$/;
/** GDAL's OpenStreetMap driver writes most tags into `other_tags` as "key"=>"value" pairs. */
const HSTORE_PAIR_PATTERN = /"([^"]+)"=>"([^"]*)"/g;

const TYPES_BY_CORINE_CODE = new Map<string, ForestType>([
  ['311', 'deciduous'],
  ['312', 'coniferous'],
  ['313', 'mixed'],
]);
const TYPES_BY_OSM_VALUE = new Map<string, ForestType>([
  ['needleleaved', 'coniferous'],
  ['coniferous', 'coniferous'],
  ['broadleaved', 'deciduous'],
  ['deciduous', 'deciduous'],
  ['mixed', 'mixed'],
]);

export function parseTags(properties: unknown): Tags {
  const tags: Tags = new Map();
  if (!isRecord(properties)) return tags;
  const nestedTags = isRecord(properties.tags) ? properties.tags : {};
  for (const [key, value] of [...Object.entries(properties), ...Object.entries(nestedTags)]) {
    const text = typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '';
    if (text) tags.set(key.trim().toLowerCase(), text);
  }
  for (const [, key, value] of getKeyword(tags, 'other_tags').matchAll(HSTORE_PAIR_PATTERN)) {
    if (value && !tags.has(key)) tags.set(key, value);
  }
  return tags;
}

/** The credit of the tagging scheme that marks the feature as forest, or null if none does. */
export function findForestCredit(tags: Tags): string | null {
  if (getCorineType(tags)) return CORINE_CREDIT;
  const isOsmForest =
    getKeyword(tags, 'landuse') === 'forest' ||
    getKeyword(tags, 'natural') === 'wood' ||
    getKeyword(tags, 'fclass') === 'forest';
  return isOsmForest ? OSM_CREDIT : null;
}

export function getForestAttributes(tags: Tags): ForestAttributes {
  const name = tags.get('name')?.normalize('NFC').replace(/\s+/g, ' ');
  const access = getKeyword(tags, 'access');
  return {
    name: name ? [...name].slice(0, MAX_NAME_LENGTH).join('') : null,
    forestType: getCorineType(tags) ?? getOsmType(tags, 'leaf_type') ?? getOsmType(tags, 'wood'),
    ...((access === 'private' || access === 'no') && { access }),
  };
}

export function getKeyword(tags: Tags, key: string): string {
  return tags.get(key)?.normalize('NFKC').toLowerCase() ?? '';
}

function getCorineType(tags: Tags): ForestType | undefined {
  const key = [...tags.keys()].find((candidate) => CORINE_KEY_PATTERN.test(candidate));
  return key === undefined ? undefined : TYPES_BY_CORINE_CODE.get(getKeyword(tags, key));
}

/** OpenStreetMap separates multiple values with semicolons. */
function getOsmType(tags: Tags, key: string): ForestType | null {
  const types = getKeyword(tags, key)
    .split(';')
    .flatMap((value) => TYPES_BY_OSM_VALUE.get(value.trim()) ?? []);
  return new Set(types).size > 1 ? 'mixed' : (types[0] ?? null);
}
