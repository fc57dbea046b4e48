import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { findNextSeasonMonth } from '@/domain/planning/nextSeason';
import type { Species } from '@/domain/species/types';
import { useFormatter } from '@/hooks/useFormatter';

export function SeasonBanner({
  species,
  date,
  lat,
}: {
  species: Species;
  date: string;
  lat: number;
}) {
  const { t } = useTranslation('search');
  const { formatMonth } = useFormatter();
  const month = formatMonth(findNextSeasonMonth(species.seasonMonths, date, lat));
  return (
    <Banner
      tone="warning"
      icon="calendar"
      title={t('availability.outOfSeason')}
      message={t('results.seasonStarts', { month })}
    />
  );
}
