import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context.ts';
import { GraphError } from '../instagram/errors.ts';
import { Refusal } from '../refusal.ts';

const KB = 1024;

function toRefusal(error: FastifyError, request: FastifyRequest): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error instanceof GraphError) return new Refusal(502, error.reason);
  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.');
    return new Refusal(400, {
      code: 'invalid_input',
      detail: field ? `${field}: ${issue.message}` : (issue.message ?? 'Invalid input'),
    });
  }
  if (error.statusCode === 429) return new Refusal(429, { code: 'rate_limited' });
  if (error.statusCode === 413) {
    const limit = request.routeOptions.bodyLimit / KB;
    return new Refusal(413, {
      code: 'too_large',
      limit: limit >= KB ? `${limit / KB} MB` : `${limit} kB`,
    });
  }
  return error.statusCode && error.statusCode < 500
    ? new Refusal(error.statusCode, { code: 'invalid_input', detail: error.message })
    : null;
}

/** The one error handler. Anything unexpected is a 500, which also makes Meta redeliver a webhook. */
export function answerError(
  ctx: Context,
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const known = toRefusal(error, request);
  if (!known) ctx.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  const { status, reason, message, extra } = known ?? new Refusal(500, { code: 'server_error' });
  return reply.status(status).send({ ...extra, error: { ...reason, message } });
}
