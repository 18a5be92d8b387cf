import type { ConnectResult } from '@reply-agent/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectOutcome } from '@/components/auth/ConnectOutcome';
import { WelcomeScreen } from '@/components/auth/WelcomeScreen';
import { Button } from '@/components/ui/Button';
import { Spinner, UpgradeNote } from '@/components/ui/Loaded';
import { messageOf, reasonOf } from '@/lib/api-error';
import { connectService } from '@/services/connect.service';

export default function ConnectReturnScreen(): ReactElement {
  const { t } = useTranslation();
  const { code, state } = useLocalSearchParams<{ code?: string; state?: string }>();
  const [result, setResult] = useState<ConnectResult>();
  const [error, setError] = useState<unknown>();
  useEffect(() => {
    if (code && state) connectService.finish(code, state).then(setResult, setError);
  }, [code, state]);

  if (result) return <ConnectOutcome result={result} onPicked={setResult} />;
  if (code && !error)
    return (
      <WelcomeScreen title={t('auth.connecting')}>
        <Spinner />
      </WelcomeScreen>
    );
  const reason = reasonOf(error)?.code;
  const hint =
    reason === 'professional_account_required' ? t('auth.accountPersonalOrNo') : undefined;
  return (
    <WelcomeScreen title={error ? messageOf(error) : t('auth.nothingWasConnected')} hint={hint}>
      {reason === 'plan_required' && <UpgradeNote />}
      <Button isLocal label={t('auth.tryAgain')} onPress={() => router.dismissTo('/connect')} />
    </WelcomeScreen>
  );
}
