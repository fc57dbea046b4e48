import { Command } from 'commander';

import type { Bounds } from '@/domain/geo/bounds';
import type { Coordinates } from '@/domain/geo/coordinates';
import { DEFAULT_RADIUS_KM } from '@/domain/search/types';
import { connectFirestore } from '@/scripts/shared/connectFirestore';
import { createProjectOption, isEmulatorProject } from '@/scripts/shared/projectOption';
import { runCommand } from '@/scripts/shared/runCommand';

import { DEFAULT_MIN_AREA_HA } from './buildRegion';
import { parseCenter, parseMinAreaHa, parseRadiusKm } from './commandOptions';
import { importForests, type ImportResult } from './importForests';
import { formatImportReport } from './importReport';
import { deriveRegionName, openFileSource } from './input/fileSource';
import type { JsonSource } from './input/jsonRecords';
import { openOverpassSource } from './input/overpassSource';
import { readFeatures } from './input/readFeatures';
import { createProgressBar, type ProgressListener } from './progress';
import type { PublishOutcome } from './storage/regionCatalog';

interface CommandOptions {
  around?: Coordinates;
  radius?: number;
  region?: string;
  minArea: number;
  credit?: string;
  dryRun?: boolean;
  project: string;
}

interface Input {
  defaultRegionName: string;
  openSource(onProgress: ProgressListener): Promise<JsonSource>;
}

const OUTCOME_LABELS: Record<PublishOutcome, string> = {
  added: 'Added region',
  replaced: 'Replaced region',
  unchanged: 'No change to region',
};

function formatPosition({ lat, lon }: Coordinates): string {
  const latLabel = `${Math.abs(lat).toFixed(2)}°${lat < 0 ? 'S' : 'N'}`;
  const lonLabel = `${Math.abs(lon).toFixed(2)}°${lon < 0 ? 'W' : 'E'}`;
  return `${latLabel} ${lonLabel}`;
}

/** Shows the editor swapped axes and stray polygons, which are valid input. */
function formatExtent({ south, west, north, east }: Bounds): string {
  const southWest = formatPosition({ lat: south, lon: west });
  const northEast = formatPosition({ lat: north, lon: east });
  return `Extent: ${southWest} to ${northEast}`;
}

function formatOutcome(
  outcome: ImportResult['outcome'],
  regionName: string,
  projectId: string,
): string {
  if (outcome === 'dryRun') return `Dry run: nothing was written for region "${regionName}"`;
  const target = isEmulatorProject(projectId) ? 'the emulator' : `project ${projectId}`;
  return `${OUTCOME_LABELS[outcome]} "${regionName}" in ${target}`;
}

function selectInput(file: string | undefined, { around, radius }: CommandOptions): Input {
  if (file && !around && radius === undefined) {
    return {
      defaultRegionName: deriveRegionName(file),
      openSource: (onProgress) => openFileSource(file, onProgress),
    };
  }
  if (file || !around) throw new Error('Pass either a FILE or --around LAT,LON --radius KM.');

  return {
    defaultRegionName: formatPosition(around),
    openSource() {
      console.log('An Overpass query can take a few minutes.');
      return openOverpassSource({
        url: process.env.OVERPASS_URL,
        center: around,
        radiusKm: radius ?? DEFAULT_RADIUS_KM,
        onRetry: (delaySeconds) => console.log(`Overpass is busy. Retrying in ${delaySeconds} s.`),
      });
    },
  };
}

async function runImport(file: string | undefined, options: CommandOptions): Promise<void> {
  const input = selectInput(file, options);
  const regionName = options.region ?? input.defaultRegionName;
  const firestore = options.dryRun ? null : await connectFirestore(options.project);
  const progressBar = createProgressBar();
  const features = readFeatures(await input.openSource(progressBar.update));
  const { report, bounds, outcome } = await importForests(firestore, features, {
    regionName,
    isNameDerived: options.region === undefined,
    minAreaHa: options.minArea,
    credit: options.credit?.trim(),
    onProgress: progressBar.update,
  }).finally(progressBar.stop);
  console.log(formatImportReport(report));
  console.log(formatExtent(bounds));
  console.log(formatOutcome(outcome, regionName, options.project));
}

runCommand(
  new Command('forests:import')
    .description('Imports forests as one region, replacing the region of the same name.')
    .argument('[file]', 'GeoJSON, a GeoJSON sequence or Overpass JSON')
    .option('--around <lat,lon>', 'query OVERPASS_URL around this point', parseCenter)
    .option('--radius <km>', `radius for --around (default: ${DEFAULT_RADIUS_KM})`, parseRadiusKm)
    .option(
      '--region <name>',
      'region name, shown in the app (default: the file name or the point)',
    )
    .option('--min-area <ha>', 'drop smaller forests', parseMinAreaHa, DEFAULT_MIN_AREA_HA)
    .option('--credit <text>', 'attribution shown in the app (default: by source)')
    .option('--dry-run', 'report without writing')
    .addOption(createProjectOption())
    .action(runImport),
);
