import { describeReason, type Broadcast } from '@reply-agent/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReplyBox } from '@/components/review/DraftParts';
import { Body, DetailScreen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Txt } from '@/components/ui/Txt';
import { useAction } from '@/hooks/useAction';
import { call } from '@/lib/api';
import { i18n } from '@/lib/i18n';
import { clockTime } from '@/utils/time';

/** A broadcast's state and results in one line. */
export function broadcastSummary({ state, sendAt, sentCount, skipped }: Broadcast): string {
  const states = {
    draft: i18n.t('automations.draft'),
    scheduled: i18n.t('automations.scheduled'),
    sending: i18n.t('automations.sending'),
    sent: i18n.t('common.sent'),
    failed: i18n.t('automations.failedNoOneReached'),
    cancelled: i18n.t('automations.cancelled'),
  };
  const results =
    state !== 'draft' &&
    state !== 'scheduled' &&
    i18n.t('automations.sentSentSkippedSkipped', {
      sent: sentCount,
      skipped: skipped.reduce((sum, { count }) => sum + count, 0),
    });
  return [states[state], sendAt && clockTime(sendAt), results].filter(Boolean).join(' · ');
}

export function CancelBroadcast({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const cancel = useAction(() => call('cancelBroadcast', { params: { id } }));
  return (
    <Button
      look="danger"
      label={t('automations.cancelBroadcast')}
      isBusy={cancel.isBusy}
      onPress={cancel.run}
    />
  );
}

/** A broadcast that has started or ended. */
export function BroadcastReport({ broadcast }: { broadcast: Broadcast }): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('common.broadcast')}>
      <Body>
        <Card title={broadcastSummary(broadcast)}>
          <ReplyBox text={broadcast.text} source={null} />
          {broadcast.skipped.map(({ reason, count }) => (
            <Txt key={reason.code}>{`${count.toLocaleString()} · ${describeReason(reason)}`}</Txt>
          ))}
        </Card>
        {broadcast.state === 'sending' && <CancelBroadcast id={broadcast.id} />}
      </Body>
    </DetailScreen>
  );
}
