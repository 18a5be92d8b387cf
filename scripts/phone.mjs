// Runs the backend where a phone on this network can reach it, beside Expo's dev server.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { ROOT } from './stale.mjs';

const host =
  process.env.HOST ??
  Object.values(networkInterfaces())
    .flat()
    .find((each) => each.family === 'IPv4' && !each.internal)?.address;
if (!host) throw new Error('This computer is on no network. Join the phone’s Wi-Fi, or set HOST.');
const url = process.env.PUBLIC_URL ?? `http://${host}:${process.env.PORT ?? 4000}`;

const children = [
  spawn(process.execPath, ['dist/bin/reply-agent.js', 'start'], {
    cwd: ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, HOST: host },
  }),
  spawn('npx', ['expo', 'start'], {
    cwd: join(ROOT, 'mobile'),
    stdio: 'inherit',
    env: { ...process.env, REPLY_AGENT_URL: url },
  }),
];
for (const child of children) child.on('exit', () => children.forEach((other) => other.kill()));
