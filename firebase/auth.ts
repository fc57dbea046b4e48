import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  reload,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type User,
} from 'firebase/auth';

import type { Credentials } from '@/domain/account/credentials';
import { getErrorCode } from '@/domain/errorCode';
import { SECOND_MS } from '@/domain/time/clock';
import { applyTimeout } from '@/domain/time/timeout';

import { getFirebase } from './client';

const AUTH_TIMEOUT_MS = 15 * SECOND_MS;

export interface SessionUser {
  uid: string;
  email: string;
}

/** Returns the unsubscribe function. With a persisted user, the first event waits for a request. */
export function subscribeToUser(listener: (user: SessionUser | null) => void): () => void {
  return onAuthStateChanged(getFirebase().auth, (user) =>
    listener(user && { uid: user.uid, email: user.email ?? '' }),
  );
}

export async function signInUser({ email, password }: Credentials): Promise<void> {
  await applyTimeout(
    signInWithEmailAndPassword(getFirebase().auth, email, password),
    AUTH_TIMEOUT_MS,
  );
}

export async function registerUser({ email, password }: Credentials): Promise<void> {
  await applyTimeout(
    createUserWithEmailAndPassword(getFirebase().auth, email, password),
    AUTH_TIMEOUT_MS,
  );
}

/** Also resolves for an unknown `email`, so that the form does not reveal who has an account. */
export async function sendPasswordLink(email: string, language: string): Promise<void> {
  const { auth } = getFirebase();
  auth.languageCode = language;
  try {
    await applyTimeout(sendPasswordResetEmail(auth, email), AUTH_TIMEOUT_MS);
  } catch (error) {
    if (getErrorCode(error) !== 'user-not-found') throw error;
  }
}

export function signOutUser(): Promise<void> {
  return signOut(getFirebase().auth);
}

export async function reauthenticateUser({ email, password }: Credentials): Promise<void> {
  const credential = EmailAuthProvider.credential(email, password);
  await applyTimeout(
    waitForUser().then((user) => reauthenticateWithCredential(user, credential)),
    AUTH_TIMEOUT_MS,
  );
}

/** Resolves only when the server confirms that the signed-in account exists. */
export async function verifyUserExists(): Promise<void> {
  await reload(await waitForUser());
}

async function waitForUser(): Promise<User> {
  const { auth } = getFirebase();
  await auth.authStateReady();
  if (!auth.currentUser) throw new Error('auth.currentUser is null after initialization');
  return auth.currentUser;
}
