import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AgentRules } from '@/components/settings/AgentRules';
import { ConnectionSettings } from '@/components/settings/ConnectionSettings';
import { PasskeySettings } from '@/components/settings/PasskeySettings';
import { PushSettings } from '@/components/settings/PushSettings';
import { Body, DetailScreen } from '@/components/shell/Screen';
import { Card, LinkRow, RowGroup } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { ChoiceField } from '@/components/ui/Segmented';
import { useAccountInput } from '@/hooks/useAccount';
import { useApi } from '@/hooks/useApi';
import { sessionService } from '@/services/session.service';
import { useAppearance } from '@/store/appearance.store';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const settings = useApi('getSettings', useAccountInput());
  const { appearance } = useAppearance();
  return (
    <DetailScreen title={t('common.settings')}>
      <Body>
        <Loaded query={settings}>
          {(data) => <AgentRules key={data.accountId} settings={data} />}
        </Loaded>
        <PushSettings />
        <Card>
          <ChoiceField
            label={t('settings.theme')}
            options={{
              system: t('settings.system'),
              light: t('settings.light'),
              dark: t('settings.dark'),
            }}
            value={appearance}
            onChange={(next) => useAppearance.setState({ appearance: next })}
          />
        </Card>
        <ConnectionSettings />
        <PasskeySettings />
        <RowGroup>
          <LinkRow
            icon="ribbon-outline"
            label={t('settings.plan')}
            onPress={() => router.push('/plan')}
          />
          <LinkRow
            icon="lock-closed-outline"
            label={t('settings.changePassword')}
            onPress={() => router.push('/password')}
          />
          <LinkRow
            icon="log-out-outline"
            isDanger
            label={t('common.signOut')}
            onPress={sessionService.signOut}
          />
        </RowGroup>
      </Body>
    </DetailScreen>
  );
}
