import { DomUtils, parseDocument } from 'htmlparser2';
import JSZip from 'jszip';
import mammoth from 'mammoth';
import { AGENT_LIMITS } from '../limits.ts';
import { tidy } from '../text/words.ts';
import type { Entry } from '../types.ts';
import { blocksOfLines, proseEntries, type Block } from './prose.ts';
import { tableEntries, type TableRow } from './table.ts';
import { Unreadable } from './unreadable.ts';

type Element = ReturnType<typeof DomUtils.getElementsByTagName>[number];

/** Word wraps an encrypted document in an older container, which names this stream. */
const ENCRYPTED = Buffer.from('EncryptedPackage', 'utf16le');

/** Counts what really unpacks, since an archive's own sizes can lie and heap limits skip buffers. */
async function checkUnzippedSize(buffer: Buffer): Promise<void> {
  let total = 0;
  for (const file of Object.values((await JSZip.loadAsync(buffer)).files)) {
    await new Promise<void>((resolve, reject) => {
      const stream = file.nodeStream().on('end', resolve).on('error', reject);
      stream.on('data', (chunk: Buffer) => {
        total += chunk.length;
        if (total <= AGENT_LIMITS.unzippedBytes) return;
        stream.pause();
        reject(new Unreadable('file_too_complex'));
      });
    });
  }
}

async function toHtml(buffer: Buffer): Promise<string> {
  try {
    await checkUnzippedSize(buffer);
    const convertImage = mammoth.images.imgElement(() => Promise.resolve({ src: '' }));
    const { value } = await mammoth.convertToHtml({ buffer }, { convertImage });
    return value
      .replace(/<br \/>|<\/(?:p|li)>/g, '\n$&')
      .replace(/<a href="#[^"]*note[^<]*<\/a>/g, '');
  } catch (error) {
    if (error instanceof Unreadable) throw error;
    if (buffer.includes(ENCRYPTED)) throw new Unreadable('file_password');
    throw new Unreadable('file_damaged', { type: 'DOCX' });
  }
}

function rowsOf(table: Element, tableNumber: number): TableRow[] {
  return DomUtils.getElementsByTagName('tr', table).map((row, at) => ({
    cells: row.children.map((cell) => DomUtils.textContent(cell).trim()),
    location: `table ${tableNumber}, row ${at + 1}`,
  }));
}

function blocksOf(element: Element, location: string): Block[] {
  if (element.name === 'ul' || element.name === 'ol') {
    return element.children.map((item) => ({
      text: `- ${tidy(DomUtils.textContent(item))}`,
      location,
      isHeading: false,
      startsParagraph: false,
    }));
  }
  const blocks = blocksOfLines(DomUtils.textContent(element), () => location);
  return /^h\d$/.test(element.name)
    ? blocks.map((block) => ({ ...block, isHeading: true }))
    : blocks;
}

/** The entries of a Word document: its text, footnotes included, and then its tables. */
export async function docxEntries(buffer: Buffer): Promise<Entry[]> {
  const elements = DomUtils.findAll(
    () => true,
    parseDocument(await toHtml(buffer)).children,
  ).filter((element) => element.parent?.parent === null);
  const tables: Entry[][] = [];
  const blocks = elements.flatMap((element, at) => {
    const rows = element.name === 'table' ? rowsOf(element, tables.length + 1) : [];
    const isGrid = rows.length > 1 && rows.some((row) => row.cells.length > 1);
    if (!isGrid) return blocksOf(element, `paragraph ${at + 1}`);
    tables.push(tableEntries(rows));
    return [];
  });
  return [...proseEntries(blocks), ...tables.flat()];
}
