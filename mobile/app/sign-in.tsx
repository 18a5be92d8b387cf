import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CredentialsForm } from '@/components/auth/CredentialsForm';
import { WelcomeScreen } from '@/components/auth/WelcomeScreen';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { useApi } from '@/hooks/useApi';
import { hasPasskeys } from '@/lib/passkeys';
import { sessionService } from '@/services/session.service';

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const passkey = useAction(sessionService.signInWithPasskey);
  const isSignupClosed = useApi('health', {}).data?.isSignupOpen === false;
  return (
    <WelcomeScreen title={t('auth.replyAgent')} hint={t('auth.commentsDmsAnsweredVoice')}>
      <CredentialsForm isNew={false} onSubmit={sessionService.signIn} />
      {hasPasskeys() && (
        <Button
          look="outlined"
          icon="key-outline"
          label={t('auth.useAPasskey')}
          isBusy={passkey.isBusy}
          onPress={passkey.run}
        />
      )}
      {!isSignupClosed && (
        <Button
          look="plain"
          isLocal
          label={t('auth.createAnAccount')}
          onPress={() => router.push('/sign-up')}
        />
      )}
    </WelcomeScreen>
  );
}
