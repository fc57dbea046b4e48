import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Card, ErrorState, LoadingState } from '@/components/ui';
import type { JournalEntry } from '@/domain/journal/types';
import { useEntrySpecimen } from '@/hooks/identify/useEntrySpecimen';

import { AnalysisFlow } from './AnalysisFlow';
import { SpecimenPhotos } from './SpecimenPhotos';

export function EntryIdentification({ entry }: { entry: JournalEntry }) {
  const { t } = useTranslation('identify');
  const { specimen, download } = useEntrySpecimen(entry);
  return (
    <AnalysisFlow
      userId={entry.userId}
      specimen={download.isSuccess ? specimen : null}
      subtitle={t('subtitle.entry')}
      titleAction={
        <Button
          variant="link"
          icon="add"
          label={t('newFind')}
          onPress={() => router.setParams({ entryId: undefined })}
        />
      }
    >
      {download.isPending && <LoadingState />}
      {download.isError && <ErrorState error={download.error} onRetry={download.refetch} />}
      {download.isSuccess && (
        <Card>
          <SpecimenPhotos fileKeys={specimen.fileKeys} height={180} />
          {entry.photoPaths.length > specimen.fileKeys.length && (
            <AppText variant="caption">{t('firstPhotosOnly')}</AppText>
          )}
        </Card>
      )}
    </AnalysisFlow>
  );
}
