import { useCall, useClient, useWorkspace } from '@approval/client/react';
import { DEFAULT_SEND_RATE, WorkspaceSettings } from '@approval/domain';
import { SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { closeDialogs, Field, Form, Missing, tell } from '@/ui';

export function tellReturned({ returnedDrafts }: { returnedDrafts: number }): void {
  tell(
    returnedDrafts === 0
      ? 'Saved'
      : `Saved. ${returnedDrafts === 1 ? '1 approved email needs' : `${returnedDrafts} approved emails need`} approving again.`,
  );
}

function Fields({ timeZone }: { timeZone: string }): ReactNode {
  return (
    <>
      <SimpleGrid type="container" cols={{ base: 1, '560px': 3 }}>
        <Field name="name" label="Workspace name" />
        <Field name="sendRatePerHour" label="Emails an hour, per mailbox" type="number" />
        <Field
          name="timeZone"
          label="Time zone"
          options={[...new Set([timeZone, 'UTC', ...Intl.supportedValuesOf('timeZone')])]}
        />
      </SimpleGrid>
      <Field
        name="postalAddress"
        label="Postal address"
        description="In every email's footer, as the law in many countries requires. Changing it returns approved emails for approval."
      />
    </>
  );
}

export function NewWorkspaceForm(): ReactNode {
  const { session, chooseWorkspace } = useClient();
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  async function create(settings: WorkspaceSettings): Promise<void> {
    const { id } = await session.call('workspaces.create', settings);
    await session.refresh();
    chooseWorkspace(id);
    closeDialogs();
  }
  return (
    <Form
      schema={WorkspaceSettings}
      values={{ name: '', sendRatePerHour: DEFAULT_SEND_RATE, timeZone, postalAddress: '' }}
      action="Create workspace"
      onSubmit={create}
    >
      <Fields timeZone={timeZone} />
    </Form>
  );
}

export function WorkspaceForm(): ReactNode {
  const { call, workspaceId } = useWorkspace();
  const workspace = useCall('workspaces.get', { workspaceId });
  if (!workspace.data) return <Missing result={workspace} />;
  return (
    <Form
      schema={WorkspaceSettings}
      values={workspace.data}
      action="Save workspace"
      onSubmit={(settings) => call('workspaces.update', { workspaceId, ...settings }).then(tellReturned)}
    >
      <Fields timeZone={workspace.data.timeZone} />
    </Form>
  );
}
