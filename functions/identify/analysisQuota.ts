import { HttpsError, type CallableRequest } from 'firebase-functions/https';

import { DAY_MS } from '@/domain/time/clock';
import type { ServerServices, Settings } from '@/functions/services';
import { identifyCaller } from '@/functions/shared/caller';
import { openQuota } from '@/functions/shared/quota';
import { getNumberSetting } from '@/functions/shared/settings';

const DEFAULT_USER_LIMIT = 50;
/** Anyone can register more accounts, so only a total bounds the operator's bill. */
const DEFAULT_TOTAL_LIMIT = 10_000;

export function getAnalysisLimits(settings: Settings): { userLimit: number; totalLimit: number } {
  return {
    userLimit: getNumberSetting(settings, 'VISION_USER_DAILY_LIMIT', DEFAULT_USER_LIMIT),
    totalLimit: getNumberSetting(settings, 'VISION_DAILY_LIMIT', DEFAULT_TOTAL_LIMIT),
  };
}

/** Charges one model request to the caller's and the total allowance for the current UTC day. */
export async function consumeAnalysisQuota(
  services: ServerServices,
  request: CallableRequest,
): Promise<void> {
  const { userLimit, totalLimit } = getAnalysisLimits(services.settings);
  const quota = openQuota(services, [
    { key: `vision_${identifyCaller(request).id}`, limit: userLimit, windowMs: DAY_MS },
    { key: 'vision_total', limit: totalLimit, windowMs: DAY_MS },
  ]);
  if ((await quota.consume(1)) === 0) {
    throw new HttpsError(
      'resource-exhausted',
      `Reached VISION_USER_DAILY_LIMIT=${userLimit} or VISION_DAILY_LIMIT=${totalLimit}`,
    );
  }
}
