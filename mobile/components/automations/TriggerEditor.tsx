import { LIMITS, TriggerInput, type Trigger } from '@reply-agent/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PostPicker } from '@/components/automations/PostPicker';
import { EditorScreen } from '@/components/shell/EditorScreen';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chips';
import { ChipsField } from '@/components/ui/ChipsField';
import { Field, Labelled } from '@/components/ui/Field';
import { ChoiceField } from '@/components/ui/Segmented';
import { ToggleRow } from '@/components/ui/Toggle';
import { useAccountInput } from '@/hooks/useAccount';
import { useApi } from '@/hooks/useApi';
import { useForm } from '@/hooks/useForm';
import { call } from '@/lib/api';

const BLANK: TriggerInput = {
  keywords: [],
  channel: 'comment',
  publicReply: null,
  dmText: null,
  flowId: null,
  scope: 'all',
  postId: null,
  active: true,
};

export function TriggerEditor({ trigger }: { trigger: Trigger | null }): ReactElement {
  const { t } = useTranslation();
  const account = useAccountInput();
  const flows =
    useApi('listFlows', { ...account, query: { limit: LIMITS.pageSize.max } }).data?.items ?? [];
  const start = trigger ?? BLANK;
  const form = useForm(
    TriggerInput,
    { ...start, publicReply: start.publicReply ?? '', dmText: start.dmText ?? '' },
    (values) => ({
      ...values,
      dmText: values.dmText.trim() || null,
      ...(values.channel === 'dm'
        ? { publicReply: null, scope: 'all' }
        : { publicReply: values.publicReply.trim() || null }),
    }),
  );
  const { values, errors, set } = form;
  const isComment = values.channel === 'comment';
  const saved = trigger && { params: { id: trigger.id } };
  return (
    <EditorScreen
      title={trigger ? t('automations.trigger') : t('automations.newTrigger')}
      form={form}
      onDelete={saved ? () => call('deleteTrigger', saved) : undefined}
      onSave={(body) =>
        saved
          ? call('updateTrigger', { ...saved, body })
          : call('createTrigger', { ...account, body })
      }
    >
      <Card title={t('automations.when')}>
        <ChipsField
          label={t('automations.keywords')}
          maxLength={100}
          hint={t('automations.wholeWordsAnyLetter')}
          values={values.keywords}
          error={errors.keywords}
          onChange={(keywords) => set({ keywords })}
        />
        <ChoiceField
          label={t('automations.channel')}
          options={{ comment: t('common.comments'), dm: t('common.dms') }}
          value={values.channel}
          onChange={(channel) => set({ channel })}
        />
        {isComment && (
          <ChoiceField
            label={t('automations.scope')}
            options={{
              all: t('automations.allPosts'),
              one: t('automations.onePost'),
              next: t('automations.nextPost'),
            }}
            value={values.scope}
            onChange={(scope) => set({ scope })}
          />
        )}
        {isComment && values.scope === 'one' && (
          <PostPicker
            postId={values.postId}
            error={errors.postId}
            onPick={(postId) => set({ postId })}
          />
        )}
      </Card>
      <Card title={t('automations.then')}>
        <Field
          label={t('automations.dmText')}
          placeholder={t('automations.dmExample')}
          multiline
          {...form.field('dmText')}
        />
        {isComment && (
          <Field
            label={t('automations.publicReply')}
            placeholder={t('automations.publicReplyExample')}
            multiline
            hint={t('automations.withDmTooPosted')}
            {...form.field('publicReply')}
          />
        )}
        {flows.length > 0 && (
          <Labelled label={t('automations.startFlowOrSequence')}>
            <ChipRow>
              {flows.map(({ id, name }) => (
                <Chip
                  key={id}
                  label={name}
                  isOn={values.flowId === id}
                  onPress={() => set({ flowId: values.flowId === id ? null : id })}
                />
              ))}
            </ChipRow>
          </Labelled>
        )}
        <ToggleRow
          label={t('automations.active')}
          isOn={values.active}
          onChange={(active) => set({ active })}
        />
      </Card>
    </EditorScreen>
  );
}
