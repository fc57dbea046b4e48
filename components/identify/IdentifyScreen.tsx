import { useLocalSearchParams } from 'expo-router';

import { useJournalEntry } from '@/hooks/journalSync/useJournalEntry';
import { useSessionStore } from '@/stores/sessionStore';

import { DraftIdentification } from './DraftIdentification';
import { EntryIdentification } from './EntryIdentification';

export function IdentifyScreen() {
  const userId = useSessionStore((session) => session.user?.uid);
  return userId && <Identification key={userId} userId={userId} />;
}

function Identification({ userId }: { userId: string }) {
  const { entryId } = useLocalSearchParams<{ entryId?: string }>();
  const entry = useJournalEntry(entryId);
  if (!entry || entry.photoPaths.length === 0) return <DraftIdentification userId={userId} />;
  // A result belongs to its photos, so other photos start a new analysis.
  return <EntryIdentification key={entry.photoPaths.join()} entry={entry} />;
}
