import { useList, useWorkspace } from '@approval/client/react';
import { API_PATH, type Mailbox } from '@approval/domain';
import { Alert, Badge, Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useSearchParams } from 'react-router';
import { WorkspaceForm } from '@/features/workspaces';
import { Action, DataTable, openDialog, Page, Section, showSecret } from '@/ui';
import { ConnectForm, useMailboxTest } from './connect-form';
import { MailboxForm, ProspectReplyForm } from './mailbox-forms';

function healthOf({
  kind,
  holdReason,
  syncError,
  readsImap,
}: Mailbox): [label: string, color: string, detail: string] {
  if (holdReason) return ['Held', 'red', holdReason];
  if (syncError) return ['Cannot read replies', 'red', syncError];
  if (kind === 'local') return ['Local', 'gray', 'Delivers to nobody.'];
  return readsImap
    ? ['Connected', 'green', '']
    : ['Sends only', 'yellow', 'Replies must come through the inbound endpoint.'];
}

function Controls({ mailbox }: { mailbox: Mailbox }): ReactNode {
  const { call } = useWorkspace();
  const test = useMailboxTest();
  const { id, address } = mailbox;
  async function replaceToken(): Promise<void> {
    const { inboundToken } = await call('mailboxes.rotateInboundToken', { id });
    showSecret(
      'Inbound token',
      `Post raw mail to ${location.origin}${API_PATH}/inbound/${id} with this bearer token. It is shown only now.`,
      inboundToken,
    );
  }
  return (
    <Group gap={0} justify="flex-end">
      {mailbox.holdReason && <Action run={() => call('mailboxes.release', { id })}>Release</Action>}
      {mailbox.kind === 'local' ? (
        <Action run={() => openDialog('Reply as the prospect', <ProspectReplyForm mailboxId={id} />)}>
          Reply as the prospect
        </Action>
      ) : (
        <>
          <Action run={() => test(id)}>Test</Action>
          <Action run={() => openDialog(`Connect ${address} again`, <ConnectForm mailbox={mailbox} />)}>
            Reconnect
          </Action>
        </>
      )}
      <Action run={() => openDialog(address, <MailboxForm mailbox={mailbox} />)}>Edit</Action>
      <Action color="gray" warning="The old token stops working at once." run={replaceToken}>
        New inbound token
      </Action>
    </Group>
  );
}

export function MailboxesPage(): ReactNode {
  const mailboxes = useList('mailboxes.list', { workspaceId: useWorkspace().workspaceId });
  const [query] = useSearchParams();
  return (
    <Page
      title="Mailboxes"
      about="Where approved emails are sent from."
      actions={
        <Action variant="filled" run={() => openDialog('Connect a mailbox', <ConnectForm />)}>
          Connect a mailbox
        </Action>
      }
    >
      {query.has('error') && (
        <Alert color="red" title="The mailbox was not connected">
          {query.get('error')}
        </Alert>
      )}
      {query.has('connected') && <Alert color="green">The mailbox is connected. Test it to be sure.</Alert>}
      <DataTable
        result={mailboxes}
        empty="No mailbox yet. Connect one to give your agents an address."
        columns={{
          Mailbox: ({ displayName, address }) => `${displayName} <${address}>`,
          Health(mailbox) {
            const [label, color, detail] = healthOf(mailbox);
            return (
              <Stack gap={2}>
                <Badge color={color}>{label}</Badge>
                <Text size="xs" c="dimmed">
                  {detail}
                </Text>
              </Stack>
            );
          },
          Actions: (mailbox) => <Controls mailbox={mailbox} />,
        }}
      />
      <Section title="Workspace">
        <WorkspaceForm />
      </Section>
    </Page>
  );
}
