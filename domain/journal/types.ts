export type SyncState = 'local' | 'synced' | 'pendingDelete';

/** What the user records about a find, apart from its photos. */
export interface EntryFields {
  speciesId: string | null;
  /** Empty, with a null `speciesId`, for an unidentified find. */
  speciesText: string;
  /** The instant, as `Date.toISOString` formats it. */
  foundAt: string;
  /** Minutes east of UTC where the find was made: -300 at UTC-5. Display `foundAt` with it. */
  utcOffsetMinutes: number;
  /** `lat` and `lon` are both null when the find has no location. */
  lat: number | null;
  lon: number | null;
  forestId: string | null;
  /** Kept because a later forest import can remove `forestId`. */
  forestName: string | null;
  quantity: number;
  notes: string;
  identificationId: string | null;
}

export interface EntryContent extends EntryFields {
  /** MediaStore paths, `journal/<entry id>/<photo id>.jpg`. */
  photoPaths: string[];
}

export interface JournalEntry extends EntryContent {
  id: string;
  userId: string;
  syncState: SyncState;
  updatedAt: string;
}

export type PhotoSource =
  /** One of the entry's current `photoPaths`. */
  | { kind: 'saved'; path: string }
  /** A PhotoFiles key. The journal makes its own copy and leaves the source in place. */
  | { kind: 'file'; key: string };

export interface EntryInput extends EntryFields {
  /** A UUID chosen by the caller, so that a repeated save updates the same entry. */
  id: string;
  photos: PhotoSource[];
}
