import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';

import { systemClock } from '@/domain/time/clock';
import { createFunctions } from '@/functions';

import { createFirestoreBlobStore } from './firestoreBlobStore';

setGlobalOptions({ maxInstances: 10, memory: '512MiB' });

const app = initializeApp();
const firestore = getFirestore(app);

export = createFunctions({
  firestore,
  auth: getAuth(app),
  blobStore: createFirestoreBlobStore(firestore),
  clock: systemClock,
  settings: process.env,
  secrets: { weather: ['WEATHER_KEY'], vision: ['VISION_KEY'] },
});
