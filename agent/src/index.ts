export { createEngine } from './engine/engine.ts';
export { labelText } from './labels/label-text.ts';
export * from './limits.ts';
export { entryFromAnswer, entryFromProduct } from './reading/entries.ts';
export { createReader, type ReaderOptions } from './reading/reader.ts';
export type * from './types.ts';
export { entryFromEdit } from './writing/remembered.ts';
export { DEFAULT_VOICE } from './writing/voice.ts';
export { touchedGuardrail } from './writing/guardrails.ts';
