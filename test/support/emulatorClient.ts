import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase/app';
import { createUserWithEmailAndPassword, getAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions, httpsCallable } from 'firebase/functions';

import { connectEmulators } from '@/dev/connectEmulators';
import { DEV_FIREBASE_OPTIONS, DEV_REGION, LOOPBACK_HOST } from '@/dev/endpoints';

/** A client SDK instance of its own, connected to the emulators. */
export function createGuestClient() {
  const app = initializeApp(DEV_FIREBASE_OPTIONS, randomUUID());
  const client = {
    auth: getAuth(app),
    firestore: getFirestore(app),
    functions: getFunctions(app, DEV_REGION),
  };
  connectEmulators(client, LOOPBACK_HOST);
  return {
    ...client,
    call: async (name, data?) => (await httpsCallable(client.functions, name)(data)).data,
  };
}

/** Registers a new user with random credentials. */
export async function createSignedInClient() {
  const client = createGuestClient();
  const email = `user-${randomUUID().slice(0, 8)}@example.com`;
  const password = randomUUID();
  const { user } = await createUserWithEmailAndPassword(client.auth, email, password);
  return { ...client, uid: user.uid, email, password };
}
