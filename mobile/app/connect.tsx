import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WelcomeScreen } from '@/components/auth/WelcomeScreen';
import { Button } from '@/components/ui/Button';
import { UpgradeNote } from '@/components/ui/Loaded';
import { useAction } from '@/hooks/useAction';
import { useApi } from '@/hooks/useApi';
import { connectService } from '@/services/connect.service';
import { sessionService } from '@/services/session.service';
import { goBack } from '@/utils/navigation';

export default function ConnectScreen(): ReactElement {
  const { t } = useTranslation();
  const start = useAction(connectService.start);
  const hasAccount = !!useApi('listAccounts', {}).data?.items.length;
  const isFree = useApi('getMe', {}).data?.plan === 'free';
  return (
    <WelcomeScreen title={t('auth.connectAccount')} hint={t('auth.connectInstagramBusinessOr')}>
      {hasAccount && isFree ? (
        <UpgradeNote />
      ) : (
        <Button
          icon="logo-instagram"
          label={t('auth.connectInstagram')}
          isBusy={start.isBusy}
          onPress={start.run}
        />
      )}
      <Button
        look="plain"
        isLocal
        label={hasAccount ? t('common.back') : t('common.signOut')}
        onPress={hasAccount ? goBack : sessionService.signOut}
      />
    </WelcomeScreen>
  );
}
