import { useQuery } from '@tanstack/react-query';

import { fetchIdentificationWarning } from '@/firebase/identify';
import { useAccountId } from '@/hooks/useAccountId';

/** Undefined until the record has been fetched once on this device. */
export function useIdentificationWarning(identificationId: string) {
  const userId = useAccountId();
  return useQuery({
    queryKey: [userId, 'identificationWarning', identificationId],
    queryFn: () => fetchIdentificationWarning(userId, identificationId),
    // A completed identification never changes.
    staleTime: Infinity,
    meta: { persist: true },
  }).data;
}
