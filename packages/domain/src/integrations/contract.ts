import * as z from 'zod';
import {
  admin,
  ById,
  call,
  Empty,
  Id,
  InWorkspace,
  line,
  pageOf,
  paging,
  Time,
  WebUrl,
} from '../api/index.ts';

/** Tells a key from a person's access token. */
export const API_KEY_PREFIX = 'saa_';

export const ApiKey = z.object({ id: Id, name: z.string(), hint: z.string(), createdAt: Time });
export type ApiKey = z.infer<typeof ApiKey>;

export const apiKeysContract = {
  list: call(admin(), 'The API keys').input(InWorkspace.extend(paging)).output(pageOf(ApiKey)),
  create: call(admin(), 'Create a key, which is shown only now')
    .input(InWorkspace.extend({ name: line(100) }))
    .output(ApiKey.extend({ key: z.string() })),
  revoke: call(admin('apiKey'), 'Revoke a key').input(ById).output(Empty),
};

export const WebhookEvent = z.enum(['draft.decided', 'draft.sent', 'contact.replied']);
export type WebhookEvent = z.infer<typeof WebhookEvent>;

export const Webhook = z.object({
  id: Id,
  url: z.string(),
  events: z.array(WebhookEvent),
  lastError: z.string().nullable(),
  lastDeliveredAt: Time.nullable(),
  createdAt: Time,
});
export type Webhook = z.infer<typeof Webhook>;

export const webhooksContract = {
  list: call(admin(), 'The webhooks').input(InWorkspace.extend(paging)).output(pageOf(Webhook)),
  create: call(admin(), 'Add a webhook; its signing secret is shown only now')
    .input(InWorkspace.extend({ url: WebUrl, events: z.array(WebhookEvent).min(1).max(10) }))
    .output(Webhook.extend({ secret: z.string() })),
  remove: call(admin('webhook'), 'Remove a webhook').input(ById).output(Empty),
};
