import { extname, join } from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { refusal } from './errors.ts';

/** The folders that hold the built web apps. */
export type WebApps = { phone: string; console: string };

const HASHED_FILE = /[\\/](?:_expo[\\/]static|assets)[\\/]/;

export async function serveWebApps(
  app: FastifyInstance,
  folders: WebApps,
  sentryDsn?: string,
): Promise<void> {
  await app.register(helmet, {
    // Whether to insist on HTTPS is for the proxy that provides it.
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      directives: {
        connectSrc: ["'self'", ...(sentryDsn ? [new URL(sentryDsn).origin] : [])],
        upgradeInsecureRequests: null,
      },
    },
  });

  for (const [prefix, root] of [
    ['/', folders.phone],
    ['/console', folders.console],
  ] as const) {
    await app.register(
      async (scope) => {
        await scope.register(fastifyStatic, {
          root,
          preCompressed: true,
          cacheControl: false,
          suppressWarning: true,
          setHeaders: (reply, path) =>
            reply.header(
              'cache-control',
              HASHED_FILE.test(join(path)) ? 'public, max-age=31536000, immutable' : 'no-cache',
            ),
        });
        scope.get('/', (_request, reply) => reply.sendFile('index.html'));
        scope.setNotFoundHandler((request, reply) => {
          const [path = ''] = request.url.split('?');
          const isScreen = request.method === 'GET' && !path.startsWith('/api/') && extname(path) === '';
          if (!isScreen) throw refusal('NOT_FOUND', `There is no ${request.method} ${path}`);
          return reply.sendFile('index.html');
        });
      },
      { prefix },
    );
  }
}
