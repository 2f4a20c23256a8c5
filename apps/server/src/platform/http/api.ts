import { type CallMeta, contract } from '@approval/domain';
import { implement } from '@orpc/server';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Services } from '../services.ts';
import { authenticate, authorize, bearerToken } from './access.ts';

export type RequestContext = { services: Services; request: FastifyRequest; reply: FastifyReply };

/** For calls open to anyone. */
export const publicApi = implement(contract).$context<RequestContext>();

/** For calls that need a signed-in user but concern no one workspace. */
export const userApi = publicApi.use(async ({ context: { services, request }, next }) =>
  next({ context: { caller: await authenticate(services, bearerToken(request.headers.authorization)) } }),
);

/** For calls within a workspace, under the access rule that their contract states. */
export const api = publicApi.use(async ({ context: { services, request }, procedure, next }, input) => {
  const { access } = procedure['~orpc'].meta as CallMeta;
  if (!('resource' in access)) throw new Error('This call is not about a workspace');
  const actor = await authorize(services, bearerToken(request.headers.authorization), access, input);
  return next({ context: { actor } });
});
