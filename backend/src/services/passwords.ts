import { Piscina } from 'piscina';
import { distPath } from '../paths.ts';

let pool: Piscina | undefined;

/** bcrypt would stall the event loop, so it runs in a thread that ends when idle. */
function run<T>(name: string, task: unknown): Promise<T> {
  pool ??= new Piscina({
    filename: distPath('workers', 'password.js'),
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 5000,
    execArgv: [],
  });
  return pool.run(task, { name });
}

export function hashPassword(password: string): Promise<string> {
  return run('hash', password);
}

export function verifyPassword(password: string, passwordHash: string | null): Promise<boolean> {
  return run('verify', { password, passwordHash });
}
