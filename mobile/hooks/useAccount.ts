import type { SocialAccount } from '@reply-agent/contract';
import { useLocalSearchParams } from 'expo-router';
import { createContext, useContext } from 'react';

export const AccountContext = createContext<SocialAccount | null>(null);

/** The chosen account. Every signed-in screen has one. */
export function useAccount(): SocialAccount {
  const account = useContext(AccountContext);
  if (!account) throw new Error('This screen needs a connected account');
  return account;
}

/** The input of a route of the chosen account. */
export function useAccountInput(): { params: { id: string } } {
  return { params: { id: useAccount().id } };
}

/** The input of a route of the object that the screen's address names. */
export function useRouteInput(): { params: { id: string } } {
  return { params: { id: useLocalSearchParams<{ id: string }>().id } };
}
