import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { freePort } from '../../src/main/free-port.ts';
import { distPath } from '../../src/paths.ts';

const BIN = distPath('bin', 'reply-agent.js');

/** The built server in a process of its own, on the real clock. */
export async function spawnServer(env, command = 'serve') {
  const port = env.PORT ?? String(await freePort());
  const child = spawn(process.execPath, [BIN, command], {
    cwd: env.DATA_DIR,
    env: { PATH: process.env.PATH, ...env, PORT: port },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  let output = '';
  await new Promise((resolve, reject) => {
    child.stdout.on('data', (chunk) => /running at/.test((output += chunk)) && resolve());
    exited.then(() => reject(new Error(`The server ended: ${output}`)));
  });
  return {
    url: `http://127.0.0.1:${port}`,
    port,
    pid: child.pid,
    output: () => output,
    stop: async (signal = 'SIGTERM') => (child.kill(signal), (await exited)[0]),
  };
}

/** Runs a command of the built command line. */
export function runCli(env, args, stdin = '') {
  return new Promise((resolve) => {
    const child = execFile(
      process.execPath,
      [BIN, ...args],
      { cwd: env.DATA_DIR, env: { PATH: process.env.PATH, ...env } },
      (error, stdout, stderr) => resolve({ code: error?.code ?? 0, output: stdout + stderr }),
    );
    child.stdin.end(stdin);
  });
}
