import { type ErrorBody, type ErrorCode, type ErrorData, errorStatus } from '@approval/domain';
import { ORPCError, ValidationError } from '@orpc/server';
import type { ZodType } from 'zod';
import type { Log } from '../log.ts';

export type Refusal = ORPCError<string, ErrorData | undefined>;

export function refusal(code: ErrorCode, message: string, data?: ErrorData): Refusal {
  return new ORPCError(code, { status: errorStatus[code], message, data });
}

export function notFound(what: string): Refusal {
  return refusal('NOT_FOUND', `That ${what} does not exist`);
}

const MAX_FIELDS_NAMED = 20;

/** Takes messages by input path. */
export function invalid(messages: Record<string, string>): Refusal {
  const named = Object.entries(messages).slice(0, MAX_FIELDS_NAMED);
  const message = named.map(([path, problem]) => `${path}: ${problem}`).join('; ');
  return refusal('BAD_REQUEST', message, { fields: Object.fromEntries(named) });
}

function invalidBy(issues: readonly { path?: readonly unknown[]; message: string }[]): Refusal {
  return invalid(Object.fromEntries(issues.map(({ path, message }) => [path?.join('.') || 'body', message])));
}

/** For the routes outside the contract. */
export function parseInput<Output>(schema: ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw invalidBy(result.error.issues);
}

/** PostgreSQL's class for values it cannot take, such as the year 0 or a made-up cursor. */
const DATA_EXCEPTION = /^22...$/;

/** What the caller is told. A fault of ours is logged and reveals nothing. */
export function toRefusal(error: unknown, log: Log): Refusal {
  if (error instanceof ORPCError && error.status < 500) {
    if (!(error.cause instanceof ValidationError)) return error;
    return invalidBy(error.cause.issues);
  }
  const { statusCode, code, message } = error as { statusCode?: number; code?: string; message: string };
  if (statusCode === 413) return refusal('PAYLOAD_TOO_LARGE', 'The request body is too large');
  if (statusCode && statusCode < 500) return new ORPCError('BAD_REQUEST', { status: statusCode, message });
  if (DATA_EXCEPTION.test(code ?? '')) return refusal('BAD_REQUEST', message);
  log.error({ err: error }, 'A request failed');
  return refusal('INTERNAL_SERVER_ERROR', 'Something went wrong on the server');
}

export function errorBody({ code, message, data }: Refusal): ErrorBody {
  return { code, message, data };
}
