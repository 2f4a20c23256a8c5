import { api } from '#platform/http/api.ts';
import { transact } from '#platform/services.ts';
import { getThread, listMessages, listThreads, markRead } from './store.ts';

export const mail = {
  listThreads: api.mail.listThreads.handler(({ input, context: { services } }) =>
    listThreads(services.db, input.workspaceId, input),
  ),
  getThread: api.mail.getThread.handler(({ input, context: { services, actor } }) =>
    getThread(services.db, actor.workspaceId, input.id),
  ),
  listMessages: api.mail.listMessages.handler(({ input, context: { services, actor } }) =>
    listMessages(services.db, actor.workspaceId, input.threadId, input),
  ),
  markRead: api.mail.markRead.handler(({ input, context: { services, actor } }) =>
    transact(services, async (tx) => {
      await markRead(tx, input.id);
      return getThread(tx.db, actor.workspaceId, input.id);
    }),
  ),
};
