import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScoreBand } from '@/domain/scoring/types';

import { useTheme } from './useTheme';

/** Returns a function that gives a band's label and colors; no band means no weather data. */
export function useBandAppearance() {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  return useCallback(
    (band: ScoreBand | undefined) =>
      band
        ? { label: t(`bands.${band}`), color: colors.band[band], textColor: colors.onBand[band] }
        : { label: t('noWeather'), color: colors.noScore, textColor: colors.onBand.poor },
    [t, colors],
  );
}
