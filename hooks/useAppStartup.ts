import { useFonts, type FontSource } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { startSessionListener } from '@/stores/sessionStore';
import { loadSettings } from '@/stores/settingsStore';

void SplashScreen.preventAutoHideAsync();

/** Returns true, and hides the splash screen, once the settings and `fonts` have loaded or failed. */
export function useAppStartup(fonts: Record<string, FontSource>): boolean {
  const [areFontsLoaded, fontError] = useFonts(fonts);
  const [areSettingsLoaded, setAreSettingsLoaded] = useState(false);
  const isReady = areSettingsLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => startSessionListener(), []);
  useEffect(() => {
    void loadSettings().finally(() => setAreSettingsLoaded(true));
  }, []);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
