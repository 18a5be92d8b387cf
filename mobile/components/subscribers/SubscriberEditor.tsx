import { LIMITS, SubscriberChange, type Flow, type SubscriberDetail } from '@reply-agent/contract';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EditorScreen } from '@/components/shell/EditorScreen';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card, LinkRow, RowGroup } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Chips';
import { ChipsField } from '@/components/ui/ChipsField';
import { Field } from '@/components/ui/Field';
import { Hint, Txt } from '@/components/ui/Txt';
import { useAccountInput } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useApi } from '@/hooks/useApi';
import { useForm } from '@/hooks/useForm';
import { call } from '@/lib/api';
import { notify } from '@/store/overlay.store';
import { clockTime } from '@/utils/time';

function FlowStarter({ subscriberId }: { subscriberId: string }): ReactNode {
  const { t } = useTranslation();
  const flows =
    useApi('listFlows', {
      ...useAccountInput(),
      query: { limit: LIMITS.pageSize.max },
    }).data?.items.filter(({ active }) => active) ?? [];
  const start = useAction((flow: Flow) =>
    call('startFlow', { params: { id: subscriberId }, body: { flowId: flow.id } }).then(() =>
      notify(t('subscribers.startedName', { name: flow.name })),
    ),
  );
  return (
    flows.length > 0 && (
      <RowGroup>
        {flows.map((flow) => (
          <LinkRow
            key={flow.id}
            icon="play-outline"
            label={t('subscribers.startName', { name: flow.name })}
            onPress={() => start.run(flow)}
          />
        ))}
      </RowGroup>
    )
  );
}

export function SubscriberEditor({ person }: { person: SubscriberDetail }): ReactElement {
  const { t } = useTranslation();
  const { id, tags, notes, journey } = person;
  const form = useForm(
    SubscriberChange,
    { tags, notes, email: person.email ?? '', phone: person.phone ?? '' },
    (values) => ({
      ...values,
      email: values.email.trim() || null,
      phone: values.phone.trim() || null,
    }),
  );
  const steps = {
    comment: t('subscribers.commented'),
    live: t('subscribers.commentedOnALive'),
    dm: t('subscribers.wroteADm'),
    reply: t('subscribers.gotAReply'),
    flow: t('subscribers.enteredAFlow'),
  };
  return (
    <EditorScreen
      title={person.username}
      form={form}
      onSave={(body) => call('updateSubscriber', { params: { id }, body })}
    >
      <Card>
        <View className="flex-row items-center gap-3">
          <Avatar of={person} />
          <View className="flex-1 items-start">
            {person.purchaseIntent && <Pill isAccent icon="cart" label={t('common.wantsToBuy')} />}
          </View>
          <Button
            look="outlined"
            isSmall
            isLocal
            label={t('common.messages')}
            onPress={() => router.navigate(`/conversation/${id}`)}
          />
        </View>
        <ChipsField
          label={t('subscribers.tags')}
          maxLength={40}
          values={form.values.tags}
          error={form.errors.tags}
          onChange={(next) => form.set({ tags: next })}
        />
        <Field label={t('subscribers.notes')} multiline {...form.field('notes')} />
        <Field
          label={t('common.email')}
          inputMode="email"
          autoCapitalize="none"
          {...form.field('email')}
        />
        <Field label={t('subscribers.phone')} inputMode="tel" {...form.field('phone')} />
      </Card>
      <FlowStarter subscriberId={id} />
      <Card title={t('subscribers.journey')}>
        {journey.map((step) => (
          <View key={step.ref} className="border-l-2 border-rule pl-3">
            <Hint>{`${steps[step.type]} · ${clockTime(step.at)}`}</Hint>
            {!!step.text && <Txt numberOfLines={3}>{step.text}</Txt>}
          </View>
        ))}
      </Card>
    </EditorScreen>
  );
}
