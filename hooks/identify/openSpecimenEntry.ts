import { router } from 'expo-router';

import type { IdentifyResponse } from '@/domain/identify/types';
import { NEW_ENTRY_ROUTE_ID } from '@/domain/journalForm/formSetup';

import type { Specimen } from './specimen';

/** Without a candidate, the form opens as an unidentified find. */
export function openSpecimenEntry(specimen: Specimen, response?: IdentifyResponse): void {
  const { source, entryId, fileKeys, foundAt } = specimen;
  const candidate = response?.candidates[0];
  const entryParams =
    source === 'entry'
      ? { id: entryId }
      : { id: NEW_ENTRY_ROUTE_ID, newEntryId: entryId, photoKeys: fileKeys.join(','), foundAt };
  const speciesParams = candidate
    ? { speciesId: candidate.speciesId ?? undefined, speciesText: candidate.name }
    : { unidentified: 'true' };
  router.push({
    pathname: '/entry/[id]',
    params: { ...entryParams, ...speciesParams, identificationId: response?.identificationId },
  });
}
