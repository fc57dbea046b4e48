import { finished } from 'node:stream/promises';

import { parser } from 'stream-json';
import Assembler from 'stream-json/Assembler';

export type JsonRecord = Record<string, unknown>;

export interface JsonSource {
  /** Names the source in error messages. */
  label: string;
  chunks: AsyncIterable<Uint8Array>;
}

const MAX_NESTING_DEPTH = 32;
/** RFC 8142 starts each text of a GeoJSON sequence with this character. */
const RECORD_SEPARATOR = '\x1e';

export function isRecord(value: unknown): value is JsonRecord {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/**
 * Streams each object of a top-level array or of a `features` or `elements` array, followed by the
 * enclosing object without them. Accepts any number of concatenated JSON texts.
 */
export async function* readJsonRecords({ label, chunks }: JsonSource): AsyncGenerator<JsonRecord> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const tokenizer = parser({ jsonStreaming: true, streamValues: false });
  const assembler = new Assembler();
  const records: JsonRecord[] = [];
  let recordCount = 0;

  tokenizer.on('data', (token) => {
    assembler.consume(token);
    if (assembler.depth > MAX_NESTING_DEPTH) {
      tokenizer.destroy(new Error(`nesting exceeds ${MAX_NESTING_DEPTH} levels`));
    }
    if (token.name !== 'endObject') return;
    if (assembler.done) records.push(assembler.current);
    else if (isInRecordArray(assembler)) records.push(assembler.current.pop());
  });
  const parseError = finished(tokenizer).catch((error: Error) => error);

  for await (const chunk of chunks) {
    const text = decodeChunk(decoder, chunk, label).replaceAll(RECORD_SEPARATOR, '\n');
    await new Promise((resolve) => tokenizer.write(text, resolve));
    recordCount += records.length;
    if (tokenizer.errored) {
      throw new Error(
        `${label} is not valid JSON after ${recordCount} features (${tokenizer.errored.message}). ` +
          'Export it again as GeoJSON, then run: npm run forests:import -- FILE',
      );
    }
    yield* records.splice(0);
  }
  tokenizer.end();
  if (await parseError) {
    throw new Error(
      `${label} is truncated: the JSON ends early, after ${recordCount} features. ` +
        'Download or export it again, then run: npm run forests:import -- FILE',
    );
  }
  yield* records;
}

function isInRecordArray(assembler: Assembler): boolean {
  if (assembler.depth > 2 || !Array.isArray(assembler.current)) return false;
  return assembler.depth === 1 || ['features', 'elements'].includes(String(assembler.path[0]));
}

function decodeChunk(decoder: TextDecoder, chunk: Uint8Array, label: string): string {
  try {
    return decoder.decode(chunk, { stream: true });
  } catch {
    throw new Error(`${label} is not UTF-8 text, which GeoJSON requires. Save it as UTF-8.`);
  }
}
