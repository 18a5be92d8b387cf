import type { Engine, Reader } from '@reply-agent/agent';
import type { Logger } from 'pino';
import type { Bus } from './bus.ts';
import type { Clock } from './clock.ts';
import type { Config } from './config.ts';
import type { Database } from './db/database.ts';
import type { InstagramClient } from './instagram/client.ts';
import type { Vault } from './instagram/vault.ts';

/** What services and pipeline stages work with. `main/` builds it once. */
export interface Context {
  config: Config;
  clock: Clock;
  log: Logger;
  db: Database;
  instagram: InstagramClient;
  vault: Vault;
  agent: { engine: Engine; reader: Reader };
  bus: Bus;
  /** In [0, 1), like `Math.random`. */
  random: () => number;
}

/** The signed-in user behind a request. */
export interface Owner {
  userId: string;
  sessionId: string;
  plan: 'free' | 'pro';
  device: string;
}
