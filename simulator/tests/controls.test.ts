import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { connectSimulator } from '../src/index.ts';
import { startRig } from './support.ts';

const { sim, newShop, close } = await startRig();
afterAll(close);

it('takes controls over HTTP, and names what is wrong with one', async () => {
  const shop = newShop();
  const remote = connectSimulator(sim.url);
  const comment = { account: shop.id, id: '1', postId: '2', personId: '3', from: 'jun.example' };
  await remote.registerComments({ comments: [comment] });
  await shop.send({ comment_id: '1' });
  expect(await remote.deliveries({ account: shop.id })).toMatchObject([{ recipientId: '3' }]);
  await expect(remote.goLive({ account: 'nobody' })).rejects.toThrow('no account "nobody"');
});

it('shows what is typed on the page as text, and keeps it when it is refused', async () => {
  const submit = async (from) => {
    const body = new URLSearchParams({ action: 'dm', from, text: '<b>hi</b>' });
    return (await fetch(sim.url, { method: 'POST', body })).text();
  };
  const [sent, refused] = [await submit('mara.example'), await submit('not a name')];
  expect(sent).toContain('&#60;b&#62;hi&#60;/b&#62;</span');
  expect(refused).toContain('&#60;b&#62;hi&#60;/b&#62;</textarea');
  expect(refused).toContain('A username is');
});

it('relays pushes from expo-server-sdk, and reports phones that are gone', async () => {
  vi.stubEnv('EXPO_BASE_URL', sim.url);
  const { sendApiUrl } =
    await import('../../node_modules/expo-server-sdk/build/ExpoClientValues.js');
  expect(new URL(sendApiUrl).origin).toBe(sim.url);
  const expo = new (await import('expo-server-sdk')).Expo();
  sim.unregisterDevice({ token: 'gone' });
  sim.unregisterDevice({ token: 'going', reportedIn: 'receipt' });
  const body = 'long enough to be gzipped '.repeat(50);
  const [, gone, going] = await expo.sendPushNotificationsAsync([
    { to: ['here', 'gone', 'going'], body },
  ]);
  const receipts = await expo.getPushNotificationReceiptsAsync([going.id]);
  expect(gone.details.error).toBe('DeviceNotRegistered');
  expect(receipts[going.id].details.error).toBe('DeviceNotRegistered');
  expect(sim.pushes()).toEqual([{ to: 'here', body }]);
});

it('remembers tokens and threads across a restart', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'simulator-'));
  const options = { stateFile: join(folder, 'state') };
  const first = await startRig(options);
  const shop = first.newShop();
  const { personId } = shop.dm();
  await first.close();
  const second = await startRig(options);
  onTestFinished(() => second.close().then(() => rmSync(folder, { recursive: true })));
  const message = { recipient: { id: personId }, message: { text: 'Hello' } };
  expect((await second.graph(shop.token, `${shop.id}/messages`, message)).outcome).toBe('ok');
});
