import { getThread } from '#features/mail';
import { getMailbox } from '#features/mailboxes';
import { api } from '#platform/http/api.ts';
import { refusal } from '#platform/http/errors.ts';
import { newId } from '#platform/ids.ts';
import { transact } from '#platform/services.ts';
import { readPlainMail } from './reading/read-mail.ts';
import { receiveMail } from './receive.ts';
import { reclassify } from './reclassify.ts';

export const inbound = {
  reclassify: api.inbound.reclassify.handler(({ input, context: { services, actor } }) =>
    transact(services, (tx) => reclassify(tx, actor, input)),
  ),
  replyAsProspect: api.inbound.replyAsProspect.handler(async ({ input, context: { services, actor } }) => {
    const { db } = services;
    const thread = await getThread(db, actor.workspaceId, input.threadId);
    const mailbox = await getMailbox(db, thread.mailboxId);
    if (mailbox.kind !== 'local') throw refusal('CONFLICT', 'Only a local mailbox can be answered from here');
    const last = await db
      .selectFrom('messages')
      .select('messageId')
      .where('threadId', '=', thread.id)
      .orderBy('id', 'desc')
      .executeTakeFirstOrThrow();
    const subject = `Re: ${thread.subject.replace(/^re: /i, '')}`;
    const mail = readPlainMail({
      from: thread.address,
      subject,
      text: input.text,
      messageId: `${newId()}@local.invalid`,
      inReplyTo: last.messageId,
    });
    const message = await receiveMail(services, mailbox, mail);
    if (!message)
      throw refusal('CONFLICT', "Mail from one of the workspace's own mailboxes is never a reply");
    return message;
  }),
};
