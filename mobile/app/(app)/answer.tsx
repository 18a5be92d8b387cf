import { AnswerInput } from '@reply-agent/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '@/components/shell/EditorScreen';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { useAccountInput } from '@/hooks/useAccount';
import { useForm } from '@/hooks/useForm';
import { call } from '@/lib/api';

export default function AnswerScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccountInput();
  const form = useForm(AnswerInput, { question: '', answer: '' });
  return (
    <EditorScreen
      title={t('train.addAnAnswer')}
      form={form}
      onSave={(body) => call('addAnswer', { ...account, body })}
    >
      <Card>
        <Field
          label={t('train.question')}
          placeholder={t('train.questionExample')}
          hint={t('train.asCustomerWouldAsk')}
          {...form.field('question')}
        />
        <Field
          label={t('train.answer')}
          placeholder={t('train.answerExample')}
          multiline
          {...form.field('answer')}
        />
      </Card>
    </EditorScreen>
  );
}
