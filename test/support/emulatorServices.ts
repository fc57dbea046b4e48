import './emulatorSetup';

import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';

import { DEV_PROJECT_ID, FAKE_VISION_SETTINGS, FAKE_WEATHER_SETTINGS } from '@/dev/endpoints';
import { createDevServerServices } from '@/dev/functions/devServices';

function createProjectServices(projectId) {
  return {
    ...createDevServerServices(initializeApp({ projectId }, randomUUID())),
    settings: { ...FAKE_WEATHER_SETTINGS, ...FAKE_VISION_SETTINGS },
  };
}

let sharedServices;

/** Admin access to the project that the emulated functions and the app use. */
export function getSharedServices() {
  sharedServices ??= createProjectServices(DEV_PROJECT_ID);
  return sharedServices;
}

/** Services on an empty project, for calling server code in-process. */
export function createIsolatedServices(overrides = {}) {
  return { ...createProjectServices(`demo-${randomUUID().slice(0, 13)}`), ...overrides };
}
