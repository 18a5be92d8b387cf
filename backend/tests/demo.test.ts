import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createClient } from '../src/main/client.ts';
import { SAMPLES } from '../src/main/demo/shop.ts';
import { postgresUrl } from './support/template.ts';
import { spawnServer } from './support/processes.ts';

// The demo is always on the embedded database.
test.runIf(!postgresUrl)(
  'with nothing set, `start` runs a furnished demo that survives a restart',
  { timeout: 300_000 },
  async () => {
    const env = { DATA_DIR: mkdtempSync(join(tmpdir(), 'reply-agent-demo-')) };
    let server = await spawnServer(env, 'start');
    onTestFinished(() => server.stop().then(() => rmSync(env.DATA_DIR, { recursive: true })));
    const [email, password] = [/Email: +(\S+)/, /Password: +(\S+)/].map(
      (pattern) => pattern.exec(server.output())[1],
    );
    const { token } = await createClient(server.url)('login', { body: { email, password } });
    const call = createClient(server.url, token);
    const account = { params: { id: (await call('listAccounts')).items[0].id } };

    expect(await call('health')).toMatchObject({ isDemo: true, isSignupOpen: true });
    const home = await call('getDashboard', account);
    expect(home).toMatchObject({
      hasKnowledge: true,
      peopleAtLimit: 1,
      failedDrafts: 0,
      pendingReviews: 6,
    });
    expect(home.week.comments).toBeGreaterThan(50);
    expect(home.week.autoReplies).toBeGreaterThan(20);
    expect((await call('getSettingsEvidence', account)).reviews.length).toBeGreaterThanOrEqual(20);
    for (const [band, [from, to]] of Object.entries({
      high: [80, 100],
      middling: [45, 79],
      low: [0, 44],
    })) {
      for (const text of SAMPLES[band]) {
        const { confidence } = await call('runSandbox', { ...account, body: { text } });
        expect
          .soft(confidence >= from && confidence <= to, `${text} scores ${confidence}`)
          .toBe(true);
      }
    }

    expect(await server.stop()).toBe(0);
    server = await spawnServer({ ...env, PORT: server.port }, 'start');
    const [draft] = (
      await call('listDrafts', { ...account, query: { state: 'pending', sourceType: 'comment' } })
    ).items;
    await call('approveDraft', { params: { id: draft.id }, body: {} });
    await expect
      .poll(async () => (await call('getDraft', { params: { id: draft.id } })).state)
      .toBe('posted');
  },
);
