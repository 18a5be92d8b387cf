import type { LabelWeights } from '../../src/labels/classify.ts';
import { readWording, type Wording } from '../../src/labels/features.ts';
import type { Weights } from '../../src/labels/linear.ts';
import { readRows } from './data.ts';
import { fitLogistic } from './logistic.ts';

export type Corpus = 'youtube' | 'purchase' | 'reddit' | 'shop' | 'support';

export interface LabelledText {
  corpus: Corpus;
  label: string;
  wording: Wording;
}

const SETS: [Corpus, string][] = [
  ['youtube', 'youtube-spam'],
  ['purchase', 'purchase-intent-hint3'],
  ['reddit', 'goemotions-sentiment'],
  ['shop', 'hint3-sofmattress'],
  ['shop', 'hint3-curekart'],
  ['support', 'banking77'],
];

/** Every text that the labels are trained or measured on. */
export function readLabelledTexts(folder: string): LabelledText[] {
  return SETS.flatMap(([corpus, set]) =>
    readRows(folder, set, 'dev').map(({ text, label }) => ({
      corpus,
      label,
      wording: readWording(text),
    })),
  );
}

/** Trains on the texts for which `judge` has an answer. */
function train(
  texts: LabelledText[],
  judge: (text: LabelledText) => boolean | null,
  options: { positiveWeight: number; decay: number },
): Weights {
  const examples = texts.flatMap((text) => {
    const isPositive = judge(text);
    if (isPositive === null) return [];
    return [
      {
        features: text.wording.features,
        isPositive,
        weight: isPositive ? options.positiveWeight : 1,
      },
    ];
  });
  return fitLogistic(examples, {
    epochs: 8,
    decay: options.decay,
    minExamples: 3,
    minWeight: 0.15,
  });
}

/** Each label learns from its own set, with the other sets as examples of what it must leave alone. */
export function trainLabels(texts: LabelledText[]): LabelWeights {
  const feeling = (wanted: string): Weights =>
    train(texts, ({ corpus, label }) => (corpus === 'reddit' ? label === wanted : null), {
      positiveWeight: 1,
      decay: 2,
    });
  const wantsToBuy = ({ corpus, label }: LabelledText): boolean | null =>
    corpus === 'shop' ? null : corpus === 'purchase' && label === 'yes';
  return {
    spam: train(texts, ({ label }) => label === 'spam', { positiveWeight: 4, decay: 0.5 }),
    purchase: train(texts, wantsToBuy, { positiveWeight: 4, decay: 0.5 }),
    positive: feeling('positive'),
    negative: feeling('negative'),
  };
}
