import { API_PATH } from '@approval/domain';
import { type AnyProcedure, createProcedureClient } from '@orpc/server';
import type { FastifyInstance } from 'fastify';
import type { Routes } from '../feature.ts';
import type { Services } from '../services.ts';
import type { RequestContext } from './api.ts';
import { assertStorable } from './storable.ts';

/** Every call is JSON in and JSON out, so each is a plain Fastify route with no adapter between. */
export function serveCalls(app: FastifyInstance, services: Services, routes: Routes): void {
  for (const [group, calls] of Object.entries(routes)) {
    for (const [name, procedure] of Object.entries(calls as Record<string, AnyProcedure>)) {
      const run = createProcedureClient(procedure, { context: (context: RequestContext) => context });
      app.post(`${API_PATH}/${group}/${name}`, (request, reply) => {
        assertStorable(request.body);
        reply.header('cache-control', 'no-store');
        return run(request.body ?? {}, { context: { services, request, reply } });
      });
    }
  }

  let document: Promise<object> | undefined;
  app.get(`${API_PATH}/openapi.json`, () => {
    document ??= import('./openapi.ts').then(({ describeApi }) => describeApi());
    return document;
  });
}
