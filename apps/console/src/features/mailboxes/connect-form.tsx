import { useCall, useWorkspace } from '@approval/client/react';
import { Email, line, type Mailbox } from '@approval/domain';
import { Code, SimpleGrid, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { closeDialogs, Field, Form, tell } from '@/ui';

const Server = z
  .string()
  .trim()
  .regex(/^(?:[\w.-]+(?::\d{1,5})?)?$/, 'Enter a host, or host:port');

const Connection = z
  .object({
    way: z.enum(['password', 'google', 'microsoft', 'local']),
    address: Email,
    displayName: line(100),
    smtp: Server,
    imap: Server,
    user: z.string().trim(),
    password: z.string(),
  })
  .refine(({ way, smtp }) => way !== 'password' || smtp, { path: ['smtp'], error: 'Required' });

const ways = [
  { value: 'password', label: 'With a password or app password' },
  { value: 'google', label: 'Sign in with Google' },
  { value: 'microsoft', label: 'Sign in with Microsoft 365' },
  { value: 'local', label: 'A local mailbox, which delivers to nobody' },
];

/** Ports 465 and 993 begin with TLS; any other must offer STARTTLS. */
function serverUrl(protocol: 'smtp' | 'imap', server: string, login: string): string | undefined {
  const port = server.split(':')[1] ?? { smtp: '587', imap: '993' }[protocol];
  return server ? `${protocol}${['465', '993'].includes(port) ? 's' : ''}://${login}@${server}` : undefined;
}

export function useMailboxTest(): (id: string) => Promise<void> {
  const { call } = useWorkspace();
  return async (id) => {
    const { smtp, imap } = await call('mailboxes.test', { id }, { timeoutMs: 60_000 });
    tell(`Sending: ${smtp.message}`, smtp.ok ? 'green' : 'red');
    if (imap) tell(`Receiving: ${imap.message}`, imap.ok ? 'green' : 'red');
  };
}

/** Adds a mailbox, or gives an existing one a new sign-in. */
export function ConnectForm({ mailbox }: { mailbox?: Mailbox }): ReactNode {
  const { call, workspaceId } = useWorkspace();
  const oauth = useCall('mailboxes.oauthProviders', { workspaceId }).data;
  const test = useMailboxTest();

  async function connect({
    way,
    smtp,
    imap,
    user,
    password,
    ...sender
  }: z.output<typeof Connection>): Promise<void> {
    if (way === 'google' || way === 'microsoft')
      return location.assign(
        (await call('mailboxes.startOAuth', { workspaceId, provider: way, ...sender })).url,
      );
    const login = `${encodeURIComponent(user || sender.address)}:${encodeURIComponent(password)}`;
    const servers =
      way === 'local'
        ? {}
        : { smtpUrl: serverUrl('smtp', smtp, login), imapUrl: serverUrl('imap', imap, login) };
    const { id } = await (mailbox
      ? call('mailboxes.update', { id: mailbox.id, ...servers })
      : call('mailboxes.create', { workspaceId, ...sender, ...servers }));
    await test(id);
    closeDialogs();
  }

  const values = {
    way: mailbox?.oauthProvider ?? 'password',
    address: mailbox?.address ?? '',
    displayName: mailbox?.displayName ?? '',
    smtp: '',
    imap: '',
    user: '',
    password: '',
  } as const;
  return (
    <Form schema={Connection} values={values} action="Connect and test" onSubmit={connect}>
      {({ way }) => (
        <>
          <Field name="way" label="How to connect" options={mailbox ? ways.slice(0, -1) : ways} />
          <SimpleGrid cols={{ base: 1, xs: 2 }}>
            {!mailbox && <Field name="address" label="Address" type="email" />}
            {!mailbox && <Field name="displayName" label="Sender name" />}
            {way === 'password' && (
              <>
                <Field name="smtp" label="SMTP server" placeholder="smtp.gmail.com:587" />
                <Field name="imap" label="IMAP server, for replies" placeholder="imap.gmail.com:993" />
                <Field name="user" label="User name, if not the address" autoComplete="off" />
                <Field name="password" label="Password" type="password" autoComplete="new-password" />
              </>
            )}
          </SimpleGrid>
          {(way === 'google' || way === 'microsoft') && oauth && !oauth.providers.includes(way) && (
            <Text size="sm">
              First register an OAuth app there with the redirect address <Code>{oauth.redirectUrl}</Code>,
              and start the server with <Code>{way.toUpperCase()}_CLIENT_ID</Code> and{' '}
              <Code>{way.toUpperCase()}_CLIENT_SECRET</Code>.
            </Text>
          )}
        </>
      )}
    </Form>
  );
}
