import { LRUCache } from 'lru-cache';
import { MINUTE, type Clock } from '../clock.ts';
import { Refusal } from '../refusal.ts';

const MAX_FAILURES = 10;

/** Allows ten failed sign-ins a minute for each key. */
export class SignInThrottle {
  private attempts = new LRUCache<string, number[]>({ max: 100_000 });

  constructor(private clock: Clock) {}

  /** Counts an attempt at once, so that parallel guesses count too. Call the result if it succeeds. */
  admit(keys: string[]): () => void {
    const now = this.clock.now().getTime();
    const recent = keys.map((key) =>
      (this.attempts.get(key) ?? []).filter((at) => at > now - MINUTE),
    );
    if (recent.some((times) => times.length >= MAX_FAILURES))
      throw new Refusal(429, { code: 'rate_limited' });
    keys.forEach((key, i) => this.attempts.set(key, [...(recent[i] ?? []), now]));
    return () => keys.forEach((key) => this.attempts.get(key)?.pop());
  }
}
