import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { navigateBack } from '@/hooks/navigateBack';

import { AppHeader } from './AppHeader';
import { BackgroundSync } from './BackgroundSync';

export function MainLayout() {
  const { t } = useTranslation('common');
  return (
    <>
      <BackgroundSync />
      <Stack
        screenOptions={{
          header: () => (
            <AppHeader
              leading={
                <IconButton
                  icon="arrow-back"
                  size={26}
                  label={t('actions.back')}
                  onPress={() => navigateBack()}
                />
              }
            />
          ),
        }}
      >
        <Stack.Screen name="(menu)" options={{ headerShown: false }} />
      </Stack>
    </>
  );
}
