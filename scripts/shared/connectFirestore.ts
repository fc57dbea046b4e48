import { initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import { EMULATOR_PROJECT_ID, isEmulatorProject } from './projectOption';

const EMULATOR_HOST = '127.0.0.1:8080';

/** Connects to `projectId` with the editor's credentials, or to the emulator for a `demo-` id. */
export async function connectFirestore(projectId = EMULATOR_PROJECT_ID): Promise<Firestore> {
  if (isEmulatorProject(projectId)) {
    process.env.FIRESTORE_EMULATOR_HOST = EMULATOR_HOST;
    process.env.METADATA_SERVER_DETECTION = 'none';
    await assertEmulatorRunning();
  } else {
    // An inherited value would silently redirect the writes to an emulator.
    delete process.env.FIRESTORE_EMULATOR_HOST;
  }
  return getFirestore(initializeApp({ projectId }));
}

/** The Admin SDK retries an unreachable emulator for minutes, so fail before the first call. */
async function assertEmulatorRunning(): Promise<void> {
  try {
    await fetch(`http://${EMULATOR_HOST}`);
  } catch {
    throw new Error(
      `No Firestore emulator on ${EMULATOR_HOST}. Run "npm run dev:backend", or pass --project ID.`,
    );
  }
}
