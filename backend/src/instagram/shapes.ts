import { z } from 'zod';

export const PlatformId = z.string().regex(/^[\w=+/.:$-]{1,512}$/);

/** Text that PostgreSQL accepts: no NUL and no half of a surrogate pair. */
export const Text = z
  .string()
  .transform((text) => Buffer.from(text).toString().replaceAll('\0', ''));

/** Times in REST answers look like `2027-01-06T06:00:00+0000`. */
export const GraphTime = z
  .string()
  .transform((time) => Date.parse(time))
  .pipe(z.number());

export const Author = z.object({ id: PlatformId, username: Text.nullish() });

export function commentKey(id: string): string {
  return `comment:${id}`;
}

export function messageKey(mid: string): string {
  return `message:${mid}`;
}
