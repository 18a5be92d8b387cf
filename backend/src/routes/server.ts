import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { LIMITS, routes, SwitchRequest, type Route, type RouteName } from '@reply-agent/contract';
import Fastify, { type FastifyError, type FastifyInstance, type FastifyRequest } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { MINUTE } from '../clock.ts';
import type { Context } from '../context.ts';
import { accountHandlers } from './accounts.routes.ts';
import { serveRoute, type Handlers } from './api.ts';
import { authHandlers } from './auth.routes.ts';
import { automationHandlers } from './automations.routes.ts';
import { contentHandlers } from './content.routes.ts';
import { draftHandlers } from './drafts.routes.ts';
import { answerError } from './errors.ts';
import { callbackRoutes, webhookRoutes } from './meta.routes.ts';
import { peopleHandlers } from './people.routes.ts';
import { webRoutes } from './web.routes.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    name?: RouteName;
  }
}

const REQUESTS_PER_MINUTE = 1200;

function isSwitchingOff({ routeOptions, body }: FastifyRequest): boolean {
  const { name } = routeOptions.config;
  return (
    name === 'stopAllAccounts' ||
    (name === 'setSwitch' && SwitchRequest.safeParse(body).data?.enabled === false)
  );
}

/** A public route is counted by address, since anyone can make up a token for it. */
function callerOf({ routeOptions: { config }, headers, ip }: FastifyRequest): string {
  const route: Route | undefined = config.name && routes[config.name];
  return route && !route.isPublic ? (headers.authorization ?? ip) : ip;
}

async function apiRoutes(app: FastifyInstance, ctx: Context): Promise<void> {
  await app.register(helmet);
  await app.register(multipart);
  await app.register(rateLimit, {
    hook: 'preHandler',
    max: REQUESTS_PER_MINUTE,
    timeWindow: MINUTE,
    keyGenerator: callerOf,
    allowList: isSwitchingOff,
  });
  await app.register(swagger, {
    openapi: {
      info: { title: 'Reply Agent', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform: jsonSchemaTransform,
  });
  // Scripts often send the JSON content type with no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => void parseJson(request, body || '{}', done),
  );
  app.addHook('onSend', async (_request, reply) => void reply.header('cache-control', 'no-store'));

  const handlers: Handlers = {
    ...authHandlers(ctx),
    ...accountHandlers(ctx),
    ...draftHandlers(ctx),
    ...peopleHandlers(ctx),
    ...automationHandlers(ctx),
    ...contentHandlers(ctx),
  };
  const serve = <N extends RouteName>(name: N): void => serveRoute(app, ctx, name, handlers[name]);
  (Object.keys(routes) as RouteName[]).forEach(serve);
  app.get('/openapi.json', () => app.swagger());
  await app.register((scope) => callbackRoutes(scope, ctx));
}

/** The HTTP server, not yet listening. Requests are not logged: their addresses and queries are private. */
export async function buildServer(ctx: Context): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: LIMITS.jsonBytes,
    trustProxy: (_address, hop) => hop < ctx.config.trustedProxies,
    routerOptions: { maxParamLength: 1400 },
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler<FastifyError>((error, request, reply) =>
    answerError(ctx, error, request, reply),
  );
  await app.register(async (scope) => webhookRoutes(scope, ctx), { prefix: '/api' });
  await app.register((scope) => apiRoutes(scope, ctx), { prefix: '/api' });
  await app.register((scope) => webRoutes(scope, ctx));
  return app;
}
