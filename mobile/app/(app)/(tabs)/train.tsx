import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TabScreen } from '@/components/shell/TabScreen';
import { KnowledgeList } from '@/components/train/KnowledgeList';
import { Sandbox } from '@/components/train/Sandbox';
import { VoiceForm } from '@/components/train/VoiceForm';
import { Loaded } from '@/components/ui/Loaded';
import { Segmented } from '@/components/ui/Segmented';
import { useAccountInput } from '@/hooks/useAccount';
import { useApi } from '@/hooks/useApi';

export default function TrainScreen(): ReactElement {
  const { t } = useTranslation();
  const asked = useLocalSearchParams().tab;
  const tab = asked === 'knowledge' || asked === 'sandbox' ? asked : 'voice';
  const voice = useApi('getVoice', useAccountInput());
  const controls = (
    <View className="pb-2">
      <Segmented
        label={t('common.train')}
        options={{
          voice: t('train.voice'),
          knowledge: t('train.knowledge'),
          sandbox: t('train.sandbox'),
        }}
        value={tab}
        onChange={(next) => router.setParams({ tab: next })}
      />
    </View>
  );
  return (
    <TabScreen title={t('common.train')} controls={controls}>
      {/* Hidden and not removed, so that unsaved changes survive a look at the other two. */}
      <View className={tab === 'voice' ? 'flex-1' : 'hidden'}>
        <Loaded query={voice}>{(data) => <VoiceForm voice={data} />}</Loaded>
      </View>
      {tab === 'knowledge' && <KnowledgeList />}
      {tab === 'sandbox' && <Sandbox />}
    </TabScreen>
  );
}
