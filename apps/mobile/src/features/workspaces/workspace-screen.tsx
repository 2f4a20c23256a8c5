import type { CallError } from '@approval/client';
import { useClient, useOpenWorkspace } from '@approval/client/react';
import type { Workspace } from '@approval/domain';
import { router } from 'expo-router';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { SignOutButton } from '@/features/auth';
import { Avatar, Button, Detail, Icon, Inline, Row, Rows, Screen, Text } from '@/ui';

export function WorkspaceScreen(): ReactNode {
  const { session, chooseWorkspace } = useClient();
  const open = useOpenWorkspace();
  const [{ data, error }, setResult] = useState<{ data?: Workspace[]; error: CallError | null }>({
    error: null,
  });

  const load = useCallback(async () => {
    await session.refresh();
    setResult(
      await session.call('workspaces.list', {}).then(
        ({ items }) => ({ data: items, error: null }),
        (failure) => ({ error: failure }),
      ),
    );
  }, [session]);
  useEffect(() => void load(), [load]);

  function choose(id: string): void {
    chooseWorkspace(id);
    if (open) router.dismissTo('/');
  }

  return (
    <Screen title="Choose a workspace" back={open ? 'Settings' : undefined}>
      <Rows
        result={{ data, error, retry: load, hasMore: false, loadMore: load }}
        empty={{
          icon: 'users',
          title: 'Ask your admin for an invite',
          detail: 'This account is in no workspace yet.',
          action: <Button label="Check again" onPress={load} />,
        }}
        renderRow={({ id, name, role }) => (
          <Row lead={<Avatar name={name} />} onPress={() => choose(id)}>
            <Inline spread>
              <Text weight="600">{name}</Text>
              {id === open?.workspaceId && <Icon name="check" color="accent" />}
            </Inline>
            <Detail>{role === 'admin' ? 'Admin' : 'Member'}</Detail>
          </Row>
        )}
      />
      {!open && <SignOutButton />}
    </Screen>
  );
}
