import type { FastifyInstance } from 'fastify';
import { stopContacting } from '#features/drafts';
import { type Services, transact } from '#platform/services.ts';

type Link = { Params: { draftId: string; signature: string } };

function page(content: string): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<meta name="robots" content="noindex"><meta name="color-scheme" content="light dark"><title>Unsubscribe</title>
<main style="font:16px/1.5 system-ui;max-width:28rem;margin:20vh auto;padding:16px">${content}</main></html>`;
}

const confirmation = page(`<h1>Unsubscribe</h1><p>You will get no more emails from this sender.</p>
<form method="post"><button style="font:inherit;padding:12px 24px">Unsubscribe</button></form>`);

/** RFC 8058. Link scanners follow a GET, so only a POST unsubscribes. */
export function serveUnsubscribe(app: FastifyInstance, services: Services): void {
  // Mail providers post either form encoding, and the body says nothing that we need.
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));
  app.route<Link>({
    method: ['GET', 'POST'],
    url: '/unsubscribe/:draftId/:signature',
    bodyLimit: 4096,
    async handler({ method, params: { draftId, signature } }, reply) {
      reply.type('text/html; charset=utf-8');
      if (!services.secrets.verify('unsubscribe', draftId, signature)) {
        return reply
          .status(404)
          .send(page('<h1>This link is incomplete</h1><p>Reply “unsubscribe” to the email instead.</p>'));
      }
      if (method !== 'POST') return confirmation;
      await transact(services, async (tx) => {
        const draft = await tx.db
          .selectFrom('drafts')
          .select(['workspaceId', 'toEmail'])
          .where('id', '=', draftId)
          .executeTakeFirst();
        if (draft) await stopContacting(tx, draft.workspaceId, [draft.toEmail], 'opt_out');
      });
      return page('<h1>You are unsubscribed</h1><p>You will get no more emails from this sender.</p>');
    },
  });
}
