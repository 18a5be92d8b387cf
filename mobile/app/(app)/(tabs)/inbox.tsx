import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConversationList } from '@/components/inbox/ConversationList';
import { TabScreen } from '@/components/shell/TabScreen';
import { SubscriberList } from '@/components/subscribers/SubscriberList';
import { Segmented } from '@/components/ui/Segmented';

export default function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const tab = params.tab === 'subscribers' && !params.filter ? 'subscribers' : 'messages';
  const controls = (
    <View className="pb-2">
      <Segmented
        label={t('common.inbox')}
        options={{ messages: t('common.messages'), subscribers: t('inbox.subscribers') }}
        value={tab}
        onChange={(next) => router.setParams({ tab: next, filter: undefined })}
      />
    </View>
  );
  return (
    <TabScreen title={t('common.inbox')} controls={controls}>
      {tab === 'messages' ? <ConversationList /> : <SubscriberList />}
    </TabScreen>
  );
}
