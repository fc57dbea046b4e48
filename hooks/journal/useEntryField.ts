import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { EntryErrorKey } from '@/domain/journalForm/entrySchema';
import type { EntryFormValues } from '@/domain/journalForm/formValues';

/** One field of the surrounding entry form. `limit` is the number that its error message names. */
export function useEntryField<Name extends keyof EntryFormValues>(name: Name, limit?: number) {
  const { t } = useTranslation('entry');
  const { field, fieldState } = useController<EntryFormValues, Name>({ name });
  const errorKey = fieldState.error?.message as EntryErrorKey | undefined;
  const setValue: (value: EntryFormValues[Name]) => void = field.onChange;
  return {
    value: field.value,
    setValue,
    /** Lets the form focus, and so scroll to, an invalid input. */
    registerInput: field.ref,
    error: errorKey && t(`validation.${errorKey}`, { limit }),
  };
}
