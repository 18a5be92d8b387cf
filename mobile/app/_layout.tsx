import { Stack } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Providers } from '@/components/shell/Providers';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import '@/global.css';
import { useApi } from '@/hooks/useApi';
import { forgetSession } from '@/lib/api';
import { endAbandonedSessions } from '@/services/session.service';
import { useNetwork } from '@/store/network.store';
import { useSession } from '@/store/session.store';

/** Signed out, only Sign in can be reached; with no account, only Connect Account. */
function GuardedStack(): ReactElement {
  const { t } = useTranslation();
  const hasToken = useSession((session) => session.token !== null);
  const accounts = useApi('listAccounts', {}, { enabled: hasToken });
  const isSignedIn = hasToken && accounts.data !== undefined;
  const isOnline = useNetwork((network) => network.isOnline);
  useEffect(() => void (isOnline && endAbandonedSessions()), [isOnline]);
  // A link that starts the app must not be judged before it is known what the owner may open.
  const [isStarting, setStarting] = useState(hasToken);
  if (isStarting && (isSignedIn || !hasToken)) setStarting(false);
  if (isStarting) {
    return (
      <View className="flex-1 bg-canvas pb-12">
        <Loaded query={accounts}>{() => null}</Loaded>
        {!!accounts.error && (
          <Button look="plain" isLocal label={t('common.signOut')} onPress={forgetSession} />
        )}
      </View>
    );
  }
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isSignedIn && !!accounts.data?.items.length}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="connect" />
        <Stack.Screen name="connect-return" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="sign-up" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactElement {
  return (
    <Providers>
      <GuardedStack />
    </Providers>
  );
}
