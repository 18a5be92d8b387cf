import type { Dashboard } from '@reply-agent/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Txt';
import { useAccountInput } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { call } from '@/lib/api';

interface RemindersProps {
  dashboard: Dashboard;
  isOn: boolean;
}

/** What the switch stopped, what it missed, and whether the agent knows anything yet. */
export function Reminders({
  dashboard: { stopped, missedWhileOff, hasKnowledge },
  isOn,
}: RemindersProps): ReactElement {
  const { t } = useTranslation();
  const input = useAccountInput();
  const catchUp = useAction(() => call('catchUp', input));
  const stoppedCount = stopped.drafts + stopped.automations;
  return (
    <>
      {stoppedCount > 0 && (
        <Card className="gap-1" title={t('home.nRepliesWereStopped', { count: stoppedCount })}>
          <Hint>{t('home.whenYouSwitchOn')}</Hint>
        </Card>
      )}
      {missedWhileOff > 0 && (
        <Card className="gap-2" title={t('home.nMessagesArrivedWhile', { count: missedWhileOff })}>
          <Hint>{isOn ? t('home.catchingUpRunsTriggers') : t('home.youCanCatchUp')}</Hint>
          {isOn && (
            <Button
              look="outlined"
              label={t('home.catchUp')}
              isBusy={catchUp.isBusy}
              onPress={catchUp.run}
            />
          )}
        </Card>
      )}
      {!hasKnowledge && (
        <Card className="gap-2" title={t('home.agentHasNoAnswers')}>
          <Hint>{t('home.untilYouTeachCan')}</Hint>
          <Button
            look="outlined"
            isLocal
            label={t('home.teachIt')}
            onPress={() => router.navigate('/train?tab=knowledge')}
          />
        </Card>
      )}
    </>
  );
}
