import type { AgentSettings, SwitchRequest, SwitchResult } from '@reply-agent/contract';
import { apiQuery } from '@/hooks/useApi';
import { call } from '@/lib/api';
import { i18n } from '@/lib/i18n';
import { queryClient } from '@/lib/query-client';
import { notify } from '@/store/overlay.store';

function report({ inFlight }: { inFlight: number }, done: string): void {
  const late = i18n.t('home.offNRepliesAlready', { count: inFlight });
  notify(inFlight > 0 ? late : done);
}

/** The answer is shown at once, because on a poor network the refresh after it may never come. */
async function setSwitch(accountId: string, body: SwitchRequest): Promise<SwitchResult> {
  const params = { id: accountId };
  const result = await call('setSwitch', { params, body });
  const { enabled, version, switchedAt } = result;
  const { queryKey } = apiQuery('getSettings', { params });
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<AgentSettings>(
    queryKey,
    (settings) => settings && { ...settings, enabled, version, switchedAt },
  );
  return result;
}

/** The kill switch. The app shows only what the server has answered. */
export const switchService = {
  async turnOff(accountId: string): Promise<void> {
    report(await setSwitch(accountId, { enabled: false }), i18n.t('home.offNothingAutomaticWill'));
  },

  async turnAllOff(): Promise<void> {
    report(await call('stopAllAccounts', {}), i18n.t('home.everyAccountIsOff'));
  },

  async turnOn({ accountId, version }: AgentSettings, discardStopped: boolean): Promise<void> {
    await setSwitch(accountId, { enabled: true, version, discardStopped });
  },
};
