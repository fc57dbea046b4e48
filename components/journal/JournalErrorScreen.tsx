import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '@/components/ui';

export function JournalErrorScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation(['journal', 'common']);
  return (
    <Screen title={t('title')}>
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title={t('loadFailed.title')}
        message={t('loadFailed.message')}
      >
        <Button label={t('common:actions.retry')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
