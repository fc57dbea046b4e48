import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '@/components/ui';
import { createDraftSpecimen } from '@/hooks/identify/specimen';
import { useIdentifyDraft } from '@/hooks/identify/useIdentifyDraft';
import { useJournalEntry } from '@/hooks/journalSync/useJournalEntry';

import { AnalysisFlow } from './AnalysisFlow';
import { DiscardDraftButton } from './DiscardDraftButton';
import { PhotoSlotsCard } from './PhotoSlotsCard';
import { SavedBanner } from './SavedBanner';

export function DraftIdentification({ userId }: { userId: string }) {
  const { t } = useTranslation('identify');
  const { isLoading, draft, addPhotos, removePhoto, clearDraft } = useIdentifyDraft(userId);
  const specimen = draft && createDraftSpecimen(draft);
  const isSaved = useJournalEntry(draft?.id) !== undefined;

  const {
    mutate: clearSavedDraft,
    reset: hideSavedBanner,
    isSuccess: wasSaved,
  } = useMutation({ mutationFn: clearDraft });

  // The saved entry has its own copies of the photos.
  useEffect(() => {
    if (isSaved) clearSavedDraft();
  }, [isSaved, clearSavedDraft]);

  useFocusEffect(useCallback(() => hideSavedBanner, [hideSavedBanner]));

  return (
    <AnalysisFlow
      userId={userId}
      specimen={specimen}
      subtitle={specimen ? undefined : t('subtitle.draft')}
      titleAction={specimen && <DiscardDraftButton onDiscard={clearDraft} />}
    >
      {wasSaved && !specimen && <SavedBanner />}
      {isLoading ? (
        <LoadingState />
      ) : (
        <PhotoSlotsCard
          userId={userId}
          slots={draft?.slots ?? {}}
          onAdd={addPhotos}
          onRemove={removePhoto}
        />
      )}
    </AnalysisFlow>
  );
}
