import type { AgentDraft, DraftInput } from '@reply-agent/agent';
import type { Context } from '../context.ts';
import type { AccountRow } from '../db/schema/index.ts';
import { voiceOf } from '../repositories/knowledge.repository.ts';

/** Asks the agent for a reply. Never call it inside a transaction. */
export type Drafter = (
  message: Omit<DraftInput, 'account' | 'voice' | 'seed'>,
) => Promise<AgentDraft>;

/** A drafter in the account's present voice, from its knowledge. */
export async function drafterFor(ctx: Context, account: AccountRow): Promise<Drafter> {
  const voice = await voiceOf(ctx.db.orm, account.id);
  return (message) =>
    ctx.agent.engine.draft({
      ...message,
      voice,
      account: { key: account.id, version: account.knowledgeVersion },
      seed: ctx.random(),
    });
}
