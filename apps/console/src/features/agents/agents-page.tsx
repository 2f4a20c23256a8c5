import { useCall, useList, useWorkspace } from '@approval/client/react';
import { Anchor, Badge, Button, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Action, DataTable, Page } from '@/ui';

const states = { running: ['Running', 'green'], paused: ['Paused', 'yellow'], error: ['Error', 'red'] };

export function AgentsPage(): ReactNode {
  const { call, workspaceId } = useWorkspace();
  const usage = useCall('writer.usage', { workspaceId }).data?.items;
  const actions = (
    <>
      <Action variant="default" run={() => call('agents.pauseAll', { workspaceId })}>
        Pause all
      </Action>
      <Button component={Link} to="/agents/new">
        New agent
      </Button>
    </>
  );
  return (
    <Page
      title="Agents"
      about="A paused agent drafts nothing, and its approved emails are held."
      actions={actions}
    >
      <DataTable
        result={useList('agents.list', { workspaceId })}
        empty="No agents yet."
        columns={{
          Agent: ({ id, name }) => (
            <Anchor component={Link} to={`/agents/${id}`} fw={600} inherit>
              {name}
            </Anchor>
          ),
          State: ({ state, errorMessage, idleReason }) => (
            <>
              <Badge color={states[state][1]}>{states[state][0]}</Badge>
              <Text size="xs" c="dimmed">
                {errorMessage ?? idleReason}
              </Text>
            </>
          ),
          Prospects: ({ counts }) => counts.active,
          Pending: ({ counts }) => counts.pending,
          'Tokens today / 30 days': ({ id }) => {
            const { today = 0, last30Days = 0 } = usage?.find(({ agentId }) => agentId === id) ?? {};
            return `${today.toLocaleString()} / ${last30Days.toLocaleString()}`;
          },
          Actions: ({ id, state }) => (
            <Action run={() => call('agents.setPaused', { id, paused: state === 'running' })}>
              {state === 'running' ? 'Pause' : 'Resume'}
            </Action>
          ),
        }}
      />
    </Page>
  );
}
