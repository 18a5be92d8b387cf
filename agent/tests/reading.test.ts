import iconv from 'iconv-lite';
import JSZip from 'jszip';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createReader, type FileType, type ReaderOptions } from '../src/index.ts';
import { readFile } from '../src/reading/read-file.ts';
import { bundleWorkers, entriesOf } from './support/shop.ts';

function docx(body: string) {
  const xml = `<w:document xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"><w:body>${body}</w:body></w:document>`;
  return new JSZip()
    .file('word/document.xml', xml)
    .generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });
}
const paragraph = (text: string) => `<w:p><w:r><w:t>${text}</w:t></w:r></w:p>`;
const row = (...cells: string[]) =>
  `<w:tr>${cells.map((cell) => `<w:tc>${paragraph(cell)}</w:tc>`).join('')}</w:tr>`;

function pdf(lines: string[], trailer = '') {
  const text = `BT /F 12 Tf 14 TL 40 700 Td ${lines.map((line) => `(${line}) Tj T*`).join(' ')} ET`;
  return `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 612 792]/Contents 4 0 R/Resources<</Font<</F<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>>> endobj
4 0 obj <</Length ${text.length}>> stream
${text}
endstream endobj
trailer <</Root 1 0 R${trailer}>>`;
}
const LOCKED = `/ID[<00><00>]/Encrypt<</Filter/Standard/V 1/R 2/P -4/O<${'ab'.repeat(32)}>/U<${'cd'.repeat(32)}>>>`;

describe('CSV', () => {
  const answer = 'It’s €5, or free at the café.';
  const clean = `Question,Answer\nHow much is shipping?,"${answer}"\nDelivery fee?,"${answer}"\n`;
  const semicolons = `QUESTION ;answer\nHow much is shipping?;${answer}\nDelivery fee?;${answer}\n`;

  test.each<[string, string | Uint8Array]>([
    ['clean', clean],
    ['with a BOM and CRLF', `\ufeff${clean.replaceAll('\n', '\r\n')}`],
    ['with semicolons', semicolons],
    ['with a separator hint', `sep=;\n${semicolons}`],
    ['with a title and empty rows', `Our FAQ, spring\n\n;\n${semicolons};\n`],
    ['in Windows-1252', iconv.encode(semicolons, 'windows-1252')],
    ['as UTF-16 with tabs', iconv.encode(semicolons.replaceAll(';', '\t'), 'utf-16')],
    ['with no header', clean.slice(clean.indexOf('\n'))],
    ['with unquoted commas', clean.replaceAll('"', '')],
  ])('an FAQ %s', async (_name, content) => {
    expect(await entriesOf(content, 'csv')).toMatchObject([
      { kind: 'faq', answer, phrasings: ['How much is shipping?', 'Delivery fee?'] },
    ]);
  });

  test('any other table gives an entry for each row', async () => {
    const entries = await entriesOf(
      'Spring prices\nSKU;Name;Price\nA1;Hat;12,50\nA2;Scarf;\n',
      'csv',
    );
    expect(entries).toMatchObject([
      { kind: 'row', title: 'Hat', location: 'row 3', answer: 'SKU: A1\nName: Hat\nPrice: 12,50' },
      { kind: 'row', title: 'Scarf', answer: 'SKU: A2\nName: Scarf' },
    ]);
  });
});

describe('documents', () => {
  const lines = [
    'Q: Do you ship?',
    'A: Yes, everywhere.',
    'Returns',
    'Send it back within 30 days.',
  ];
  const expected = [
    { kind: 'faq', title: 'Do you ship?', answer: 'Yes, everywhere.' },
    { kind: 'passage', title: 'Returns', answer: 'Send it back within 30 days.' },
  ];

  test('TXT and PDF give their pairs, and passages otherwise', async () => {
    expect(await entriesOf(lines.join('\r\n'), 'txt')).toMatchObject(expected);
    expect(await entriesOf(pdf(lines), 'pdf')).toMatchObject(expected);
  });

  test('DOCX also gives its tables', async () => {
    const table = `<w:tbl>${row('Item', 'Price')}${row('Hat', '$12')}</w:tbl>`;
    expect(
      await entriesOf(await docx(lines.map(paragraph).join('') + table), 'docx'),
    ).toMatchObject([...expected, { kind: 'row', title: 'Hat', answer: 'Item: Hat\nPrice: $12' }]);
  });

  test('an answer ends with its paragraph', async () => {
    const text = 'Do you ship? Yes, to most\nplaces.\n\nStaff park behind the shop.';
    expect(await entriesOf(text, 'txt')).toMatchObject([
      { answer: 'Yes, to most places.' },
      { kind: 'passage' },
    ]);
  });
});

test.each<[string, FileType, string | Uint8Array]>([
  ['file_empty', 'txt', ' \n '],
  ['file_empty', 'csv', 'question,answer\n'],
  ['file_scanned', 'pdf', pdf([])],
  ['file_password', 'pdf', pdf(['Secret'], LOCKED)],
  ['file_password', 'docx', Buffer.from('EncryptedPackage', 'utf16le')],
  ['file_damaged', 'pdf', 'not a PDF'],
  ['file_damaged', 'docx', 'not an archive'],
  ['file_damaged', 'csv', await docx(paragraph('A document'))],
  ['file_unclosed_quote', 'csv', 'question,answer\nWhy?,"Because\nHow?,So\n'],
])('%s for a bad %s', async (code, type, content) => {
  expect(await readFile(Buffer.from(content), type)).toMatchObject({ ok: false, reason: { code } });
});

describe('the worker’s limits', () => {
  let workers: Awaited<ReturnType<typeof bundleWorkers>>;
  beforeAll(async () => void (workers = await bundleWorkers()));
  afterAll(() => workers.remove());

  function readerWith(limits: Partial<ReaderOptions>) {
    const reader = createReader({ workersDir: workers.dir, ...limits });
    onTestFinished(() => reader.close());
    return reader;
  }

  test('running out of time fails the file', async () => {
    const result = await readerWith({ timeoutMs: 1 }).read(Buffer.from('Hello.'), 'txt');
    expect(result).toMatchObject({ reason: { code: 'file_too_slow' } });
  });

  test('running out of memory fails the file, and the next one is read', async () => {
    const reader = readerWith({ heapMb: 64 });
    const huge = await docx(paragraph('x').repeat(200_000));
    expect(await reader.read(huge, 'docx')).toMatchObject({ reason: { code: 'file_too_complex' } });
    expect(await reader.read(Buffer.from('Hello.'), 'txt')).toMatchObject({ ok: true });
  });
});
