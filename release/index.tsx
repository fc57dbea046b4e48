import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import type { AppServices } from '@/context/services';
import { startCrashReports } from '@/device/crashReports';
import { getDeviceCountryCode } from '@/device/locale';
import { systemClock } from '@/domain/time/clock';
import { initializeFirebase } from '@/firebase/client';

import { AppRoot } from './AppRoot';
import { appSettingsSchema } from './appSettings';
import { createCallableMediaStore } from './callableMediaStore';
import { getCountryMapRegion } from './countryMapRegions';
import { createPlatformServices } from './phoneServices';

const settings = appSettingsSchema.validateSync(Constants.expoConfig?.extra);
startCrashReports(settings.sentryDsn);
initializeFirebase(settings.firebase, settings.functionsRegion);

const services: AppServices = {
  ...createPlatformServices(),
  clock: systemClock,
  mediaStore: createCallableMediaStore(),
  defaultMapRegion: getCountryMapRegion(getDeviceCountryCode()),
};

function ReleaseApp() {
  return <AppRoot services={services} />;
}

registerRootComponent(ReleaseApp);
