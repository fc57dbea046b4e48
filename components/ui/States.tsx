import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone } from '@/constants/theme';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { RetryButton } from './RetryButton';

export function LoadingState({ message }: { message?: string }) {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const label = message ?? t('loading');
  return (
    <Column gap="md" style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} aria-label={label} />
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
      <View style={[styles.iconCircle, { backgroundColor: colors.tone[tone].background }]}>
        <Icon name={icon} size={36} color={colors.tone[tone].foreground} />
      </View>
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
  iconCircle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 72,
    height: 72,
    borderRadius: radii.pill,
  },
});
