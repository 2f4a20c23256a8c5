import { useCall, useIsOnline, useWholeList, useWorkspace } from '@approval/client/react';
import type { Contact } from '@approval/domain';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { attempt, Button, Card, confirm, Detail, Inline, Sheet, showToast, Text, Touch } from '@/ui';
import { StagePill } from './subagent-row';

function AgentPicker({ contactId, onClose }: { contactId: string; onClose(): void }): ReactNode {
  const { call, workspaceId } = useWorkspace();
  const agents = useWholeList('agents.list', { workspaceId }).data;

  async function handTo(agentId: string): Promise<void> {
    onClose();
    const skipped = (await attempt(() => call('agents.enroll', { agentId, contactIds: [contactId] })))
      ?.skipped[0];
    if (skipped) showToast({ title: 'Not handed over', detail: skipped.reason });
  }

  return (
    <Sheet title="Hand to an agent" onClose={onClose}>
      {agents?.map(({ id, name }) => (
        <Button key={id} label={name} onPress={() => handTo(id)} />
      ))}
      {agents?.length === 0 && (
        <Detail>There are no agents yet. An admin sets them up in the web app.</Detail>
      )}
    </Sheet>
  );
}

/** Which agent is working on a contact, with the means to start and stop that. */
export function AgentWork({ contact }: { contact: Contact }): ReactNode {
  const { call, workspaceId } = useWorkspace();
  const isOnline = useIsOnline();
  const [isPicking, setPicking] = useState(false);
  const subagent = useCall('subagents.forContact', { workspaceId, contactId: contact.id }).data?.subagent;

  async function stop(id: string): Promise<void> {
    const question = {
      title: `Stop the agent's work on ${contact.name}?`,
      detail: 'Its unsent emails to them will not go.',
      action: 'Stop',
    };
    if (await confirm(question)) await attempt(() => call('subagents.close', { id }));
  }

  if (subagent) {
    return (
      <Card style={{ paddingVertical: 4 }}>
        <Inline spread>
          <Touch style={{ flex: 1 }} onPress={() => router.push(`/subagents/${subagent.id}`)}>
            <Inline wrap gap={6}>
              <Text weight="600">{subagent.agentName}</Text>
              <StagePill stage={subagent.stage} />
            </Inline>
          </Touch>
          <Button
            look="link"
            tone="danger"
            label="Stop"
            disabled={!isOnline}
            onPress={() => stop(subagent.id)}
          />
        </Inline>
      </Card>
    );
  }
  return (
    <>
      <Button icon="bot" label="Hand to an agent" disabled={!isOnline} onPress={() => setPicking(true)} />
      {isPicking && <AgentPicker contactId={contact.id} onClose={() => setPicking(false)} />}
    </>
  );
}
