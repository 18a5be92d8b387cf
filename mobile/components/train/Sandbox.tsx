import { SandboxInput, type SandboxResult } from '@reply-agent/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Confidence, ReplyBox } from '@/components/review/DraftParts';
import { Body } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { useAccountInput } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useForm } from '@/hooks/useForm';
import { call } from '@/lib/api';

export function Sandbox(): ReactElement {
  const { t } = useTranslation();
  const account = useAccountInput();
  const form = useForm(SandboxInput, { text: '' });
  const [result, setResult] = useState<SandboxResult | null>(null);
  const preview = useAction(async () => {
    const body = form.check();
    if (body) setResult(await call('runSandbox', { ...account, body }));
  });
  return (
    <Body>
      <Card>
        <Field
          label={t('train.sampleComment')}
          placeholder={t('train.questionExample')}
          multiline
          hint={t('train.nothingSentOrRecorded')}
          {...form.field('text')}
        />
        <Button label={t('train.previewReply')} isBusy={preview.isBusy} onPress={preview.run} />
      </Card>
      {result && (
        <Card
          title={
            {
              post: t('train.wouldPost'),
              review: t('train.wouldGoToReview'),
              skip: t('train.wouldBeSkipped'),
            }[result.outcome]
          }
        >
          <ReplyBox text={result.text} source={result.source} />
          <Confidence of={result} />
        </Card>
      )}
    </Body>
  );
}
