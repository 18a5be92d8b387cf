import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { secureStorage } from '@/lib/secure-storage';
import { newKey } from '@/utils/keys';

interface SessionState {
  token: string | null;
  /** Which server a phone talks to. The web app talks to its own origin. */
  serverUrl: string;
  /** A secret by which the server knows this device at sign-in. */
  deviceId: string;
  accountId: string | null;
  /** Sessions that were signed out of here, and whose server has not been told yet. */
  abandoned: { origin: string; token: string }[];
}

export const useSession = create<SessionState>()(
  persist(
    (): SessionState => ({
      token: null,
      accountId: null,
      abandoned: [],
      deviceId: newKey(),
      serverUrl: String(Constants.expoConfig?.extra?.apiUrl ?? ''),
    }),
    { name: 'session', storage: createJSONStorage(() => secureStorage) },
  ),
);

export function serverOrigin(): string {
  return Platform.OS === 'web' ? window.location.origin : useSession.getState().serverUrl;
}

export function chooseAccount(accountId: string): void {
  useSession.setState({ accountId });
}
