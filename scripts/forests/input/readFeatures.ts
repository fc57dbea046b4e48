import osm2geojson from 'osm2geojson-lite';

import { isRecord, readJsonRecords, type JsonRecord, type JsonSource } from './jsonRecords';

/** A GeoJSON feature whose members have not been validated. */
export interface SourceFeature {
  id?: unknown;
  properties?: unknown;
  geometry?: unknown;
}

const OSM_ELEMENT_TYPES: unknown[] = ['node', 'way', 'relation'];

/** Streams the features of a GeoJSON text, a GeoJSON sequence or an Overpass JSON response. */
export async function* readFeatures(source: JsonSource): AsyncGenerator<SourceFeature> {
  for await (const record of readJsonRecords(source)) {
    assertNoOverpassError(record, source.label);
    if (OSM_ELEMENT_TYPES.includes(record.type)) yield convertOsmElement(record);
    else if (record.type === 'Feature' || 'geometry' in record) yield record;
  }
}

/** Overpass reports a timeout or memory error with status 200, in a remark after partial data. */
function assertNoOverpassError({ remark }: JsonRecord, label: string): void {
  if (typeof remark === 'string' && /error|timed out|out of memory/i.test(remark)) {
    throw new Error(
      `${label} is incomplete. Overpass reported ${JSON.stringify(remark)}. ` +
        'Try again later, or query a smaller area with --radius.',
    );
  }
}

function convertOsmElement(element: JsonRecord): SourceFeature {
  return {
    id: `${element.type}/${element.id}`,
    properties: element.tags,
    geometry: getOsmGeometry(element),
  };
}

function getOsmGeometry(element: JsonRecord): unknown {
  if (element.type === 'node') return { type: 'Point' };
  if (element.type === 'relation') return assembleRelation(element);
  if (!Array.isArray(element.geometry)) return null;
  const positions = element.geometry.map((node) => (isRecord(node) ? [node.lon, node.lat] : null));
  const isClosed = String(positions[0]) === String(positions[positions.length - 1]);
  return isClosed ? { type: 'Polygon', coordinates: [positions] } : { type: 'LineString' };
}

/** Connects the member ways into rings. */
function assembleRelation({ id, members }: JsonRecord): unknown {
  const ways = (Array.isArray(members) ? members : [])
    .filter(isRecord)
    .filter(
      ({ type, geometry }) => type === 'way' && Array.isArray(geometry) && geometry.every(isRecord),
    )
    .map((way) => ({ ...way, role: way.role || 'outer' }));
  const elements = [{ type: 'relation', id, members: ways }];
  return osm2geojson({ elements }, { completeFeature: true }).features[0]?.geometry;
}
