import { HttpsError } from 'firebase-functions/https';

import type { Settings } from '@/functions/services';

import { isHttpUrl } from './httpUrl';

export function getOptionalSetting(settings: Settings, name: string): string | undefined {
  return settings[name]?.trim() || undefined;
}

export function getRequiredSetting(settings: Settings, name: string): string {
  const value = getOptionalSetting(settings, name);
  if (value === undefined) {
    throw new HttpsError('failed-precondition', `Server setting ${name} is not set`);
  }
  return value;
}

/** Appends `path` to the base URL in setting `name`, with or without a trailing slash. */
export function getEndpointUrl(settings: Settings, name: string, path: string): URL {
  const baseUrl = getRequiredSetting(settings, name).replace(/\/+$/, '');
  if (!isHttpUrl(baseUrl)) {
    throw new HttpsError('failed-precondition', `Server setting ${name} must be an http(s) URL`);
  }
  return new URL(baseUrl + path);
}

export function getNumberSetting(settings: Settings, name: string, defaultValue: number): number {
  const value = Number(getOptionalSetting(settings, name) ?? defaultValue);
  if (!Number.isFinite(value) || value < 0) {
    throw new HttpsError('failed-precondition', `Server setting ${name} must be a number >= 0`);
  }
  return value;
}
