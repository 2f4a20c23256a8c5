import { useIsAdmin, useIsOnline, useList, useWorkspace } from '@approval/client/react';
import type { Agent } from '@approval/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { attempt, Card, Detail, Inline, MARGIN, Pill, Rows, Stack, Switch, Text, Touch } from '@/ui';
import { SubagentRow } from './subagent-row';

export type ProspectFilter = 'replied' | 'waiting';

const states = {
  running: ['Running', 'success'],
  paused: ['Paused', 'warning'],
  error: ['Error', 'danger'],
} as const;

function remarkOn({ state, errorMessage, idleReason, counts, pendingLimit }: Agent): string | null {
  if (state === 'error') return errorMessage;
  if (state === 'paused')
    return counts.queued > 0
      ? `${counts.queued === 1 ? '1 approved email is' : `${counts.queued} approved emails are`} held.`
      : null;
  return (
    idleReason ??
    (counts.pending >= pendingLimit ? `Waiting for decisions on ${counts.pending} drafts.` : null)
  );
}

function Prospects({ agentId, filter }: { agentId: string; filter: ProspectFilter }): ReactNode {
  const prospects = useList('subagents.list', { agentId, filter, limit: 20 });
  return (
    <Rows
      result={prospects}
      empty={{ icon: 'users', title: 'No prospects' }}
      renderRow={(subagent) => <SubagentRow subagent={subagent} />}
    />
  );
}

export function AgentCard({ agent, filter }: { agent: Agent; filter?: ProspectFilter }): ReactNode {
  const { call } = useWorkspace();
  const isAdmin = useIsAdmin();
  const isOnline = useIsOnline();
  const { id, name, state, counts } = agent;
  const [label, tone] = states[state];
  const remark = remarkOn(agent);
  return (
    <Card
      gap={0}
      style={{
        marginHorizontal: MARGIN,
        marginTop: 8,
        paddingHorizontal: MARGIN,
        paddingBottom: filter ? 0 : 14,
        overflow: 'hidden',
      }}
    >
      <Touch onPress={() => router.navigate(`/agents/${id}`)} style={{ gap: 8 }}>
        <Inline wrap style={{ paddingRight: 54, minHeight: 28 }}>
          <Text size="body" weight="700">
            {name}
          </Text>
          <Pill label={label} tone={tone} />
        </Inline>
        <Inline wrap>
          {Object.entries({ Active: counts.active, Replied: counts.replied, Waiting: counts.waiting }).map(
            ([title, count]) => (
              <Stack key={title} gap={0} style={{ flexGrow: 1 }}>
                <Text size="heading" weight="700">
                  {count}
                </Text>
                <Detail>{title}</Detail>
              </Stack>
            ),
          )}
        </Inline>
        {remark && <Detail>{remark}</Detail>}
      </Touch>
      {isAdmin && (
        <View style={{ position: 'absolute', top: 6, right: MARGIN }}>
          <Switch
            label={`${state === 'running' ? 'Pause' : 'Resume'} ${name}`}
            value={state === 'running'}
            disabled={!isOnline}
            onChange={(runs) => attempt(() => call('agents.setPaused', { id, paused: !runs }))}
          />
        </View>
      )}
      {filter && <Prospects agentId={id} filter={filter} />}
    </Card>
  );
}
