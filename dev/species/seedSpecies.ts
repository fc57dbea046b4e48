import type { Firestore } from 'firebase-admin/firestore';
import { join } from 'node:path';

import { getFunctionsUrl, LOOPBACK_HOST } from '@/dev/endpoints';
import { systemClock } from '@/domain/time/clock';
import { createFirestoreBlobStore } from '@/release/functions/firestoreBlobStore';
import { readSpeciesDirectory, SPECIES_DIRECTORY } from '@/scripts/content/compileCatalog';
import { createDirectoryPhotoSource } from '@/scripts/species/photoSource';
import { publishSpecies } from '@/scripts/species/publishSpecies';

/**
 * Publishes the valid records, with their photos when REAL_DATA is set.
 * `host` is the address at which the app reaches the emulators.
 */
export async function seedSpecies(firestore: Firestore, host = LOOPBACK_HOST): Promise<void> {
  const dataDirectory = process.env.REAL_DATA;
  await publishSpecies(
    { firestore, blobStore: createFirestoreBlobStore(firestore), clock: systemClock },
    readSpeciesDirectory(SPECIES_DIRECTORY).catalog,
    {
      functionsUrl: getFunctionsUrl(host),
      includeUnconfirmedCredits: true,
      photoSource: dataDirectory
        ? createDirectoryPhotoSource(join(dataDirectory, 'photos'))
        : undefined,
    },
  );
}
