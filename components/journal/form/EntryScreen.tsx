import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SignInGate } from '@/components/account/SignInGate';
import { JournalErrorScreen } from '@/components/journal/JournalErrorScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { LoadingState, Screen } from '@/components/ui';
import type { EntryPrefill } from '@/domain/journalForm/prefill';
import { useFormSetup } from '@/hooks/journal/useFormSetup';
import { useIsAwaitingFirstSync } from '@/hooks/journal/useIsAwaitingFirstSync';
import { useJournalEntries } from '@/hooks/journalSync/useJournalEntries';
import { navigateBack } from '@/hooks/navigateBack';

import { EntryForm } from './EntryForm';

type EntryParams = EntryPrefill & { id: string };

export function EntryScreen() {
  const params = useLocalSearchParams<EntryParams>();
  return (
    <SignInGate feature="journal">
      {(user) => <EntryLoader key={JSON.stringify(params)} userId={user.uid} params={params} />}
    </SignInGate>
  );
}

function EntryLoader({
  userId,
  params: { id, ...prefill },
}: {
  userId: string;
  params: EntryParams;
}) {
  const { t } = useTranslation('entry');
  const { status, reload } = useJournalEntries();
  const { setup, isLoading } = useFormSetup(userId, id, prefill);
  const isAwaitingFirstSync = useIsAwaitingFirstSync();

  function closeForm(): void {
    // Identifying a saved find starts in the journal, so it ends there.
    if (prefill.identificationId && !setup?.isNewEntry) router.dismissTo('/journal');
    else navigateBack('/journal');
  }

  if (setup) return <EntryForm setup={setup} onClose={closeForm} />;
  if (status === 'error') return <JournalErrorScreen onRetry={reload} />;
  if (isLoading || isAwaitingFirstSync) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  return <NotFoundScreen title={t('notFound.title')} message={t('notFound.message')} />;
}
