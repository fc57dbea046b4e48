import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInGate } from '@/components/account/SignInGate';
import { LoadingState, Screen } from '@/components/ui';
import { useJournalActions } from '@/hooks/journalSync/useJournalActions';
import { useJournalEntries } from '@/hooks/journalSync/useJournalEntries';

import { EmptyJournal } from './EmptyJournal';
import { JournalErrorScreen } from './JournalErrorScreen';
import { JournalTabs } from './JournalTabs';

export function JournalScreen() {
  return <SignInGate feature="journal">{(user) => <UserJournal userId={user.uid} />}</SignInGate>;
}

function UserJournal({ userId }: { userId: string }) {
  const { t } = useTranslation('journal');
  const { status, entries, reload } = useJournalEntries();
  const { syncNow } = useJournalActions();
  useFocusEffect(useCallback(() => void syncNow(), [syncNow]));

  if (status === 'error') return <JournalErrorScreen onRetry={reload} />;
  if (status === 'loading') {
    return (
      <Screen title={t('title')}>
        <LoadingState />
      </Screen>
    );
  }
  return entries.length === 0 ? (
    <EmptyJournal userId={userId} />
  ) : (
    <JournalTabs userId={userId} entries={entries} />
  );
}
