/** The weight of each feature of a logistic regression. */
export type Weights = Record<string, number>;
/** The value of each feature that an example has. */
export type Features = Map<string, number>;

/** The probability that a logistic regression gives. */
export function predict(weights: Weights, features: Features): number {
  let sum = 0;
  for (const [name, value] of features) {
    if (Object.hasOwn(weights, name)) sum += (weights[name] ?? 0) * value;
  }
  return 1 / (1 + Math.exp(-sum));
}
