import formbody from '@fastify/formbody';
import fastify, { type FastifyInstance } from 'fastify';
import { withSettings } from './control/conditions.ts';
import { bindControls, serveControls, type Controls } from './control/controls.ts';
import { serveGraph } from './graph/routes.ts';
import { servePages } from './page/routes.ts';
import { servePictures } from './pictures.ts';
import { servePushRelay } from './push-relay.ts';
import { Faults } from './world/faults.ts';
import { addStarterAccounts } from './world/starter-accounts.ts';
import { keepSaved, loadState } from './world/state-file.ts';
import { emptyState } from './world/state.ts';
import { Webhooks } from './world/webhooks.ts';
import type { Settings, SimulatorOptions, World } from './world/world.ts';

/** A running Instagram and its controls. */
export interface Simulator extends Controls {
  /** The origin of its page, and the value for `META_GRAPH_URL`, `META_OAUTH_URL` and `PUSH_URL`. */
  url: string;
  setWebhookUrl(url: string): void;
  close(): Promise<void>;
}

const DEFAULT_SETTINGS: Settings = {
  latencyMs: 0,
  hasEchoes: true,
  privateRepliesPerHour: 750,
  dmLimitUnit: 'bytes',
};

/** Message ids are longer than Fastify's default limit on a path segment. */
const MAX_ID_LENGTH = 256;

function createWorld(options: SimulatorOptions): World {
  const saved = options.stateFile ? loadState(options.stateFile) : undefined;
  const world: World = {
    options,
    settings: withSettings(DEFAULT_SETTINGS, options),
    url: '',
    state: saved ?? emptyState(),
    faults: new Faults(),
    webhooks: new Webhooks(options),
    pushRelay: { pushes: [], receipts: new Map(), unregistered: new Map() },
    requests: [],
    deliveries: [],
    now: () => options.clock.now().getTime(),
  };
  if (!saved) addStarterAccounts(world);
  return world;
}

async function createServer(world: World): Promise<FastifyInstance> {
  const server = fastify({
    forceCloseConnections: true,
    routerOptions: { maxParamLength: MAX_ID_LENGTH },
  });
  await server.register(formbody);
  await server.register(async (scope) => servePushRelay(scope, world.pushRelay));
  await server.register(async (scope) => servePages(scope, world));
  serveGraph(server, world);
  serveControls(server, world);
  servePictures(server);
  return server;
}

/** Starts a local Instagram: its login dialog, Graph API, webhooks, page and a push relay. */
export async function startSimulator(options: SimulatorOptions): Promise<Simulator> {
  const world = createWorld(options);
  const server = await createServer(world);
  const address = await server.listen({
    host: options.host ?? '127.0.0.1',
    port: options.port ?? 0,
  });
  world.url = options.publicUrl ?? address;
  const stopSaving = options.stateFile ? keepSaved(options.stateFile, world.state) : undefined;
  return {
    ...bindControls(world),
    url: world.url,
    setWebhookUrl: (url) => {
      world.webhooks.url = url;
    },
    close: async () => {
      await Promise.all([server.close(), world.webhooks.close()]);
      stopSaving?.();
    },
  };
}
