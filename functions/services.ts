import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { BlobStore } from '@/domain/media/blobStore';
import type { Clock } from '@/domain/time/clock';

/** Operator settings by environment variable name. */
export type Settings = Record<string, string | undefined>;

/** Dependencies that an entry point injects into the functions. */
export interface ServerServices {
  firestore: Firestore;
  auth: Auth;
  blobStore: BlobStore;
  clock: Clock;
  settings: Settings;
  /** Names of the settings that Secret Manager supplies, by the upstream service that needs them. */
  secrets: { weather: string[]; vision: string[] };
}
