import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, Platform, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Strip } from '@/components/ui/Strip';
import type { Loadable } from '@/hooks/useApi';
import { useColors } from '@/hooks/useColors';
import { messageOf, reasonOf } from '@/lib/api-error';
import { useNetwork } from '@/store/network.store';
import { serverOrigin } from '@/store/session.store';

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="grow items-center justify-center p-12">
      <ActivityIndicator size="large" color={useColors().action} aria-label={t('common.loading')} />
    </View>
  );
}

/** Shown in place of a feature that the plan lacks. */
export function UpgradeNote(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t('common.needsProPlan')}
      hint={t('common.broadcastsMoreThanOne')}
    >
      <Button
        label={t('common.seePlans')}
        onPress={() =>
          Platform.OS === 'web' ? router.push('/plan') : Linking.openURL(`${serverOrigin()}/plan`)
        }
      />
    </EmptyState>
  );
}

interface LoadedProps<T> {
  query: Loadable<T>;
  children: (data: T) => ReactNode;
}

/** A query's loading, offline and error states. Cached data stays readable through the last two. */
export function Loaded<T>({
  query: { data, error, refetch },
  children,
}: LoadedProps<T>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useNetwork((network) => network.isOnline);
  const code = reasonOf(error)?.code;
  if (code === 'plan_required') return <UpgradeNote />;
  if (code === 'not_found')
    return (
      <EmptyState
        icon="help-circle-outline"
        title={t('common.noLongerHere')}
        hint={t('common.deletedOrUnsent')}
      />
    );
  if (data === undefined && !isOnline)
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.notLoadedYet')}
        hint={t('common.willLoadWhenYou')}
      />
    );
  if (data === undefined && !error) return <Spinner />;
  const retry = <Button look="plain" isSmall label={t('common.retry')} onPress={refetch} />;
  if (data === undefined)
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.couldNotLoadThis')}
        hint={messageOf(error)}
      >
        {retry}
      </EmptyState>
    );
  return (
    <>
      {!!error && isOnline && (
        <Strip tone="caution" text={messageOf(error)}>
          {retry}
        </Strip>
      )}
      {children(data)}
    </>
  );
}
