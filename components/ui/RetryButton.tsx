import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';

import { Button } from './Button';

/** Repeats a network call, so it is disabled while offline. */
export function RetryButton({ onPress, loading }: { onPress: () => void; loading?: boolean }) {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();
  return (
    <Button
      variant="secondary"
      icon="refresh"
      label={t('actions.retry')}
      disabled={!isOnline}
      loading={loading}
      onPress={() => onPress()}
    />
  );
}
