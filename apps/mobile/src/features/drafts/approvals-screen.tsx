import { useCall, useWorkspace } from '@approval/client/react';
import { type ReactNode, useState } from 'react';
import { TabScreen } from '@/features/workspaces';
import { usePreferences } from '@/platform/preferences';
import { Chips, Segmented } from '@/ui';
import { OutgoingList } from './outgoing-list';
import { PendingList } from './pending-list';
import { usePendingCount } from './use-pending';

type View = 'pending' | 'outgoing';

function Controls({ view, onChange }: { view: View; onChange(view: View): void }): ReactNode {
  const { workspaceId } = useWorkspace();
  const outgoing = useCall('workspaces.counts', { workspaceId }).data?.outgoing;
  const onlyMine = usePreferences((preferences) => preferences.onlyMine);
  const views = [
    { value: 'pending', label: `Pending ${usePendingCount() ?? ''}` },
    { value: 'outgoing', label: `Outgoing ${outgoing ?? ''}` },
  ] as const;
  return (
    <>
      <Segmented label="View" options={[...views]} value={view} onChange={onChange} />
      {view === 'pending' && (
        <Chips
          label="Whose contacts"
          options={[
            { value: false, label: 'All' },
            { value: true, label: 'Mine' },
          ]}
          value={onlyMine}
          onChange={(value) => usePreferences.setState({ onlyMine: value })}
        />
      )}
    </>
  );
}

export function ApprovalsScreen(): ReactNode {
  const [view, setView] = useState<View>('pending');
  return (
    <TabScreen title="Approvals" controls={<Controls view={view} onChange={setView} />}>
      {view === 'pending' ? <PendingList /> : <OutgoingList />}
    </TabScreen>
  );
}
