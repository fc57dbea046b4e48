import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';

import { useServices } from '@/context/ServicesContext';
import { rebaseValues } from '@/domain/journalForm/drafts';
import { createEntrySchema } from '@/domain/journalForm/entrySchema';
import type { FormSetup } from '@/domain/journalForm/formSetup';
import { convertToEntryInput, type EntryFormValues } from '@/domain/journalForm/formValues';
import { linkTypedSpecies } from '@/domain/journalForm/linkSpecies';
import { useJournalActions } from '@/hooks/journalSync/useJournalActions';
import { useJournalEntry } from '@/hooks/journalSync/useJournalEntry';
import { useCatalog } from '@/hooks/species/useCatalog';

import { useDraftAutosave } from './useDraftAutosave';

/** `onClose` runs after a save, a delete or a discard. A failure leaves the form as it is. */
export function useEntryForm(setup: FormSetup, onClose: () => void) {
  const { clock } = useServices();
  const catalog = useCatalog();
  const journal = useJournalActions();
  const latestEntry = useJournalEntry(setup.entryId);
  const resolver = useMemo(() => yupResolver(createEntrySchema(clock)), [clock]);
  const form = useForm<EntryFormValues>({ resolver, defaultValues: setup.initialValues });
  const { hasAutosaveFailed, closeDraft } = useDraftAutosave(form, setup);

  const { mutate, isPending, isSuccess, isError } = useMutation({
    mutationFn: async (writeJournal: (() => Promise<void>) | null) => {
      await writeJournal?.();
      await closeDraft();
    },
  });

  function closeForm(writeJournal: (() => Promise<void>) | null): void {
    mutate(writeJournal, { onSuccess: onClose });
  }

  function saveValues(formValues: EntryFormValues): Promise<void> {
    const values = latestEntry
      ? rebaseValues(formValues, setup.baseValues, latestEntry)
      : formValues;
    const species = linkTypedSpecies(values.species, catalog.species);
    return journal.saveEntry(convertToEntryInput(setup.entryId, { ...values, species }));
  }

  return {
    form,
    hasAutosaveFailed,
    isClosing: isPending || isSuccess,
    hasWriteFailed: isError,
    saveEntry: () => form.handleSubmit((values) => closeForm(() => saveValues(values)))(),
    deleteEntry: () => closeForm(() => journal.deleteEntry(setup.entryId)),
    discardChanges: () => closeForm(null),
  };
}
