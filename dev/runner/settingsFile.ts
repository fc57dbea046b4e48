import { mkdirSync, writeFileSync } from 'node:fs';

import type { DevSettings } from '@/dev/devSettings';

import { computeClockOffsetMs } from './clockOffset';

/** Derives the settings from the environment and writes them where both dev entry points read them. */
export function writeDevSettings(host: string): DevSettings {
  const settings: DevSettings = {
    host,
    clockOffsetMs: computeClockOffsetMs(process.env.DEV_DATE, Date.now()),
    usesFakeWeather: !process.env.WEATHER_URL,
    usesFakeVision: !process.env.VISION_URL,
  };
  mkdirSync('dev/generated', { recursive: true });
  writeFileSync('dev/generated/settings.json', JSON.stringify(settings));
  return settings;
}
