import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { browserLocalPersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { Column } from '@/components/ui';
import type { AppServices, PlatformServices } from '@/context/services';
import { initializeFirebase } from '@/firebase/client';
import { AppRoot } from '@/release/AppRoot';

import { connectEmulators } from './connectEmulators';
import { devClock, devSettings } from './devSettings';
import { DEV_FIREBASE_OPTIONS, DEV_REGION } from './endpoints';
import { SAMPLE_ORIGIN } from './forests/sampleArea';
import { createLocalMediaStore } from './media/localMediaStore';
import { SampleDataRibbon } from './SampleDataRibbon';
import { SampleIdentificationNotice } from './vision/SampleIdentificationNotice';

/* eslint-disable @typescript-eslint/no-require-imports -- each module throws when loaded on the other platform */
const platformServices: PlatformServices = (
  Platform.OS === 'web' ? require('./browser/browserServices') : require('@/release/phoneServices')
).createPlatformServices();
/* eslint-enable @typescript-eslint/no-require-imports */

const authPersistence = Platform.OS === 'web' ? browserLocalPersistence : undefined;
connectEmulators(
  initializeFirebase(DEV_FIREBASE_OPTIONS, DEV_REGION, authPersistence),
  devSettings.host,
);

const services: AppServices = {
  ...platformServices,
  clock: devClock,
  mediaStore: createLocalMediaStore(platformServices.photoFiles),
  defaultMapRegion: { center: SAMPLE_ORIGIN, radiusKm: 25 },
  IdentificationNotice: devSettings.usesFakeVision ? SampleIdentificationNotice : undefined,
};

function DevApp() {
  return (
    <Column fill>
      <AppRoot services={services} />
      <SampleDataRibbon />
    </Column>
  );
}

registerRootComponent(DevApp);
