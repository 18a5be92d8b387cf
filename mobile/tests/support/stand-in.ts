import {
  describeReason,
  routes,
  type Reason,
  type RouteName,
  type RouteOutput,
} from '@reply-agent/contract';
import { ApiError } from '@/lib/api-error';
import { FIXTURES } from './fixtures';

export type Answers = {
  [N in RouteName]?: RouteOutput<N> | ((input) => RouteOutput<N> | Promise<RouteOutput<N>>);
};

/** The stand-in server: fixed answers, which a test can replace, and a record of what was asked. */
export const server: { answers: Answers; calls: [RouteName, unknown, string][] } = {
  answers: {},
  calls: [],
};

export const refuse = (status: number, reason: Reason) => () =>
  Promise.reject(new ApiError(describeReason(reason), status, reason));
export const callsTo = (name: RouteName) =>
  server.calls.filter(([called]) => called === name).map(([, input]) => input);

/** Both directions are checked by the contract's schemas, so a fixture cannot drift from the real server. */
export async function request(name, input, token) {
  server.calls.push([name, input, token]);
  routes[name].body?.parse(input.body);
  const answer = server.answers[name] ?? FIXTURES[name] ?? { ok: true };
  return routes[name].response.parse(typeof answer === 'function' ? await answer(input) : answer);
}
