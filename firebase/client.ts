import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Auth,
  type Persistence,
} from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

let client: FirebaseClient | undefined;

/** Called once by the entry point, before the app renders. */
export function initializeFirebase(
  options: FirebaseOptions,
  functionsRegion: string,
  persistence: Persistence = getReactNativePersistence(AsyncStorage),
): FirebaseClient {
  const app = initializeApp(options);
  client = {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, functionsRegion),
  };
  return client;
}

export function getFirebase(): FirebaseClient {
  if (!client) throw new Error('getFirebase was called before initializeFirebase');
  return client;
}
