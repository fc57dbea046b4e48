import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

import { LOOPBACK_HOST } from '@/dev/endpoints';

export function assertToolsInstalled(): void {
  // macOS ships a `java` launcher that exists on PATH but fails without a JDK.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java was not found. Install Java 17 or newer for the Firestore emulator.');
  }
  if (!which.sync('firebase', { nothrow: true })) {
    throw new Error('The Firebase CLI was not found. Run "npm install -g firebase-tools@14".');
  }
}

export async function assertPortsFree(ports: number[]): Promise<void> {
  for (const port of ports) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    try {
      await once(server, 'listening');
    } catch {
      throw new Error(`Port ${port} is in use. Stop the program that listens on it and try again.`);
    }
    await once(server.close(), 'close');
  }
}
