import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { FirebaseClient } from '@/firebase/client';

import { DEV_PORTS } from './endpoints';

export function connectEmulators(
  { auth, firestore, functions }: FirebaseClient,
  host: string,
): void {
  connectAuthEmulator(auth, `http://${host}:${DEV_PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, DEV_PORTS.firestore);
  connectFunctionsEmulator(functions, host, DEV_PORTS.functions);
}
