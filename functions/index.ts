import { createAccountFunctions } from './account';
import { createForestFunctions } from './forests';
import { createIdentifyFunctions } from './identify';
import { createPhotoFunctions } from './photos';
import type { ServerServices } from './services';
import { createSpeciesFunctions } from './species';
import { createWeatherFunctions } from './weather';

export function createFunctions(services: ServerServices) {
  return {
    ...createForestFunctions(services),
    ...createWeatherFunctions(services),
    ...createSpeciesFunctions(services),
    ...createPhotoFunctions(services),
    ...createIdentifyFunctions(services),
    ...createAccountFunctions(services),
  };
}
