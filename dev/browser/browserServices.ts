import './browser.css';

import type { PlatformServices } from '@/context/services';
import { createBrowserPhotoFiles } from '@/dev/media/browserPhotoFiles';

import { BrowserDateTimeField } from './BrowserDateTimeField';
import { downloadFile } from './downloadFile';
import { LeafletMapView } from './LeafletMapView';

export function createPlatformServices(): PlatformServices {
  disablePositionCache();
  forwardConnectivityEvents();
  return {
    photoFiles: createBrowserPhotoFiles(),
    MapView: LeafletMapView,
    DateTimeField: BrowserDateTimeField,
    // expo-location has no compass in a browser.
    watchHeading: () => () => undefined,
    shareFile: downloadFile,
    shareReport: (html) =>
      downloadFile({ fileName: 'afterrain-report.html', mimeType: 'text/html', contents: html }),
  };
}

/** In a browser, expo-location accepts a cached position of any age; on a phone it does not. */
function disablePositionCache(): void {
  const { geolocation } = navigator;
  // Geolocation is absent on an insecure origin, such as the --lan address.
  if (!geolocation) return;
  const getPosition = geolocation.getCurrentPosition.bind(geolocation);
  geolocation.getCurrentPosition = (onSuccess, onError, options) =>
    getPosition(onSuccess, onError, { ...options, maximumAge: 0 });
}

/** NetInfo listens only to `navigator.connection`, which Chromium does not always notify. */
function forwardConnectivityEvents(): void {
  const { connection } = navigator as { connection?: EventTarget };
  for (const eventName of ['online', 'offline']) {
    addEventListener(eventName, () => connection?.dispatchEvent(new Event('change')));
  }
}
