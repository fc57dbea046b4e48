import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';

import { systemClock } from '@/domain/time/clock';
import { createFunctions } from '@/functions';
import { DEFAULT_FUNCTIONS_REGION } from '@/release/appSettings';

import { createFirestoreBlobStore } from './firestoreBlobStore';
import { parseSecretSettings } from './secretSettings';

// buildFunctions inlines FUNCTIONS_REGION and SECRET_SETTINGS.
setGlobalOptions({
  region: process.env.FUNCTIONS_REGION || DEFAULT_FUNCTIONS_REGION,
  memory: '512MiB',
  // Guests can call the functions, so only this limit bounds the bill.
  maxInstances: 10,
});

const app = initializeApp();
const firestore = getFirestore(app);

export = createFunctions({
  firestore,
  auth: getAuth(app),
  blobStore: createFirestoreBlobStore(firestore),
  clock: systemClock,
  settings: process.env,
  secrets: parseSecretSettings(process.env.SECRET_SETTINGS),
});
