import { createServer } from 'node:http';

import sirv from 'sirv';

import { DEV_PORTS } from '@/dev/endpoints';
import { listenOnLoopback } from '@/dev/runner/listen';

import { runProcess } from './runProcess';

/** Builds the dev entry point as an optimized browser bundle. The dev settings must be written first. */
export function exportWebApp() {
  return runProcess('expo', ['export', 'dev', '--platform', 'web'], {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  });
}

/** Resolves to a function that stops the server. */
export function serveWebApp() {
  return listenOnLoopback(
    createServer(sirv('dev/dist', { single: true, etag: true })),
    DEV_PORTS.app,
  );
}
