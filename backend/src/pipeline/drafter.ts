import type { AgentDraft, DraftInput } from '@reply-agent/agent';
import type { Context } from '../context.ts';
import type { AccountRow } from '../db/schema/index.ts';
import { voiceOf } from '../repositories/knowledge.repository.ts';

/** Asks the agent for a reply in the account's voice, from its knowledge. Never call it inside a transaction. */
export async function writeDraft(
  ctx: Context,
  account: AccountRow,
  message: Omit<DraftInput, 'account' | 'voice' | 'seed'>,
): Promise<AgentDraft> {
  const voice = await voiceOf(ctx.db.orm, account.id);
  return ctx.agent.engine.draft({
    ...message,
    voice,
    account: { key: account.id, version: account.knowledgeVersion },
    seed: ctx.random(),
  });
}
