import * as z from 'zod';
import {
  admin,
  call,
  Empty,
  Id,
  InWorkspace,
  pageOf,
  paging,
  requiredText,
  Time,
  text,
} from '../api/index.ts';

export const BlockedRecipient = z.object({
  /** An address, or a whole domain. */
  value: z.string(),
  reason: z.enum(['opt_out', 'complaint', 'dead_address', 'manual', 'erased']),
  createdAt: Time,
});
export type BlockedRecipient = z.infer<typeof BlockedRecipient>;

export const doNotContactContract = {
  list: call(admin(), 'The do-not-contact list')
    .input(InWorkspace.extend({ search: text(254).optional(), ...paging }))
    .output(pageOf(BlockedRecipient)),
  add: call(admin(), 'Add addresses or domains, and stop their unsent drafts')
    .input(InWorkspace.extend({ values: z.array(requiredText(254)).min(1).max(1000) }))
    .output(z.object({ added: z.int() })),
  remove: call(admin(), 'Take an address or domain off the list')
    .input(InWorkspace.extend({ value: requiredText(254) }))
    .output(Empty),
  erase: call(admin(), 'Erase all that is stored about a contact, but for their address on this list')
    .input(InWorkspace.extend({ contactId: Id }))
    .output(Empty),
};
