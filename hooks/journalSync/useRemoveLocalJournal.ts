import { useCallback } from 'react';

import { useServices } from '@/context/ServicesContext';

import { removeLocalJournal } from './journalSession';

/** Stops the account's sync, then erases its journal rows and all its files from this device. */
export function useRemoveLocalJournal(): (userId: string) => Promise<void> {
  const { photoFiles } = useServices();
  return useCallback((userId) => removeLocalJournal(userId, photoFiles), [photoFiles]);
}
