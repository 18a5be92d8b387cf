import type { Comment } from '@reply-agent/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Hint, Txt } from '@/components/ui/Txt';
import { useAction } from '@/hooks/useAction';
import { call } from '@/lib/api';
import { notify } from '@/store/overlay.store';
import { clockTime } from '@/utils/time';

export function FlaggedComment({ comment }: { comment: Comment }): ReactElement {
  const { t } = useTranslation();
  const input = { params: { id: comment.id } };
  const hide = useAction(() =>
    call('hideComment', input).then(() => notify(t('content.hiddenOnInstagram'))),
  );
  const clear = useAction(() => call('clearComment', input));
  return (
    <Card className="mb-3 gap-2">
      <View className="flex-row items-center gap-2">
        <Txt size="strong" numberOfLines={1} className="flex-1">
          {comment.username}
        </Txt>
        <Hint>{clockTime(comment.createdAt)}</Hint>
      </View>
      <Txt>{comment.text}</Txt>
      <View className="flex-row gap-2">
        <Button
          isSmall
          look="outlined"
          className="flex-1"
          icon="checkmark"
          label={t('content.clear')}
          isBusy={clear.isBusy}
          onPress={clear.run}
        />
        <Button
          isSmall
          className="flex-1"
          icon="eye-off-outline"
          label={t('content.hide')}
          isBusy={hide.isBusy}
          onPress={hide.run}
        />
      </View>
    </Card>
  );
}
