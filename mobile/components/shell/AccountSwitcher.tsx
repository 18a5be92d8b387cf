import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useApi } from '@/hooks/useApi';
import { switchService } from '@/services/switch.service';
import { chooseAccount } from '@/store/session.store';

export function AccountSwitcher(): ReactElement {
  const { t } = useTranslation();
  const current = useAccount();
  const accounts = useApi('listAccounts', {}).data?.items ?? [];
  const [isOpen, setOpen] = useState(false);
  const stopAll = useAction(switchService.turnAllOff);
  function closeAnd(action: () => unknown): void {
    setOpen(false);
    action();
  }
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('common.switchAccountNowName', { name: current.username })}
        onPress={() => setOpen(true)}
        className="min-h-11 shrink flex-row items-center gap-1.5 active:opacity-60"
      >
        <Avatar of={current} size={28} />
        <Txt size="label" numberOfLines={1} className="shrink">
          {current.username}
        </Txt>
        <Icon name="chevron-down" size={16} color="ink" />
      </Pressable>
      {isOpen && (
        <Sheet title={t('common.accounts')} onClose={() => setOpen(false)}>
          <View className="-mx-3">
            {accounts.map((account) => (
              <ListRow
                key={account.id}
                title={account.username}
                detail={account.enabled ? t('common.agentIsOn') : t('common.agentIsOff')}
                leading={<Avatar of={account} size={44} />}
                trailing={account.id === current.id && <Icon name="checkmark" color="action-ink" />}
                onPress={() => closeAnd(() => chooseAccount(account.id))}
              />
            ))}
          </View>
          <Button
            look="outlined"
            icon="add"
            label={t('common.addAnAccount')}
            onPress={() => closeAnd(() => router.push('/connect'))}
          />
          <Button
            look="danger"
            icon="stop-circle-outline"
            isLocal
            label={t('common.stopAllAccounts')}
            onPress={() => closeAnd(stopAll.run)}
          />
        </Sheet>
      )}
    </>
  );
}
