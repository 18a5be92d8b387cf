import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CredentialsForm } from '@/components/auth/CredentialsForm';
import { WelcomeScreen } from '@/components/auth/WelcomeScreen';
import { Button } from '@/components/ui/Button';
import { sessionService } from '@/services/session.service';

export default function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const inviteToken = useLocalSearchParams<{ '#'?: string }>()['#'];
  return (
    <WelcomeScreen title={t('auth.createYourAccount')} hint={t('auth.nextYouWillConnect')}>
      <CredentialsForm
        isNew
        onSubmit={(credentials) => sessionService.signUp({ ...credentials, inviteToken })}
      />
      <Button
        look="plain"
        isLocal
        label={t('auth.iAlreadyHaveAccount')}
        onPress={() => router.dismissTo('/sign-in')}
      />
    </WelcomeScreen>
  );
}
