import { labelText, touchedGuardrail } from '@reply-agent/agent';
import type {
  BrandVoice,
  BrandVoiceFields,
  Reason,
  SandboxInput,
  SandboxResult,
} from '@reply-agent/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { sends, voices, type AccountRow } from '../db/schema/index.ts';
import { drafterFor } from '../pipeline/drafter.ts';
import { withLedger, type Ledger } from '../pipeline/ledger.ts';
import { requeue } from '../pipeline/outbox.ts';
import { loadTriggers } from '../pipeline/trigger-match.ts';
import { voiceOf } from '../repositories/knowledge.repository.ts';
import { findOutgoing, isUnsent } from '../repositories/sends.repository.ts';
import { contentHold, decideArrival, decideDraft } from '../rules/decide.ts';

export async function getVoice(ctx: Context, accountId: string): Promise<BrandVoice> {
  return {
    ...(await voiceOf(ctx.db.orm, accountId)),
    accountId,
    writer: ctx.config.llm ? 'model_server' : 'built_in',
  };
}

/** Returns to the queue the agent's unsent replies that touch one of these guardrails. */
async function holdTouching(
  ledger: Ledger,
  accountId: string,
  guardrails: string[],
): Promise<void> {
  const unreviewed = [eq(sends.accountId, accountId), eq(sends.source, 'agent'), isUnsent];
  for (const outgoing of await findOutgoing(ledger.tx, ...unreviewed)) {
    const guardrail = touchedGuardrail(guardrails, [outgoing.item?.text ?? '', outgoing.send.text]);
    if (guardrail !== null) requeue(ledger, outgoing, { code: 'guardrail', guardrail });
  }
}

export async function updateVoice(
  ctx: Context,
  accountId: string,
  change: Partial<BrandVoiceFields>,
): Promise<BrandVoice> {
  await withLedger(ctx, [accountId], async (ledger) => {
    const before = await voiceOf(ledger.tx, accountId);
    const voice = { ...before, ...change };
    await ledger.tx
      .insert(voices)
      .values({ accountId, voice })
      .onConflictDoUpdate({ target: voices.accountId, set: { voice } });
    const added = voice.guardrails.filter((guardrail) => !before.guardrails.includes(guardrail));
    if (added.length > 0) await holdTouching(ledger, accountId, added);
  });
  return getVoice(ctx, accountId);
}

/** What live traffic would get, from the same drafting and the same rules, with nothing sent or recorded. */
export async function runSandbox(
  ctx: Context,
  account: AccountRow,
  { text, channel }: SandboxInput,
): Promise<SandboxResult> {
  const labels = labelText(text);
  const item = {
    ...labels,
    text,
    kind: channel,
    accountId: account.id,
    mediaId: null,
    isCatchUp: false,
  };
  const wasOff = !account.enabled;
  const drafter = await drafterFor(ctx, account);
  const draft = await drafter({
    channel,
    text,
    username: null,
    caption: null,
    thread: [],
  });
  const hasTrigger = (await loadTriggers(ctx.db.orm, [account.id])).match(item) !== null;
  const answer = (outcome: SandboxResult['outcome'], reason: Reason | null): SandboxResult => ({
    ...labels,
    ...draft,
    outcome,
    reason,
    caution: contentHold({ item, draft }),
  });

  const first = decideArrival({ account, item, wasOff, hasTrigger, hasLiveDm: false });
  if (first.action === 'command') return answer('skip', { code: first.command });
  if (first.action !== 'draft')
    return answer('skip', first.action === 'skip' ? first.reason : { code: 'trigger_answers' });
  const second = decideDraft({ account, item, draft, wasOff, dm: null });
  return second.action === 'post'
    ? answer('post', null)
    : answer(second.action === 'hold' ? 'review' : 'skip', second.reason);
}
