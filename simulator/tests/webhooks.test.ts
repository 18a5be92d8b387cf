import { createHmac } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';
import { signWebhook } from '../src/index.ts';
import { APP, startRig } from './support.ts';

const { sim, app, newShop, close } = await startRig();
afterAll(close);

it('escapes slashes and non-ASCII as Meta does', () => {
  expect(signWebhook('key', { text: '¿😍/' }).body).toBe(
    String.raw`{"text":"\u00bf\ud83d\ude0d\/"}`,
  );
});

it('notifies only while subscribed, and retries until acknowledged', async () => {
  const shop = newShop();
  await shop.call(`${shop.id}/subscribed_apps`, undefined, 'DELETE');
  shop.comment();
  await shop.call(`${shop.id}/subscribed_apps`, { subscribed_fields: 'comments,messages' });
  app.refusals = 2;
  const { id } = shop.comment({ text: 'Olá', postId: sim.boost({ postId: shop.postId }).id });
  await sim.flush();
  expect(shop.entries()).toMatchObject([
    {
      changes: [
        {
          field: 'comments',
          value: { id, text: 'Olá', media: { original_media_id: shop.postId } },
        },
      ],
    },
  ]);
});

it('echoes sends, early if asked', async () => {
  const shop = newShop();
  await shop.reply(shop.comment().id);
  shop.fault({ type: 'early_echo' });
  await shop.send({ id: shop.dm().personId });
  const [, own, , echo] = shop.entries();
  expect(own.changes[0].value.from.id).toBe(shop.id);
  expect(echo.messaging[0].message).toEqual({
    mid: sim.deliveries().at(-1).id,
    text: 'Hello',
    is_echo: true,
  });
});

it('drops, duplicates and reorders', async () => {
  const shop = newShop();
  shop.fault({ type: 'drop_webhook' });
  shop.fault({ type: 'duplicate_webhook' });
  sim.holdWebhooks();
  for (const text of ['lost', 'twice', 'last']) shop.dm({ text });
  sim.releaseWebhooks({ isReversed: true });
  await sim.flush();
  expect(shop.entries().map((entry) => entry.messaging[0].message.text)).toEqual([
    'last',
    'twice',
    'twice',
  ]);
});

it('signs a callback', async () => {
  const { id } = newShop();
  const { body } = await sim.sendCallback({ account: id, path: '/callback' });
  const [signature, payload] = new URLSearchParams(body).get('signed_request').split('.');
  expect(signature).toBe(createHmac('sha256', APP.appSecret).update(payload).digest('base64url'));
  expect(JSON.parse(Buffer.from(payload, 'base64url')).user_id).toBe(id);
});
