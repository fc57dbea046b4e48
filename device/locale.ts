import { getLocales } from 'expo-localization';

import { LANGUAGES } from '@/content/languages';
import type { UnitSystem } from '@/domain/units/unitFormatter';

/** The first of the phone's preferred languages that the app is translated into. */
export function getDeviceLanguage(): string {
  const supportedLocale = getLocales().find(({ languageCode }) =>
    LANGUAGES.some(({ code }) => code === languageCode),
  );
  return supportedLocale?.languageCode ?? 'en';
}

/** ISO 3166-1 alpha-2 code of the phone's region setting. */
export function getDeviceCountryCode(): string | null {
  return getLocales()[0].regionCode;
}

export function getDeviceUnits(): UnitSystem {
  return getLocales()[0].measurementSystem === 'us' ? 'imperial' : 'metric';
}
