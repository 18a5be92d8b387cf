import type { z } from 'zod';
import { accountRoutes } from './accounts.ts';
import { audienceRoutes } from './audience.ts';
import { authRoutes } from './auth.ts';
import { automationRoutes } from './automations.ts';
import { contentRoutes } from './content.ts';
import { dashboardRoutes } from './dashboard.ts';
import { deviceRoutes } from './devices.ts';
import { draftRoutes } from './drafts.ts';
import { eventRoutes } from './events.ts';
import { inboxRoutes } from './inbox.ts';
import { insightRoutes } from './insights.ts';
import { settingsRoutes } from './settings.ts';
import { trainRoutes } from './train.ts';

/** The whole API. The server, the app's client and the tests' stand-in are all typed from it. */
export const routes = {
  ...authRoutes,
  ...accountRoutes,
  ...settingsRoutes,
  ...dashboardRoutes,
  ...draftRoutes,
  ...eventRoutes,
  ...deviceRoutes,
  ...inboxRoutes,
  ...trainRoutes,
  ...automationRoutes,
  ...audienceRoutes,
  ...contentRoutes,
  ...insightRoutes,
};

type Routes = typeof routes;
export type RouteName = keyof Routes;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type RouteParams<N extends RouteName> = Record<ParamNames<Routes[N]['path']>, string>;
/** The query and body as a handler sees them, after parsing. */
export type RouteQuery<N extends RouteName> = Routes[N] extends { query: infer S }
  ? z.output<S>
  : undefined;
export type RouteBody<N extends RouteName> = Routes[N] extends { body: infer S }
  ? z.output<S>
  : undefined;
export type RouteOutput<N extends RouteName> = z.output<Routes[N]['response']>;

/** What a caller passes. */
export type RouteInput<N extends RouteName> = ([ParamNames<Routes[N]['path']>] extends [never]
  ? { params?: undefined }
  : { params: RouteParams<N> }) &
  (Routes[N] extends { query: infer S } ? { query?: z.input<S> } : { query?: undefined }) &
  (Routes[N] extends { body: infer S } ? { body: z.input<S> } : { body?: undefined });

/** A route's path with its parameters filled in. */
export function routePath(name: RouteName, params: Record<string, string> = {}): string {
  return routes[name].path.replace(/:(\w+)/g, (_match, key: string) =>
    encodeURIComponent(params[key] ?? ''),
  );
}
