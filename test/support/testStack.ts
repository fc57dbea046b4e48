import { startBackend } from '@/dev/runner/backend';

import { createCallableRequests } from './callableRequests';
import { createSignedInClient } from './emulatorClient';
import { exportWebApp, serveWebApp } from './webApp';
import { TODAY } from './weatherFactory';

/** Runs `callback` while a fresh backend and the optimized browser app are being served. */
export async function runWithTestStack(callback) {
  process.env.DEV_DATE = `${TODAY}T09:00Z`;
  // Tests never call a live service, whatever the developer's shell has set.
  delete process.env.WEATHER_URL;
  delete process.env.VISION_URL;
  // The emulators are stopped by an exit listener, which a signal's default action would skip.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));

  const backend = await startBackend();
  try {
    await Promise.all([exportWebApp(), warmUpFunctions()]);
    const stopWebApp = await serveWebApp();
    await callback().finally(stopWebApp);
  } finally {
    await backend.stop();
  }
}

/** The emulator starts a process on each function's first call, which would use up a test's timeout. */
async function warmUpFunctions() {
  const client = await createSignedInClient();
  for (const [name, data] of await createCallableRequests()) await client.call(name, data);
}
