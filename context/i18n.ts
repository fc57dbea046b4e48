// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { translations } from '@/content/generated/translations';
import { useSettingsStore } from '@/stores/settingsStore';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof translations.en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: translations,
  lng: useSettingsStore.getState().language,
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React renders interpolated values as text.
  interpolation: { escapeValue: false },
});

useSettingsStore.subscribe(({ language }) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});
