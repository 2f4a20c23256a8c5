import * as z from 'zod';
import {
  admin,
  ById,
  call,
  Id,
  InWorkspace,
  member,
  orApiKey,
  pageOf,
  paging,
  requiredText,
} from '../api/index.ts';
import { RecordRef } from '../crm/index.ts';
import { InboundKind, Message, Thread } from './message.ts';

export const mailContract = {
  listThreads: call(orApiKey(member()), 'Threads, newest first; with `record`, those of one CRM record')
    .input(InWorkspace.extend({ record: RecordRef.optional(), ...paging }))
    .output(pageOf(Thread)),
  getThread: call(member('thread'), 'One thread').input(ById).output(Thread),
  listMessages: call(orApiKey(member('thread', 'threadId')), "A thread's messages, oldest first")
    .input(z.object({ threadId: Id, ...paging }))
    .output(pageOf(Message)),
  markRead: call(member('thread'), 'Mark a thread as read').input(ById).output(Thread),
};

export const inboundContract = {
  reclassify: call(member('message'), 'Correct what kind of mail a message is')
    .input(ById.extend({ kind: InboundKind, optOut: z.boolean().optional() }))
    .output(Message),
  replyAsProspect: call(admin('thread', 'threadId'), "Answer a local mailbox's thread as its prospect")
    .input(z.object({ threadId: Id, text: requiredText(20_000) }))
    .output(Message),
};
