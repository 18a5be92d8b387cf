import { startSimulator } from '@reply-agent/simulator';
import { JOBS } from '../../src/jobs/index.ts';
import { startApp } from '../../src/main/app.ts';
import { drainApp } from '../../src/main/drain.ts';
import { freePort } from '../../src/main/free-port.ts';
import { createLog } from '../../src/main/log.ts';
import { readConfig } from '../../src/main/settings.ts';
import { FAQ, newShop, newUser } from './owner.ts';
import { freshDatabase } from './template.ts';

export const META = {
  appId: '100000000000001',
  appSecret: 'sample-app-secret',
  configId: '200000000000002',
};

/** The settings that point a server at the simulator. */
export function simulatorEnv(url) {
  return {
    META_APP_ID: META.appId,
    META_APP_SECRET: META.appSecret,
    META_CONFIG_ID: META.configId,
    META_VERIFY_TOKEN: 'verify-me',
    META_GRAPH_URL: url,
    META_OAUTH_URL: url,
    PUSH_URL: url,
    SIGNUP: 'open',
    DEFAULT_PLAN: 'pro',
  };
}

/** The real server, database and simulator on loopback. The clock stands still unless `isClockRunning`. */
export async function startWorld({
  env = {},
  simulator = {},
  isClockRunning = false,
  isPostgres = undefined,
} = {}) {
  const startedAt = Math.floor(Date.now() / 1000) * 1000;
  let offset = 0;
  const clock = { now: () => new Date((isClockRunning ? Date.now() : startedAt) + offset) };
  const logs = [];
  const log = createLog('info', { write: (line) => logs.push(line) });
  const [database, port, instagram] = await Promise.all([
    freshDatabase(isPostgres),
    freePort(),
    startSimulator({ ...META, clock, ...simulator }),
  ]);
  const settings = { ...database.env, ...simulatorEnv(instagram.url), PORT: String(port), ...env };
  const start = () => startApp(readConfig(settings), { clock, log, hasSchedules: false });
  instagram.setWebhookUrl(`http://127.0.0.1:${port}/api/webhooks/instagram`);

  const world = {
    url: `http://localhost:${port}`,
    clock,
    logs,
    instagram,
    settings,
    app: await start(),
    sql: async (text, values) => (await world.app.ctx.db.pool.query(text, values)).rows,
    runJob: (name) => JOBS[name].run(world.app.ctx, {}),
    /** Delivers every webhook and does all the work that is due, until nothing more happens. */
    async settle() {
      let before;
      do {
        before = instagram.counts().deliveries;
        await instagram.flush({ timeoutMs: 60_000 });
        await drainApp(world.app);
      } while (instagram.counts().deliveries !== before);
      await instagram.flush({ timeoutMs: 60_000 });
      await drainApp(world.app);
    },
    jump: (ms) => void (offset += ms),
    async advance(ms) {
      await world.settle();
      world.jump(ms);
      await world.settle();
    },
    async restart() {
      await world.app.stop();
      world.app = await start();
    },
    newUser: () => newUser(world.url),
    /** A signed-in owner with a fresh account; with `hasFaq`, one that knows `FAQ`. */
    async newOwner({ hasFaq = false, user, username, ...rules } = {}) {
      const owner = await newShop(instagram, user ?? (await world.newUser()), rules, username);
      if (hasFaq) await owner.upload('faq.csv', FAQ).then(world.settle);
      return owner;
    },
    async close() {
      instagram.clearFaults({});
      await world.app.stop();
      await instagram.close();
      await database.remove();
    },
  };
  return world;
}
