import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DoodleBackground } from '@/components/brand/DoodleBackground';
import { Logo } from '@/components/brand/Logo';
import { Card, Column, Screen } from '@/components/ui';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { spacing } from '@/constants/theme';

interface AuthPageProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

export function AuthPage({ title, subtitle, children }: AuthPageProps) {
  return (
    <Screen background={<DoodleBackground />}>
      <Column style={styles.logo}>
        <Logo size={88} />
      </Column>
      <Card style={styles.card}>
        <ScreenTitle title={title} subtitle={subtitle} />
        {children}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { flexGrow: 0.3, alignItems: 'center', justifyContent: 'center' },
  card: { width: '100%', maxWidth: 440, alignSelf: 'center', paddingTop: spacing.xl },
});
