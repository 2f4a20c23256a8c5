import { useCall, useClient, useOpenWorkspace, useSession, useWorkspace } from '@approval/client/react';
import { Anchor, AppShell, Burger, Group, NativeSelect, NavLink, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { lazy, type ReactNode, Suspense, useEffect } from 'react';
import { Link, Navigate, Route, Routes, useLocation } from 'react-router';
import { AgentPage, AgentsPage, WriterPage } from '@/features/agents';
import { AccountPage, Doorway, InvitePage, SignInPage } from '@/features/auth';
import { FieldsPage } from '@/features/fields';
import { ImportPage } from '@/features/imports';
import { IntegrationsPage } from '@/features/integrations';
import { MailboxesPage } from '@/features/mailboxes';
import { DoNotContactPage } from '@/features/opt-outs';
import { RecordsPage } from '@/features/records';
import { StartPage } from '@/features/start';
import { AuditPage, TeamPage } from '@/features/team';
import { NewWorkspaceForm } from '@/features/workspaces';
import { Action, Missing, openDialog, Page } from '@/ui';

// The charts are a third of the console's size.
const ResultsPage = lazy(async () => ({ default: (await import('@/features/results')).ResultsPage }));

const pages = [
  ['/', 'First steps', StartPage],
  ['/mailboxes', 'Mailboxes', MailboxesPage],
  ['/agents', 'Agents', AgentsPage],
  ['/writer', 'Writer', WriterPage],
  ['/records', 'Records', RecordsPage],
  ['/import', 'Import', ImportPage],
  ['/fields', 'Fields', FieldsPage],
  ['/do-not-contact', 'Do not contact', DoNotContactPage],
  ['/team', 'Team', TeamPage],
  ['/results', 'Results', ResultsPage],
  ['/audit', 'Audit log', AuditPage],
  ['/integrations', 'API and webhooks', IntegrationsPage],
] as const;

const NEW = 'new';

function Shell(): ReactNode {
  const { chooseWorkspace, signOut } = useClient();
  const { workspaceId } = useWorkspace();
  const { user } = useSession();
  const { pathname } = useLocation();
  const [isMenuOpen, menu] = useDisclosure();
  const workspaces = useCall('workspaces.list', {});
  const role = workspaces.data?.items.find(({ id }) => id === workspaceId)?.role;
  const shown = [...(role === 'admin' ? pages : []), ['/account', 'Account', AccountPage] as const];
  const options = [
    ...(workspaces.data?.items ?? []).map(({ id, name }) => ({ value: id, label: name })),
    ...(user?.canCreateWorkspaces ? [{ value: NEW, label: 'New workspace…' }] : []),
  ];
  const forMembers = (
    <Page title="Set-up is for admins">
      <Anchor href="/">Open the phone app</Anchor>
    </Page>
  );

  return (
    <AppShell
      padding="md"
      header={{ height: 56 }}
      navbar={{ width: 208, breakpoint: 'sm', collapsed: { mobile: !isMenuOpen } }}
    >
      <AppShell.Header>
        <Group h="100%" px="md" wrap="nowrap">
          <Burger opened={isMenuOpen} onClick={menu.toggle} hiddenFrom="sm" aria-label="Menu" />
          <Text fw={700} visibleFrom="sm" size="sm" w={192}>
            Sales Agent Approval
          </Text>
          <NativeSelect
            aria-label="Workspace"
            data={options}
            value={workspaceId}
            onChange={({ target }) =>
              target.value === NEW
                ? openDialog('New workspace', <NewWorkspaceForm />)
                : chooseWorkspace(target.value)
            }
          />
          <Action ml="auto" run={signOut}>
            Sign out
          </Action>
        </Group>
      </AppShell.Header>
      <AppShell.Navbar p="xs" style={{ overflowY: 'auto' }}>
        {shown.map(([path, label]) => (
          <NavLink
            key={path}
            component={Link}
            to={path}
            label={label}
            onClick={menu.close}
            active={path === '/' ? pathname === path : pathname.startsWith(path)}
            style={{ borderRadius: 8 }}
          />
        ))}
        <NavLink href="/" label="Phone app ↗" />
      </AppShell.Navbar>
      <AppShell.Main>
        {role ? (
          <Suspense>
            <Routes>
              {shown.map(([path, , Component]) => (
                <Route key={path} path={path} Component={Component} />
              ))}
              <Route path="/agents/:id" Component={AgentPage} />
              <Route path="*" element={role === 'admin' ? <Navigate to="/" replace /> : forMembers} />
            </Routes>
          </Suspense>
        ) : (
          <Missing result={workspaces} />
        )}
      </AppShell.Main>
    </AppShell>
  );
}

export function App(): ReactNode {
  const { chooseWorkspace, signOut } = useClient();
  const { user } = useSession();
  const open = useOpenWorkspace();
  const newest = user?.workspaceIds.at(-1);
  useEffect(() => {
    if (!open && newest) chooseWorkspace(newest);
  }, [open, newest, chooseWorkspace]);

  if (useLocation().pathname === '/invite') return <InvitePage />;
  if (!user) return <SignInPage />;
  if (open) return <Shell key={open.workspaceId} />;
  if (newest) return null;
  return (
    <Doorway
      title={user.canCreateWorkspaces ? 'Name your workspace' : 'Ask your admin for an invite'}
      actions={<Action run={signOut}>Sign out</Action>}
    >
      <Stack>{user.canCreateWorkspaces && <NewWorkspaceForm />}</Stack>
    </Doorway>
  );
}
