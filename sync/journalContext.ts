import type { JournalServer } from '@/domain/journal/journalServer';
import type { MediaStore } from '@/domain/media/mediaStore';
import type { PhotoFiles } from '@/domain/media/photoFiles';
import type { Clock } from '@/domain/time/clock';
import type { JournalStore } from '@/stores/journalStore';

export interface JournalServices {
  userId: string;
  server: JournalServer;
  mediaStore: MediaStore;
  photoFiles: PhotoFiles;
  clock: Clock;
  createUuid(): string;
  isConnectionMetered(): Promise<boolean>;
}

export interface JournalContext extends JournalServices {
  store: JournalStore;
  /**
   * Throws unless the journal is open and `userId` is signed in. MediaStore acts for whoever is
   * signed in, so call this directly before it, with no `await` between the two.
   */
  assertActive(): void;
}
