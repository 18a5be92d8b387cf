import { EventEmitter } from 'node:events';

/** The socket that the app last opened. A test emits on it what the server would. */
export const live = { socket: null };

export function openSocket() {
  const socket = Object.assign(new EventEmitter(), {
    active: true,
    off: () => socket.removeAllListeners(),
    disconnect() {},
  });
  socket.on('join', (_room, done) => done(true));
  live.socket = socket;
  return socket;
}
