import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DoodleBackground } from '@/components/brand/DoodleBackground';
import { Logo } from '@/components/brand/Logo';
import { Card, Column, IconButton, Screen } from '@/components/ui';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { spacing } from '@/constants/theme';
import { navigateBack } from '@/hooks/navigateBack';

// The shared header would show the logo a second time.
const SCREEN_OPTIONS = { headerShown: false };

interface AuthPageProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

export function AuthPage({ title, subtitle, children }: AuthPageProps) {
  const { t } = useTranslation('common');
  const insets = useSafeAreaInsets();
  return (
    <Column fill style={{ paddingTop: insets.top }}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <Screen background={<DoodleBackground />}>
        <Column style={styles.header}>
          <IconButton
            icon="arrow-back"
            size={26}
            label={t('actions.back')}
            onPress={() => navigateBack()}
            style={styles.backButton}
          />
          <Logo size={96} />
        </Column>
        <Card style={styles.card}>
          <ScreenTitle title={title} subtitle={subtitle} />
          {children}
        </Card>
      </Screen>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    flexGrow: 0.35,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -spacing.md,
  },
  backButton: { position: 'absolute', top: 0, left: 0 },
  card: { width: '100%', maxWidth: 440, alignSelf: 'center', paddingTop: spacing.xl },
});
