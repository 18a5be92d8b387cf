import type { Trigger } from '@reply-agent/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { Toggle } from '@/components/ui/Toggle';
import { useAction } from '@/hooks/useAction';
import { call } from '@/lib/api';

export function TriggerRow({ trigger }: { trigger: Trigger }): ReactElement {
  const { t } = useTranslation();
  const title = trigger.keywords.join(', ');
  const setActive = useAction((active: boolean) =>
    call('updateTrigger', { params: { id: trigger.id }, body: { ...trigger, active } }),
  );
  const where =
    trigger.channel === 'dm'
      ? t('automations.inDms')
      : {
          all: t('automations.onAllPosts'),
          one: t('automations.onOnePost'),
          next: t('automations.onTheNextPost'),
        }[trigger.scope];
  const actions = [
    trigger.publicReply && t('automations.publicReplyText'),
    trigger.dmText && t('common.dm'),
    trigger.flowId && t('automations.flow'),
  ]
    .filter(Boolean)
    .join(' + ');
  return (
    <ListRow
      title={title}
      detail={`${where} · ${actions}`}
      onPress={() => router.push(`/triggers/${trigger.id}`)}
      trailing={
        <Toggle
          label={t('automations.activeTitle', { title })}
          isOn={trigger.active}
          isBusy={setActive.isBusy}
          onChange={setActive.run}
        />
      }
    />
  );
}
