import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/constants/theme';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Column } from './Layout';
import { RetryButton } from './RetryButton';

export function LoadingState({ message }: { message?: string }) {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const label = message ?? t('loading');
  return (
    <Column gap="md" style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} accessibilityLabel={label} />
      <AppText centered>{label}</AppText>
    </Column>
  );
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** Actions, shown below the text. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone = 'info', children }: EmptyStateProps) {
  const { colors } = useTheme();
  return (
    <Card style={styles.container}>
      <IconCircle icon={icon} tone={tone} diameter={72} iconSize={36} style={styles.icon} />
      <AppText variant="heading" role="heading" centered>
        {title}
      </AppText>
      {message ? (
        <AppText centered color={colors.textSecondary}>
          {message}
        </AppText>
      ) : null}
      {children}
    </Card>
  );
}

/** For a failed network call. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation('common');
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="warning"
      title={t('errors.title')}
      message={getErrorMessage(error)}
    >
      <RetryButton onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xxl },
  icon: { alignSelf: 'center' },
});
