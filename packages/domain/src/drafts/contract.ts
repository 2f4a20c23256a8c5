import * as z from 'zod';
import { MAX_NOTES_PER_DRAFT, NewResearchNote } from '../agents/index.ts';
import {
  ById,
  call,
  Id,
  InWorkspace,
  member,
  orApiKey,
  pageOf,
  paging,
  requiredText,
  Time,
  text,
} from '../api/index.ts';
import { FlagCode } from '../review/index.ts';
import { Draft, DraftEmail, DraftSummary, DraftText } from './draft.ts';

const DraftVersion = ById.extend({
  version: z
    .int()
    .min(0)
    .max(2 ** 31 - 1),
});

export const RejectReason = text(500);

export const Decision = DraftVersion.extend({
  action: z.enum(['approve', 'reject']),
  edits: DraftText.optional(),
  reason: RejectReason.optional(),
  /** After a rejection: rewrite with the reason as the note, skip this person, or never contact them. */
  next: z.enum(['rewrite', 'skip', 'block']).optional(),
  acknowledged: z.array(FlagCode).max(20).optional(),
});
export type Decision = z.infer<typeof Decision>;

export const Submission = DraftText.extend({
  agentId: Id,
  contactId: Id,
  research: z.array(NewResearchNote).max(MAX_NOTES_PER_DRAFT).optional(),
  /** Repeating a key returns the draft that it first made. */
  idempotencyKey: requiredText(200).optional(),
});
export type Submission = z.infer<typeof Submission>;

export const DraftEventKind = z.enum([
  'created',
  'approved',
  'rejected',
  'returned',
  'stopped',
  'retried',
  'sent',
  'failed',
]);
export type DraftEventKind = z.infer<typeof DraftEventKind>;

export const DraftEvent = z.object({
  id: Id,
  kind: DraftEventKind,
  at: Time,
  actorName: z.string().nullable(),
  reason: z.string().nullable(),
  acknowledged: z.array(z.string()),
  /** The revision as it was created or decided. */
  email: DraftEmail.nullable(),
});
export type DraftEvent = z.infer<typeof DraftEvent>;

export const draftsContract = {
  listPending: call(member(), 'Pending drafts, oldest first; with `ownerId`, only for contacts of that owner')
    .input(InWorkspace.extend({ ownerId: Id.optional(), ...paging }))
    .output(pageOf(Draft).extend({ total: z.int() })),
  get: call(orApiKey(member('draft')), 'One draft, with its outcome')
    .input(ById)
    .output(Draft),
  history: call(member('draft'), "A draft's revisions and decisions, oldest first")
    .input(ById.extend(paging))
    .output(pageOf(DraftEvent)),
  submit: call(orApiKey(member('agent', 'agentId')), 'Submit a draft for a person to approve')
    .input(Submission)
    .output(Draft),
  decide: call(member('draft'), 'Approve or reject the version you read').input(Decision).output(Draft),
  returnToPending: call(member('draft'), 'Take back a queued or failed draft')
    .input(DraftVersion)
    .output(Draft),
  retry: call(
    member('draft'),
    'Queue a failed draft again; one that may have gone needs `acceptDuplicateRisk`',
  )
    .input(DraftVersion.extend({ acceptDuplicateRisk: z.boolean().optional() }))
    .output(Draft),
  discard: call(member('draft'), 'Give up on a queued or failed draft').input(DraftVersion).output(Draft),
  recallNote: call(member('note', 'noteId'), 'Mark a research note as wrong, wherever it was used')
    .input(z.object({ noteId: Id }))
    .output(z.object({ returnedDrafts: z.int(), alreadySent: z.array(DraftSummary) })),
};
