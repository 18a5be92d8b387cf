import { accountRoom } from '@reply-agent/contract';
import { useEffect } from 'react';
import { refreshScreen } from '@/lib/query-client';
import { openSocket } from '@/lib/socket';
import { useNetwork } from '@/store/network.store';
import { useSession } from '@/store/session.store';

const FIRST_GAP_MS = 150;
const BURST_GAP_MS = 1200;

/** Refreshes at once, and then no faster than a burst can be read. */
function pacedRefresh(): () => void {
  let isWanted = false;
  let isRunning = false;
  async function run(): Promise<void> {
    isRunning = true;
    for (let gap = FIRST_GAP_MS; isWanted; gap = Math.min(gap * 2, BURST_GAP_MS)) {
      isWanted = false;
      await refreshScreen();
      await new Promise((resolve) => setTimeout(resolve, gap));
    }
    isRunning = false;
  }
  return () => {
    isWanted = true;
    if (!isRunning) void run();
  };
}

/** Keeps the screen live. Events only say that something changed: REST says what, so a drop leaves no gap. */
export function useLiveUpdates(accountId: string): void {
  const token = useSession((session) => session.token);
  const isOnline = useNetwork((network) => network.isOnline);
  useEffect(() => {
    if (!token || !isOnline) return;
    const socket = openSocket(token);
    const refresh = pacedRefresh();
    let retry: ReturnType<typeof setTimeout> | undefined;
    function handleDrop(): void {
      useNetwork.setState({ isStreamDown: true });
      if (socket.active) return;
      // The server turned us away. If the session has ended, this refresh meets its 401.
      refresh();
      retry = setTimeout(() => socket.connect(), 5000);
    }
    socket.on('connect', () =>
      socket.emit('join', accountRoom(accountId), () => {
        useNetwork.setState({ isStreamDown: false });
        refresh();
      }),
    );
    socket.on('disconnect', handleDrop).on('connect_error', handleDrop);
    socket.on('agent:event', refresh).on('draft:new', refresh).on('account:changed', refresh);
    return () => {
      clearTimeout(retry);
      socket.off().disconnect();
    };
  }, [token, accountId, isOnline]);
}
