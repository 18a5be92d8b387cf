import { PasswordChange } from '@reply-agent/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '@/components/shell/EditorScreen';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { useForm } from '@/hooks/useForm';
import { call } from '@/lib/api';
import { notify } from '@/store/overlay.store';

export default function PasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useForm(PasswordChange, { currentPassword: '', newPassword: '' });
  return (
    <EditorScreen
      title={t('settings.changePassword')}
      form={form}
      onSave={(body) =>
        call('changePassword', { body }).then(() => notify(t('settings.passwordChanged')))
      }
    >
      <Card>
        <Field
          label={t('settings.currentPassword')}
          secureTextEntry
          autoComplete="current-password"
          {...form.field('currentPassword')}
        />
        <Field
          label={t('settings.newPassword')}
          secureTextEntry
          autoComplete="new-password"
          hint={t('settings.otherDevicesWillSigned')}
          {...form.field('newPassword')}
        />
      </Card>
    </EditorScreen>
  );
}
