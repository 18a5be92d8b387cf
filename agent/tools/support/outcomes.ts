import { LIMITS } from '@reply-agent/contract';
import { predict, type Features, type Weights } from '../../src/labels/linear.ts';
import { toBytes, type Embed } from '../../src/matching/embedder.ts';
import { findAnswer, type Calibrate } from '../../src/matching/find-answer.ts';
import { KnowledgeIndex } from '../../src/matching/knowledge-index.ts';
import type { AgentDraft } from '../../src/types.ts';
import { DEFAULT_VOICE } from '../../src/writing/voice.ts';
import { writeDraft } from '../../src/writing/write-draft.ts';
import { OUT_OF_SCOPE } from './data.ts';
import { fitLogistic } from './logistic.ts';
import type { QuestionSet } from './question-sets.ts';

export interface Outcome {
  set: QuestionSet;
  question: string;
  draft: AgentDraft;
  isAnswerable: boolean;
  isRight: boolean;
  /** What the FAQ match was judged on, if it came to that. */
  evidence: Features | null;
}

async function indexOf(set: QuestionSet, embed: Embed): Promise<KnowledgeIndex> {
  const index = new KnowledgeIndex();
  for (const [at, entry] of set.entries.entries()) {
    const phrasings = [];
    for (const text of entry.phrasings)
      phrasings.push({ text, vector: toBytes(await embed(text)) });
    index.add([{ ...entry, id: String(at), source: entry.title, phrasings }]);
  }
  return index;
}

/** Drafts a reply to each question of a set with the live code and these constants. */
export async function runSet(
  set: QuestionSet,
  embed: Embed,
  constants: Weights,
): Promise<Outcome[]> {
  const index = await indexOf(set, embed);
  const outcomes: Outcome[] = [];
  for (const { text, label } of set.questions) {
    let evidence: Features | null = null;
    const calibrate: Calibrate = (features) => predict(constants, (evidence = features));
    const account = { key: set.name, version: 1 };
    const draft = await writeDraft(
      {
        account,
        channel: 'dm',
        text,
        username: null,
        caption: null,
        thread: [],
        voice: DEFAULT_VOICE,
        seed: 0,
      },
      (question) => findAnswer(index, question, embed, calibrate),
      null,
    );
    const isAnswerable = label !== OUT_OF_SCOPE;
    const isRight = isAnswerable && draft.text.includes(label);
    outcomes.push({ set, question: text, draft, isAnswerable, isRight, evidence });
  }
  return outcomes;
}

/** Whether a draft would post in auto mode. A thank-you that posts counts as a wrong answer. */
export function wouldPost(
  { draft }: Outcome,
  threshold: number = LIMITS.threshold.default,
): boolean {
  return draft.hold === null && draft.confidence >= threshold;
}

/** Constants under which every match is sure, so that only the rules hold a draft back. */
export const ALWAYS_SURE: Weights = { '#bias': 10 };

/** How many right answers one wrong post outweighs. It makes the confidence err on the low side. */
const COST_OF_WRONG = { manyPhrasings: 1.5, onePhrasing: 4 };

function costOf({ isRight, set }: Outcome): number {
  if (isRight) return 1;
  return set.phrasing === null ? COST_OF_WRONG.manyPhrasings : COST_OF_WRONG.onePhrasing;
}

/** Fits the confidence to outcomes under `ALWAYS_SURE`. Each set counts the same, whatever its size. */
export function fitConfidence(outcomes: Outcome[]): Weights {
  const judged = outcomes.filter((outcome) => outcome.evidence && wouldPost(outcome));
  const groupOf = ({ set }: Outcome): string => `${set.name} ${set.phrasing === null}`;
  const sizes = new Map<string, number>();
  for (const group of judged.map(groupOf)) sizes.set(group, (sizes.get(group) ?? 0) + 1);
  const examples = judged.map((outcome) => ({
    features: outcome.evidence as Features,
    isPositive: outcome.isRight,
    weight: costOf(outcome) * (200 / Math.max(200, sizes.get(groupOf(outcome)) ?? 0)),
  }));
  return fitLogistic(examples, { epochs: 80, decay: 0.3, minExamples: 1, minWeight: 0 });
}
