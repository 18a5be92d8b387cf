import type { z } from 'zod';

/** One call of the API. A path that starts `/<resource>/:id` is checked for ownership. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Relative to `<origin>/api`. */
  path: string;
  summary: string;
  /** Public calls need no session. */
  isPublic?: true;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
}

/** Declares routes, keeping their paths and schemas in the type. */
export function defineRoutes<const T extends Record<string, Route>>(table: T): T {
  return table;
}
