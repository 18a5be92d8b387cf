import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Overlays } from '@/components/ui/Overlays';
import { useApplyScheme, useColors, useScheme } from '@/hooks/useColors';
import { useDeviceState } from '@/hooks/useDeviceState';
import { i18n } from '@/lib/i18n';
import { CACHE_MS, cachePersister, queryClient } from '@/lib/query-client';
import { useSession } from '@/store/session.store';

const PERSIST_OPTIONS = {
  persister: cachePersister,
  maxAge: CACHE_MS,
  buster: Constants.expoConfig?.version ?? '',
  // A list that failed to refresh is still worth reading offline.
  dehydrateOptions: {
    shouldDehydrateQuery: (query: { state: { data: unknown } }) => query.state.data !== undefined,
  },
};

/** What every screen stands on. Nothing shows until the font and the stored session are in. */
export function Providers({ children }: PropsWithChildren): ReactNode {
  const [hasFonts, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
  });
  const hasSession = useSyncExternalStore(
    useSession.persist.onFinishHydration,
    useSession.persist.hasHydrated,
  );
  const isDark = useScheme() === 'dark';
  const colors = useColors();
  const theme = isDark ? DarkTheme : DefaultTheme;
  useApplyScheme();
  useDeviceState();
  if (!hasSession || !(hasFonts || fontError)) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <I18nextProvider i18n={i18n}>
        <PersistQueryClientProvider client={queryClient} persistOptions={PERSIST_OPTIONS}>
          <ThemeProvider
            value={{ ...theme, colors: { ...theme.colors, background: colors.canvas } }}
          >
            <StatusBar style={isDark ? 'light' : 'dark'} />
            {children}
            <Overlays />
          </ThemeProvider>
        </PersistQueryClientProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
