export const DEV_PROJECT_ID = 'demo-afterrain';
export const DEV_REGION = 'us-central1';
export const LOOPBACK_HOST = '127.0.0.1';

export const DEV_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  app: 8081,
  weather: 8091,
  vision: 8092,
} as const;

/** The emulators accept any API key. */
export const DEV_FIREBASE_OPTIONS = {
  projectId: DEV_PROJECT_ID,
  apiKey: 'emulator',
  appId: 'emulator',
};

/** Points firebase-admin at the emulators and disables its cloud metadata probe. */
export const EMULATOR_ENVIRONMENT = {
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${DEV_PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${DEV_PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
};

export function getFunctionsUrl(host: string): string {
  return `http://${host}:${DEV_PORTS.functions}/${DEV_PROJECT_ID}/${DEV_REGION}`;
}

export const FAKE_WEATHER_SETTINGS = {
  WEATHER_URL: `http://${LOOPBACK_HOST}:${DEV_PORTS.weather}`,
  // The fake server has no allowance, and all local guests share one address.
  WEATHER_CALLER_CELLS_PER_DAY: '10000000',
  WEATHER_TOTAL_CELLS_PER_DAY: '10000000',
  WEATHER_TOTAL_CELLS_PER_HOUR: '10000000',
};

export const FAKE_VISION_SETTINGS = {
  VISION_URL: `http://${LOOPBACK_HOST}:${DEV_PORTS.vision}`,
  VISION_MODEL: 'sample',
};
