import { useWholeList, useWorkspace } from '@approval/client/react';
import type { Agent } from '@approval/domain';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { TabScreen } from '@/features/workspaces';
import { Chips, List } from '@/ui';
import { AgentCard } from './agent-card';

const filters = [
  { value: 'running', name: 'Running', count: ({ state }: Agent) => Number(state === 'running') },
  { value: 'replied', name: 'Replied', count: ({ counts }: Agent) => counts.replied },
  { value: 'waiting', name: 'Waiting', count: ({ counts }: Agent) => counts.waiting },
] as const;

export function AgentsScreen(): ReactNode {
  const agents = useWholeList(
    'agents.list',
    { workspaceId: useWorkspace().workspaceId },
    { subscribed: useIsFocused() },
  );
  const [chosen, choose] = useState<(typeof filters)[number]['value']>();
  const filter = filters.find(({ value }) => value === chosen);
  const options = filters.map(({ value, name, count }) => ({
    value,
    label: `${name} ${agents.data?.reduce((sum, agent) => sum + count(agent), 0) ?? ''}`,
  }));

  return (
    <TabScreen
      title="Agents"
      controls={
        <Chips
          label="Filter"
          options={options}
          value={chosen}
          onChange={(value) => choose(value === chosen ? undefined : value)}
        />
      }
    >
      <List
        result={{
          ...agents,
          data: filter ? agents.data?.filter((agent) => filter.count(agent) > 0) : agents.data,
        }}
        extraData={chosen}
        empty={
          filter
            ? { icon: 'bot', title: 'No agent matches', detail: 'Tap the filter again to see them all.' }
            : { icon: 'bot', title: 'No agents yet', detail: 'An admin sets them up in the web app.' }
        }
        renderRow={(agent) => <AgentCard agent={agent} filter={chosen === 'running' ? undefined : chosen} />}
      />
    </TabScreen>
  );
}
