import { useState } from 'react';
import type { z } from 'zod';

type TextKeys<V> = { [K in keyof V]: V[K] extends string ? K : never }[keyof V] & string;

export interface Form<V, Output> {
  values: V;
  /** By dotted path, such as `steps.0.text`. */
  errors: Record<string, string | undefined>;
  isDirty: boolean;
  set(change: Partial<V>): void;
  /** The props of a text field. */
  field(name: TextKeys<V>): {
    value: string;
    error: string | undefined;
    onChangeText(text: string): void;
  };
  /** The checked input, or null after showing what is wrong. */
  check(): Output | null;
}

/** A form that is checked by the same schema as the server uses. `toInput` turns what is typed into what is sent. */
export function useForm<V extends object, Output>(
  schema: z.ZodType<Output>,
  initial: V,
  toInput: (values: V) => unknown = (values) => values,
): Form<V, Output> {
  const [changes, setChanges] = useState<Partial<V>>({});
  const [isChecked, setChecked] = useState(false);
  const values = { ...initial, ...changes };
  const result = schema.safeParse(toInput(values));
  const issues = isChecked ? (result.error?.issues ?? []) : [];
  const errors: Form<V, Output>['errors'] = Object.fromEntries(
    [...issues].reverse().map((issue) => [issue.path.join('.'), issue.message]),
  );
  const set = (change: Partial<V>): void => setChanges((before) => ({ ...before, ...change }));
  return {
    values,
    errors,
    set,
    isDirty: JSON.stringify(values) !== JSON.stringify(initial),
    field: (name) => ({
      value: String(values[name]),
      error: errors[name],
      onChangeText: (text) => set({ [name]: text } as Partial<V>),
    }),
    check() {
      setChecked(!result.success);
      return result.data ?? null;
    },
  };
}
