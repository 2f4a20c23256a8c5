import { useCall, useList, useWorkspace } from '@approval/client/react';
import { Alert, Anchor, Badge, Button, Code, Group, Stack, Text } from '@mantine/core';
import { QRCodeSVG } from 'qrcode.react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { NewWorkspaceForm } from '@/features/workspaces';
import { Action, openDialog, Page, Section } from '@/ui';

function PhoneStep(): ReactNode {
  const url = useCall('app.config', {}).data?.publicUrl ?? location.origin;
  const isLoopback = /\/\/(localhost|127\.|\[::1\])/.test(url);
  return (
    <Section
      title="7. Open the phone app"
      about={
        <Anchor href="/" underline="always" inherit>
          Open it in this browser
        </Anchor>
      }
    >
      {isLoopback ? (
        <Text size="sm">
          Only this computer can reach the server. For a phone, give it an HTTPS address: point a domain here
          and run <Code>caddy reverse-proxy --from approvals.example.com --to {location.host}</Code>, or use a
          tunnel. Then restart with <Code>PUBLIC_URL</Code> set to that address, and a QR code appears here.
        </Text>
      ) : (
        <Group>
          <QRCodeSVG value={url} size={160} marginSize={2} title={`QR code for ${url}`} />
          <Text>Scan this, sign in, and add the app to the home screen.</Text>
        </Group>
      )}
    </Section>
  );
}

export function StartPage(): ReactNode {
  const { workspaceId } = useWorkspace();
  const input = { workspaceId };
  const workspace = useCall('workspaces.get', input).data;
  const agents = useList('agents.list', input).data;
  const people =
    (useList('team.list', input).data?.length ?? 0) + (useList('invites.list', input).data?.length ?? 0);
  const steps = [
    [
      'Name the workspace',
      'And give the postal address for the footer.',
      '/mailboxes',
      workspace?.postalAddress,
    ],
    [
      'Connect a mailbox and test it',
      'The one your team really sends from, or a local one to try things.',
      '/mailboxes',
      useList('mailboxes.list', input).data?.length,
    ],
    [
      'Describe an agent',
      'What you offer, and how it should write.',
      '/agents',
      agents?.some(({ offer }) => offer),
    ],
    [
      'Import prospects',
      'A CSV file from your CRM or address book.',
      '/import',
      useList('records.list', { ...input, entity: 'contact' }).data?.length,
    ],
    [
      'Enrol them',
      'The agent drafts; nothing goes until a person approves.',
      '/records',
      agents?.some(({ counts }) => counts.active > 0),
    ],
    ['Invite the team', 'Anyone in it can approve.', '/team', people > 1],
  ] as const;

  return (
    <Page title="First steps" about="From here to a working team in about ten minutes.">
      {workspace?.isSample && (
        <Alert title="This is the sample workspace">
          <Stack align="flex-start" gap="xs">
            Its people are invented and it cannot send real email.
            <Action variant="filled" run={() => openDialog('New workspace', <NewWorkspaceForm />)}>
              Create your own workspace
            </Action>
          </Stack>
        </Alert>
      )}
      {steps.map(([title, about, path, isDone], index) => (
        <Section
          key={title}
          title={`${index + 1}. ${title}`}
          about={about}
          actions={
            <>
              {isDone ? <Badge color="green">Done</Badge> : null}
              <Button
                component={Link}
                to={path}
                variant={isDone ? 'subtle' : 'light'}
                aria-label={`Open: ${title}`}
              >
                Open
              </Button>
            </>
          }
        />
      ))}
      <PhoneStep />
    </Page>
  );
}
