import * as z from 'zod';

export const FlagCode = z.enum([
  'placeholder',
  'wrong_name',
  'model_leftover',
  'unsupported_claim',
  'unknown_link',
  'stale_research',
  'already_in_touch',
]);
export type FlagCode = z.infer<typeof FlagCode>;

/** UTF-16 offsets into the subject or the Markdown body; `end` is exclusive. */
export const Span = z.object({ field: z.enum(['subject', 'body']), start: z.int(), end: z.int() });
export type Span = z.infer<typeof Span>;

export const Flag = z.object({
  code: FlagCode,
  /** Approving over a `stop` needs an acknowledgement; a `check` is advice. */
  level: z.enum(['stop', 'check']),
  span: Span.nullable(),
  message: z.string(),
});
export type Flag = z.infer<typeof Flag>;

/** What a draft is checked against besides its research. It travels with the draft, so the editor checks live. */
export const KnownFacts = z.object({
  /** The CRM record, the thread and the agent's facts and links, as plain texts. */
  texts: z.array(z.string()),
  /** Set when someone at the company replied lately, or it has an open deal. */
  inTouch: z.object({ kind: z.enum(['reply', 'deal']), name: z.string() }).nullable(),
});
export type KnownFacts = z.infer<typeof KnownFacts>;
