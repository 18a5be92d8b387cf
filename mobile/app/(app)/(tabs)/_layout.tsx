import { Tabs } from 'expo-router/js-tabs';
import { Fragment, type ReactElement } from 'react';
import { MainNav } from '@/components/shell/MainNav';
import { useAccount } from '@/hooks/useAccount';
import { useIsWide } from '@/hooks/useIsWide';

export default function TabsLayout(): ReactElement {
  const { id } = useAccount();
  const isWide = useIsWide();
  // The key starts every tab afresh when the account changes.
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={() => !isWide && <MainNav isSidebar={false} />}
      screenLayout={({ children }) => <Fragment key={id}>{children}</Fragment>}
    />
  );
}
