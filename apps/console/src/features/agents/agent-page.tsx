import { useCall, useList, useWholeList, useWorkspace } from '@approval/client/react';
import { AgentSettings, type CallOutput, defaultAgentSettings } from '@approval/domain';
import { Anchor, Group, NativeSelect, SimpleGrid, Text, TextInput } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { type ReactNode, useState } from 'react';
import { Link, useNavigate, useParams } from 'react-router';
import { Action, Field, Form, Missing, Page, Section, tell } from '@/ui';

const MODEL_TIMEOUT_MS = 180_000;

function TryIt({ agentId, settings }: { agentId: string; settings: AgentSettings }): ReactNode {
  const { call, workspaceId } = useWorkspace();
  const [typed, setTyped] = useState('');
  const [search] = useDebouncedValue(typed, 300);
  const contacts = useList('records.list', { workspaceId, entity: 'contact', search }).data ?? [];
  const [chosen, choose] = useState('');
  const contactId = (contacts.find(({ id }) => id === chosen) ?? contacts[0])?.id ?? '';
  const [draft, setDraft] = useState<CallOutput<'writer.preview'>>();
  const preview = async (): Promise<void> =>
    setDraft(await call('writer.preview', { agentId, contactId, settings }, { timeoutMs: MODEL_TIMEOUT_MS }));
  return (
    <Section
      title="Try it"
      about="Drafts for one contact with the settings above, saved or not. Nothing is stored or sent."
    >
      <Group align="flex-end">
        <TextInput label="Find a contact" value={typed} onChange={({ target }) => setTyped(target.value)} />
        <NativeSelect
          label="Contact"
          value={contactId}
          data={contacts.map(({ id, name }) => ({ value: id, label: name }))}
          onChange={({ target }) => choose(target.value)}
        />
        <Action variant="light" disabled={!contactId} run={preview}>
          Try it
        </Action>
      </Group>
      {draft && <Text fw={700}>{draft.subject}</Text>}
      {draft && <Text style={{ whiteSpace: 'pre-wrap' }}>{draft.body}</Text>}
      {draft?.research.map(({ sourceTitle, excerpt }) => (
        <Text key={excerpt} size="sm" c="dimmed">
          {sourceTitle}: {excerpt}
        </Text>
      ))}
    </Section>
  );
}

export function AgentPage(): ReactNode {
  const { call, workspaceId } = useWorkspace();
  const { id = 'new' } = useParams();
  const navigate = useNavigate();
  const isNew = id === 'new';
  const agent = useCall('agents.get', { id }, { enabled: !isNew });
  const mailboxes = useWholeList('mailboxes.list', { workspaceId });
  if (!mailboxes.data || !(isNew || agent.data))
    return <Missing result={mailboxes.data ? agent : mailboxes} />;
  const options = mailboxes.data.map((mailbox) => ({ value: mailbox.id, label: mailbox.address }));

  async function save(settings: AgentSettings): Promise<void> {
    const saved = await (isNew
      ? call('agents.create', { workspaceId, ...settings })
      : call('agents.update', { id, ...settings }));
    tell('Saved');
    await navigate(`/agents/${saved.id}`, { replace: true });
  }

  if (options.length === 0)
    return (
      <Page title="New agent">
        <Anchor component={Link} to="/mailboxes">
          Connect a mailbox first
        </Anchor>
      </Page>
    );
  return (
    <Page
      title={agent.data?.name ?? 'New agent'}
      actions={
        !isNew && (
          <Anchor component={Link} to="/records">
            Enrol contacts
          </Anchor>
        )
      }
    >
      <Form
        key={id}
        schema={AgentSettings}
        values={agent.data ?? { ...defaultAgentSettings, name: '', mailboxId: options[0]?.value }}
        action="Save agent"
        onSubmit={save}
      >
        {(settings) => (
          <>
            <SimpleGrid cols={{ base: 1, sm: 3 }}>
              <Field name="name" label="Name" />
              <Field name="mailboxId" label="Sends from" options={options} />
              <Field name="tone" label="Tone" placeholder="Plain and brief" />
            </SimpleGrid>
            <Field
              name="offer"
              label="Facts about the offer"
              type="long"
              description="The local writer puts this in the email as it stands. A model may claim nothing else about you."
            />
            <Field
              name="instructions"
              label="Instructions"
              type="long"
              description="For a model: whom it writes to, and what to ask for."
            />
            <SimpleGrid cols={{ base: 1, sm: 2 }}>
              <Field name="allowedLinks" label="Allowed links, one a line" type="lines" />
              <Field name="rules" label="Standing rules, one a line" type="lines" />
            </SimpleGrid>
            <SimpleGrid cols={{ base: 1, sm: 3 }}>
              <Field name="followUpCount" label="Follow-ups" type="number" />
              <Field name="followUpAfterWorkingDays" label="After silent working days" type="number" />
              <Field name="pendingLimit" label="Most drafts pending at once" type="number" />
            </SimpleGrid>
            {!isNew && <TryIt agentId={id} settings={settings} />}
          </>
        )}
      </Form>
    </Page>
  );
}
