import type { ClientEvents, ServerEvents } from '@reply-agent/contract';
import { io, type Socket } from 'socket.io-client';
import { serverOrigin } from '@/store/session.store';

export type LiveSocket = Socket<ServerEvents, ClientEvents>;

/** The live stream, which reconnects with backoff. Tests put the fake socket here. */
export function openSocket(token: string): LiveSocket {
  return io(serverOrigin(), {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: 10_000,
  });
}
