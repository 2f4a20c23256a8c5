import { type DestinationStream, type Logger, pino } from 'pino';

export type Log = Logger;

/** Only these parts of an error are logged: drivers and mail libraries attach rows, requests and logins to theirs. */
function describeError(error: Error & { code?: unknown }): object {
  return {
    type: error?.name,
    code: error?.code,
    stack: error?.stack?.replace(/[^\s<>"']+@[^\s<>"'/]+\.\w+/g, '[address]'),
  };
}

export function createLog(destination: DestinationStream = pino.destination(2)): Log {
  return pino({ serializers: { err: describeError }, timestamp: pino.stdTimeFunctions.isoTime }, destination);
}
