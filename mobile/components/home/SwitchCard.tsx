import type { AgentSettings, Dashboard } from '@reply-agent/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Chips';
import { Sheet } from '@/components/ui/Sheet';
import { Toggle } from '@/components/ui/Toggle';
import { Hint, Txt } from '@/components/ui/Txt';
import { useAction } from '@/hooks/useAction';
import { call } from '@/lib/api';
import { switchService } from '@/services/switch.service';
import { clockTime } from '@/utils/time';

interface SwitchCardProps {
  settings: AgentSettings;
  dashboard: Dashboard | undefined;
}

/** The kill switch. Off takes one tap; On first says what becomes of what was stopped. */
export function SwitchCard({ settings, dashboard }: SwitchCardProps): ReactElement {
  const { t } = useTranslation();
  const { enabled, mode, threshold, switchedAt } = settings;
  // Counted afresh, because Home's figures may be a moment old.
  const [stopped, setStopped] = useState<Dashboard['stopped'] | null>(null);
  const turnOn = useAction((discard: boolean) => {
    setStopped(null);
    return switchService.turnOn(settings, discard);
  });
  const turnOff = useAction(() => switchService.turnOff(settings.accountId));
  const askToTurnOn = useAction(async () => {
    const now = await call('getDashboard', { params: { id: settings.accountId } });
    if (now.stopped.drafts + now.stopped.automations > 0) setStopped(now.stopped);
    else await switchService.turnOn(settings, false);
  });
  const whileOn =
    mode === 'auto' ? t('home.repliesAtThresholdOr', { threshold }) : t('home.everyDraftWaitsFor');
  return (
    <Card className="gap-1">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <View className={`h-2.5 w-2.5 rounded-full ${enabled ? 'bg-good' : 'bg-danger'}`} />
            <Txt size="headline" className="shrink">
              {enabled ? t('common.agentIsOn') : t('common.agentIsOff')}
            </Txt>
          </View>
          <Hint>
            {enabled
              ? whileOn
              : t('home.nothingAutomaticSinceTime', {
                  time: switchedAt ? clockTime(switchedAt) : '',
                })}
          </Hint>
        </View>
        <Toggle
          label={t('home.agent')}
          isOn={enabled}
          isBusy={enabled ? turnOff.isBusy : askToTurnOn.isBusy || turnOn.isBusy}
          onChange={enabled ? turnOff.run : askToTurnOn.run}
        />
      </View>
      <Pressable
        role="button"
        onPress={() => router.push('/settings')}
        className="-mb-2 min-h-11 flex-row flex-wrap content-center items-center gap-2 active:opacity-60"
      >
        <Pill
          isAccent
          icon={mode === 'auto' ? 'flash' : 'eye'}
          label={mode === 'auto' ? t('common.auto') : t('common.supervised')}
        />
        <Pill label={t('home.nSDelay', { n: settings.replyDelaySec })} />
        <Pill label={t('home.nDmsAPerson', { count: settings.dmLimitPerPerson })} />
      </Pressable>
      {stopped && (
        <Sheet title={t('home.switchTheAgentOn')} onClose={() => setStopped(null)}>
          {stopped.drafts > 0 && (
            <Txt>{t('home.nStoppedRepliesReturn', { count: stopped.drafts })}</Txt>
          )}
          {stopped.automations > 0 && (
            <Txt>{t('home.nStoppedAutomationMessages', { count: stopped.automations })}</Txt>
          )}
          {!!dashboard?.missedWhileOff && <Hint>{t('home.whatArrivedWhileOff')}</Hint>}
          <Button label={t('home.switchOn')} onPress={() => turnOn.run(false)} />
          <Button
            look="danger"
            label={t('home.discardThemSwitchOn')}
            onPress={() => turnOn.run(true)}
          />
        </Sheet>
      )}
    </Card>
  );
}
