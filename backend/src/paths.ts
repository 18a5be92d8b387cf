import { join } from 'node:path';

/** A path in the build. This file runs from `backend/src/` or, bundled, from `dist/bin/`. */
export function distPath(...parts: string[]): string {
  return join(import.meta.dirname, '..', '..', 'dist', ...parts);
}
