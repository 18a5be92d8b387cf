import { useState } from 'react';
import { messageOf } from '@/lib/api-error';
import { refreshScreen } from '@/lib/query-client';
import { useNetwork } from '@/store/network.store';
import { notify } from '@/store/overlay.store';

export interface Action<Args extends unknown[]> {
  /** Resolves to whether it worked. A failure has been shown by then. */
  run(...args: Args): Promise<boolean>;
  isBusy: boolean;
}

/** Something that the owner does: busy until the screen shows its result, with a notice if it fails. */
export function useAction<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const [running, setRunning] = useState(0);
  async function run(...args: Args): Promise<boolean> {
    setRunning((count) => count + 1);
    const hasWorked = await perform(...args).then(
      () => true,
      (error: unknown) => {
        notify(messageOf(error), true);
        return false;
      },
    );
    const refreshed = refreshScreen();
    if (hasWorked && useNetwork.getState().isOnline) await refreshed;
    setRunning((count) => count - 1);
    return hasWorked;
  }
  return { run, isBusy: running > 0 };
}
