import type { Stage, Subagent } from '@approval/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Age, Avatar, Inline, Person, Pill, Row, type Tone } from '@/ui';

const stages: Record<Stage, [label: string, tone: Tone]> = {
  researching: ['Researching', 'muted'],
  drafting: ['Drafting', 'muted'],
  awaiting_approval: ['Awaiting approval', 'warning'],
  sent: ['Sent', 'success'],
  replied: ['Replied', 'accent'],
  waiting: ['Waiting', 'muted'],
  closed: ['Closed', 'muted'],
};

export function StagePill({ stage }: { stage: Stage }): ReactNode {
  const [label, tone] = stages[stage];
  return <Pill label={label} tone={tone} />;
}

export function SubagentRow({ subagent }: { subagent: Subagent }): ReactNode {
  return (
    <Row
      lead={<Avatar name={subagent.contactName} />}
      onPress={() => router.push(`/subagents/${subagent.id}`)}
    >
      <Person name={subagent.contactName} about={subagent.companyName} />
      <Inline spread wrap>
        <StagePill stage={subagent.stage} />
        <Age since={subagent.lastActivityAt} />
      </Inline>
    </Row>
  );
}
