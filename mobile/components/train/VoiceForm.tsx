import { BrandVoiceFields, type BrandVoice } from '@reply-agent/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Body } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipsField } from '@/components/ui/ChipsField';
import { Field } from '@/components/ui/Field';
import { ChoiceField } from '@/components/ui/Segmented';
import { useAction } from '@/hooks/useAction';
import { useForm } from '@/hooks/useForm';
import { call } from '@/lib/api';
import { notify } from '@/store/overlay.store';

export function VoiceForm({ voice }: { voice: BrandVoice }): ReactElement {
  const { t } = useTranslation();
  const form = useForm(BrandVoiceFields, voice);
  const { values, set } = form;
  const save = useAction(async () => {
    const body = form.check();
    if (body)
      await call('updateVoice', { params: { id: voice.accountId }, body }).then(() =>
        notify(t('train.voiceSaved')),
      );
  });
  const writer =
    voice.writer === 'built_in'
      ? t('train.builtWriterUsesOnly')
      : t('train.modelServerWritesReplies');
  return (
    <>
      <Body>
        <Card>
          <ChoiceField
            label={t('train.tone')}
            options={{
              friendly: t('train.friendly'),
              professional: t('train.professional'),
              playful: t('train.playful'),
              custom: t('train.custom'),
            }}
            value={values.tone}
            onChange={(tone) => set({ tone })}
          />
          <ChoiceField
            label={t('train.emoji')}
            options={{ none: t('train.none'), some: t('train.some'), lots: t('train.lots') }}
            value={values.emojiUse}
            onChange={(emojiUse) => set({ emojiUse })}
          />
          <Field
            label={t('train.greeting')}
            placeholder={t('train.greetingExample')}
            hint={t('train.leaveEmptyForTones')}
            {...form.field('greeting')}
          />
          <Field
            label={t('train.signOff')}
            placeholder={t('train.signOffExample')}
            {...form.field('signOff')}
          />
          <Field
            label={t('train.freeText')}
            multiline
            hint={`${writer} ${t('train.questionsMatchedEnglishOnly')}`}
            {...form.field('instructions')}
          />
        </Card>
        <Card>
          <ChipsField
            label={t('train.guardrails')}
            maxLength={200}
            hint={t('train.suchAsNeverPromise')}
            values={values.guardrails}
            error={form.errors.guardrails}
            onChange={(guardrails) => set({ guardrails })}
          />
        </Card>
      </Body>
      {form.isDirty && (
        <View className="px-4 py-2">
          <Button label={t('train.saveVoice')} isBusy={save.isBusy} onPress={save.run} />
        </View>
      )}
    </>
  );
}
