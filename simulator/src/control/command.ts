import { z } from 'zod';
import { ControlError, type World } from '../world/world.ts';

/** A control: one definition serves callers in process, over HTTP and on the page. */
export type Command<Input, Output> = (world: World, input: Input) => Output;

/** Checks a value, and refuses it in words when it is wrong. */
export function checked<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw new ControlError(z.prettifyError(result.error));
  return result.data;
}

/** Defines a control from the fields it takes. Unknown fields are refused, so typos show. */
export function command<Shape extends z.ZodRawShape, Output>(
  shape: Shape,
  run: Command<z.output<z.ZodObject<Shape>>, Output>,
): Command<z.input<z.ZodObject<Shape>>, Output> {
  const schema = z.strictObject(shape);
  return (world, input) => run(world, checked(schema, input) as z.output<z.ZodObject<Shape>>);
}

/** An account's id or username. */
export const account = z.string();

/** An Instagram username. */
export const username = z
  .string()
  .regex(/^[\w.]{1,30}$/, 'A username is up to 30 letters, digits, dots and underscores.');

/** When something happened, if not now. */
export const at = z
  .union([z.date(), z.iso.datetime()])
  .transform((time) => new Date(time).getTime())
  .optional();
