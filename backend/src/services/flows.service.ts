import type { Flow, FlowInput, Page, RouteQuery } from '@reply-agent/contract';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { flowRuns, flows, subscribers, triggers, type FlowRow } from '../db/schema/index.ts';
import { withLedger, type Ledger } from '../pipeline/ledger.ts';
import { cancelAutomation } from '../pipeline/outbox.ts';
import { Refusal } from '../refusal.ts';
import { startRun } from '../repositories/automations.repository.ts';
import { toPage } from '../repositories/paging.ts';
import { found, ownedRow, ownedRows } from '../repositories/rows.ts';

async function toFlow(ctx: Context, row: FlowRow): Promise<Flow> {
  return {
    ...row,
    running: await ctx.db.orm.$count(
      flowRuns,
      and(eq(flowRuns.flowId, row.id), isNull(flowRuns.endedAt)),
    ),
  };
}

export async function listFlows(
  ctx: Context,
  accountId: string,
  query: RouteQuery<'listFlows'>,
): Promise<Page<Flow>> {
  const rows = await ownedRows(
    ctx.db.orm,
    flows,
    accountId,
    query,
    'oldest',
    query.kind && eq(flows.kind, query.kind),
  );
  return toPage(
    await Promise.all(rows.map((row) => toFlow(ctx, row))),
    query.limit,
    (flow) => flow.id,
    (flow) => flow,
  );
}

export async function getFlow(ctx: Context, accountId: string, id: string): Promise<Flow> {
  return toFlow(ctx, await ownedRow(ctx.db.orm, flows, accountId, id));
}

export async function createFlow(ctx: Context, accountId: string, input: FlowInput): Promise<Flow> {
  return toFlow(
    ctx,
    found(
      await ctx.db.orm
        .insert(flows)
        .values({ ...input, accountId })
        .returning(),
    ),
  );
}

async function endRuns(ledger: Ledger, accountId: string, id: string): Promise<void> {
  await cancelAutomation(ledger, accountId, id);
  await ledger.tx
    .update(flowRuns)
    .set({ endedAt: ledger.now, reason: { code: 'automation_off' } })
    .where(and(eq(flowRuns.flowId, id), isNull(flowRuns.endedAt)));
}

export async function updateFlow(
  ctx: Context,
  accountId: string,
  id: string,
  input: FlowInput,
): Promise<Flow> {
  await withLedger(ctx, [accountId], async (ledger) => {
    if (!input.active) await endRuns(ledger, accountId, id);
    await ledger.tx.update(flows).set(input).where(eq(flows.id, id));
  });
  return getFlow(ctx, accountId, id);
}

export function deleteFlow(ctx: Context, accountId: string, id: string): Promise<void> {
  return withLedger(ctx, [accountId], async (ledger) => {
    const { tx } = ledger;
    await endRuns(ledger, accountId, id);
    // A trigger that is left with no action would keep the agent out and answer nothing.
    await tx
      .update(triggers)
      .set({ active: false })
      .where(and(eq(triggers.flowId, id), isNull(triggers.dmText), isNull(triggers.publicReply)));
    await tx.update(triggers).set({ flowId: null }).where(eq(triggers.flowId, id));
    await tx.delete(flows).where(eq(flows.id, id));
  });
}

export function startFlow(
  ctx: Context,
  accountId: string,
  subscriberId: string,
  flowId: string,
): Promise<void> {
  return withLedger(ctx, [accountId], async ({ tx, now }) => {
    await ownedRow(tx, flows, accountId, flowId);
    const { rows } = await tx.execute(
      startRun(flowId, await ownedRow(tx, subscribers, accountId, subscriberId), now, now),
    );
    if (rows.length === 0) throw new Refusal(409, { code: 'flow_not_started' });
  });
}
