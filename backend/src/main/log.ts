import { pino, type DestinationStream, type Logger } from 'pino';

/** An error without its query's parameters or its request, which can hold tokens and people's words. */
function describeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { type: typeof error };
  const root = error.cause instanceof Error ? error.cause : error;
  return {
    type: root.name,
    code: 'code' in root ? root.code : undefined,
    message: root.message.replace(/: ".*/s, '').slice(0, 200),
    frames: error.stack
      ?.split('\n')
      .filter((line) => /^ {4}at .*:\d+:\d+\)?$/.test(line))
      .slice(0, 8)
      .map((line) => line.trim()),
  };
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
