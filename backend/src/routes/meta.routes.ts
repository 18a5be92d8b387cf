import formbody from '@fastify/formbody';
import { LIMITS } from '@reply-agent/contract';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { isSignedWebhook, readSignedRequest } from '../instagram/signatures.ts';
import { parseWebhook } from '../instagram/webhook-parser.ts';
import { createIntake } from '../pipeline/intake.ts';
import { Refusal } from '../refusal.ts';
import { digest, newSecret } from '../secrets.ts';
import { returnUrlFor } from '../services/connect.service.ts';
import { deauthorize, deleteData } from '../services/connection.service.ts';

const Verification = z.object({
  'hub.mode': z.literal('subscribe'),
  'hub.verify_token': z.string(),
  'hub.challenge': z.string(),
});
const OAuthReturn = z.object({ state: z.string(), code: z.string().optional() });
const Callback = z.object({ signed_request: z.string() });
const PLAIN = 'text/plain; charset=utf-8';

function readJson(body: Buffer): unknown {
  try {
    return JSON.parse(body.toString());
  } catch {
    throw new Refusal(400, { code: 'invalid_input', detail: 'The body is not JSON' });
  }
}

/** Meta's webhooks. They have a scope of their own, because the signature is of the raw bytes. */
export function webhookRoutes(app: FastifyInstance, ctx: Context): void {
  const { meta } = ctx.config;
  const intake = createIntake(ctx);
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.get('/webhooks/instagram', (request, reply) => {
    const query = Verification.safeParse(request.query).data;
    if (!meta || !query || digest(query['hub.verify_token']) !== digest(meta.verifyToken))
      throw new Refusal(403, { code: 'not_from_meta' });
    return reply.type(PLAIN).send(query['hub.challenge']);
  });

  app.post('/webhooks/instagram', { bodyLimit: LIMITS.webhookBytes }, async ({ body, headers }) => {
    if (
      !meta ||
      !Buffer.isBuffer(body) ||
      !isSignedWebhook(meta.appSecret, body, headers['x-hub-signature-256'])
    )
      throw new Refusal(401, { code: 'not_from_meta' });
    const events = parseWebhook(readJson(body), ctx.clock.now());
    if (events.length > 0) await intake(events);
    return 'OK';
  });
}

/** Where Meta sends the owner back after OAuth, and tells us that they have left. */
export async function callbackRoutes(app: FastifyInstance, ctx: Context): Promise<void> {
  await app.register(formbody);
  function namedBy(body: unknown): string {
    const signed = Callback.safeParse(body).data?.signed_request;
    const id = ctx.config.meta && signed && readSignedRequest(ctx.config.meta.appSecret, signed);
    if (!id) throw new Refusal(401, { code: 'not_from_meta' });
    return id;
  }

  app.get('/oauth/callback', { schema: { querystring: OAuthReturn } }, async (request, reply) =>
    reply.redirect(await returnUrlFor(ctx, OAuthReturn.parse(request.query))),
  );
  app.post('/meta/deauthorize', async ({ body }) => {
    await deauthorize(ctx, namedBy(body));
    return { ok: true };
  });
  app.post('/meta/data-deletion', async ({ body }) => {
    await deleteData(ctx, namedBy(body));
    return {
      url: `${ctx.config.publicUrl}/api/meta/data-deletion`,
      confirmation_code: newSecret().slice(0, 16),
    };
  });
  app.get('/meta/data-deletion', (_request, reply) =>
    reply
      .type(PLAIN)
      .send(
        'Reply Agent deletes an account’s data before it issues a confirmation code. If you have a code, the deletion is complete.',
      ),
  );
}
