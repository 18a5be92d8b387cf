import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TriggerRow } from '@/components/automations/TriggerRow';
import { TabScreen } from '@/components/shell/TabScreen';
import { Button } from '@/components/ui/Button';
import { LinkRow, RowGroup } from '@/components/ui/Card';
import { PagedList } from '@/components/ui/PagedList';
import { useAccountInput } from '@/hooks/useAccount';
import { useApi, usePaged } from '@/hooks/useApi';
import { NEW_ID } from '@/hooks/useSaved';

export default function AutomationsScreen(): ReactElement {
  const { t } = useTranslation();
  const input = useAccountInput();
  const triggers = usePaged('listTriggers', input);
  const isLiveOn = useApi('getSettings', input).data?.liveDmEnabled;
  const header = (
    <>
      <RowGroup>
        <LinkRow
          icon="videocam-outline"
          label={isLiveOn ? t('automations.liveAutomationOn') : t('automations.liveAutomationOff')}
          onPress={() => router.push('/live')}
        />
      </RowGroup>
      <Button
        isLocal
        icon="add"
        label={t('automations.newTrigger')}
        onPress={() => router.push(`/triggers/${NEW_ID}`)}
      />
    </>
  );
  return (
    <TabScreen title={t('common.automations')}>
      <PagedList
        list={triggers}
        header={header}
        empty={{
          icon: 'flash-outline',
          title: t('automations.noTriggersYet'),
          hint: t('automations.triggerAnswersKeywordWith'),
        }}
      >
        {(trigger) => <TriggerRow key={trigger.id} trigger={trigger} />}
      </PagedList>
    </TabScreen>
  );
}
