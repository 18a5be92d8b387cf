import type { AgentSettings } from '@reply-agent/contract';
import { call } from '@/lib/api';
import { i18n } from '@/lib/i18n';
import { notify } from '@/store/overlay.store';

function report({ inFlight }: { inFlight: number }, done: string): void {
  const late = i18n.t('home.offNRepliesAlready', { count: inFlight });
  notify(inFlight > 0 ? late : done);
}

/** The kill switch. The app shows only what the server has answered. */
export const switchService = {
  async turnOff(accountId: string): Promise<void> {
    report(
      await call('setSwitch', { params: { id: accountId }, body: { enabled: false } }),
      i18n.t('home.offNothingAutomaticWill'),
    );
  },

  async turnAllOff(): Promise<void> {
    report(await call('stopAllAccounts', {}), i18n.t('home.everyAccountIsOff'));
  },

  async turnOn({ accountId, version }: AgentSettings, discardStopped: boolean): Promise<void> {
    await call('setSwitch', {
      params: { id: accountId },
      body: { enabled: true, version, discardStopped },
    });
  },
};
