import { getRandomValues } from 'expo-crypto';

/** A random key. Not `randomUUID`, which browsers withhold from pages served over plain HTTP. */
export function newKey(): string {
  return Array.from(getRandomValues(new Uint8Array(16)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}
