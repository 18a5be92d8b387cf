import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { MainNav } from '@/components/shell/MainNav';
import { AccountContext, useAccount } from '@/hooks/useAccount';
import { useApi } from '@/hooks/useApi';
import { useIsWide } from '@/hooks/useIsWide';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { usePush } from '@/hooks/usePush';
import { useSession } from '@/store/session.store';

export const unstable_settings = { anchor: '(tabs)' };

function Workspace(): ReactElement {
  useLiveUpdates(useAccount().id);
  usePush();
  return (
    <View className="flex-1 flex-row">
      {useIsWide() && <MainNav isSidebar />}
      <View className="flex-1">
        <Stack screenOptions={{ headerShown: false }} />
      </View>
    </View>
  );
}

export default function SignedInLayout(): ReactNode {
  const accountId = useSession((session) => session.accountId);
  const accounts = useApi('listAccounts', {}).data?.items ?? [];
  const account = accounts.find(({ id }) => id === accountId) ?? accounts[0];
  return (
    account && (
      <AccountContext value={account}>
        <Workspace />
      </AccountContext>
    )
  );
}
