import { setTimeout } from 'node:timers/promises';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Fault } from '../world/faults.ts';
import type { World } from '../world/world.ts';
import { GRAPH_VERSION, type Call, type Operation } from './call.ts';
import { ERRORS, GraphError, throttled } from './errors.ts';
import { authenticate, loginOperation } from './login.ts';
import { objectOperation } from './objects.ts';
import { sendOperation } from './sends.ts';

interface GraphRoute {
  Params: { node: string; edge?: string };
  Querystring: Record<string, unknown>;
  Body: Record<string, unknown> | undefined;
}

const EXPIRED_SUBCODE = 463;

function readCall(world: World, request: FastifyRequest<GraphRoute>): Call {
  const params = { ...request.query, ...request.body };
  const bearer = request.headers.authorization?.replace(/^Bearer /i, '');
  const { node, edge = '' } = request.params;
  const token = bearer ?? String(params.access_token ?? '');
  return { world, method: request.method, node, edge, params, token };
}

function perform(call: Call, { account, run }: Operation): object | string {
  if (account && !authenticate(call).accountIds.has(account.id)) {
    throw new GraphError(ERRORS.notFound);
  }
  return run();
}

function faultError(fault: Fault, accountId: string): GraphError | undefined {
  const usual = {
    server_error: ERRORS.unknown,
    error: { code: 100, message: 'The request failed.' },
    throttle: throttled(accountId, fault.minutes),
    dead_token: { ...ERRORS.badToken, subcode: EXPIRED_SUBCODE },
    policy_block: ERRORS.policyBlock,
  };
  if (!(fault.type in usual)) return undefined;
  const shape: GraphError['shape'] = usual[fault.type as keyof typeof usual];
  const { code = shape.code, status = shape.status } = fault;
  const subcode = fault.subcode ?? (code === shape.code ? shape.subcode : undefined);
  return new GraphError({ ...shape, code, subcode, status });
}

async function performWithFault(
  call: Call,
  operation: Operation,
  fault: Fault,
  reply: FastifyReply,
): Promise<unknown> {
  const accountId = operation.account?.id ?? '';
  const isAfter = fault.when === 'after' || fault.type === 'early_echo';
  const answer = isAfter ? perform(call, operation) : undefined;
  if (fault.type === 'hang') await call.world.faults.untilCleared(fault);
  if (fault.type === 'early_echo') await call.world.webhooks.untilTried(accountId);
  if (fault.type === 'cut') return void reply.hijack().raw.destroy();
  if (fault.type === 'bad_gateway') {
    return reply
      .code(fault.status ?? 502)
      .type('text/html')
      .send('<h1>5xx Server Error</h1>');
  }
  const error = faultError(fault, accountId);
  if (error) throw error;
  return answer ?? perform(call, operation);
}

async function answerCall(call: Call, reply: FastifyReply): Promise<unknown> {
  const { faults, settings } = call.world;
  const operation = sendOperation(call) ?? loginOperation(call) ?? objectOperation(call);
  const accountIds = operation.account ? [operation.account.id] : (operation.accountIds ?? []);
  call.fault = faults.take(operation.kind, accountIds);
  if (settings.latencyMs > 0) await setTimeout(settings.latencyMs);
  return call.fault
    ? performWithFault(call, operation, call.fault, reply)
    : perform(call, operation);
}

/** Serves the Graph API: each call is resolved, delayed, faulted, authorised and then done. */
export function serveGraph(server: FastifyInstance, world: World): void {
  server.route<GraphRoute>({
    method: ['GET', 'POST', 'DELETE'],
    url: `/${GRAPH_VERSION}/:node/:edge?`,
    handler: (request, reply) =>
      answerCall(readCall(world, request), reply.type('application/json')),
    errorHandler: (error: Error & { statusCode?: number }, _request, reply) => {
      const code = error.statusCode ? 100 : 1;
      const refusal =
        error instanceof GraphError
          ? error
          : new GraphError({ code, status: error.statusCode ?? 500, message: error.message });
      const { status = 400, headers = {} } = refusal.shape;
      void reply.code(status).headers(headers).send(refusal.envelope);
    },
  });
}
