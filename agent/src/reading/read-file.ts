import { isUtf8 } from 'node:buffer';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import { AGENT_LIMITS } from '../limits.ts';
import type { Entry, FileType, ReadResult } from '../types.ts';
import { csvEntries } from './csv.ts';
import { docxEntries } from './docx.ts';
import { pdfEntries } from './pdf.ts';
import { plainTextEntries } from './prose.ts';
import { Unreadable } from './unreadable.ts';

/** A PDF, or any binary file such as a workbook, under the name of a text file. */
const NOT_TEXT = /^%PDF-|\0[^\0]/;

function decode(buffer: Buffer, type: FileType): string {
  const encoding = isUtf8(buffer) ? 'utf8' : (chardet.detect(buffer) ?? '');
  const text = iconv.encodingExists(encoding) ? iconv.decode(buffer, encoding) : null;
  if (text === null || NOT_TEXT.test(text)) {
    throw new Unreadable('file_damaged', { type: type.toUpperCase() });
  }
  return text.normalize().replace(/\r\r\n|\r\n?/g, '\n');
}

async function entriesOf(buffer: Buffer, type: FileType): Promise<Entry[]> {
  if (buffer.length === 0) return [];
  if (type === 'pdf') return pdfEntries(buffer);
  if (type === 'docx') return docxEntries(buffer);
  const text = decode(buffer, type);
  return type === 'csv' ? csvEntries(text) : plainTextEntries(text);
}

/** Reads a file on this thread, with no limit on time or memory. */
export async function readFile(bytes: Uint8Array, type: FileType): Promise<ReadResult> {
  try {
    const entries = await entriesOf(Buffer.from(bytes), type);
    if (entries.length === 0) throw new Unreadable('file_empty');
    if (entries.length > AGENT_LIMITS.entries) {
      const limit = AGENT_LIMITS.entries.toLocaleString('en');
      throw new Unreadable('file_too_many_entries', { limit });
    }
    return { ok: true, entries };
  } catch (error) {
    if (error instanceof Unreadable) return { ok: false, reason: error.reason };
    throw error;
  }
}
