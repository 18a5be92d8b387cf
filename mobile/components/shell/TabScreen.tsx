import { describeReason } from '@reply-agent/contract';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccountSwitcher } from '@/components/shell/AccountSwitcher';
import { Frame } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Strip } from '@/components/ui/Strip';
import { Txt } from '@/components/ui/Txt';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { connectService } from '@/services/connect.service';
import { clockTime } from '@/utils/time';

function AccountStatus({ hasOffStrip }: { hasOffStrip: boolean }): ReactElement {
  const { t } = useTranslation();
  const { enabled, sendingPause } = useAccount();
  const reconnect = useAction(connectService.start);
  const reason = sendingPause && describeReason(sendingPause.reason);
  return (
    <>
      {hasOffStrip && !enabled && (
        <Strip
          tone="danger"
          icon="pause-circle-outline"
          text={t('common.agentOffNothingAutomatic')}
        />
      )}
      {sendingPause && (
        <Strip
          tone="caution"
          text={
            sendingPause.until
              ? t('common.reasonRepliesWaitUntil', { reason, time: clockTime(sendingPause.until) })
              : `${reason}.`
          }
        >
          <Button
            look="plain"
            isSmall
            label={t('common.reconnect')}
            isBusy={reconnect.isBusy}
            onPress={reconnect.run}
          />
        </Strip>
      )}
    </>
  );
}

interface TabScreenProps extends PropsWithChildren {
  title: string;
  /** Search, segments or filters, beneath the title. */
  controls?: ReactNode;
  footer?: ReactNode;
  /** Home shows the switch itself. */
  hasOffStrip?: boolean;
}

export function TabScreen({
  title,
  controls,
  hasOffStrip = true,
  ...props
}: TabScreenProps): ReactElement {
  const header = (
    <View className="px-4">
      <View className="min-h-14 flex-row items-center justify-between gap-3">
        <Txt size="title" role="heading">
          {title}
        </Txt>
        <AccountSwitcher />
      </View>
      {controls}
    </View>
  );
  return (
    <Frame
      hasTabBar
      header={header}
      status={<AccountStatus hasOffStrip={hasOffStrip} />}
      {...props}
    />
  );
}
