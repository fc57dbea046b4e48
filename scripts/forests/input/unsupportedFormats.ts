import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

interface UnsupportedFormat {
  description: string;
  extension: RegExp;
  /** Matches the first bytes of the file, decoded as Latin-1. */
  signature: RegExp;
  /** FILE stands for the quoted path. */
  commands: string[];
}

const SIGNATURE_BYTES = 256;
const IMPORT_COMMAND = 'npm run forests:import -- forests.geojson --region NAME';
const OSMIUM_COMMANDS = [
  'osmium tags-filter FILE wr/landuse=forest wr/natural=wood -o forests.osm.pbf',
  'osmium export forests.osm.pbf --geometry-types=polygon --attributes=type,id -o forests.geojson',
  IMPORT_COMMAND,
];
export const OGR_COMMAND = 'ogr2ogr -f GeoJSON -t_srs EPSG:4326 forests.geojson FILE';

const UNSUPPORTED_FORMATS: UnsupportedFormat[] = [
  {
    description: 'an OpenStreetMap .pbf file',
    extension: /\.pbf$/i,
    signature: /^.{6}OSMHeader/s,
    commands: OSMIUM_COMMANDS,
  },
  {
    description: 'OpenStreetMap XML',
    extension: /\.osm(\.bz2)?$/i,
    signature: /^[^{]*<osm\b/,
    commands: OSMIUM_COMMANDS,
  },
  {
    description: 'a shapefile',
    extension: /\.(shp|shx|dbf)$/i,
    signature: /^\0\0'\n/,
    commands: [OGR_COMMAND, IMPORT_COMMAND],
  },
  {
    description: 'a GeoPackage',
    extension: /\.gpkg$/i,
    signature: /^SQLite format/,
    commands: [OGR_COMMAND, IMPORT_COMMAND],
  },
  {
    description: 'KML or GML',
    extension: /\.[kg]ml$/i,
    signature: /^[^{]*<kml\b/,
    commands: [OGR_COMMAND, IMPORT_COMMAND],
  },
  {
    description: 'a ZIP archive',
    extension: /\.zip$/i,
    signature: /^PK/,
    commands: ['unzip FILE'],
  },
  {
    description: 'a gzip archive',
    extension: /\.gz$/i,
    signature: /^.\x8b/,
    commands: ['gunzip FILE'],
  },
];

/** Throws with the conversion commands when `path` is in a known format that is not JSON. */
export async function assertSupportedFormat(path: string): Promise<void> {
  const header = (await buffer(createReadStream(path, { end: SIGNATURE_BYTES }))).toString(
    'latin1',
  );
  const format = UNSUPPORTED_FORMATS.find(
    ({ extension, signature }) => extension.test(path) || signature.test(header),
  );
  if (format) {
    const commands = format.commands.map((command) =>
      command.replace('FILE', () => quoteShellArgument(path)),
    );
    throw new Error(
      `${path} is ${format.description}, not GeoJSON. Convert it first:\n  ${commands.join('\n  ')}`,
    );
  }
}

function quoteShellArgument(text: string): string {
  return /^[\w./-]+$/.test(text) ? text : `'${text.replaceAll("'", `'\\''`)}'`;
}
