import { getErrorCode } from '@/domain/errorCode';
import type { MediaStore } from '@/domain/media/mediaStore';
import { createPhotoPath } from '@/domain/media/photoPath';
import { createTaskQueue } from '@/domain/taskQueue';

import type { IdentifyResponse } from './types';

export type AnalysisProgress =
  { status: 'uploading'; photoIndex: number } | { status: 'analysing' };

export type AnalysisState =
  | { status: 'draft' }
  | AnalysisProgress
  | { status: 'done'; response: IdentifyResponse }
  | { status: 'failed'; error: unknown };

interface AnalysisDependencies {
  mediaStore: MediaStore;
  readPhoto(fileKey: string): Promise<Uint8Array>;
  identifyPhotos(photoKeys: string[]): Promise<IdentifyResponse>;
  createUuid(): string;
  onStateChange(fileKeys: string[], state: AnalysisState): void;
}

/** Uploads and analyses photos, and tracks the uploads so that they can be reused or removed. */
export function createAnalysisSession(dependencies: AnalysisDependencies) {
  const { mediaStore, readPhoto, identifyPhotos, createUuid, onStateChange } = dependencies;
  const enqueueTask = createTaskQueue();
  const sessionId = createUuid();
  const uploadedPathsByFileKey = new Map<string, string>();
  /** Includes failed uploads, which may have reached the server although the reply was lost. */
  const attemptedPaths: string[] = [];

  async function uploadPhoto(fileKey: string): Promise<string> {
    const path = createPhotoPath('identify', sessionId, createUuid());
    const bytes = await readPhoto(fileKey);
    attemptedPaths.push(path);
    await mediaStore.put(path, bytes);
    uploadedPathsByFileKey.set(fileKey, path);
    return path;
  }

  async function analysePhotos(fileKeys: string[]): Promise<void> {
    try {
      const photoKeys: string[] = [];
      for (const [photoIndex, fileKey] of fileKeys.entries()) {
        onStateChange(fileKeys, { status: 'uploading', photoIndex });
        photoKeys.push(uploadedPathsByFileKey.get(fileKey) ?? (await uploadPhoto(fileKey)));
      }
      onStateChange(fileKeys, { status: 'analysing' });
      onStateChange(fileKeys, { status: 'done', response: await identifyPhotos(photoKeys) });
    } catch (error) {
      // An upload has expired, so the retry must upload again.
      if (getErrorCode(error) === 'not-found') uploadedPathsByFileKey.clear();
      onStateChange(fileKeys, { status: 'failed', error });
    }
  }

  async function removeUploads(): Promise<void> {
    uploadedPathsByFileKey.clear();
    // An upload whose removal fails expires on the server.
    await Promise.allSettled(attemptedPaths.splice(0).map((path) => mediaStore.remove(path)));
  }

  return {
    analysePhotos(fileKeys: string[]): Promise<void> {
      // Reported before queueing, because a removal can still be running.
      onStateChange(fileKeys, { status: 'uploading', photoIndex: 0 });
      return enqueueTask(() => analysePhotos(fileKeys));
    },
    /** Waits for a running analysis, which still needs its uploads. */
    removeUploads: () => enqueueTask(removeUploads),
  };
}
