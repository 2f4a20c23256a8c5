import * as z from 'zod';
import { call, InWorkspace, member, pageOf, paging, Time } from '../api/index.ts';
import { DraftSummary } from '../drafts/index.ts';

export const OutgoingDraft = DraftSummary.extend({
  expectedAt: Time.nullable(),
  /** Why a queued draft is not going, as a sentence. */
  holdReason: z.string().nullable(),
  /** A local mailbox files the email and delivers it to nobody. */
  isLocal: z.boolean(),
});
export type OutgoingDraft = z.infer<typeof OutgoingDraft>;

export const sendingContract = {
  listOutgoing: call(member(), 'Failed drafts, then the queue in order, then those sent in the last day')
    .input(InWorkspace.extend(paging))
    .output(pageOf(OutgoingDraft)),
};
