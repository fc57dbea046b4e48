import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { devClock } from '@/dev/devSettings';
import type { ServerServices } from '@/functions/services';
import { createFirestoreBlobStore } from '@/release/functions/firestoreBlobStore';

export function createDevServerServices(app: App): ServerServices {
  const firestore = getFirestore(app);
  return {
    firestore,
    auth: getAuth(app),
    blobStore: createFirestoreBlobStore(firestore),
    clock: devClock,
    settings: process.env,
    // The emulator would request declared secrets from Secret Manager.
    secrets: { weather: [], vision: [] },
  };
}
