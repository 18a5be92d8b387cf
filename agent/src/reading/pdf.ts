import { extractText, getDocumentProxy } from 'unpdf';
import type { Entry } from '../types.ts';
import { blocksOfLines, proseEntries } from './prose.ts';
import { Unreadable } from './unreadable.ts';

const PAGE_NUMBER = /^(?:page )?\d+(?: ?(?:of|\/) ?\d+)?$/i;

async function pagesOf(bytes: Uint8Array): Promise<string[]> {
  try {
    const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
    return (await extractText(pdf)).text;
  } catch (error) {
    if (error instanceof Error && error.name === 'PasswordException') {
      throw new Unreadable('file_password');
    }
    throw new Unreadable('file_damaged', { type: 'PDF' });
  }
}

/** The entries of a PDF's text layer. */
export async function pdfEntries(bytes: Uint8Array): Promise<Entry[]> {
  const blocks = (await pagesOf(bytes)).flatMap((page, at) => {
    const lines = page.trim().split('\n');
    if (PAGE_NUMBER.test(lines.at(-1) ?? '')) lines.pop();
    return blocksOfLines(lines.join('\n'), () => `page ${at + 1}`);
  });
  if (blocks.length === 0) throw new Unreadable('file_scanned');
  return proseEntries(blocks);
}
