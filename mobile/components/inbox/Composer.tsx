import { DmText, type Conversation, type MessageInput } from '@reply-agent/contract';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Input } from '@/components/ui/Field';
import { Hint, Txt } from '@/components/ui/Txt';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useNow } from '@/hooks/useNow';
import { call } from '@/lib/api';
import { useNetwork } from '@/store/network.store';
import { keepUnsent, useUnsent } from '@/store/unsent.store';
import { newKey } from '@/utils/keys';
import { timeUntil } from '@/utils/time';

/** The owner's own reply. Its key changes only once it has gone, so a retry is sent once. */
export function Composer({
  conversation: { id, windowEndsAt, instagramUrl, aiPaused },
}: {
  conversation: Conversation;
}): ReactElement {
  const { t } = useTranslation();
  const { username } = useAccount();
  const now = useNow();
  const isOnline = useNetwork((network) => network.isOnline);
  const text = useUnsent((unsent) => unsent[id]) ?? '';
  const attempt = useRef<MessageInput>(null);
  const checked = DmText.safeParse(text);
  const send = useAction(async () => {
    if (attempt.current?.text !== text) attempt.current = { text, clientKey: newKey() };
    await call('sendMessage', { params: { id }, body: attempt.current });
    attempt.current = null;
    if (useUnsent.getState()[id] === text) keepUnsent(id, undefined);
  });

  if (!windowEndsAt || Date.parse(windowEndsAt) <= now) {
    return (
      <>
        <Hint className="text-center">{t('inbox.instagramOnlyLetsApps')}</Hint>
        <Button
          look="outlined"
          icon="logo-instagram"
          label={t('common.openInInstagram')}
          onPress={() => Linking.openURL(instagramUrl)}
        />
      </>
    );
  }
  const problem = text.trim() ? checked.error?.issues[0]?.message : undefined;
  const timeLeft = t('inbox.spanLeftToReply', { span: timeUntil(windowEndsAt, now) });
  return (
    <>
      <View className="flex-row items-end gap-2">
        <Input
          multiline
          numberOfLines={text.length > 36 ? 3 : 1}
          aria-label={t('common.message')}
          placeholder={t('inbox.replyAsUsername', { username })}
          value={text}
          onChangeText={(typed) => keepUnsent(id, typed)}
          className="max-h-32 min-h-11 flex-1 rounded-[22px] border border-outline bg-surface px-4 py-2.5"
        />
        <IconButton
          icon="arrow-up"
          color="on-action"
          className="bg-action"
          label={t('inbox.send')}
          isDisabled={!checked.success || send.isBusy || !isOnline}
          onPress={send.run}
        />
      </View>
      <Txt size="tiny" tone={problem ? 'danger-ink' : 'ink-soft'} className="text-center">
        {problem ?? (aiPaused ? timeLeft : `${timeLeft} ${t('inbox.sendingPausesAiHere')}`)}
      </Txt>
    </>
  );
}
