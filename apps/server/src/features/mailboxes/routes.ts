import { OAuthProvider } from '@approval/domain';
import { recordChange } from '#features/audit';
import { testConnection } from '#features/transports';
import { readPage } from '#platform/database/paging.ts';
import type { Routes } from '#platform/feature.ts';
import { api } from '#platform/http/api.ts';
import { hashToken, newToken } from '#platform/secrets.ts';
import { transact } from '#platform/services.ts';
import { assertMayBeReal, changeMailbox, createMailbox } from './configure.ts';
import { isConfigured, type Providers, redirectUrl, startFlow } from './connect.ts';
import { getMailbox } from './store.ts';

export function mailboxRoutes(providers: Providers): Routes['mailboxes'] {
  return {
    list: api.mailboxes.list.handler(({ input, context: { services } }) =>
      readPage(
        services.db.selectFrom('mailboxes').selectAll().where('workspaceId', '=', input.workspaceId),
        input,
        { by: ['address'], key: (row) => [row.address] },
      ),
    ),
    create: api.mailboxes.create.handler(({ input, context: { services, actor } }) =>
      transact(services, (tx) => createMailbox(tx, actor, input)),
    ),
    update: api.mailboxes.update.handler(({ input: { id, ...change }, context: { services, actor } }) =>
      transact(services, (tx) => changeMailbox(tx, actor, id, change)),
    ),
    test: api.mailboxes.test.handler(async ({ input, context: { services } }) => {
      const mailbox = await getMailbox(services.db, input.id);
      if (mailbox.kind === 'real') return testConnection(services, mailbox);
      return {
        smtp: { ok: true, message: 'A local mailbox needs no server, and delivers to nobody' },
        imap: null,
      };
    }),
    release: api.mailboxes.release.handler(({ input, context: { services, actor } }) =>
      transact(services, async (tx) => {
        const mailbox = await tx.db
          .updateTable('mailboxes')
          .set({ holdReason: null, releasedAt: tx.now })
          .where('id', '=', input.id)
          .returningAll()
          .executeTakeFirstOrThrow();
        await recordChange(tx, actor, `Released the mailbox ${mailbox.address}`);
        return mailbox;
      }),
    ),
    rotateInboundToken: api.mailboxes.rotateInboundToken.handler(({ input, context: { services, actor } }) =>
      transact(services, async (tx) => {
        const inboundToken = newToken();
        const { address } = await tx.db
          .updateTable('mailboxes')
          .set({ inboundTokenHash: hashToken(inboundToken) })
          .where('id', '=', input.id)
          .returning('address')
          .executeTakeFirstOrThrow();
        await recordChange(tx, actor, `Replaced the inbound token of ${address}`);
        return { inboundToken };
      }),
    ),
    oauthProviders: api.mailboxes.oauthProviders.handler(({ context: { services, request } }) => ({
      providers: OAuthProvider.options.filter((provider) => isConfigured(services, provider)),
      redirectUrl: redirectUrl(services, request),
    })),
    startOAuth: api.mailboxes.startOAuth.handler(async ({ input, context }) => {
      await transact(context.services, (tx) => assertMayBeReal(tx, input.workspaceId));
      return { url: startFlow(context, providers, { ...input, userId: context.actor.userId }) };
    }),
  };
}
