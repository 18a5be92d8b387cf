import {
  routePath,
  routes,
  type ErrorBody,
  type RouteInput,
  type RouteName,
  type RouteOutput,
} from '@reply-agent/contract';

/** A refusal from the server. */
export class CallError extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(`${status} ${body.error.code}: ${body.error.message}`);
  }
}

export type Call = <N extends RouteName>(
  name: N,
  input?: RouteInput<N> & { file?: File },
) => Promise<RouteOutput<N>>;

/** Calls the API over HTTP, typed from the route table: for the demo, tests and benchmarks. */
export function createClient(origin: string, token?: string): Call {
  return async (name, input) => {
    const { params, query, body, file } = (input ?? {}) as {
      params?: Record<string, string>;
      query?: object;
      body?: object;
      file?: File;
    };
    const form = new FormData();
    if (file) form.set('file', file);
    const search = new URLSearchParams(
      Object.entries(query ?? {}).flatMap(([key, value]) =>
        value === undefined ? [] : [[key, String(value)] as [string, string]],
      ),
    );
    const response = await fetch(`${origin}/api${routePath(name, params)}?${search}`, {
      method: routes[name].method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: file ? form : body ? JSON.stringify(body) : null,
    });
    const answer: unknown = await response.json();
    if (!response.ok) throw new CallError(response.status, answer as ErrorBody);
    return answer as never;
  };
}
