import { fromByteArray } from 'base64-js';

import { callFunction } from './callFunction';

interface PhotoRequest {
  path: string;
  /**
   * The SDK attaches the ID token asynchronously, so an account switch can overtake a call.
   * The server refuses a call whose token belongs to a different user.
   */
  expectedUserId: string;
}

export async function putPhoto(userId: string, path: string, bytes: Uint8Array): Promise<void> {
  await callFunction<PhotoRequest & { jpegBase64: string }, null>('putPhoto', {
    path,
    expectedUserId: userId,
    jpegBase64: fromByteArray(bytes),
  });
}

export async function getPhotoBase64(userId: string, path: string): Promise<string> {
  const response = await callFunction<PhotoRequest, { jpegBase64: string }>('getPhoto', {
    path,
    expectedUserId: userId,
  });
  return response.jpegBase64;
}

export async function removePhoto(userId: string, path: string): Promise<void> {
  await callFunction<PhotoRequest, null>('removePhoto', { path, expectedUserId: userId });
}
