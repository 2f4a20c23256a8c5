import cookie from '@fastify/cookie';
import Fastify, { type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Feature, Routes } from '../feature.ts';
import type { Services } from '../services.ts';
import { serveCalls } from './calls.ts';
import { errorBody, toRefusal } from './errors.ts';
import { serveWebApps, type WebApps } from './web-apps.ts';

export const MAX_JSON_BYTES = 1024 * 1024;

export async function createApp(
  services: Services,
  features: Feature[],
  webApps: WebApps,
): Promise<FastifyInstance> {
  const { settings, log, db } = services;
  const app = Fastify({
    bodyLimit: MAX_JSON_BYTES,
    trustProxy: settings.trustProxy,
    requestTimeout: 5 * 60_000,
  });
  // Only JSON: a form on another site cannot send it, so the refresh cookie needs no further guard.
  app.removeContentTypeParser('text/plain');
  app.setErrorHandler((error, _request, reply) => {
    const refusal = toRefusal(error, log);
    return reply.status(refusal.status).send(errorBody(refusal));
  });
  await app.register(cookie);
  for (const { onResponse } of features) {
    if (!onResponse) continue;
    app.addHook('onResponse', (request, reply, done) => {
      onResponse(request.routeOptions.url ?? 'other', reply.statusCode, reply.elapsedTime);
      done();
    });
  }

  app.get('/health', async () => {
    await sql`select 1`.execute(db);
    return { status: 'ok' };
  });

  const routes: Routes = Object.assign({}, ...features.map((feature) => feature.routes));
  serveCalls(app, services, routes);
  for (const { http } of features) {
    if (http) await app.register(async (scope) => http(scope, services, routes));
  }
  await app.register((scope) => serveWebApps(scope, webApps, settings.sentryDsn));
  return app;
}
