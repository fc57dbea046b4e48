import { router } from 'expo-router';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DestructiveButton } from '@/components/journal/DestructiveButton';
import { Button, Card, Screen } from '@/components/ui';
import type { FormSetup } from '@/domain/journalForm/formSetup';
import { useEntryForm } from '@/hooks/journal/useEntryForm';
import { useEntryPhotos } from '@/hooks/journal/useEntryPhotos';
import { useJournalEntry } from '@/hooks/journalSync/useJournalEntry';

import { DraftBanner } from './DraftBanner';
import { IdentificationWarnings } from './IdentificationWarnings';
import { LocationCard } from './LocationCard';
import { NotesField } from './NotesField';
import { PhotosCard } from './PhotosCard';
import { QuantityField } from './QuantityField';
import { SaveFooter } from './SaveFooter';
import { SpeciesField } from './SpeciesField';
import { TimeField } from './TimeField';

export function EntryForm({ setup, onClose }: { setup: FormSetup; onClose: () => void }) {
  const { t } = useTranslation('entry');
  const { entryId, isNewEntry } = setup;
  const {
    form,
    isClosing,
    hasWriteFailed,
    hasAutosaveFailed,
    saveEntry,
    deleteEntry,
    discardChanges,
  } = useEntryForm(setup, onClose);
  const { picker, photoTime, removePhoto } = useEntryPhotos(form, setup);
  const hasSavedPhotos = Boolean(useJournalEntry(entryId)?.photoPaths.length);

  return (
    <FormProvider {...form}>
      <Screen
        title={t(isNewEntry ? 'newTitle' : 'editTitle')}
        footer={
          <SaveFooter
            isBusy={isClosing || picker.isProcessing}
            hasWriteFailed={hasWriteFailed}
            hasAutosaveFailed={hasAutosaveFailed}
            onSave={saveEntry}
          />
        }
      >
        {setup.isDraftRestored && (
          <DraftBanner isNewEntry={isNewEntry} onDiscard={discardChanges} />
        )}
        <PhotosCard picker={picker} onRemove={removePhoto} />
        <Card>
          <SpeciesField />
          {setup.initialValues.identificationId !== null && (
            <IdentificationWarnings identificationId={setup.initialValues.identificationId} />
          )}
          {hasSavedPhotos && (
            <Button
              variant="secondary"
              icon="scan"
              label={t('species.identify')}
              onPress={() => router.dismissTo({ pathname: '/identify', params: { entryId } })}
            />
          )}
          <TimeField photoTime={photoTime} />
          <QuantityField />
        </Card>
        <LocationCard shouldLocate={setup.shouldLocate} />
        <Card>
          <NotesField />
        </Card>
        {!isNewEntry && (
          <DestructiveButton
            icon="trash-outline"
            label={t('delete')}
            dialog={t('deleteDialog', { returnObjects: true })}
            disabled={isClosing}
            onConfirm={deleteEntry}
          />
        )}
      </Screen>
    </FormProvider>
  );
}
