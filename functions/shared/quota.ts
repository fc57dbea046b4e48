import { FieldValue, type DocumentReference, type Firestore } from 'firebase-admin/firestore';

import type { ServerServices } from '@/functions/services';

const QUOTA_COLLECTION = 'quotas';
const QUOTA_FORMAT_VERSION = 1;

/** At most `limit` units per fixed window. Windows are aligned to the Unix epoch. */
export interface QuotaRule {
  key: string;
  limit: number;
  windowMs: number;
}

export interface Quota {
  /** Units that every rule still permits. */
  getRemaining(): Promise<number>;
  /** Charges up to `amount` units to every rule, and resolves to the number granted. */
  consume(amount: number): Promise<number>;
  refund(amount: number): Promise<void>;
}

interface Counter {
  reference: DocumentReference;
  limit: number;
  expiresAt: Date;
}

/**
 * Opens the current window of each of `rules`.
 *
 * `consume` increments, reads and refunds the excess, because transactions on a counter that all
 * callers share would abort each other. Concurrent calls that together pass a limit can be granted
 * less than remains, never more.
 */
export function openQuota(
  { firestore, clock }: Pick<ServerServices, 'firestore' | 'clock'>,
  rules: QuotaRule[],
): Quota {
  const counters = rules.map((rule) => getCounter(firestore, rule, clock.getTime()));

  /** Negative while a counter is above its limit. */
  async function readBalance(): Promise<number> {
    const snapshots = await firestore.getAll(...counters.map((counter) => counter.reference));
    return Math.min(
      ...counters.map(({ limit }, index) => limit - (snapshots[index].get('count') ?? 0)),
    );
  }

  async function incrementCounters(amount: number): Promise<void> {
    if (amount === 0) return;
    const batch = firestore.batch();
    for (const { reference, expiresAt } of counters) {
      const count = FieldValue.increment(amount);
      batch.set(reference, { version: QUOTA_FORMAT_VERSION, count, expiresAt }, { merge: true });
    }
    await batch.commit();
  }

  return {
    getRemaining: async () => Math.max(0, await readBalance()),
    refund: (amount) => incrementCounters(-amount),
    async consume(amount) {
      await incrementCounters(amount);
      const excess = Math.min(amount, Math.max(0, -(await readBalance())));
      await incrementCounters(-excess);
      return amount - excess;
    },
  };
}

function getCounter(firestore: Firestore, rule: QuotaRule, timeMs: number): Counter {
  const windowIndex = Math.floor(timeMs / rule.windowMs);
  return {
    reference: firestore.collection(QUOTA_COLLECTION).doc(`${rule.key}_${windowIndex}`),
    limit: Math.floor(rule.limit),
    expiresAt: new Date((windowIndex + 1) * rule.windowMs),
  };
}
