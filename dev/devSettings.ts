import type { Clock } from '@/domain/time/clock';

export interface DevSettings {
  /** Host at which the app reaches the emulators. */
  host: string;
  /** Difference between DEV_DATE and the real time. */
  clockOffsetMs: number;
  usesFakeWeather: boolean;
  usesFakeVision: boolean;
}

// Not an import, because the runner writes this file at startup, after type checking.
export const devSettings: DevSettings = require('./generated/settings.json');

export const devClock: Clock = { getTime: () => Date.now() + devSettings.clockOffsetMs };
