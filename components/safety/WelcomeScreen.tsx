import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DoodleBackground } from '@/components/brand/DoodleBackground';
import { Logo } from '@/components/brand/Logo';
import { AppText, Button, Column, Screen } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { updateSettings } from '@/stores/settingsStore';

import { SafetyNotice } from './SafetyNotice';

export function WelcomeScreen() {
  const { t } = useTranslation(['shell', 'common']);
  const { clock } = useServices();
  const insets = useSafeAreaInsets();
  const acceptNotice = () =>
    updateSettings({ safetyAcceptedAt: new Date(clock.getTime()).toISOString() });

  return (
    <Column fill style={{ paddingTop: insets.top }}>
      <Screen
        background={<DoodleBackground />}
        footer={<Button label={t('safety.accept')} onPress={acceptNotice} />}
      >
        <Column style={styles.brand}>
          <Logo size={96} />
          <AppText variant="title">{t('common:appName')}</AppText>
        </Column>
        <SafetyNotice />
      </Screen>
    </Column>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
