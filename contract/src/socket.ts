import type { AgentEvent } from './events.ts';

/** The Socket.IO room of an account. */
export function accountRoom(accountId: string): string {
  return `account:${accountId}`;
}

/** The handshake carries `auth: { token }`. */
export interface ClientEvents {
  join: (room: string, done: (isJoined: boolean) => void) => void;
  leave: (room: string) => void;
}

export interface ServerEvents {
  /** In a burst only the newest are sent; a gap in `seq` is filled over REST. */
  'agent:event': (event: AgentEvent) => void;
  'draft:new': (draft: { id: string; accountId: string }) => void;
  /** Something changed that has no event, such as the connection or a send's due time. */
  'account:changed': (change: { accountId: string }) => void;
}
