import { useCall, useWorkspace } from '@approval/client/react';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconButton, Inline, Screen } from '@/ui';

type Props = {
  title: string;
  add?: { label: string; onPress(): void };
  controls?: ReactNode;
  children: ReactNode;
};

export function TabScreen({ add, ...props }: Props): ReactNode {
  const { workspaceId } = useWorkspace();
  const corner = (
    <Inline gap={0} style={{ marginRight: -10 }}>
      {add && <IconButton icon="plus" tone="accent" {...add} />}
      <IconButton icon="settings" label="Settings" onPress={() => router.push('/settings')} />
    </Inline>
  );
  return (
    <Screen
      {...props}
      scroll={false}
      eyebrow={useCall('workspaces.get', { workspaceId }).data?.name ?? ''}
      corner={corner}
    />
  );
}
