import { byteLength, DmText, LIMITS, ReplyText, type Draft } from '@reply-agent/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Confidence, DraftContext, DraftOriginal } from '@/components/review/DraftParts';
import { Body, DetailScreen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/CheckRow';
import { Field } from '@/components/ui/Field';
import { useAction } from '@/hooks/useAction';
import { reviewService } from '@/services/review.service';
import { keepUnsent, useUnsent } from '@/store/unsent.store';
import { goBack } from '@/utils/navigation';

/** A pending draft to edit. What is typed is kept until it has been sent or the draft is rejected. */
export function DraftEditor({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const text = useUnsent((unsent) => unsent[draft.id]) ?? draft.text;
  const isDm = draft.sourceType === 'dm';
  const checked = (isDm ? DmText : ReplyText).safeParse(text);
  const [remember, setRemember] = useState(false);
  const approve = useAction(
    async () => (await reviewService.approve(draft, checked.data, remember)) && goBack(),
  );
  const reject = useAction(() => reviewService.reject(draft).then(goBack));
  const length = isDm ? byteLength(text) : text.length;
  const footer = (
    <View className="flex-row gap-2">
      <Button
        look="outlined"
        className="flex-1"
        icon="close"
        label={t('review.reject')}
        isBusy={reject.isBusy}
        onPress={reject.run}
      />
      <Button
        className="flex-[2]"
        icon="checkmark"
        label={t('review.approve')}
        isDisabled={!checked.success}
        isBusy={approve.isBusy}
        onPress={approve.run}
      />
    </View>
  );
  return (
    <DetailScreen title={t('review.editReply')} footer={footer}>
      <Body>
        <Card>
          <DraftOriginal draft={draft} />
          <Field
            label={t('review.yourReply')}
            multiline
            autoFocus
            value={text}
            onChangeText={(typed) => keepUnsent(draft.id, typed)}
            error={checked.error?.issues[0]?.message}
            hint={[`${length} / ${LIMITS.replyChars}`, draft.source].filter(Boolean).join(' · ')}
          />
          {text.trim() !== draft.agentText && (
            <CheckRow
              label={t('review.rememberThisAnswer')}
              hint={t('review.agentWillGiveOthers')}
              isOn={remember}
              onChange={setRemember}
            />
          )}
          <Confidence of={draft} />
        </Card>
        <Card>
          <DraftContext draft={draft} />
        </Card>
      </Body>
    </DetailScreen>
  );
}
