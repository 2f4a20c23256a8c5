import { randomBytes } from 'node:crypto';
import { API_KEY_PREFIX } from '@approval/domain';
import { recordChange } from '#features/audit';
import { type Order, readPage } from '#platform/database/paging.ts';
import { api } from '#platform/http/api.ts';
import { notFound } from '#platform/http/errors.ts';
import { newId } from '#platform/ids.ts';
import { hashToken, newToken } from '#platform/secrets.ts';
import { transact } from '#platform/services.ts';

const oldestFirst: Order<{ createdAt: string; id: string }> = {
  by: ['createdAt', 'id'],
  key: (row) => [row.createdAt, row.id],
};

export const apiKeys = {
  list: api.apiKeys.list.handler(({ input, context: { services } }) =>
    readPage(
      services.db.selectFrom('apiKeys').selectAll().where('workspaceId', '=', input.workspaceId),
      input,
      oldestFirst,
    ),
  ),
  create: api.apiKeys.create.handler(({ input, context: { services, actor } }) =>
    transact(services, async (tx) => {
      const key = API_KEY_PREFIX + newToken();
      const row = {
        ...input,
        id: newId(),
        keyHash: hashToken(key),
        hint: key.slice(-4),
        createdBy: actor.userId,
        createdAt: tx.now.toISOString(),
      };
      await tx.db.insertInto('apiKeys').values(row).execute();
      await recordChange(tx, actor, `Created the API key ${input.name}`);
      return { ...row, key };
    }),
  ),
  revoke: api.apiKeys.revoke.handler(({ input, context: { services, actor } }) =>
    transact(services, async (tx) => {
      const { name } = await tx.db
        .deleteFrom('apiKeys')
        .where('id', '=', input.id)
        .returning('name')
        .executeTakeFirstOrThrow(() => notFound('key'));
      await recordChange(tx, actor, `Revoked the API key ${name}`);
      return {};
    }),
  ),
};

export const webhooks = {
  list: api.webhooks.list.handler(({ input, context: { services } }) =>
    readPage(
      services.db.selectFrom('webhooks').selectAll().where('workspaceId', '=', input.workspaceId),
      input,
      oldestFirst,
    ),
  ),
  create: api.webhooks.create.handler(({ input, context: { services, actor } }) =>
    transact(services, async (tx) => {
      const secret = `whsec_${randomBytes(32).toString('base64')}`;
      const webhook = await tx.db
        .insertInto('webhooks')
        .values({ ...input, id: newId(), secret: tx.secrets.encrypt(secret), createdAt: tx.now })
        .returningAll()
        .executeTakeFirstOrThrow();
      await recordChange(tx, actor, `Added a webhook to ${new URL(input.url).host}`);
      return { ...webhook, secret };
    }),
  ),
  remove: api.webhooks.remove.handler(({ input, context: { services, actor } }) =>
    transact(services, async (tx) => {
      const { url } = await tx.db
        .deleteFrom('webhooks')
        .where('id', '=', input.id)
        .returning('url')
        .executeTakeFirstOrThrow(() => notFound('webhook'));
      await recordChange(tx, actor, `Removed the webhook to ${new URL(url).host}`);
      return {};
    }),
  ),
};
