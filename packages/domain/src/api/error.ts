import * as z from 'zod';

export const errorStatus = {
  BAD_REQUEST: 400,
  UNAUTHORIZED: 401,
  FORBIDDEN: 403,
  NOT_FOUND: 404,
  CONFLICT: 409,
  /** A teammate decided the draft first; `data.detail` says who and what. */
  ALREADY_HANDLED: 409,
  /** The draft is no longer the version the caller saw; the message says why. */
  DRAFT_CHANGED: 409,
  /** The draft has stop flags that the call did not acknowledge; `data.codes` lists them. */
  UNACKNOWLEDGED_FLAGS: 409,
  PAYLOAD_TOO_LARGE: 413,
  TOO_MANY_REQUESTS: 429,
  INTERNAL_SERVER_ERROR: 500,
} as const;
export type ErrorCode = keyof typeof errorStatus;

export const ErrorData = z.object({
  /** Messages by input path, such as `values.custom.seats`. */
  fields: z.record(z.string(), z.string()).optional(),
  detail: z.string().optional(),
  codes: z.array(z.string()).optional(),
});
export type ErrorData = z.infer<typeof ErrorData>;

export const ErrorBody = z.object({ code: z.string(), message: z.string(), data: ErrorData.optional() });
export type ErrorBody = z.infer<typeof ErrorBody>;
