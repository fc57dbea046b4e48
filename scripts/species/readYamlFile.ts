import { isUtf8 } from 'node:buffer';
import { existsSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { parseDocument } from 'yaml';
import { ValidationError, type Schema } from 'yup';

/** Carries every problem found in the editor's files, one message each. */
export class ContentError extends Error {
  constructor(readonly problems: string[]) {
    super(problems.join('\n'));
    this.name = 'ContentError';
  }
}

/** Parses and validates `filePath`; throws ContentError naming the file and each invalid field. */
export function readYamlFile<T>(filePath: string, schema: Schema<T>): T {
  const createError = (messages: string[]) =>
    new ContentError(messages.map((message) => `${basename(filePath)}: ${message}`));

  if (!existsSync(filePath)) throw createError(['file is missing']);
  const bytes = readFileSync(filePath);
  if (!isUtf8(bytes)) throw createError(['file must be saved as UTF-8']);

  const document = parseDocument(bytes.toString().normalize('NFC'));
  if (document.errors.length > 0) throw createError([document.errors[0].message.split('\n')[0]]);
  if (document.contents === null) throw createError(['file is empty']);

  try {
    return schema.validateSync(document.toJS(), { strict: true, abortEarly: false });
  } catch (error) {
    throw createError(error instanceof ValidationError ? error.errors : [String(error)]);
  }
}
