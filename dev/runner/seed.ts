import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { seedAccounts } from '@/dev/accounts/seedAccounts';
import { DEV_PROJECT_ID, EMULATOR_ENVIRONMENT } from '@/dev/endpoints';
import { seedSampleForests } from '@/dev/forests/seedSampleForests';
import { seedSpecies } from '@/dev/species/seedSpecies';

/** Idempotent, so it also runs over the data kept from the previous run. */
export async function seedSampleData(host: string): Promise<void> {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  const app = initializeApp({ projectId: DEV_PROJECT_ID }, 'seed');
  const firestore = getFirestore(app);
  await Promise.all([
    seedSampleForests(firestore),
    seedSpecies(firestore, host),
    seedAccounts(getAuth(app)),
  ]);
  await firestore.terminate();
  await deleteApp(app);
}
