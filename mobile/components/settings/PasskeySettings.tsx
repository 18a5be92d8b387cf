import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Hint, Txt } from '@/components/ui/Txt';
import { useAction } from '@/hooks/useAction';
import { useApi } from '@/hooks/useApi';
import { call } from '@/lib/api';
import { hasPasskeys } from '@/lib/passkeys';
import { sessionService } from '@/services/session.service';
import { ask } from '@/store/overlay.store';
import { clockTime } from '@/utils/time';

export function PasskeySettings(): ReactElement {
  const { t } = useTranslation();
  const passkeys = useApi('listPasskeys', {}).data?.items ?? [];
  const add = useAction(sessionService.addPasskey);
  const remove = useAction(async (passkeyId: string) => {
    if (
      await ask({
        title: t('settings.removeThisPasskey'),
        action: t('settings.remove'),
        isDanger: true,
      })
    )
      await call('removePasskey', { params: { passkeyId } });
  });
  return (
    <Card title={t('settings.passkeys')} className="gap-2">
      <Hint>
        {hasPasskeys()
          ? t('settings.signWithFaceFingerprint')
          : t('settings.passkeysCannotAddedOn')}
      </Hint>
      {passkeys.map(({ id, name, createdAt }) => (
        <View key={id} className="flex-row items-center gap-2">
          <Icon name="key-outline" />
          <Txt className="flex-1">{`${name} · ${clockTime(createdAt)}`}</Txt>
          <IconButton
            icon="trash-outline"
            color="ink-soft"
            label={t('settings.removePasskey')}
            onPress={() => remove.run(id)}
          />
        </View>
      ))}
      {hasPasskeys() && (
        <Button
          look="outlined"
          label={t('settings.addAPasskey')}
          isBusy={add.isBusy}
          onPress={add.run}
        />
      )}
    </Card>
  );
}
