import type { FlowStep, Reason } from '@reply-agent/contract';
import { DAY, MINUTE, shift } from '../clock.ts';
import { flowRuns, subscribers, type FlowRow, type SubscriberRow } from '../db/schema/index.ts';
import { dueRuns, takesPrivateReply, type DueRun } from '../repositories/automations.repository.ts';
import { findItems } from '../repositories/items.repository.ts';
import { isDmWindowOpen, PRIVATE_REPLY_WINDOW_MS } from '../rules/windows.ts';
import type { Ledger } from './ledger.ts';
import { addSend } from './outbox.ts';

const RUNS_PER_BATCH = 100;
const AWAIT_ANSWER_MS = 7 * DAY;

function endRun(ledger: Ledger, { run }: DueRun, reason: Reason | null): void {
  ledger.update(flowRuns, run, { endedAt: ledger.now, wakeAt: null, reason });
}

/** Sends a step as a DM, or as the one private reply; otherwise waits for the person to write. */
async function sendStep(ledger: Ledger, due: DueRun, flow: FlowRow, step: FlowStep): Promise<void> {
  const { run, person } = due;
  const { now } = ledger;
  const canDm = isDmWindowOpen(person, now);
  if (!canDm) await ledger.flush();
  const comment = canDm
    ? null
    : (
        await findItems(ledger.tx, takesPrivateReply(person, shift(now, -PRIVATE_REPLY_WINDOW_MS)))
      ).at(-1);

  if (canDm || comment) {
    const send = addSend(ledger, person, comment ?? null, {
      kind: comment ? 'private_reply' : 'dm',
      source: flow.kind,
      automationId: flow.id,
      runId: run.id,
      stepId: step.id,
      dedupeKey: `${run.id}:${step.id}`,
    });
    return ledger.update(flowRuns, run, {
      sendId: send.id,
      doneSteps: [...run.doneSteps, step.id],
      awaitingSince: null,
      wakeAt: null,
    });
  }
  const awaitingSince = run.awaitingSince ?? now;
  const deadline = shift(awaitingSince, AWAIT_ANSWER_MS);
  if (now < deadline) return ledger.update(flowRuns, run, { awaitingSince, wakeAt: deadline });
  endRun(ledger, due, { code: 'no_answer' });
  ledger.event(
    'skipped',
    'conversation',
    { ...person, subscriberId: person.id },
    { code: 'no_answer' },
  );
}

async function advance(ledger: Ledger, due: DueRun): Promise<void> {
  const { run, flow, person, send } = due;
  if (!flow?.active || ledger.account(run.accountId).disconnectedAt)
    return endRun(ledger, due, { code: 'automation_off' });
  // Later messages assume that the earlier ones arrived.
  if (send && send.state !== 'sent') return endRun(ledger, due, send.reason);

  for (const step of flow.steps.filter(({ id }) => !run.doneSteps.includes(id))) {
    if (step.kind === 'message') return sendStep(ledger, due, flow, step);
    ledger.update(flowRuns, run, { doneSteps: [...run.doneSteps, step.id], awaitingSince: null });
    if (step.kind === 'wait')
      return ledger.update(flowRuns, run, { wakeAt: shift(ledger.now, step.waitMin * MINUTE) });
    ledger.update(subscribers, person, { tags: [...new Set([...person.tags, step.tag])] });
  }
  endRun(ledger, due, null);
}

/** Takes the due runs of flows and sequences as far as they can go now. Returns whether there were any. */
export async function advanceFlows(ledger: Ledger): Promise<boolean> {
  const runs = await dueRuns(
    ledger.tx,
    ledger.accounts.map((account) => account.id),
    ledger.now,
    RUNS_PER_BATCH,
  );
  // Two runs of one person must see each other's tags.
  const people = new Map<string, SubscriberRow>(runs.map(({ person }) => [person.id, person]));
  for (const due of runs) {
    await advance(ledger, { ...due, person: people.get(due.person.id) ?? due.person });
    ledger.touch(due.run.accountId);
  }
  return runs.length > 0;
}
