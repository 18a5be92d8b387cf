import { SettingsChange, type AgentSettings } from '@reply-agent/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '@/components/shell/EditorScreen';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { ToggleRow } from '@/components/ui/Toggle';
import { useForm } from '@/hooks/useForm';
import { call } from '@/lib/api';

export function LiveEditor({
  settings: { accountId, liveDmEnabled, liveDmText },
}: {
  settings: AgentSettings;
}): ReactElement {
  const { t } = useTranslation();
  const schema = SettingsChange.refine((change) => !change.liveDmEnabled || change.liveDmText, {
    path: ['liveDmText'],
    message: t('automations.writeTheDmFirst'),
  });
  const form = useForm(schema, { liveDmEnabled, liveDmText }, (values) => ({
    ...values,
    liveDmText: values.liveDmText.trim(),
  }));
  return (
    <EditorScreen
      title={t('common.liveAutomation')}
      form={form}
      onSave={(body) => call('updateSettings', { params: { id: accountId }, body })}
    >
      <Card>
        <ToggleRow
          label={t('automations.dmPeopleWhoComment')}
          isOn={form.values.liveDmEnabled}
          onChange={(isOn) => form.set({ liveDmEnabled: isOn })}
        />
        <Field
          label={t('automations.dmText')}
          placeholder={t('automations.dmExample')}
          multiline
          hint={t('automations.sentAtOnceOnce')}
          {...form.field('liveDmText')}
        />
      </Card>
    </EditorScreen>
  );
}
