import { useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AccentRow, AppText, Banner, Button, Chevron, Column, Icon } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import type { EntryDraft } from '@/domain/journalForm/drafts';
import { openEntryForm } from '@/hooks/journal/openEntryForm';
import { useJournalEntry } from '@/hooks/journalSync/useJournalEntry';
import { useTheme } from '@/hooks/useTheme';
import { discardAllDrafts, reloadDrafts, useEntryDraftStore } from '@/stores/entryDraftStore';

import { DestructiveButton } from './DestructiveButton';

export function DraftList({ userId }: { userId: string }) {
  const { status, data: drafts } = useEntryDraftStore();
  // The open form stores its draft on every keystroke.
  if (!useIsFocused()) return null;
  if (status === 'error') return <UnreadableDrafts userId={userId} />;
  return drafts.map((draft) => <DraftRow key={draft.entryId} draft={draft} />);
}

function DraftRow({ draft: { entryId, values } }: { draft: EntryDraft }) {
  const { t } = useTranslation('journal');
  const { colors } = useTheme();
  const isSaved = useJournalEntry(entryId) !== undefined;
  return (
    <AccentRow accentColor={colors.accent} onPress={() => openEntryForm(entryId)}>
      <Icon name="create-outline" color={colors.tone.warning.foreground} />
      <Column fill>
        <AppText variant="label">
          {t(isSaved ? 'drafts.unsavedChanges' : 'drafts.unfinished')}
        </AppText>
        <AppText variant="caption" numberOfLines={2}>
          {values.species.text || t('drafts.unnamed')}
        </AppText>
      </Column>
      <Chevron />
    </AccentRow>
  );
}

function UnreadableDrafts({ userId }: { userId: string }) {
  const { t } = useTranslation(['journal', 'common']);
  const { photoFiles } = useServices();
  const discard = useMutation({ mutationFn: () => discardAllDrafts(userId, photoFiles) });
  return (
    <Banner
      tone="warning"
      title={t('drafts.unreadableTitle')}
      message={t(discard.isError ? 'storageFailed' : 'drafts.unreadable')}
    >
      <Button variant="secondary" label={t('common:actions.retry')} onPress={reloadDrafts} />
      <DestructiveButton
        label={t('notices.discard')}
        dialog={t('notices.discardDialog', { returnObjects: true })}
        onConfirm={() => discard.mutate()}
      />
    </Banner>
  );
}
