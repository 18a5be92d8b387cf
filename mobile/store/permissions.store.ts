import type { PushData } from '@reply-agent/contract';
import { create } from 'zustand';

export type PushAccess = { state: 'unavailable' | 'denied' } | { state: 'granted'; token: string };
export type PushTap = PushData & { isPause: boolean };

export const usePermissions = create<{ push: PushAccess['state'] }>(() => ({
  push: 'unavailable',
}));
