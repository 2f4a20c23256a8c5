import { findOpenSubagent, lockContacts } from '#features/agents';
import { stopWork } from '#features/drafts';
import { wholeList } from '#platform/database/paging.ts';
import type { Routes } from '#platform/feature.ts';
import { api } from '#platform/http/api.ts';
import { transact } from '#platform/services.ts';
import type { Writers } from './choose-writer.ts';
import { listConversation } from './conversation-store.ts';
import { preview } from './preview.ts';
import { getSubagent, listSubagents } from './subagent-store.ts';
import { changeWriter, presentSettings } from './writer-settings.ts';
import { listTokenUse, readWriterSettings } from './writer-store.ts';

export const subagents = {
  list: api.subagents.list.handler(({ input, context: { services, actor } }) =>
    listSubagents(services.db, actor.workspaceId, input),
  ),
  get: api.subagents.get.handler(({ input, context: { services, actor } }) =>
    getSubagent(services.db, actor.workspaceId, input.id),
  ),
  forContact: api.subagents.forContact.handler(
    async ({ input: { workspaceId, contactId }, context: { services } }) => {
      const open = await findOpenSubagent(services.db, workspaceId, contactId);
      return { subagent: open ? await getSubagent(services.db, workspaceId, open.id) : null };
    },
  ),
  conversation: api.subagents.conversation.handler(({ input, context: { services, actor } }) =>
    listConversation(services.db, actor.workspaceId, input.id, input),
  ),
  close: api.subagents.close.handler(({ input: { id }, context: { services, actor } }) =>
    transact(services, async (tx) => {
      const { workspaceId } = actor;
      const { contactId } = await getSubagent(tx.db, workspaceId, id);
      await lockContacts(tx, [contactId]);
      // Closing twice must not stop an agent that has taken the contact on since.
      if ((await findOpenSubagent(tx.db, workspaceId, contactId))?.id === id) {
        await stopWork(tx, workspaceId, [contactId], `Closed by ${actor.displayName}`);
      }
      return getSubagent(tx.db, workspaceId, id);
    }),
  ),
};

export function writerRoutes(writers: Writers): Routes['writer'] {
  return {
    get: api.writer.get.handler(async ({ input, context: { services } }) =>
      presentSettings(await readWriterSettings(services.db, input.workspaceId)),
    ),
    update: api.writer.update.handler(async ({ input, context: { services, actor } }) =>
      presentSettings(await transact(services, (tx) => changeWriter(tx, actor, input))),
    ),
    usage: api.writer.usage.handler(async ({ input, context: { services } }) =>
      wholeList(await listTokenUse(services, input.workspaceId)),
    ),
    preview: api.writer.preview.handler(({ input, context: { services, actor } }) =>
      preview(services, writers, actor.workspaceId, input),
    ),
  };
}
