import { Credentials, Registration } from '@reply-agent/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { useAction } from '@/hooks/useAction';
import { useForm } from '@/hooks/useForm';
import { useSession } from '@/store/session.store';

const IS_PHONE = Platform.OS !== 'web';

interface CredentialsFormProps {
  isNew: boolean;
  onSubmit: (credentials: { email: string; password: string }) => Promise<void>;
}

/** Email and password, and on a phone the server's address. */
export function CredentialsForm({ isNew, onSubmit }: CredentialsFormProps): ReactElement {
  const { t } = useTranslation();
  const serverUrl = useSession((session) => session.serverUrl);
  const server = IS_PHONE
    ? z.url({ protocol: /^https?$/, error: t('auth.enterAddressStartsWith') })
    : z.string();
  const form = useForm((isNew ? Registration : Credentials).extend({ server }), {
    email: '',
    password: '',
    server: serverUrl,
  });
  const keepServer = (): void =>
    void useSession.setState({ serverUrl: form.values.server.trim().replace(/\/+$/, '') });
  const submit = useAction(async () => {
    const input = form.check();
    if (!input) return;
    keepServer();
    await onSubmit({ email: input.email, password: input.password });
  });
  return (
    <>
      {IS_PHONE && (
        <Field
          label={t('auth.serverAddress')}
          {...form.field('server')}
          onBlur={keepServer}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <Field
        label={t('common.email')}
        {...form.field('email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
      />
      <Field
        label={t('auth.password')}
        {...form.field('password')}
        secureTextEntry
        autoComplete={isNew ? 'new-password' : 'current-password'}
        onSubmitEditing={() => submit.run()}
      />
      <Button
        label={isNew ? t('auth.createAccount') : t('auth.signIn')}
        isBusy={submit.isBusy}
        onPress={submit.run}
      />
    </>
  );
}
