import { pino, type DestinationStream, type Level, type Logger } from 'pino';

/** A database error's message and detail can quote a row, so only its kind and place are kept. */
function describeError(error: Error & { code?: string; constraint?: string }): object {
  const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  const fromDatabase = 'severity' in error;
  return {
    type: error.name,
    code: error.code,
    constraint: error.constraint,
    message: fromDatabase ? undefined : error.message,
    frames,
  };
}

export function createLog(level: Level, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
