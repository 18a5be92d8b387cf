import { BroadcastInput, type Broadcast } from '@reply-agent/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CancelBroadcast } from '@/components/automations/BroadcastParts';
import { EditorScreen } from '@/components/shell/EditorScreen';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chips';
import { Field, Labelled } from '@/components/ui/Field';
import { Loaded } from '@/components/ui/Loaded';
import { ToggleRow } from '@/components/ui/Toggle';
import { Hint, Txt } from '@/components/ui/Txt';
import { WhenField } from '@/components/ui/WhenField';
import { useAccountInput } from '@/hooks/useAccount';
import { useApi } from '@/hooks/useApi';
import { useForm } from '@/hooks/useForm';
import { useNow } from '@/hooks/useNow';
import { call } from '@/lib/api';

export function BroadcastEditor({ broadcast }: { broadcast: Broadcast | null }): ReactElement {
  const { t } = useTranslation();
  const account = useAccountInput();
  const form = useForm(BroadcastInput, {
    filter: broadcast?.filter ?? { tags: [] },
    text: broadcast?.text ?? '',
    sendAt: broadcast?.sendAt ?? null,
  });
  const { filter, sendAt } = form.values;
  const tags = [...new Set([...(useApi('listTags', account).data?.items ?? []), ...filter.tags])];
  const audience = useApi('previewAudience', { ...account, body: filter });
  const toggleTag = (tag: string): void =>
    form.set({
      filter: {
        ...filter,
        tags: filter.tags.includes(tag)
          ? filter.tags.filter((each) => each !== tag)
          : [...filter.tags, tag],
      },
    });
  const inAMinute = useNow() + 60_000;
  const isDue = sendAt !== null && Date.parse(sendAt) < inAMinute;
  const whenTimed = isDue ? t('review.sendNow') : t('automations.schedule');
  return (
    <EditorScreen
      title={t('common.broadcast')}
      form={form}
      saveLabel={sendAt ? whenTimed : t('automations.saveAsDraft')}
      onSave={(body) =>
        broadcast
          ? call('updateBroadcast', { params: { id: broadcast.id }, body })
          : call('createBroadcast', { ...account, body })
      }
    >
      <Card title={t('automations.audience')}>
        <ToggleRow
          label={t('automations.onlyPeopleWhoWant')}
          isOn={!!filter.purchaseIntent}
          onChange={(purchaseIntent) => form.set({ filter: { ...filter, purchaseIntent } })}
        />
        {tags.length > 0 && (
          <Labelled label={t('automations.withAnyTheseTags')}>
            <ChipRow>
              {tags.map((tag) => (
                <Chip
                  key={tag}
                  label={`#${tag}`}
                  isOn={filter.tags.includes(tag)}
                  onPress={() => toggleTag(tag)}
                />
              ))}
            </ChipRow>
          </Labelled>
        )}
        <Loaded query={audience}>
          {(counts) => (
            <Txt size="strong">{t('automations.matchingMatchReachableCan', counts)}</Txt>
          )}
        </Loaded>
        <Hint>{t('automations.instagramOnlyLetsYou')}</Hint>
      </Card>
      <Card>
        <Field label={t('common.message')} multiline {...form.field('text')} />
        <WhenField
          label={t('automations.sendTime')}
          value={sendAt}
          onChange={(at) => form.set({ sendAt: at })}
          onClear={() => form.set({ sendAt: null })}
        />
      </Card>
      {broadcast && <CancelBroadcast id={broadcast.id} />}
    </EditorScreen>
  );
}
