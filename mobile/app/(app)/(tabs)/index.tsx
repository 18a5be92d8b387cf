import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figures } from '@/components/home/Figures';
import { GoingOut } from '@/components/home/GoingOut';
import { Reminders } from '@/components/home/Reminders';
import { ReviewBanner } from '@/components/home/ReviewBanner';
import { SwitchCard } from '@/components/home/SwitchCard';
import { Body } from '@/components/shell/Screen';
import { TabScreen } from '@/components/shell/TabScreen';
import { Loaded } from '@/components/ui/Loaded';
import { useAccountInput } from '@/hooks/useAccount';
import { useApi } from '@/hooks/useApi';

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const input = useAccountInput();
  const settings = useApi('getSettings', input);
  const dashboard = useApi('getDashboard', input);
  return (
    <TabScreen title={t('common.home')} hasOffStrip={false}>
      <Body>
        {settings.data && <SwitchCard settings={settings.data} dashboard={dashboard.data} />}
        <Loaded query={settings.data ? dashboard : { ...settings, data: undefined }}>
          {(data) => (
            <>
              <ReviewBanner dashboard={data} />
              <Reminders dashboard={data} isOn={settings.data?.enabled ?? false} />
              <Figures dashboard={data} />
              <GoingOut dashboard={data} />
            </>
          )}
        </Loaded>
      </Body>
    </TabScreen>
  );
}
