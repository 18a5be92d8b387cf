import { GRAPH_VERSION, param, type Call } from './call.ts';
import { invalid } from './errors.ts';
import { select, type Field, type View } from './fields.ts';

/** A list that only grows, oldest first, so that a position in it is a stable cursor. */
export interface Listing<T> {
  path: string;
  items: readonly T[];
  isListed?(item: T): boolean;
  view(item: T): View;
  defaultFields: string;
}

const DEFAULT_PAGE = 25;
const MAX_PAGE = 50;

const toCursor = (index: number): string => Buffer.from(String(index)).toString('base64url');

/** One page of a list, newest first. Like Meta's, its `next` link contains the token. */
export function page<T>(call: Call, listing: Listing<T>): object {
  const { items } = listing;
  const after = param(call, 'after');
  const limit = Math.min(Number(param(call, 'limit') ?? DEFAULT_PAGE), MAX_PAGE);
  const start = after ? Number(Buffer.from(after, 'base64url').toString()) : items.length;
  if (!(limit >= 1)) throw invalid('The limit must be a positive number.');
  if (!Number.isInteger(start) || start > items.length) throw invalid('The cursor is not valid.');

  const size = call.fault?.type === 'empty_page' ? 0 : limit;
  const fields = param(call, 'fields') ?? listing.defaultFields;
  const data: object[] = [];
  let index = start;
  while (index > 0 && data.length < size) {
    const item = items[--index] as T;
    if (listing.isListed?.(item) ?? true) data.push(select(listing.view(item), fields));
  }
  if (index <= 0 && data.length === 0) return { data };

  const cursors = { before: toCursor(start), after: toCursor(index) };
  const query = new URLSearchParams();
  for (const name of Object.keys(call.params)) query.set(name, param(call, name) ?? '');
  query.set('access_token', call.token);
  query.set('after', cursors.after);
  const next = `${call.world.url}/${GRAPH_VERSION}/${listing.path}?${query.toString()}`;
  return { data, paging: { cursors, next: index > 0 ? next : undefined } };
}

/** The first page of a list that was asked for as a field. An empty one is left out. */
export function nestedPage<T>(call: Call, field: Field, listing: Listing<T>): object | undefined {
  if (listing.items.length === 0) return undefined;
  const params = {
    fields: field.inner ?? listing.defaultFields,
    limit: field.limit ?? DEFAULT_PAGE,
  };
  return page({ ...call, params, fault: undefined }, listing);
}
