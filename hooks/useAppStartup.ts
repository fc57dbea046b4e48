import { useFonts, type FontSource } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { startSessionListener, useSessionStore } from '@/stores/sessionStore';
import { loadSettings } from '@/stores/settingsStore';

void SplashScreen.preventAutoHideAsync();

/** Returns true, and hides the splash screen, once the settings, the session and `fonts` are loaded. */
export function useAppStartup(fonts: Record<string, FontSource>): boolean {
  const [areFontsLoaded, fontError] = useFonts(fonts);
  const [areSettingsLoaded, setAreSettingsLoaded] = useState(false);
  // A screen that rendered earlier would store an account's data under the guest's key.
  const isSessionKnown = useSessionStore((session) => session.status !== 'loading');
  const isReady = areSettingsLoaded && isSessionKnown && (areFontsLoaded || fontError !== null);

  useEffect(() => startSessionListener(), []);
  useEffect(() => {
    void loadSettings().finally(() => setAreSettingsLoaded(true));
  }, []);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
