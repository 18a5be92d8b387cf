import type { FastifyInstance } from 'fastify';
import type { World } from '../world/world.ts';
import { accountCommands } from './accounts.ts';
import { activityCommands } from './activity.ts';
import type { Command } from './command.ts';
import { conditionCommands } from './conditions.ts';

const COMMANDS = { ...accountCommands, ...activityCommands, ...conditionCommands };
type Commands = typeof COMMANDS;
type Input<Name extends keyof Commands> = Parameters<Commands[Name]>[1];
type Arguments<Name extends keyof Commands> =
  Record<string, never> extends Input<Name> ? [input?: Input<Name>] : [input: Input<Name>];

/** The controls of a simulator in this process. Only those that wait return promises. */
export type Controls = {
  [Name in keyof Commands]: (...input: Arguments<Name>) => ReturnType<Commands[Name]>;
};

/** The same controls, for a simulator in another process. */
export type RemoteControls = {
  [Name in keyof Commands]: (
    ...input: Arguments<Name>
  ) => Promise<Awaited<ReturnType<Commands[Name]>>>;
};

const COMMAND_LIST = Object.entries(COMMANDS) as [string, Command<unknown, unknown>][];
const CONTROL_BODY_LIMIT = 64 * 1024 * 1024;

/** Binds every control to one simulator. */
export function bindControls(world: World): Controls {
  const bound = COMMAND_LIST.map(([name, run]) => [
    name,
    (input: unknown = {}) => run(world, input),
  ]);
  return Object.fromEntries(bound) as Controls;
}

/** Serves every control as `POST /control/<name>`, with its input as the JSON body. */
export function serveControls(server: FastifyInstance, world: World): void {
  for (const [name, run] of COMMAND_LIST) {
    server.post(`/control/${name}`, { bodyLimit: CONTROL_BODY_LIMIT }, async (request) => {
      return (await run(world, request.body ?? {})) ?? {};
    });
  }
}

/** Controls the simulator at `url` over HTTP. */
export function connectSimulator(url: string): RemoteControls {
  const call = async (name: string, input: unknown = {}): Promise<unknown> => {
    const response = await fetch(new URL(`/control/${name}`, url), {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(input),
    });
    const answer = await response.json();
    if (!response.ok) throw new Error((answer as { message: string }).message);
    return answer;
  };
  const remote = COMMAND_LIST.map(([name]) => [name, (input: unknown) => call(name, input)]);
  return Object.fromEntries(remote) as RemoteControls;
}
