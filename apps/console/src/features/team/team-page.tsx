import { useCall, useList, useWholeList, useWorkspace } from '@approval/client/react';
import { Email, Id, type Member, Role, TaskValues } from '@approval/domain';
import { NativeSelect, Text, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import * as z from 'zod';
import {
  Action,
  attempt,
  closeDialogs,
  DataTable,
  Field,
  Form,
  formatTime,
  openDialog,
  Page,
  Section,
  showSecret,
  tell,
} from '@/ui';

const roles = [
  { value: 'member', label: 'Member' },
  { value: 'admin', label: 'Admin' },
];

function InviteForm(): ReactNode {
  const { call, workspaceId } = useWorkspace();
  const origin = useCall('app.config', {}).data?.publicUrl ?? location.origin;
  async function invite(input: { email: string; role: Role; sendEmail: boolean }): Promise<void> {
    const { token, emailed } = await call('invites.create', { workspaceId, ...input });
    const unsent = input.sendEmail
      ? 'It could not be emailed: that needs SYSTEM_SMTP_URL and PUBLIC_URL on the server. '
      : '';
    showSecret(
      'Invite link',
      `${emailed ? 'It has been emailed. ' : unsent}The link works once, for 7 days.`,
      `${origin}/console/invite#${token}`,
    );
  }
  return (
    <Form
      schema={z.object({ email: Email, role: Role, sendEmail: z.boolean() })}
      values={{ email: '', role: 'member', sendEmail: false }}
      action="Create invite"
      onSubmit={invite}
    >
      <Field name="email" label="Email" type="email" />
      <Field name="role" label="Role" options={roles} />
      <Field name="sendEmail" label="Also send the link by email" type="checkbox" />
    </Form>
  );
}

function RemoveForm({ member, others }: { member: Member; others: Member[] }): ReactNode {
  const { call, workspaceId } = useWorkspace();
  if (others.length === 0) return <Text>The last admin cannot be removed.</Text>;
  return (
    <Form
      schema={z.object({ reassignTo: Id })}
      values={{ reassignTo: others[0]?.userId }}
      action="Remove member"
      onSubmit={(input) =>
        call('team.remove', { workspaceId, userId: member.userId, ...input }).then(closeDialogs)
      }
    >
      <Field
        name="reassignTo"
        label="Their records and tasks go to"
        description="API keys that they made are revoked."
        options={others.map(({ userId, displayName }) => ({ value: userId, label: displayName }))}
      />
    </Form>
  );
}

const NewTask = TaskValues.pick({ type: true, title: true, notes: true }).extend({
  dueAt: z
    .string()
    .min(1, 'Required')
    .transform((local) => new Date(local).toISOString()),
});

function DueField(): ReactNode {
  const { register, getFieldState, formState } = useFormContext();
  return (
    <TextInput
      label="Due"
      type="datetime-local"
      error={getFieldState('dueAt', formState).error?.message}
      {...register('dueAt')}
    />
  );
}

function TaskForm({ assigneeId }: { assigneeId: string }): ReactNode {
  const { call, workspaceId } = useWorkspace();
  async function assign(values: z.output<typeof NewTask>): Promise<void> {
    await call('tasks.upsert', { workspaceId, values: { ...values, assigneeId, reminderMinutes: 15 } });
    closeDialogs();
    tell('Assigned');
  }
  return (
    <Form
      schema={NewTask}
      values={{ type: 'call', title: '', dueAt: '', notes: '' }}
      action="Assign"
      onSubmit={assign}
    >
      <Field
        name="type"
        label="Type"
        options={[
          { value: 'call', label: 'Call' },
          { value: 'email', label: 'Email' },
        ]}
      />
      <Field name="title" label="Title" />
      <DueField />
      <Field name="notes" label="Notes" type="long" />
    </Form>
  );
}

export function TeamPage(): ReactNode {
  const { call, workspaceId } = useWorkspace();
  const members = useWholeList('team.list', { workspaceId });
  return (
    <Page
      title="Team"
      about="Everyone approves. Admins also set things up."
      actions={
        <Action variant="filled" run={() => openDialog('Invite someone', <InviteForm />)}>
          Invite
        </Action>
      }
    >
      <DataTable
        result={members}
        empty="Nobody."
        columns={{
          Name: ({ displayName }) => displayName,
          Email: ({ email }) => email,
          Role: ({ userId, role, displayName }) => (
            <NativeSelect
              aria-label={`Role of ${displayName}`}
              data={roles}
              value={role}
              onChange={({ target }) =>
                attempt(() => call('team.setRole', { workspaceId, userId, role: Role.parse(target.value) }))
              }
            />
          ),
          Actions: (member) => (
            <>
              <Action
                run={() =>
                  openDialog(`A task for ${member.displayName}`, <TaskForm assigneeId={member.userId} />)
                }
              >
                Assign a task
              </Action>
              <Action
                color="red"
                run={() =>
                  openDialog(
                    `Remove ${member.displayName}`,
                    <RemoveForm
                      member={member}
                      others={members.data?.filter((other) => other !== member) ?? []}
                    />,
                  )
                }
              >
                Remove
              </Action>
            </>
          ),
        }}
      />
      <Section title="Open invites">
        <DataTable
          result={useList('invites.list', { workspaceId })}
          empty="None."
          columns={{
            Email: ({ email }) => email,
            Role: ({ role }) => role,
            Expires: ({ expiresAt }) => formatTime(expiresAt),
            Actions: ({ id }) => <Action run={() => call('invites.revoke', { id })}>Withdraw</Action>,
          }}
        />
      </Section>
    </Page>
  );
}
