import { Command, Option } from 'commander';
import type { Firestore } from 'firebase-admin/firestore';

import type { BlobStore } from '@/domain/media/blobStore';
import { httpUrlSchema } from '@/domain/species/speciesSchema';
import { systemClock } from '@/domain/time/clock';
import { compileCatalog, SPECIES_DIRECTORY } from '@/scripts/content/compileCatalog';
import { connectFirestore } from '@/scripts/shared/connectFirestore';
import { createProjectOption, isEmulatorProject } from '@/scripts/shared/projectOption';

import { createMediaWikiPhotoSource } from './mediaWikiPhotoSource';
import { createDirectoryPhotoSource, type PhotoSource } from './photoSource';
import { publishSpecies, type PublishResult } from './publishSpecies';

interface CommandOptions {
  project: string;
  records: string;
  functionsUrl?: string;
  photos?: string;
  downloadPhotos?: boolean;
  contact?: string;
}

/** `createBlobStore` must return the same kind of store that the deployed functions read. */
export function createPublishCommand(createBlobStore: (firestore: Firestore) => BlobStore) {
  return new Command('species:publish')
    .description('Validate the species records and publish them as a new catalogue version.')
    .addOption(createProjectOption())
    .option('--functions-url <url>', 'base URL of the functions; required for a real project')
    .option('--records <directory>', 'directory of the species records', SPECIES_DIRECTORY)
    .option('--photos <directory>', 'copy the cited photos from this directory')
    .addOption(new Option('--download-photos', 'download the cited photos').conflicts('photos'))
    .option('--contact <address>', 'your e-mail address or URL, for the User-Agent of downloads')
    .action(async (options: CommandOptions) => {
      const catalog = compileCatalog(options.records);
      const functionsUrl = resolveFunctionsUrl(options);
      const photoSource = selectPhotoSource(options);
      const firestore = await connectFirestore(options.project);
      const services = { firestore, blobStore: createBlobStore(firestore), clock: systemClock };
      const result = await publishSpecies(services, catalog, {
        functionsUrl,
        photoSource,
        includeUnconfirmedCredits: isEmulatorProject(options.project),
        onPhotoStored: ({ file }) => console.log(`Stored ${file}`),
      });
      printResult(result, catalog.species.length);
    });
}

function resolveFunctionsUrl({ functionsUrl, project }: CommandOptions): string {
  if (functionsUrl === undefined && isEmulatorProject(project)) {
    return `http://127.0.0.1:5001/${project}/us-central1`;
  }
  return httpUrlSchema
    .required('${path} is required for a real project: the URL of getSpecies without its name')
    .label('--functions-url')
    .validateSync(functionsUrl);
}

function selectPhotoSource(options: CommandOptions): PhotoSource | undefined {
  if (options.photos) return createDirectoryPhotoSource(options.photos);
  if (!options.downloadPhotos) return undefined;
  if (!options.contact) {
    throw new Error('--download-photos requires --contact, which Wikimedia expects of every bot');
  }
  return createMediaWikiPhotoSource({ contact: options.contact });
}

function printResult(result: PublishResult, speciesCount: number): void {
  for (const { file, sourceUrl } of result.withheldCredits) {
    console.log(`Withheld ${file}: check its credit at ${sourceUrl}, then set creditConfirmed`);
  }
  if (result.missingPhotoCount > 0) {
    console.log(
      `${result.missingPhotoCount} cited photos are not stored yet: pass --photos or --download-photos`,
    );
  }
  const summary = `${speciesCount} species, ${result.publishedPhotoCount} photos`;
  console.log(
    `${result.isChanged ? 'Published' : 'Unchanged:'} version ${result.version} (${summary})`,
  );
}
