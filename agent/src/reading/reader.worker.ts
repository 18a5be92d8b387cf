import type { FileType, ReadResult } from '../types.ts';
import { readFile } from './read-file.ts';

/** The reader's one task. */
export default function read(task: { bytes: Uint8Array; type: FileType }): Promise<ReadResult> {
  return readFile(task.bytes, task.type);
}
