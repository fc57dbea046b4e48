import { useLocalSearchParams } from 'expo-router';

import { SignInGate } from '@/components/account/SignInGate';
import { useJournalEntry } from '@/hooks/journalSync/useJournalEntry';

import { DraftIdentification } from './DraftIdentification';
import { EntryIdentification } from './EntryIdentification';

export function IdentifyScreen() {
  return (
    <SignInGate feature="identify">{(user) => <Identification userId={user.uid} />}</SignInGate>
  );
}

function Identification({ userId }: { userId: string }) {
  const { entryId } = useLocalSearchParams<{ entryId?: string }>();
  const entry = useJournalEntry(entryId);
  if (!entry || entry.photoPaths.length === 0) return <DraftIdentification userId={userId} />;
  return <EntryIdentification key={entry.id} entry={entry} />;
}
