import XmlBuilder from 'fast-xml-builder';

import { normalizeLongitude } from '@/domain/geo/coordinates';
import type { LocatedEntry } from '@/domain/journalView/clusterFinds';

/** About 10 cm. Fixed notation, because xsd:decimal has no exponent. */
const COORDINATE_DECIMALS = 6;
/** XML 1.0 cannot represent these characters, even as entities. */
const INVALID_XML_PATTERN = /[\u0000-\u0008\u000B\u000C\u000E-\u001F\uFFFE\uFFFF]/g;

/** GPX 1.1, with one waypoint per entry. An entry without a species is named `unidentifiedName`. */
export function encodeGpx(entries: LocatedEntry[], unidentifiedName: string): string {
  const waypoints = entries.map((entry) => ({
    '@_lat': entry.lat.toFixed(COORDINATE_DECIMALS),
    '@_lon': normalizeLongitude(entry.lon).toFixed(COORDINATE_DECIMALS),
    time: entry.foundAt,
    name: entry.speciesText || unidentifiedName,
    cmt: entry.forestName ?? undefined,
    desc: entry.notes || undefined,
  }));
  const xml = new XmlBuilder({ ignoreAttributes: false, format: true }).build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Afterrain',
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      wpt: waypoints,
    },
  });
  return xml.replace(INVALID_XML_PATTERN, ' ');
}
