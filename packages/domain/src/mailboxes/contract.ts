import * as z from 'zod';
import { admin, ById, call, Email, InWorkspace, line, member, pageOf, paging } from '../api/index.ts';
import { Mailbox, MailboxSettings, OAuthProvider } from './mailbox.ts';

const servers = {
  smtpUrl: z
    .url({ protocol: /^smtps?$/, error: 'Use an smtp:// or smtps:// address' })
    .max(2000)
    .optional(),
  imapUrl: z
    .url({ protocol: /^imaps?$/, error: 'Use an imap:// or imaps:// address' })
    .max(2000)
    .optional(),
};

const Probe = z.object({ ok: z.boolean(), message: z.string() });
const InboundToken = z.object({ inboundToken: z.string() });

export const mailboxesContract = {
  list: call(member(), 'The sending mailboxes').input(InWorkspace.extend(paging)).output(pageOf(Mailbox)),
  create: call(admin(), 'Add a mailbox; without `smtpUrl` it is local and delivers to nobody')
    .input(
      InWorkspace.extend({
        ...MailboxSettings.partial().required({ displayName: true }).shape,
        address: Email,
        ...servers,
      }),
    )
    .output(Mailbox.extend(InboundToken.shape)),
  update: call(
    admin('mailbox'),
    'Change a mailbox; a new name or signature returns approved drafts for approval',
  )
    .input(ById.extend({ ...MailboxSettings.partial().shape, ...servers }))
    .output(Mailbox.extend({ returnedDrafts: z.int() })),
  test: call(admin('mailbox'), 'Sign in to the mail servers without sending')
    .input(ById)
    .output(z.object({ smtp: Probe, imap: Probe.nullable() })),
  release: call(admin('mailbox'), 'Lift a hold').input(ById).output(Mailbox),
  rotateInboundToken: call(admin('mailbox'), 'Replace the token of the inbound endpoint')
    .input(ById)
    .output(InboundToken),
  oauthProviders: call(admin(), 'The providers that this server has OAuth clients for')
    .input(InWorkspace)
    .output(z.object({ providers: z.array(OAuthProvider), redirectUrl: z.string() })),
  startOAuth: call(admin(), "The provider's consent page, which leads back to /console/mailboxes")
    .input(InWorkspace.extend({ provider: OAuthProvider, address: Email, displayName: line(100) }))
    .output(z.object({ url: z.string() })),
};
