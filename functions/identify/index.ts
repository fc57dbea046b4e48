import type { ServerServices } from '@/functions/services';
import { defineCallable } from '@/functions/shared/defineCallable';

import { createIdentifyHandler } from './identifyHandler';

export function createIdentifyFunctions(services: ServerServices) {
  return {
    identify: defineCallable(
      // A request holds up to three photos in memory, several times over as base64 and JSON.
      { secrets: services.secrets.vision, timeoutSeconds: 90, memory: '512MiB', concurrency: 10 },
      createIdentifyHandler(services),
    ),
  };
}
