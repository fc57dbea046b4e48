import { HttpsError } from 'firebase-functions/https';

import { DAY_MS, HOUR_MS } from '@/domain/time/clock';
import type { Settings } from '@/functions/services';
import type { Caller } from '@/functions/shared/caller';
import type { QuotaRule } from '@/functions/shared/quota';
import { getNumberSetting } from '@/functions/shared/settings';

/**
 * Limits on the cells that `caller` may fetch from the weather service. A cell costs 2.1 upstream
 * calls, so the default totals stay below 10,000 calls a day and 5,000 an hour.
 */
export function listWeatherQuotaRules(settings: Settings, caller: Caller): QuotaRule[] {
  const callerRule = {
    key: `weather_caller_${caller.id}`,
    limit: getNumberSetting(settings, 'WEATHER_CALLER_CELLS_PER_DAY', 1000),
    windowMs: DAY_MS,
  };
  const totalRules = [
    {
      key: 'weather_day',
      limit: getNumberSetting(settings, 'WEATHER_TOTAL_CELLS_PER_DAY', 4500),
      windowMs: DAY_MS,
    },
    {
      key: 'weather_hour',
      limit: getNumberSetting(settings, 'WEATHER_TOTAL_CELLS_PER_HOUR', 2300),
      windowMs: HOUR_MS,
    },
  ];
  if (caller.isSignedIn) return [callerRule, ...totalRules];

  const signedInShare = getSignedInShare(settings);
  const guestRules = totalRules.map((rule) => ({
    ...rule,
    key: `${rule.key}_guests`,
    limit: rule.limit - Math.round(rule.limit * signedInShare),
  }));
  return [callerRule, ...totalRules, ...guestRules];
}

function getSignedInShare(settings: Settings): number {
  const name = 'WEATHER_SIGNED_IN_SHARE';
  const share = getNumberSetting(settings, name, 0.4);
  if (share > 1) throw new HttpsError('failed-precondition', `Server setting ${name} must be <= 1`);
  return share;
}
