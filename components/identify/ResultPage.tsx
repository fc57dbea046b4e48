import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { AppText, Banner, Button, Column, EmptyState } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import type { IdentifyResponse } from '@/domain/identify/types';
import { openSpecimenEntry } from '@/hooks/identify/openSpecimenEntry';
import type { Specimen } from '@/hooks/identify/specimen';
import { useJournalEntry } from '@/hooks/journalSync/useJournalEntry';

import { CandidateCard } from './CandidateCard';
import { DangerWarning } from './DangerWarning';
import { ExpertCard } from './ExpertCard';
import { IdentifyPage } from './IdentifyPage';
import { SpecimenPhotos } from './SpecimenPhotos';

interface ResultPageProps {
  specimen: Specimen;
  response: IdentifyResponse;
  titleAction: ReactNode;
  onChangePhotos: () => void;
}

export function ResultPage({ specimen, response, titleAction, onChangePhotos }: ResultPageProps) {
  const { t } = useTranslation('identify');
  const { IdentificationNotice } = useServices();
  const emptyReason = response.isFungus ? 'noMatch' : 'noFungus';
  const announcement = t(response.danger ? 'danger.title' : 'progress.done');

  // iOS has no live regions, so VoiceOver would not otherwise read the warning.
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  return (
    <IdentifyPage
      titleAction={titleAction}
      actions={<JournalButton specimen={specimen} response={response} />}
    >
      {IdentificationNotice && <IdentificationNotice />}
      {response.danger && <DangerWarning dangerousTaxa={response.dangerousTaxa} />}
      <SpecimenPhotos fileKeys={specimen.fileKeys} height={112} />
      {response.candidates.length > 0 ? (
        <>
          <Column>
            <AppText variant="section">{t('candidates.title')}</AppText>
            <AppText variant="caption">{t('candidates.caveat')}</AppText>
          </Column>
          {response.hasDroppedName && (
            <Banner tone="warning" icon="help-circle" message={t('candidates.droppedName')} />
          )}
          <Column role="list" gap="md">
            {response.candidates.map((candidate) => (
              <CandidateCard key={candidate.name} candidate={candidate} />
            ))}
          </Column>
        </>
      ) : (
        <EmptyState
          tone="warning"
          icon={response.isFungus ? 'help' : 'mushroom-off-outline'}
          title={t(`${emptyReason}.title`)}
          message={t(`${emptyReason}.message`)}
        />
      )}
      {specimen.source === 'draft' && (
        <Button
          variant="secondary"
          icon="camera-outline"
          label={t('changePhotos')}
          onPress={onChangePhotos}
        />
      )}
      <ExpertCard specimen={specimen} result={response} />
    </IdentifyPage>
  );
}

function JournalButton({ specimen, response }: Pick<ResultPageProps, 'specimen' | 'response'>) {
  const { t } = useTranslation('identify');
  const isSaved = useJournalEntry(specimen.entryId)?.identificationId === response.identificationId;
  return isSaved ? (
    <Button
      variant="secondary"
      icon="checkmark"
      label={t('openJournal')}
      onPress={() => router.navigate('/journal')}
    />
  ) : (
    <Button
      icon="book-outline"
      label={t('saveToJournal')}
      onPress={() => openSpecimenEntry(specimen, response)}
    />
  );
}
