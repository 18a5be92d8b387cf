import { createHash } from 'node:crypto';
import { classify } from '../../src/labels/classify.ts';
import type { Labels } from '../../src/types.ts';
import { percent, printTable } from './data.ts';
import {
  readLabelledTexts,
  trainLabels,
  type Corpus,
  type LabelledText,
} from './label-training.ts';

type Judged = LabelledText & { labels: Labels };

const FOLDS = 5;

/** By the words, so that a text which two sets share is never on both sides of a split. */
function foldOf({ wording }: LabelledText): number {
  return createHash('sha256').update(wording.words.join(' ')).digest().readUInt32BE() % FOLDS;
}

function crossValidate(texts: LabelledText[]): Judged[] {
  return Array.from({ length: FOLDS }, (_unused, fold) => {
    const weights = trainLabels(texts.filter((text) => foldOf(text) !== fold));
    const heldOut = texts.filter((text) => foldOf(text) === fold);
    return heldOut.map((text) => ({ ...text, labels: classify(text.wording, weights) }));
  }).flat();
}

/** Prints the labels' cross-validated figures, in their own sets and in the others. */
export function reportLabels(folder: string): void {
  const judged = crossValidate(readLabelledTexts(folder));
  const of = (corpus: Corpus): Judged[] => judged.filter((text) => text.corpus === corpus);
  const share = (texts: Judged[], label: keyof Labels): string =>
    percent(texts.filter(({ labels }) => labels[label]).length, texts.length);
  const f1 = (texts: Judged[], wanted: string, label: keyof Labels): string => {
    const truly = texts.filter((text) => text.label === wanted);
    const found = truly.filter(({ labels }) => labels[label]).length;
    return percent(2 * found, truly.length + texts.filter(({ labels }) => labels[label]).length);
  };
  const recalls = ['positive', 'neutral', 'negative'].map((feeling) => {
    const truly = of('reddit').filter(({ label }) => label === feeling);
    return truly.filter(({ labels }) => labels.sentiment === feeling).length / truly.length;
  });
  const ordinary = of('youtube').filter(({ label }) => label === 'ok');
  const buying = of('purchase').filter(({ label }) => label === 'yes');
  printTable(
    `Labels, ${FOLDS}-fold cross-validated`,
    ['Label', 'Measure', '%'],
    [
      ['Spam or abuse', 'F1 on YouTube spam', f1(of('youtube'), 'spam', 'flagged')],
      ['', 'Shop questions flagged', share(of('shop'), 'flagged')],
      ['', 'Bank questions flagged', share(of('support'), 'flagged')],
      ['', 'Reddit comments flagged (swearing counts)', share(of('reddit'), 'flagged')],
      ['Purchase intent', 'F1 on shop messages', f1(of('purchase'), 'yes', 'purchaseIntent')],
      ['', 'Ordinary YouTube comments marked', share(ordinary, 'purchaseIntent')],
      ['', 'Reddit comments marked', share(of('reddit'), 'purchaseIntent')],
      [
        'Sentiment',
        'Macro-recall on GoEmotions',
        percent(
          recalls.reduce((a, b) => a + b),
          recalls.length,
        ),
      ],
      ['Complaint', 'Buying questions marked', share(buying, 'isComplaint')],
    ],
  );
}
