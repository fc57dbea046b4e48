import { onCall } from 'firebase-functions/https';

import type { ServerServices } from '@/functions/services';

import { createIdentifyHandler } from './identifyHandler';

export function createIdentifyFunctions(services: ServerServices) {
  return {
    identify: onCall(
      // A request holds up to three photos in memory, several times over as base64 and JSON.
      { secrets: services.secrets.vision, timeoutSeconds: 90, memory: '512MiB', concurrency: 10 },
      createIdentifyHandler(services),
    ),
  };
}
