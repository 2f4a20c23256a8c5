import { useClient } from '@approval/client/react';
import type { ReactNode } from 'react';
import { notifier } from '@/platform/notifications';
import { Button, confirm } from '@/ui';

export function SignOutButton(): ReactNode {
  const client = useClient();

  async function signOut(): Promise<void> {
    const count = client.countUnsynced();
    const title = `${count === 1 ? '1 change has' : `${count} changes have`} not synced`;
    if (
      count > 0 &&
      !(await confirm({
        title,
        detail: 'Signing out deletes them from this device.',
        action: 'Sign out anyway',
      }))
    )
      return;
    await client.signOut();
    await notifier.schedule([]);
  }

  return <Button tone="danger" label="Sign out" onPress={signOut} />;
}
