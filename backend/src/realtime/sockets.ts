import type { Server as HttpServer } from 'node:http';
import {
  accountRoom,
  type AgentEvent,
  type ClientEvents,
  type ServerEvents,
} from '@reply-agent/contract';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { MINUTE } from '../clock.ts';
import type { Context, Owner } from '../context.ts';
import { reclaiming } from '../db/reclaiming.ts';
import { repeat, type Stoppable } from '../repeat.ts';
import { authenticate } from '../services/auth.service.ts';
import { owningAccount } from '../services/ownership.service.ts';

const TICK_MS = 40;
const EVENTS_PER_TICK = 20;

/** One tick's news. It crosses to the other servers as one message, however busy the tick was. */
interface News {
  events: AgentEvent[];
  changed: string[];
}

type Io = Server<ClientEvents, ServerEvents, { news: (news: News) => void }, { owner: Owner }>;

function tellOwnSockets(io: Io, { events, changed }: News): void {
  const isWatched = (accountId: string): boolean =>
    io.sockets.adapter.rooms.has(accountRoom(accountId));
  for (const event of events.filter(({ accountId }) => isWatched(accountId))) {
    const room = io.local.to(accountRoom(event.accountId));
    room.emit('agent:event', event);
    if (event.kind === 'held')
      room.emit('draft:new', { id: event.refId, accountId: event.accountId });
  }
  for (const accountId of changed.filter(isWatched))
    io.local.to(accountRoom(accountId)).emit('account:changed', { accountId });
}

/** Gathers the bus's signals, and publishes the newest of them once a tick. */
function relayBus(ctx: Context, publish: (news: News) => void): () => void {
  const events = new Map<string, AgentEvent[]>();
  const changed = new Set<string>();
  let timer: NodeJS.Timeout | undefined;
  function flush(): void {
    publish({
      events: [...events.values()].flatMap((list) => list.slice(-EVENTS_PER_TICK)),
      changed: [...changed],
    });
    events.clear();
    changed.clear();
    timer = undefined;
  }
  ctx.bus.on('events', (batch) => {
    for (const event of batch)
      if (!events.get(event.accountId)?.push(event)) events.set(event.accountId, [event]);
    timer ??= setTimeout(flush, TICK_MS);
  });
  ctx.bus.on('accountChanged', (accountId) => {
    changed.add(accountId);
    timer ??= setTimeout(flush, TICK_MS);
  });
  return () => clearTimeout(timer);
}

/** Socket.IO, with each room open only to the account's owner. */
export function startRealtime(ctx: Context, server: HttpServer): Stoppable {
  const io: Io = new Server(server, { serveClient: false, maxHttpBufferSize: 10_000 });
  const isShared = ctx.db.embedded === null;
  if (isShared)
    io.adapter(
      createAdapter(reclaiming(ctx.db.pool), {
        errorHandler: (error) => ctx.log.warn({ err: error }, 'The socket adapter failed'),
      }),
    );

  io.use((socket, next) => {
    authenticate(ctx, socket.handshake.auth.token, 'socket').then((owner) => {
      socket.data.owner = owner;
      next();
    }, next);
  });
  io.on('connection', (socket) => {
    void socket.join(`session:${socket.data.owner.sessionId}`);
    socket.on('join', async (room, done) => {
      const account = await owningAccount(
        ctx,
        socket.data.owner.userId,
        'accounts',
        String(room).replace(/^account:/, ''),
      ).catch(() => null);
      if (account) await socket.join(accountRoom(account.id));
      if (typeof done === 'function') done(account !== null);
    });
    socket.on('leave', (room) => void (String(room).startsWith('account:') && socket.leave(room)));
  });

  io.on('news', (news) => tellOwnSockets(io, news));
  const stopRelay = relayBus(ctx, (news) => {
    tellOwnSockets(io, news);
    void io.sockets.adapter
      .serverCount()
      .then((count) => count > 1 && io.serverSideEmit('news', news));
  });
  ctx.bus.on('sessionsEnded', (ids) =>
    ids.forEach((id) => io.in(`session:${id}`).disconnectSockets(true)),
  );
  // The command line ends sessions from another process, which this bus never hears.
  const recheck = repeat(ctx.log, MINUTE / 4, async () => {
    for (const socket of io.sockets.sockets.values())
      await authenticate(ctx, socket.handshake.auth.token, 'socket').catch(() =>
        socket.conn.close(),
      );
  });

  return {
    async stop() {
      stopRelay();
      await recheck.stop();
      io.engine.close();
      await io.sockets.adapter.close();
    },
  };
}
