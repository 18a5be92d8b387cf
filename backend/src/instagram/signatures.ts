import { createHmac, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';

function isSigned(secret: string, content: Buffer | string, signature: Buffer): boolean {
  const expected = createHmac('sha256', secret).update(content).digest();
  return signature.length === expected.length && timingSafeEqual(signature, expected);
}

/** Checks `X-Hub-Signature-256` against the raw body. */
export function isSignedWebhook(secret: string, body: Buffer, header: unknown): boolean {
  return (
    typeof header === 'string' &&
    header.startsWith('sha256=') &&
    isSigned(secret, body, Buffer.from(header.slice(7), 'hex'))
  );
}

const SignedPayload = z.object({ user_id: z.string() });

/** The id that a deauthorise or data-deletion callback names, or null if Meta did not sign it. */
export function readSignedRequest(secret: string, signedRequest: string): string | null {
  const [signature = '', payload = ''] = signedRequest.split('.');
  if (!isSigned(secret, payload, Buffer.from(signature, 'base64url'))) return null;
  return (
    SignedPayload.safeParse(JSON.parse(Buffer.from(payload, 'base64url').toString())).data
      ?.user_id ?? null
  );
}
