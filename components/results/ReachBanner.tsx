import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { AppText, Banner, Button, FieldError } from '@/components/ui';
import { MAX_SEARCH_RESULTS, type ScoredForestList } from '@/domain/search/types';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsOnline } from '@/hooks/useIsOnline';

interface ReachBannerProps {
  reachKm: number;
  distantSearch: UseQueryResult<ScoredForestList>;
}

/** Says where a truncated list ends, and offers the search of the rest of the radius. */
export function ReachBanner({
  reachKm,
  distantSearch: { data, error, isFetching, refetch },
}: ReachBannerProps) {
  const { t } = useTranslation('search');
  const { formatDistance } = useFormatter();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  return (
    <Banner
      message={t('distant.reach', {
        forestCount: MAX_SEARCH_RESULTS,
        distance: formatDistance(reachKm),
      })}
    >
      {error && <FieldError message={getErrorMessage(error)} />}
      {data?.stale && <FieldError message={t('results.staleWeather')} />}
      {data?.forests.length === 0 && <AppText variant="label">{t('distant.empty')}</AppText>}
      {(!data || data.stale || error) && (
        <Button
          variant="secondary"
          icon="telescope"
          label={t('distant.action')}
          loading={isFetching}
          disabled={!isOnline}
          onPress={() => refetch()}
        />
      )}
    </Banner>
  );
}
