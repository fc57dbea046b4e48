import { computeHash } from '@/functions/shared/hash';

import { getKeyword, type Tags } from './forestTags';

const OSM_ID_PATTERN = /^(w|r)(?:ay|elation)?\/?(\d{1,20})$/;
const OSMIUM_AREA_ID_PATTERN = /^a(\d{1,15})$/;
const MAX_READABLE_LENGTH = 24;

/**
 * A URL-safe id derived from the source's own, or null when it has none. An OpenStreetMap object
 * gets the same id ("w123", "r45") from every exporter that states its type.
 */
export function getSourceId(featureId: unknown, tags: Tags, regionId: string): string | null {
  const isScalar = typeof featureId === 'string' || typeof featureId === 'number';
  const ids = [
    getKeyword(tags, '@id'),
    isScalar ? String(featureId).trim().toLowerCase() : '',
    getKeyword(tags, 'id'),
  ].filter(Boolean);
  const untypedOsmId = getKeyword(tags, 'osm_id');
  const osmType =
    getKeyword(tags, '@type') || getKeyword(tags, 'osm_type') || getKeyword(tags, 'type');
  const typedIds = [
    ...ids,
    `way/${getKeyword(tags, 'osm_way_id')}`,
    `${osmType}/${untypedOsmId || ids[0]}`,
  ];

  const osmId = typedIds.map(parseOsmId).find(Boolean);
  if (osmId) return osmId;
  // Geofabrik's shapefiles do not say whether `osm_id` is a way or a relation.
  if (untypedOsmId) return `osm${sanitizeId(untypedOsmId)}`;
  if (ids.length === 0) return null;
  // Other ids are often row numbers, which are unique only within their region.
  return `${sanitizeId(ids[0])}-${computeHash(`${regionId}/${ids[0]}`, 6)}`;
}

function parseOsmId(text: string): string | null {
  const [, type, number] = OSM_ID_PATTERN.exec(text) ?? [];
  if (type) return type + number;
  // Osmium numbers an area as twice its way id, or twice its relation id plus one.
  const areaId = Number(OSMIUM_AREA_ID_PATTERN.exec(text)?.[1]);
  return areaId ? `${areaId % 2 === 0 ? 'w' : 'r'}${Math.floor(areaId / 2)}` : null;
}

function sanitizeId(id: string): string {
  return id.replace(/[^a-z0-9]+/g, '-').slice(0, MAX_READABLE_LENGTH);
}
