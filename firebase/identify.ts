import type { IdentifyRequest, IdentifyResponse } from '@/domain/identify/types';

import { callFunction } from './callFunction';

export function identifyPhotos(photoKeys: string[]): Promise<IdentifyResponse> {
  return callFunction<IdentifyRequest, IdentifyResponse>('identify', { photoKeys });
}
