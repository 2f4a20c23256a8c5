import * as z from 'zod';
import { admin, call, Id, InWorkspace, pageOf, paging, Time } from '../api/index.ts';
import { DraftEmail } from '../drafts/index.ts';

export const AuditEntry = z.object({
  id: Id,
  at: Time,
  kind: z.enum(['decision', 'settings']),
  actorName: z.string().nullable(),
  summary: z.string(),
  /** The exact email that a decision was about. */
  email: DraftEmail.nullable(),
  acknowledged: z.array(z.string()),
});
export type AuditEntry = z.infer<typeof AuditEntry>;

export const auditContract = {
  list: call(admin(), 'Decisions and settings changes, newest first')
    .input(InWorkspace.extend({ kind: AuditEntry.shape.kind.optional(), ...paging }))
    .output(pageOf(AuditEntry)),
};
