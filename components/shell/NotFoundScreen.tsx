import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '@/components/ui';

export function NotFoundScreen({ title, message }: { title?: string; message?: string }) {
  const { t } = useTranslation(['shell', 'common']);
  return (
    <Screen>
      <EmptyState
        icon="trail-sign-outline"
        title={title ?? t('notFound.title')}
        message={message ?? t('notFound.message')}
      >
        <Button label={t('common:actions.goHome')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
