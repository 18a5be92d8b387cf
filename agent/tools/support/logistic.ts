import { predict, type Features, type Weights } from '../../src/labels/linear.ts';

export interface Example {
  features: Features;
  isPositive: boolean;
  weight: number;
}

export interface Training {
  epochs: number;
  /** The pull of every weight towards 0. */
  decay: number;
  /** Features in fewer examples are ignored. */
  minExamples: number;
  /** Smaller weights are dropped, to keep the file small. */
  minWeight: number;
}

const RATE = 0.4;
/** A prime stride visits the examples in a mixed but repeatable order. */
const STRIDE = 104_729;

/** Fits a logistic regression with AdaGrad. The same examples always give the same weights. */
export function fitLogistic(examples: Example[], training: Training): Weights {
  const counts = new Map<string, number>();
  for (const { features } of examples) {
    for (const name of features.keys()) counts.set(name, (counts.get(name) ?? 0) + 1);
  }
  const weights: Weights = Object.create(null) as Weights;
  const squares = new Map<string, number>();
  for (let step = 0; step < training.epochs * examples.length; step++) {
    const { features, isPositive, weight } = examples[(step * STRIDE) % examples.length] as Example;
    const error = weight * (predict(weights, features) - Number(isPositive));
    for (const [name, value] of features) {
      const count = counts.get(name) ?? 0;
      if (count < training.minExamples) continue;
      const current = weights[name] ?? 0;
      const gradient = error * value + (name === '#bias' ? 0 : (training.decay * current) / count);
      const square = (squares.get(name) ?? 0.1) + gradient ** 2;
      squares.set(name, square);
      weights[name] = current - (RATE * gradient) / Math.sqrt(square);
    }
  }
  const kept = Object.entries(weights).filter(([, value]) => Math.abs(value) >= training.minWeight);
  return Object.fromEntries(kept.sort().map(([name, value]) => [name, Number(value.toFixed(2))]));
}
