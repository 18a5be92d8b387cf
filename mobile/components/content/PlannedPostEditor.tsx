import { PlannedPostInput, type Post } from '@reply-agent/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '@/components/shell/EditorScreen';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { tomorrowMorning, WhenField } from '@/components/ui/WhenField';
import { useAccountInput } from '@/hooks/useAccount';
import { useForm } from '@/hooks/useForm';
import { call } from '@/lib/api';

export function PlannedPostEditor({ post }: { post: Post | null }): ReactElement {
  const { t } = useTranslation();
  const account = useAccountInput();
  const [suggested] = useState(tomorrowMorning);
  const form = useForm(PlannedPostInput, {
    caption: post?.caption ?? '',
    scheduledFor: post?.scheduledFor ?? suggested,
  });
  const saved = post && { params: { id: post.id } };
  return (
    <EditorScreen
      title={t('content.plannedPost')}
      form={form}
      onDelete={saved ? () => call('deletePlannedPost', saved) : undefined}
      onSave={(body) =>
        saved
          ? call('updatePlannedPost', { ...saved, body })
          : call('planPost', { ...account, body })
      }
    >
      <Card>
        <Field
          label={t('content.caption')}
          multiline
          hint={t('content.planOnlyYouPublish')}
          {...form.field('caption')}
        />
        <WhenField
          label={t('content.plannedFor')}
          value={form.values.scheduledFor}
          onChange={(scheduledFor) => form.set({ scheduledFor })}
        />
      </Card>
    </EditorScreen>
  );
}
