import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { sql } from 'kysely';
import { useAgent } from 'request-filtering-agent';
import { Webhook } from 'standardwebhooks';
import type { Services } from '#platform/services.ts';

/** The schedule that Standard Webhooks suggests, in seconds: ten tries over three days. */
const RETRY_AFTER = [5, 300, 1800, 7200, 18_000, 36_000, 50_400, 72_000, 86_400];
const TIMEOUT_MS = 15_000;
const LEASE_MS = 60_000;
const AT_ONCE = 100;

type Delivery = {
  id: string;
  webhookId: string;
  type: string;
  data: object;
  at: string;
  attempts: number;
  url: string;
  secret: string;
};

/** Follows no redirect. Returns what went wrong, or null. */
async function post(
  { settings, secrets, clock }: Services,
  { id, type, at, data, url, secret }: Delivery,
): Promise<string | null> {
  const body = JSON.stringify({ type, timestamp: at, data });
  const now = clock();
  const headers = {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': Math.floor(now.getTime() / 1000),
    'webhook-signature': new Webhook(secrets.decrypt(secret)).sign(id, now, body),
  };
  const agent = useAgent(url, { allowPrivateIPAddress: settings.allowPrivateWebhooks });
  const request = (url.startsWith('https:') ? https : http).request(url, {
    method: 'POST',
    headers,
    agent,
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const [response] = await once(request.end(body), 'response');
  response.destroy();
  return response.statusCode < 300 ? null : `The endpoint answered ${response.statusCode}`;
}

export async function deliverWebhooks(services: Services): Promise<void> {
  const { db, clock } = services;
  const inMs = (ms: number): Date => new Date(clock().getTime() + ms);
  const { rows } = await sql<Delivery>`
    update webhook_deliveries d set due_at = ${inMs(LEASE_MS)} from webhooks w
    where w.id = d.webhook_id and d.id = any(array(
      select id from webhook_deliveries where due_at <= ${clock()} order by due_at limit ${AT_ONCE} for update skip locked))
    returning d.*, w.url, w.secret`.execute(db);

  await Promise.all(
    rows.map(async (delivery) => {
      const { id, attempts } = delivery;
      const lastError = await post(services, delivery).catch((error: Error) => error.message);
      const wait = lastError === null ? undefined : RETRY_AFTER[attempts];
      if (wait)
        await db
          .updateTable('webhookDeliveries')
          .set({ attempts: attempts + 1, dueAt: inMs(wait * 1000) })
          .where('id', '=', id)
          .execute();
      else await db.deleteFrom('webhookDeliveries').where('id', '=', id).execute();
      await db
        .updateTable('webhooks')
        .set({ lastError, ...(lastError === null && { lastDeliveredAt: clock() }) })
        .where('id', '=', delivery.webhookId)
        .execute();
    }),
  );
}
