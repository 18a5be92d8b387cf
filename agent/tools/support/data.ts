import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

export interface Row {
  text: string;
  label: string;
}

/** The label of a question that no entry answers. */
export const OUT_OF_SCOPE = 'oos';

/** The data folder named on the command line. Exits with the usage if there is none. */
export function dataFolder(script: string): string {
  const folder = process.argv[2];
  if (folder) return resolve(process.env.INIT_CWD ?? '.', folder);
  console.error(
    `Usage: npm run ${script} -- <data folder>\ndocs/agent.md lists what it must hold.`,
  );
  process.exit(2);
}

/** The `{"text", "label"}` lines of a file. */
export function readLines(file: string | URL): Row[] {
  const lines = readFileSync(file, 'utf8').split('\n');
  return lines.filter(Boolean).map((line) => JSON.parse(line) as Row);
}

/** One part of a public data set. */
export function readRows(folder: string, set: string, part: 'faq' | 'dev'): Row[] {
  return readLines(join(folder, set, `${part}.jsonl`));
}

/** A share as a percentage with one decimal. */
export function percent(part: number, whole: number): string {
  return whole === 0 ? '-' : ((100 * part) / whole).toFixed(1);
}

/** Prints a Markdown table under a heading. */
export function printTable(heading: string, header: string[], rows: (string | number)[][]): void {
  const lines = [header, header.map(() => '---'), ...rows].map((row) => `| ${row.join(' | ')} |`);
  console.log(`\n### ${heading}\n\n${lines.join('\n')}`);
}
