import { invalid } from './errors.ts';

/** One name in a `fields` parameter, such as `replies.limit(5){id,text}`. */
export interface Field {
  name: string;
  limit?: string;
  inner?: string;
}

/** An object's readable fields. A function is an edge, which is only worked out when asked for. */
export type View = Record<
  string,
  | string
  | number
  | boolean
  | null
  | undefined
  | Record<string, unknown>
  | ((field: Field) => unknown)
>;

const FIELD = /^(?<name>\w+)(?:\.limit\((?<limit>\d+)\))?(?:\{(?<inner>.*)\})?$/;

function parseFields(fields: string): Field[] {
  const parts: string[] = [];
  let depth = 0;
  let start = 0;
  for (const { 0: mark, index } of `${fields},`.matchAll(/[{},]/g)) {
    if (mark !== ',') depth += mark === '{' ? 1 : -1;
    else if (depth === 0) {
      parts.push(fields.slice(start, index));
      start = index + 1;
    }
  }
  if (depth !== 0) throw invalid('Syntax error in the fields parameter.');
  return parts.map((part) => {
    const { name, limit, inner } = FIELD.exec(part.trim())?.groups ?? {};
    if (!name) throw invalid('Syntax error in the fields parameter.');
    return { name, limit, inner };
  });
}

/** Answers with `id` and the fields asked for, so that a client which forgets one goes without. */
export function select(view: View, fields: string): object {
  const answer: Record<string, unknown> = { id: view.id };
  for (const field of parseFields(fields)) {
    if (!Object.hasOwn(view, field.name)) {
      throw invalid(`Tried accessing nonexisting field (${field.name})`);
    }
    const value = view[field.name];
    answer[field.name] = typeof value === 'function' ? value(field) : value;
  }
  return answer;
}
