import { useTranslation } from 'react-i18next';

import { createDateFormatter, type DateFormatter } from '@/domain/time/dateFormatter';
import { createUnitFormatter, type UnitFormatter } from '@/domain/units/unitFormatter';
import { useSettingsStore } from '@/stores/settingsStore';

type Formatter = UnitFormatter & DateFormatter;

// Intl.NumberFormat is slow to construct on Hermes, so all components share one formatter.
const formatterCache = new Map<string, Formatter>();

export function useFormatter(): Formatter {
  const { t, i18n } = useTranslation('common');
  const units = useSettingsStore((settings) => settings.units);
  const cacheKey = `${i18n.language}:${units}`;

  let formatter = formatterCache.get(cacheKey);
  if (!formatter) {
    formatter = {
      ...createUnitFormatter(units, i18n.language),
      ...createDateFormatter(t('datePatterns', { returnObjects: true }), i18n.language),
    };
    formatterCache.set(cacheKey, formatter);
  }
  return formatter;
}
