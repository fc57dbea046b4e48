import { createServer } from 'node:http';

import { listenOnLoopback } from '../listen';
import { assertPortsFree } from '../prerequisites';

test('a busy port is reported by number', async () => {
  const server = createServer();
  const stopServer = await listenOnLoopback(server, 0);
  const { port } = server.address();

  await expect(assertPortsFree([port]).finally(stopServer)).rejects.toThrow(
    `Port ${port} is in use`,
  );
});
