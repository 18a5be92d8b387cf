import { router, useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Composer } from '@/components/inbox/Composer';
import { LimitMeter } from '@/components/inbox/LimitMeter';
import { Thread } from '@/components/inbox/Thread';
import { DetailScreen } from '@/components/shell/Screen';
import { Avatar } from '@/components/ui/Avatar';
import { Loaded } from '@/components/ui/Loaded';
import { Toggle } from '@/components/ui/Toggle';
import { Hint, Txt } from '@/components/ui/Txt';
import { useRouteInput } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useApi } from '@/hooks/useApi';
import { call } from '@/lib/api';

export default function ConversationScreen(): ReactElement {
  const { t } = useTranslation();
  const { params } = useRouteInput();
  const query = useApi('getConversation', { params });
  const conversation = query.data;
  const pause = useAction((aiPaused: boolean) =>
    call('updateConversation', { params, body: { aiPaused } }),
  );
  const unread = useIsFocused() ? conversation?.unread : 0;
  const { id } = params;
  useEffect(() => {
    // If this fails, the conversation just stays unread.
    if (unread)
      call('updateConversation', { params: { id }, body: { unread: 0 } }).catch(() => undefined);
  }, [id, unread]);

  if (!conversation)
    return (
      <DetailScreen title={t('inbox.conversation')}>
        <Loaded query={query}>{() => null}</Loaded>
      </DetailScreen>
    );
  const note = conversation.optedOut
    ? t('inbox.optedOut')
    : conversation.purchaseIntent && t('common.wantsToBuy');
  const heading = (
    <Pressable
      role="button"
      onPress={() => router.push(`/subscribers/${id}`)}
      className="min-h-11 flex-1 flex-row items-center gap-2 active:opacity-60"
    >
      <Avatar of={conversation} size={36} />
      <View className="flex-1">
        <Txt size="strong" numberOfLines={1}>
          {conversation.username}
        </Txt>
        {!!note && <Hint>{note}</Hint>}
      </View>
    </Pressable>
  );
  const actions = (
    <>
      <Hint className="mr-1">{t('inbox.pauseAiHere')}</Hint>
      <Toggle
        label={t('inbox.pauseAiHere')}
        isOn={conversation.aiPaused}
        isBusy={pause.isBusy}
        onChange={pause.run}
      />
    </>
  );
  return (
    <DetailScreen
      title={conversation.username}
      heading={heading}
      actions={actions}
      status={<LimitMeter meter={conversation.dmMeter} />}
      footer={<Composer conversation={conversation} />}
    >
      <Thread />
    </DetailScreen>
  );
}
