import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import lockfile from 'proper-lockfile';
import { SECOND } from '../clock.ts';

export const SOCKET_NAME = '.s.PGSQL.5432';
/** A dead process's lock is taken over after this long. */
const STALE_MS = 5 * SECOND;
const RETRY_MS = 200;

/** The file that names the folder of the running database's socket. */
export function addressFile(dataDir: string): string {
  return join(dataDir, 'database.address');
}

async function runningHost(dataDir: string): Promise<string | null> {
  try {
    const socketDir = await readFile(addressFile(dataDir), 'utf8');
    const socket = connect(join(socketDir, SOCKET_NAME));
    await once(socket, 'connect');
    socket.destroy();
    return socketDir;
  } catch {
    return null;
  }
}

/**
 * Locks a data folder, or finds the process that runs its database. The socket is asked first, so
 * that a host which is merely stalled never loses its lock.
 */
export async function lockFolder(
  dataDir: string,
): Promise<{ release: () => Promise<void> } | { hostSocketDir: string }> {
  for (;;) {
    const hostSocketDir = await runningHost(dataDir);
    if (hostSocketDir) return { hostSocketDir };
    try {
      return {
        release: await lockfile.lock(dataDir, {
          stale: STALE_MS,
          lockfilePath: join(dataDir, 'database.lock'),
        }),
      };
    } catch (error: unknown) {
      if (!(error instanceof Error && 'code' in error && error.code === 'ELOCKED')) throw error;
      await setTimeout(RETRY_MS);
    }
  }
}
