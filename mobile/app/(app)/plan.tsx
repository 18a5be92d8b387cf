import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Body, DetailScreen } from '@/components/shell/Screen';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Hint, Txt } from '@/components/ui/Txt';
import { useApi } from '@/hooks/useApi';

export default function PlanScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('settings.plan')}>
      <Loaded query={useApi('getMe', {})}>
        {({ plan, email }) => (
          <Body>
            <Card title={plan === 'pro' ? t('settings.youAreOnPro') : t('settings.youAreOnFree')}>
              <Txt>{t('settings.freeHasOneInstagram')}</Txt>
              <Hint>{t('settings.thereNoBillingHere', { email })}</Hint>
            </Card>
          </Body>
        )}
      </Loaded>
    </DetailScreen>
  );
}
