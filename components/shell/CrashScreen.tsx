import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, EmptyState, Screen } from '@/components/ui';
import { reportUnhandledError } from '@/device/crashReports';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation(['shell', 'common']);
  useEffect(() => reportUnhandledError(error), [error]);
  return (
    <Screen>
      <Column style={styles.centered}>
        <EmptyState
          icon="bandage-outline"
          tone="warning"
          title={t('crash.title')}
          message={t('crash.message')}
        >
          <Button label={t('common:actions.retry')} onPress={retry} />
        </EmptyState>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
});
