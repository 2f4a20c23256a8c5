import { useWholeList, useWorkspace } from '@approval/client/react';
import { type Enrolment, Id, MAX_PAGE_SIZE } from '@approval/domain';
import { List, Stack, Text } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import * as z from 'zod';
import { Field, Form, Missing } from '@/ui';

/** Enrols the chosen contacts or, with none chosen, every contact that the search finds. */
export function EnrolForm({ chosen, search }: { chosen: string[]; search: string }): ReactNode {
  const { call, workspaceId } = useWorkspace();
  const agents = useWholeList('agents.list', { workspaceId });
  const [result, setResult] = useState<Enrolment>();

  async function* batches(): AsyncGenerator<string[]> {
    for (let at = 0; at < chosen.length; at += MAX_PAGE_SIZE) yield chosen.slice(at, at + MAX_PAGE_SIZE);
    for (let cursor: string | null | undefined; chosen.length === 0 && cursor !== null; ) {
      const { items, nextCursor } = await call('records.list', {
        workspaceId,
        entity: 'contact',
        search,
        cursor,
        limit: MAX_PAGE_SIZE,
      });
      yield items.map(({ id }) => id);
      cursor = nextCursor;
    }
  }

  async function enrol({ agentId }: { agentId: string }): Promise<void> {
    const total: Enrolment = { enrolled: 0, skipped: [] };
    for await (const contactIds of batches()) {
      const { enrolled, skipped } = await call('agents.enroll', { agentId, contactIds });
      total.enrolled += enrolled;
      total.skipped.push(...skipped);
    }
    setResult(total);
  }

  if (result) {
    return (
      <Stack>
        <Text fw={600}>
          {result.enrolled} enrolled, {result.skipped.length} skipped
        </Text>
        <List size="sm">
          {result.skipped.map(({ contactId, name, reason }) => (
            <List.Item key={contactId}>
              {name}: {reason}
            </List.Item>
          ))}
        </List>
      </Stack>
    );
  }
  if (!agents.data) return <Missing result={agents} />;
  if (agents.data.length === 0) return <Text>Create an agent first.</Text>;
  return (
    <Form
      schema={z.object({ agentId: Id })}
      values={{ agentId: agents.data[0]?.id }}
      action="Enrol"
      onSubmit={enrol}
    >
      <Field
        name="agentId"
        label="Agent"
        options={agents.data.map(({ id, name }) => ({ value: id, label: name }))}
      />
    </Form>
  );
}
