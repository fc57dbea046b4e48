import { useTranslation } from 'react-i18next';

import { Banner, OfflineBanner, RetryButton } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';

interface RefreshableQuery {
  data?: { stale: boolean };
  error: Error | null;
  isFetching: boolean;
  refetch: () => void;
}

/** Says why the scores on screen may be out of date. Renders nothing when they are current. */
export function RefreshStatus({
  query: { data, error, isFetching, refetch },
}: {
  query: RefreshableQuery;
}) {
  const { t } = useTranslation(['search', 'common']);
  const getErrorMessage = useErrorMessage();
  if (!useIsOnline()) return <OfflineBanner message={t('results.offline')} />;
  if (error || data?.stale) {
    return (
      <Banner
        tone="warning"
        title={t('common:refreshFailed')}
        message={error ? getErrorMessage(error) : t('results.staleWeather')}
      >
        <RetryButton loading={isFetching} onPress={refetch} />
      </Banner>
    );
  }
  return isFetching ? <Banner icon="refresh" message={t('results.refreshing')} /> : null;
}
