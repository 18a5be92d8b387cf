import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { startSimulator } from '@reply-agent/simulator';
import { io } from 'socket.io-client';
import { describe, expect, onTestFinished, test } from 'vitest';
import { DAY, HOUR } from '../src/clock.ts';
import { openDatabase } from '../src/db/database.ts';
import { runUpkeep } from '../src/db/upkeep.ts';
import { createClient } from '../src/main/client.ts';
import { createLog } from '../src/main/log.ts';
import { readConfig } from '../src/main/settings.ts';
import { fileWorld, refusal, times } from './support/file-world.ts';
import { newShop, newUser, PASSWORD } from './support/owner.ts';
import { runCli, spawnServer } from './support/processes.ts';
import { freshDatabase, postgresUrl, SECRET_KEY } from './support/template.ts';
import { META, simulatorEnv } from './support/world.ts';

const world = await fileWorld();

async function ownDatabase(isPostgres) {
  const database = await freshDatabase(isPostgres);
  onTestFinished(database.remove);
  return database.env;
}

async function ownServer(env) {
  const server = await spawnServer(env);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

test.each([
  [{ PORT: 'abc' }, 'PORT'],
  [{ SECRET_KEY: 'short' }, 'SECRET_KEY'],
  [{ META_APP_ID: '1' }, 'META_APP_SECRET'],
  [{ DATABASE_URL: 'postgres://x', SECRET_KEY: undefined }, 'SECRET_KEY'],
  [{ PUBLIC_URL: 'https://a.example/b' }, 'PUBLIC_URL'],
])('the settings %j are refused, naming %s', (env, name) =>
  expect(() => readConfig({ SECRET_KEY, ...env })).toThrow(`Setting ${name}`),
);

test('sign-up is closed but for the first owner’s link; users are managed while the server runs; SIGTERM ends it cleanly', async () => {
  const env = await ownDatabase();
  const server = await ownServer(env);
  const anyone = createClient(server.url);
  await expect.poll(server.output).toContain('/sign-up#');
  const inviteToken = /#(\S+)/.exec(server.output())[1];
  const register = (email, token) =>
    anyone('register', { body: { email, password: PASSWORD, inviteToken: token } });
  expect(await refusal(register('a@shop.example'))).toBe('403 signup_closed');
  expect((await register('a@shop.example', inviteToken)).user.plan).toBe('pro');
  expect(await refusal(register('b@shop.example', inviteToken))).toBe('403 signup_closed');

  const password = /Password: (\S+)/.exec(
    (await runCli(env, ['user', 'add', 'b@shop.example'])).output,
  )[1];
  const call = createClient(
    server.url,
    (await anyone('login', { body: { email: 'b@shop.example', password } })).token,
  );
  let isBusy = true;
  const traffic = (async () => {
    while (isBusy) await call('getMe');
  })();
  await runCli(env, ['user', 'plan', 'b@shop.example', 'free']).finally(() => (isBusy = false));
  await traffic;
  expect((await call('getMe')).plan).toBe('free');
  await runCli(
    env,
    ['user', 'password', 'b@shop.example', '--password-stdin'],
    'another password\n',
  );
  expect(await refusal(call('getMe'))).toBe('401 unauthorized');
  expect(
    await runCli(env, ['doctor']).then(({ code, output }) => [
      code,
      /ok +Users/.test(output),
      /FIX +Meta app/.test(output),
    ]),
  ).toEqual([1, true, true]);
  expect(await server.stop()).toBe(0);
});

test('a backup taken while the server runs restores whole, switched off, with its waiting sends unconfirmed', async () => {
  const owner = await world.newOwner({ hasFaq: true });
  await owner.trigger({ dmText: 'Héllo "there"\n\t😍' });
  for (const text of ['price', 'Is this one glazed?']) owner.comment(text);
  await world.settle();
  const flow = await owner.api('createFlow', {
    kind: 'flow',
    name: 'F',
    active: true,
    steps: [
      { id: 'a', kind: 'wait', waitMin: 1 },
      { id: 'b', kind: 'message', text: 'Hi' },
    ],
  });
  await owner.api('startFlow', { flowId: flow.id }, (await owner.all('listSubscribers'))[0].id);
  for (const ms of [1, DAY])
    await owner.api('createBroadcast', {
      filter: { tags: ['none'] },
      text: 'Sale',
      sendAt: new Date(world.clock.now().getTime() + ms).toISOString(),
    });
  await world.settle();
  // The wait ends between the backup and the restore, which runs on real time.
  await world.sql('update flow_runs set wake_at = $1', [new Date(world.clock.now().getTime() + 1)]);
  const file = join(world.settings.DATA_DIR, 'backup.gz');
  expect(await runCli(world.settings, ['backup', file])).toMatchObject({ code: 0 });
  expect((await runCli(world.settings, ['restore', file])).code).toBe(1);

  // Always into the embedded database, so that on PostgreSQL this crosses from one to the other.
  const env = await ownDatabase(false);
  writeFileSync(`${file}.bad`, 'not a backup');
  expect((await runCli(env, ['restore', `${file}.bad`])).output).toContain('Nothing was restored');
  expect(await runCli(env, ['restore', file])).toMatchObject({ code: 0 });
  const db = await openDatabase(readConfig(env), createLog('error'));
  const rows = async (text) => (await db.pool.query(text)).rows;
  for (const table of [
    'users',
    'connections',
    'items',
    'triggers',
    'phrasings',
    'knowledge_files',
  ]) {
    expect(await rows(`select * from ${table} order by id`)).toEqual(
      await world.sql(`select * from ${table} order by id`),
    );
  }
  expect(
    await rows('select enabled, state from accounts a join sends on account_id = a.id'),
  ).toEqual([{ enabled: false, state: 'unconfirmed' }]);
  const [draft] = await world.sql('select * from drafts');
  expect(await rows('select * from drafts')).toEqual([
    { ...draft, state: 'pending', held: { code: 'from_backup' }, held_reason: 'from_backup' },
  ]);
  expect(await rows('select state from broadcasts order by send_at')).toEqual([
    { state: 'cancelled' },
    { state: 'scheduled' },
  ]);
  expect(await rows('select reason from flow_runs')).toEqual([{ reason: { code: 'restored' } }]);
  await db.close();
});

test('days are counted in the owner’s time zone, and the counts outlive pruned events', async () => {
  await world.advance(DAY - (world.clock.now().getTime() % DAY) + 14 * HOUR);
  const owner = await world.newOwner({ timeZone: 'Asia/Tokyo', replyDelaySec: 0 });
  await owner.trigger({ dmText: 'Hi' });
  owner.comment('price');
  await world.advance(2 * HOUR);
  owner.comment('I love it 😍');
  await world.settle();
  expect(await owner.api('getDashboard')).toMatchObject({
    today: { comments: 1, autoReplies: 0 },
    week: { comments: 2, autoReplies: 1, dmsSent: 1 },
  });
  expect(await owner.api('getAnalytics', { days: 2 })).toMatchObject({
    days: [
      { received: 1, autoReplied: 1 },
      { received: 1, autoReplied: 0 },
    ],
    sentiment: { positive: 1, neutral: 1 },
  });
  await world.advance(91 * DAY);
  await world.runJob('prune');
  expect(await owner.all('listEvents')).toEqual([]);
  expect(await owner.drafts()).toHaveLength(1);
});

describe.runIf(!postgresUrl)('the embedded database', () => {
  test('syncs each commit to disk, and is vacuumed so that updates do not bloat it', async () => {
    const { embedded, pool } = world.app.ctx.db;
    await world.sql(
      `create table churn as select n, repeat('x', 200) as pad from generate_series(1, 2000) n`,
    );
    const before = embedded.syncCount();
    for (let round = 0; round < 20; round += 1)
      await world.sql('update churn set n = n + 1').then(() => runUpkeep(pool));
    expect(embedded.syncCount() - before).toBeGreaterThanOrEqual(20);
    expect(
      (await world.sql(`select pg_relation_size('churn')::int as bytes`))[0].bytes,
    ).toBeLessThan(3_000_000);
  });

  test('refuses a second server', async () => {
    expect(await runCli(world.settings, ['serve'])).toEqual({
      code: 1,
      output: expect.stringContaining('Another Reply Agent process'),
    });
  });

  test('starts after a kill during its first start', async () => {
    const DATA_DIR = join((await ownDatabase()).DATA_DIR, 'first');
    mkdirSync(join(DATA_DIR, 'database.new'), { recursive: true });
    writeFileSync(join(DATA_DIR, 'database.new', 'PG_VERSION'), '19');
    expect((await runCli({ DATA_DIR }, ['user', 'add', 'a@shop.example'])).code).toBe(0);
  });
});

test('SIGTERM lets a call that is with Instagram finish, and records it', async () => {
  const instagram = await startSimulator({
    ...META,
    clock: { now: () => new Date() },
    hasEchoes: false,
  });
  onTestFinished(() => instagram.close());
  const env = { ...(await ownDatabase()), ...simulatorEnv(instagram.url) };
  const server = await ownServer(env);
  instagram.setWebhookUrl(`${server.url}/api/webhooks/instagram`);
  const owner = await newShop(instagram, await newUser(server.url), { replyDelaySec: 0 });
  await owner.trigger({ publicReply: 'Hi' });
  const fault = owner.fault({ type: 'hang' });
  owner.comment('price');
  await instagram.waitForFault(fault);

  const exited = server.stop();
  await expect.poll(() => refusal(owner.call('health'))).not.toBe('accepted');
  instagram.clearFaults(fault);
  expect(await exited).toBe(0);
  const db = await openDatabase(readConfig(env), createLog('error'));
  const { rows } = await db.pool.query('select state from sends').finally(db.close);
  expect(rows).toEqual([{ state: 'sent' }]);
});

test.each([
  ['running', false],
  ['killed partway', true],
])(
  '200 DMs from one person never get more than 5, with real servers %s',
  async (_name, isKilled) => {
    const instagram = await startSimulator({
      ...META,
      clock: { now: () => new Date() },
      latencyMs: 100,
    });
    onTestFinished(() => instagram.close());
    const env = { ...(await ownDatabase()), ...simulatorEnv(instagram.url) };
    const servers = await Promise.all(times(postgresUrl ? 2 : 1, () => ownServer(env)));
    const [first] = servers;
    instagram.setWebhookUrl(`${first.url}/api/webhooks/instagram`);
    const owner = await newShop(instagram, await newUser(first.url), { replyDelaySec: 0 });
    await owner.trigger({ channel: 'dm', dmText: 'Hi' });
    // On PostgreSQL the phone is on the other server.
    const socket = io(servers.at(-1).url, {
      auth: { token: owner.token },
      transports: ['websocket'],
    });
    onTestFinished(() => void socket.close());
    const heard = new Set();
    socket.on('agent:event', (event) => heard.add(event.kind));
    await socket.emitWithAck('join', `account:${owner.id}`);
    times(200, (i) => owner.dm(`price ${i}`));
    if (isKilled) {
      await expect.poll(() => owner.requests().length, { interval: 5 }).toBeGreaterThanOrEqual(2);
      await first.stop('SIGKILL');
      await ownServer({ ...env, PORT: first.port });
    }
    await expect
      .poll(async () => (await owner.reasons('skipped')).length, { timeout: 90_000, interval: 500 })
      .toBe(195);
    expect(owner.requests().length).toBeLessThanOrEqual(5);
    await expect.poll(() => heard.has('received')).toBe(true);
    if (!isKilled) expect(owner.delivered()).toHaveLength(5);
  },
);
