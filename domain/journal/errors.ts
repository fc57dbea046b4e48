/** The input is outside the limits that the server enforces. Nothing was saved. */
export class InvalidEntryError extends Error {
  readonly field: string;

  constructor(field: string) {
    super(`Journal entry field ${field} has an invalid type or exceeds its limit`);
    this.name = 'InvalidEntryError';
    this.field = field;
  }
}

/** A write to the device failed, usually because storage is full. The entry is unchanged. */
export class JournalStorageError extends Error {
  constructor(cause: unknown) {
    super('Writing the journal to device storage failed', { cause });
    this.name = 'JournalStorageError';
  }
}

export class JournalClosedError extends Error {
  constructor() {
    super('The journal is closed or its owner is not signed in');
    this.name = 'JournalClosedError';
  }
}
