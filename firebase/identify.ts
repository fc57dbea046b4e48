import { doc, getDoc } from 'firebase/firestore/lite';

import type {
  IdentificationResult,
  IdentifyRequest,
  IdentifyResponse,
} from '@/domain/identify/types';

import { callFunction } from './callFunction';
import { getFirebase } from './client';

export function identifyPhotos(photoKeys: string[]): Promise<IdentifyResponse> {
  return callFunction<IdentifyRequest, IdentifyResponse>('identify', { photoKeys });
}

export async function fetchIdentificationWarning(
  userId: string,
  identificationId: string,
): Promise<Pick<IdentificationResult, 'danger' | 'dangerousTaxa'>> {
  const record = await getDoc(
    doc(getFirebase().firestore, 'users', userId, 'identifications', identificationId),
  );
  return {
    danger: record.get('danger') ?? false,
    dangerousTaxa: record.get('dangerousTaxa') ?? [],
  };
}
