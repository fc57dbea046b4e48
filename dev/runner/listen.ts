import { once } from 'node:events';
import type { Server } from 'node:http';

import { LOOPBACK_HOST } from '@/dev/endpoints';

/** Starts `server` on the loopback interface. Resolves to a function that stops it. */
export async function listenOnLoopback(server: Server, port: number): Promise<() => Promise<void>> {
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return async () => {
    server.close().closeAllConnections();
    await once(server, 'close');
  };
}
