import { randomUUID } from 'node:crypto';
import { appendFileSync, closeSync, openSync, readSync, unlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export interface SpillPointer {
  offset: number;
  byteCount: number;
}

/** Temporary JSON storage on disk, so that memory use does not grow with the number of vertices. */
export interface SpillFile {
  append(value: unknown): SpillPointer;
  read<T>(pointer: SpillPointer): T;
  close(): void;
}

export function createSpillFile(): SpillFile {
  const path = join(tmpdir(), `afterrain-import-${randomUUID()}`);
  const descriptor = openSync(path, 'ax+');
  // The descriptor stays valid, and the system frees the space even if the process is killed.
  unlinkSync(path);
  let fileSize = 0;

  return {
    append(value) {
      const bytes = Buffer.from(JSON.stringify(value));
      const pointer = { offset: fileSize, byteCount: bytes.length };
      appendFileSync(descriptor, bytes);
      fileSize += bytes.length;
      return pointer;
    },
    read({ offset, byteCount }) {
      const bytes = Buffer.allocUnsafe(byteCount);
      readSync(descriptor, bytes, 0, byteCount, offset);
      return JSON.parse(bytes.toString());
    },
    close: () => closeSync(descriptor),
  };
}
