import { LIMITS, SettingsChange, type AgentSettings } from '@reply-agent/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { RangeField } from '@/components/ui/RangeField';
import { ChoiceField } from '@/components/ui/Segmented';
import { ToggleRow } from '@/components/ui/Toggle';
import { Hint } from '@/components/ui/Txt';
import { useAccountInput } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useApi } from '@/hooks/useApi';
import { useForm } from '@/hooks/useForm';
import { call } from '@/lib/api';
import { deviceTimeZone } from '@/services/connect.service';
import { limitEvidence, thresholdEvidence } from '@/utils/evidence';

export function AgentRules({ settings }: { settings: AgentSettings }): ReactElement {
  const { t } = useTranslation();
  const input = useAccountInput();
  const evidence = useApi('getSettingsEvidence', input).data;
  const change = useAction((body: SettingsChange) => call('updateSettings', { ...input, body }));
  const notice = useForm(SettingsChange, { noticeText: settings.noticeText });
  const { mode, timeZone } = settings;
  function handleSaveNotice(): void {
    const body = notice.check();
    if (body) void change.run(body);
  }
  return (
    <>
      <Card title={t('settings.replies')} className="gap-4">
        <ChoiceField
          label={t('settings.mode')}
          options={{ supervised: t('common.supervised'), auto: t('common.auto') }}
          value={mode}
          onChange={(next) => change.run({ mode: next })}
          hint={
            mode === 'auto'
              ? t('settings.confidentRepliesPostBy')
              : t('settings.nothingAgentWritesGoes')
          }
        />
        <RangeField
          label={t('settings.confidenceThreshold')}
          value={settings.threshold}
          range={LIMITS.threshold}
          format={(value) => `${value}%`}
          explain={(value) => (evidence ? thresholdEvidence(evidence.reviews, value) : '')}
          onSave={(threshold) => change.run({ threshold })}
        />
        <RangeField
          label={t('settings.replyDelay')}
          value={settings.replyDelaySec}
          range={LIMITS.replyDelaySec}
          step={5}
          format={(n) => t('common.nS', { n })}
          explain={() => t('settings.timeHoldReplyUp')}
          onSave={(replyDelaySec) => change.run({ replyDelaySec })}
        />
      </Card>
      <Card title={t('common.dms')} className="gap-4">
        <RangeField
          label={t('settings.dmLimitPerPerson')}
          value={settings.dmLimitPerPerson}
          range={LIMITS.dmLimitPerPerson}
          format={(n) => t('settings.nIn24H', { n })}
          explain={(value) => (evidence ? limitEvidence(evidence.dmPeaks, value) : '')}
          onSave={(dmLimitPerPerson) => change.run({ dmLimitPerPerson })}
        />
        <ToggleRow
          label={t('settings.sayRepliesAutomated')}
          isOn={settings.noticeEnabled}
          onChange={(noticeEnabled) => change.run({ noticeEnabled })}
        />
        {settings.noticeEnabled && (
          <Field
            label={t('settings.notice')}
            multiline
            hint={t('settings.endsPersonsFirstUnreviewed')}
            {...notice.field('noticeText')}
          />
        )}
        {notice.isDirty && (
          <Button
            label={t('settings.saveNotice')}
            isBusy={change.isBusy}
            onPress={handleSaveNotice}
          />
        )}
      </Card>
      {timeZone !== deviceTimeZone() && (
        <Card title={t('settings.timeZone')}>
          <Hint>{t('settings.daysCountedTimezone', { timeZone })}</Hint>
          <Button
            look="outlined"
            label={t('settings.useTimezone', { timeZone: deviceTimeZone() })}
            onPress={() => change.run({ timeZone: deviceTimeZone() })}
          />
        </Card>
      )}
    </>
  );
}
