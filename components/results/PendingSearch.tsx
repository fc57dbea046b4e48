import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState, LoadingState } from '@/components/ui';

/** The offline, error or loading state of a search that has no cached result. */
export function PendingSearch({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation(['search', 'common']);
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="neutral"
        title={t('common:offline')}
        message={t('results.waitingForSignal')}
      />
    );
  }
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <LoadingState message={t('results.loading')} />;
}
