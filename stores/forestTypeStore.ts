import type { ForestType } from '@/domain/forests/types';
import type { OwnForestTypes } from '@/domain/saved/ownForestTypes';

import { createAccountStore } from './createAccountStore';

export const forestTypeStore = createAccountStore<OwnForestTypes>({
  name: 'forestTypes',
  version: 1,
  initialData: {},
});

export function useOwnForestTypes(): OwnForestTypes {
  return forestTypeStore.useStore((state) => state.data);
}

/** A null `forestType` restores the mapped type. */
export function setOwnForestType(forestId: string, forestType: ForestType | null): Promise<void> {
  return forestTypeStore.updateData((ownTypes) => ({
    ...ownTypes,
    [forestId]: forestType ?? undefined,
  }));
}
