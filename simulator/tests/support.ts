import { createHmac } from 'node:crypto';
import fastify from 'fastify';
import { startSimulator } from '../src/index.ts';

export const APP = { appId: '1001', appSecret: 'sample-app-secret', configId: '2002' };
export const HOUR = 3_600_000;

/** A simulator with a clock that can be moved, and an app that records its signed webhooks. */
export async function startRig(options = {}) {
  let time = Date.parse('2027-01-06T06:00:00Z');
  const app = { entries: [], refusals: 0 };
  const server = fastify({ forceCloseConnections: true });
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', { parseAs: 'string' }, async (_request, body) => body);
  server.post('/callback', async (request) => request.body);
  server.post('/webhook', async ({ body, headers }, reply) => {
    const signature = createHmac('sha256', APP.appSecret).update(body).digest('hex');
    if (headers['x-hub-signature-256'] !== `sha256=${signature}`) return reply.code(403).send();
    if (app.refusals > 0 && app.refusals--) return reply.code(503).send();
    app.entries.push(...JSON.parse(body).entry);
    return 'ok';
  });
  const webhookUrl = `${await server.listen({ host: '127.0.0.1', port: 0 })}/webhook`;
  const clock = { now: () => new Date(time) };
  const sim = await startSimulator({ ...APP, clock, webhookUrl, ...options });

  async function graph(token, path, body, method = body ? 'POST' : 'GET') {
    const response = await fetch(`${sim.url}/v27.0/${path}`, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });
    const answer = await response.json();
    const outcome = answer.error
      ? [answer.error.code, answer.error.error_subcode].filter(Boolean).join('/')
      : 'ok';
    return { ...answer, outcome, headers: response.headers };
  }

  function newShop() {
    const { id, postId } = sim.addAccount();
    sim.setSubscribed({ account: id, isSubscribed: true });
    const { token } = sim.issueToken({ accounts: [id] });
    const call = (...args) => graph(token, ...args);
    return {
      id,
      postId,
      token,
      call,
      comment: (more) =>
        sim.comment({ account: id, from: 'mara.example', text: 'Price?', ...more }),
      dm: (more) => sim.dm({ account: id, from: 'mara.example', text: 'Hi', ...more }),
      send: async (recipient, text = 'Hello', more = {}) =>
        (await call(`${id}/messages`, { recipient, message: { text }, ...more })).outcome,
      reply: async (commentId) =>
        (await call(`${commentId}/replies`, { message: 'Hello' })).outcome,
      fault: (fault) => sim.addFault({ account: id, times: 1, ...fault }),
      delivered: () => sim.deliveries({ account: id }).length,
      entries: () => app.entries.filter((entry) => entry.id === id),
    };
  }

  const close = () => Promise.all([sim.close(), server.close()]);
  return { sim, app, graph, newShop, close, advance: (ms) => (time += ms) };
}
