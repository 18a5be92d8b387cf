import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

const MAX_MESSAGES = 100;
const MAX_RECEIPTS = 1000;
const MAX_BODY_BYTES = 4 * 1024 * 1024;

const messageSchema = z.looseObject({
  to: z.union([z.string(), z.array(z.string())]),
  title: z.string().optional(),
  body: z.string().optional(),
  data: z.record(z.string(), z.unknown()).optional(),
});
const sendSchema = z.preprocess((body) => [body].flat(), z.array(messageSchema).max(MAX_MESSAGES));
const receiptsSchema = z.object({ ids: z.array(z.string()).max(MAX_RECEIPTS) });

/** A notification that reached one phone, with every field it was sent with. */
export type Push = z.output<typeof messageSchema> & { to: string };

/** What the stand-in for Expo's push relay remembers. */
export interface PushRelay {
  pushes: Push[];
  receipts: Map<string, object>;
  /** Tokens of phones that removed the app, and where the relay says so. */
  unregistered: Map<string, 'ticket' | 'receipt'>;
}

function issueTicket(relay: PushRelay, push: Push): object {
  const reportedIn = relay.unregistered.get(push.to);
  const failure = {
    status: 'error',
    message: `"${push.to}" is not a registered push notification recipient`,
    details: { error: 'DeviceNotRegistered', expoPushToken: push.to },
  };
  if (reportedIn === 'ticket') return failure;
  const id = randomUUID();
  relay.receipts.set(id, reportedIn ? failure : { status: 'ok' });
  if (!reportedIn) relay.pushes.push(push);
  return { status: 'ok', id };
}

/** Serves the two endpoints that expo-server-sdk calls. It gzips bodies over 1 kB. */
export function servePushRelay(scope: FastifyInstance, relay: PushRelay): void {
  scope.addContentTypeParser(
    'application/json',
    { parseAs: 'buffer' },
    async (request: FastifyRequest, body: Buffer) => {
      const isZipped = request.headers['content-encoding'] === 'gzip';
      const bytes = isZipped ? gunzipSync(body, { maxOutputLength: MAX_BODY_BYTES }) : body;
      return JSON.parse(bytes.toString()) as unknown;
    },
  );
  scope.setErrorHandler((error: Error, _request, reply) =>
    reply.code(400).send({ errors: [{ code: 'VALIDATION_ERROR', message: error.message }] }),
  );
  scope.post('/--/api/v2/push/send', async (request) => ({
    data: sendSchema
      .parse(request.body)
      .flatMap((message) =>
        [message.to].flat().map((to) => issueTicket(relay, { ...message, to })),
      ),
  }));
  scope.post('/--/api/v2/push/getReceipts', async (request) => {
    const { ids } = receiptsSchema.parse(request.body);
    return { data: Object.fromEntries(ids.map((id) => [id, relay.receipts.get(id)])) };
  });
}
