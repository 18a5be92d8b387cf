import { z } from 'zod';
import { LIMITS } from './limits.ts';

export const Id = z.uuid();
/** ISO 8601, in UTC. */
export const Timestamp = z.iso.datetime();
export const Done = z.object({ ok: z.literal(true) });

/** Where a message was written, and so where its reply goes. */
export const Channel = z.enum(['comment', 'dm']);
export type Channel = z.infer<typeof Channel>;

export const Sentiment = z.enum(['positive', 'neutral', 'negative']);
export type Sentiment = z.infer<typeof Sentiment>;

export const PageQuery = z.object({
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(LIMITS.pageSize.max)
    .default(LIMITS.pageSize.default),
  cursor: z.string().max(500).optional(),
});
export type PageQuery = z.infer<typeof PageQuery>;

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

/** The answer of every list. */
export function pageOf<T extends z.ZodType>(
  item: T,
): z.ZodObject<{ items: z.ZodArray<T>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** Length in UTF-8, which is how Instagram measures a DM. */
export function byteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Text that a person typed: trimmed, bounded, and free of what the database cannot hold. */
export function typedText(maxChars: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxChars, `Use at most ${maxChars.toLocaleString('en')} characters.`)
    .refine(
      (text) => !text.includes('\0') && !/\p{Surrogate}/u.test(text),
      'Remove the broken or invisible character.',
    );
}

export const ReplyText = typedText(LIMITS.replyChars).min(1, 'Write a reply first.');
export const DmText = ReplyText.refine(
  (text) => byteLength(text) <= LIMITS.dmBytes,
  'Instagram allows 1,000 bytes in a DM. Emoji and accents take several each.',
);
