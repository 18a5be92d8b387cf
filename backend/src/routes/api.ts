import {
  ErrorBody,
  routes,
  type Route,
  type RouteBody,
  type RouteName,
  type RouteOutput,
  type RouteParams,
  type RouteQuery,
} from '@reply-agent/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context, Owner } from '../context.ts';
import type { AccountRow } from '../db/schema/index.ts';
import { authenticate } from '../services/auth.service.ts';
import { owningAccount } from '../services/ownership.service.ts';

const DEVICE_NAME_CHARS = 60;

type RouteOf<N extends RouteName> = (typeof routes)[N];

/** What a handler gets: parsed input, who is asking, and for `/<resource>/:id` the account that owns it. */
export type Call<N extends RouteName> = {
  params: RouteParams<N>;
  query: RouteQuery<N>;
  body: RouteBody<N>;
  request: FastifyRequest;
} & (RouteOf<N> extends { isPublic: true } ? unknown : { owner: Owner }) &
  (RouteOf<N>['path'] extends `/${string}/:id${string}` ? { account: AccountRow } : unknown);

/** A route that answers `{ ok: true }` returns nothing. */
type Answer<N extends RouteName> = RouteOutput<N> extends { ok: true } ? void : RouteOutput<N>;
export type Handler<N extends RouteName> = (call: Call<N>) => Promise<Answer<N>> | Answer<N>;
export type Handlers = { [N in RouteName]: Handler<N> };

/** Serves a route of the table. Sign-in and ownership are checked here, before the body is read, so no handler can forget them. */
export function serveRoute<N extends RouteName>(
  app: FastifyInstance,
  ctx: Context,
  name: N,
  handler: Handler<N>,
): void {
  const route: Route = routes[name];
  const resource = /^\/(\w+)\/:id\b/.exec(route.path)?.[1];
  const access = new WeakMap<FastifyRequest, { owner: Owner; account: AccountRow | undefined }>();
  app.route({
    method: route.method,
    url: route.path,
    schema: {
      operationId: name,
      summary: route.summary,
      ...(route.isPublic && { security: [] }),
      ...(route.query && { querystring: route.query }),
      ...(route.body && { body: route.body }),
      response: { 200: route.response, default: ErrorBody },
    },
    config: { name },
    async onRequest(request) {
      if (route.isPublic) return;
      const device = String(request.headers['x-device-name'] ?? 'API').slice(0, DEVICE_NAME_CHARS);
      const owner = await authenticate(
        ctx,
        request.headers.authorization?.replace(/^Bearer /i, ''),
        device,
      );
      const { id } = request.params as { id?: string };
      access.set(request, {
        owner,
        account: resource ? await owningAccount(ctx, owner.userId, resource, id) : undefined,
      });
    },
    async preValidation(request) {
      request.body ??= {};
    },
    async handler(request) {
      const { params, query, body } = request;
      // Fastify has validated these against this route's own schemas.
      return (
        (await handler({ params, query, body, request, ...access.get(request) } as Call<N>)) ?? {
          ok: true,
        }
      );
    },
  });
}
