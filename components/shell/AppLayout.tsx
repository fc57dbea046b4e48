import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ICON_FONTS } from '@/components/ui/Icon';
import { i18n } from '@/context/i18n';
import { useAppStartup } from '@/hooks/useAppStartup';
import { useTheme } from '@/hooks/useTheme';
import { persistOptions, queryClient } from '@/stores/queryCache';
import { useSettingsStore } from '@/stores/settingsStore';

export function AppLayout() {
  const isReady = useAppStartup(ICON_FONTS);
  const isSafetyAccepted = useSettingsStore((settings) => settings.safetyAcceptedAt !== null);
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  }, [colors, isDark]);

  // The native root view shows during transitions, and the app config can give it only one color.
  useEffect(() => void setBackgroundColorAsync(colors.page), [colors.page]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <ThemeProvider value={navigationTheme}>
            <StatusBar style="auto" />
            <Stack screenOptions={{ headerShown: false }}>
              <Stack.Protected guard={isSafetyAccepted}>
                <Stack.Screen name="(main)" />
              </Stack.Protected>
              <Stack.Protected guard={!isSafetyAccepted}>
                <Stack.Screen name="welcome" />
              </Stack.Protected>
            </Stack>
          </ThemeProvider>
        </PersistQueryClientProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
