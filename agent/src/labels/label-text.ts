import type { Labels } from '../types.ts';
import { classify } from './classify.ts';
import { readWording } from './features.ts';
import weights from './weights.json' with { type: 'json' };

/** Labels a comment or DM from its words and emoji alone, so it is cheap enough for every item. */
export function labelText(text: string): Labels {
  return classify(readWording(text), weights);
}
