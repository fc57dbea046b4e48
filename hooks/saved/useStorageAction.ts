import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { SavedLimitError } from '@/domain/saved/savedForests';

/** Runs a write to the device's storage, and translates the failure of the latest one. */
export function useStorageAction() {
  const { t } = useTranslation('saved');
  const { mutate, error } = useMutation({
    mutationFn: (action: () => Promise<unknown>) => action(),
  });

  function getErrorMessage(): string | null {
    if (error instanceof SavedLimitError)
      return t(`limits.${error.subject}`, { limit: error.limit });
    return error ? t('writeFailed') : null;
  }

  return { runAction: mutate, errorMessage: getErrorMessage() };
}
