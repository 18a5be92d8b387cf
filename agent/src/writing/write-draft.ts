import type { Reason } from '@reply-agent/contract';
import { labelText } from '../labels/label-text.ts';
import { smallTalkOf, withoutCompliments, type SmallTalk } from '../labels/small-talk.ts';
import type { Finding, Question } from '../matching/find-answer.ts';
import { withoutMentions } from '../text/words.ts';
import type { AgentDraft, DraftInput, Labels } from '../types.ts';
import { writeAnswer, writeLine } from './built-in.ts';
import { touchedGuardrail } from './guardrails.ts';
import type { Brief, ModelWriter } from './model-writer.ts';
import { hasUnsupportedFact } from './unsupported.ts';
import type { Line } from './voice.ts';

/** Looks a question up in the account's knowledge. */
export type Find = (question: Question) => Promise<Finding | null>;

interface Plan {
  draft: AgentDraft;
  brief: Brief;
}

const CONFIDENCE = { praise: 92, mixedPraise: 60, greeting: 40, holding: 10 };
/** Below this an entry is more likely to mislead the reviewer than to help. */
const WORTH_SHOWING = 25;
/** The most for a complaint, a flagged message, a warm remark that asks nothing, or an answer that lost sentences. */
const NEEDS_A_PERSON = 45;
const MESSAGE_CHARS = 2200;

function linePlan(input: DraftInput, line: Line, task: Brief['task'], confidence: number): Plan {
  const kind = task === 'thank' ? 'thanks' : 'holding';
  const text = writeLine(input, line);
  return {
    draft: { kind, text, confidence, entryId: null, source: null, hold: null },
    brief: { task, facts: [] },
  };
}

function holdingPlan(input: DraftInput, labels: Labels, talk: SmallTalk | null): Plan {
  if (talk === 'mixed') return linePlan(input, 'praise', 'thank', CONFIDENCE.mixedPraise);
  if (talk === 'greeting') return linePlan(input, 'greeting', 'hold', CONFIDENCE.greeting);
  const isAsking = !labels.flagged && (labels.isQuestion || labels.purchaseIntent);
  if (labels.isComplaint || (labels.sentiment === 'negative' && !isAsking)) {
    return linePlan(input, 'sorry', 'apologise', CONFIDENCE.holding);
  }
  return linePlan(input, isAsking ? 'unknown' : 'remark', 'hold', CONFIDENCE.holding);
}

function answerPlan(
  input: DraftInput,
  labels: Labels,
  talk: SmallTalk | null,
  finding: Finding,
): Plan | null {
  const written = writeAnswer(input, finding.facts, labels.isComplaint);
  if (!written) return null;
  const needsPerson = labels.isComplaint || labels.flagged || talk === 'mixed' || !written.isWhole;
  return {
    draft: {
      kind: 'answer',
      text: written.text,
      confidence: Math.min(finding.confidence, needsPerson ? NEEDS_A_PERSON : 100),
      entryId: finding.entryId,
      source: finding.source,
      hold: finding.isEmbedded ? null : { code: 'not_indexed' },
    },
    brief: {
      task: labels.isComplaint ? 'apologise' : 'answer',
      facts: [`${finding.title}\n${finding.facts}`, ...finding.related],
    },
  };
}

async function plan(input: DraftInput, find: Find): Promise<Plan> {
  const labels = labelText(input.text);
  const talk = smallTalkOf(input.text, labels);
  if (talk === 'praise' || talk === 'emoji' || talk === 'gratitude') {
    return linePlan(input, talk, 'thank', CONFIDENCE.praise);
  }
  const text = withoutCompliments(withoutMentions(input.text.slice(0, MESSAGE_CHARS)));
  // In a DM "this" may be a photo or a shared post, so only a caption is trusted to name it.
  const finding = await find({ text, context: input.caption ?? '' });
  // Small talk and complaints keep their own reply unless the knowledge clearly has a better one.
  const floor = talk || labels.isComplaint ? CONFIDENCE.mixedPraise : WORTH_SHOWING;
  const answer = finding && finding.confidence >= floor && answerPlan(input, labels, talk, finding);
  return answer || holdingPlan(input, labels, talk);
}

async function reword(
  input: DraftInput,
  { draft, brief }: Plan,
  writer: ModelWriter,
): Promise<AgentDraft> {
  const text = await writer.write(input, brief);
  if (text === null) return { ...draft, hold: { code: 'writer_unavailable' } };
  const { instructions, greeting, signOff } = input.voice;
  const sources = [...brief.facts, input.caption ?? '', instructions, greeting, signOff];
  const { username } = input;
  const unnamed = username ? text.replaceAll(`@${username}`, '').replaceAll(username, '') : text;
  const isUnsupported = hasUnsupportedFact(unnamed, sources);
  return { ...draft, text, hold: isUnsupported ? { code: 'unsupported_fact' } : draft.hold };
}

/** Drafts the reply to one message. Live traffic, the sandbox and the evaluation all come here. */
export async function writeDraft(
  input: DraftInput,
  find: Find,
  writer: ModelWriter | null,
): Promise<AgentDraft> {
  const planned = await plan(input, find);
  const draft = writer ? await reword(input, planned, writer) : planned.draft;
  const guardrail = touchedGuardrail(input.voice.guardrails, [input.text, draft.text]);
  const hold: Reason | null = guardrail === null ? draft.hold : { code: 'guardrail', guardrail };
  return { ...draft, hold };
}
