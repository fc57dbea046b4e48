import { spawn, type ChildProcess } from 'node:child_process';

import { DEV_PORTS, LOOPBACK_HOST } from '@/dev/endpoints';

/** Starts Metro for the dev entry point, attached to the terminal. */
export function startExpo(host: string): ChildProcess {
  const hostFlag = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  return spawn(
    'expo',
    ['start', 'dev', '--dev-client', hostFlag, '--port', String(DEV_PORTS.app)],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
        // Metro binds to "localhost", which can otherwise resolve to ::1 only.
        NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --dns-result-order=ipv4first`,
      },
    },
  );
}
