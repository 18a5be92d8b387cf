import type { ConnectResult } from '@reply-agent/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WelcomeScreen } from '@/components/auth/WelcomeScreen';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useAction } from '@/hooks/useAction';
import { connectService } from '@/services/connect.service';

interface ConnectOutcomeProps {
  result: ConnectResult;
  onPicked: (result: ConnectResult) => void;
}

/** The accounts that were connected, or those to pick one from. */
export function ConnectOutcome({
  result: { items, choice },
  onPicked,
}: ConnectOutcomeProps): ReactElement {
  const { t } = useTranslation();
  const pick = useAction((choiceId: string, platformAccountId: string) =>
    connectService.pick(choiceId, platformAccountId).then(onPicked),
  );
  return (
    <WelcomeScreen
      title={choice ? t('auth.pickOneAccount') : t('auth.connected')}
      hint={choice ? t('auth.planHasRoomFor') : t('auth.agentDraftsYouApprove')}
    >
      <View>
        {(choice?.accounts ?? items).map((account) => (
          <ListRow
            key={account.platformAccountId}
            title={account.username}
            leading={<Avatar of={account} />}
            trailing={!choice && <Icon name="checkmark-circle" color="good" />}
            onPress={
              choice && !pick.isBusy
                ? () => pick.run(choice.id, account.platformAccountId)
                : undefined
            }
          />
        ))}
      </View>
      {!choice && (
        <Button isLocal label={t('auth.continue')} onPress={() => router.dismissTo('/')} />
      )}
    </WelcomeScreen>
  );
}
