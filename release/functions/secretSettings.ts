import type { ServerServices } from '@/functions/services';

export const SECRET_NAMES = ['WEATHER_KEY', 'VISION_KEY'];

/**
 * Parses SECRET_SETTINGS, the comma-separated keys that Secret Manager supplies. A deploy fails on a
 * declared secret that does not exist, so a service that needs no key must not declare one.
 */
export function parseSecretSettings(secretSettings = ''): ServerServices['secrets'] {
  const names = secretSettings.split(/[\s,]+/).filter(Boolean);
  if (names.some((name) => !SECRET_NAMES.includes(name))) {
    // The rejected value is omitted, because it may be the key itself.
    throw new Error(`SECRET_SETTINGS may list only the names ${SECRET_NAMES.join(' and ')}`);
  }
  return {
    weather: names.includes('WEATHER_KEY') ? ['WEATHER_KEY'] : [],
    vision: names.includes('VISION_KEY') ? ['VISION_KEY'] : [],
  };
}
