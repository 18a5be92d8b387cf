import { createHash, randomBytes } from 'node:crypto';

/** An unguessable token that is safe in a URL. */
export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** What is stored in place of a token, so that a leaked database opens no session. */
export function digest(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}
