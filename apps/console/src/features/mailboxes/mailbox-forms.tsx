import { useList, useWorkspace } from '@approval/client/react';
import { Id, type Mailbox, MailboxHours, MailboxSettings, requiredText } from '@approval/domain';
import { SimpleGrid, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { tellReturned } from '@/features/workspaces';
import { closeDialogs, Field, Form, Missing, tell } from '@/ui';

const Settings = MailboxSettings.extend({ hasHours: z.boolean(), sendingHours: MailboxHours });
const officeHours: MailboxHours = { startHour: 9, endHour: 17, weekdaysOnly: true, zone: 'contact' };
const zones = [
  { value: 'contact', label: "The contact's, if known" },
  { value: 'workspace', label: "The workspace's" },
];

export function MailboxForm({ mailbox }: { mailbox: Mailbox }): ReactNode {
  const { call } = useWorkspace();
  async function save({ hasHours, sendingHours, ...settings }: z.output<typeof Settings>): Promise<void> {
    tellReturned(
      await call('mailboxes.update', {
        id: mailbox.id,
        ...settings,
        sendingHours: hasHours ? sendingHours : null,
      }),
    );
    closeDialogs();
  }
  return (
    <Form
      schema={Settings}
      values={{
        ...mailbox,
        hasHours: mailbox.sendingHours !== null,
        sendingHours: mailbox.sendingHours ?? officeHours,
      }}
      action="Save"
      onSubmit={save}
    >
      {({ hasHours }) => (
        <>
          <Field name="displayName" label="Sender name" />
          <Field
            name="signature"
            label="Signature"
            type="long"
            description="Changing the name or signature returns this mailbox's approved emails for approval."
          />
          {mailbox.kind === 'real' && (
            <>
              <Field name="dailyCap" label="Most emails in any 24 hours" type="number" />
              <Field name="hasHours" label="Send only within set hours" type="checkbox" />
            </>
          )}
          {hasHours && (
            <SimpleGrid cols={{ base: 1, xs: 3 }}>
              <Field name="sendingHours.startHour" label="From (hour)" type="number" />
              <Field name="sendingHours.endHour" label="Until (hour)" type="number" />
              <Field name="sendingHours.zone" label="Time zone" options={zones} />
              <Field name="sendingHours.weekdaysOnly" label="Weekdays only" type="checkbox" />
            </SimpleGrid>
          )}
        </>
      )}
    </Form>
  );
}

export function ProspectReplyForm({ mailboxId }: { mailboxId: string }): ReactNode {
  const { call, workspaceId } = useWorkspace();
  const all = useList('mail.listThreads', { workspaceId });
  const threads = all.data?.filter((thread) => thread.mailboxId === mailboxId);
  if (!threads) return <Missing result={all} />;
  if (threads.length === 0)
    return <Text>Approve a draft first. Once it has been sent, you can answer it here.</Text>;
  async function reply(input: { threadId: string; text: string }): Promise<void> {
    await call('inbound.replyAsProspect', input);
    closeDialogs();
    tell("The reply is in the phone app's Mail.");
  }
  return (
    <Form
      schema={z.object({ threadId: Id, text: requiredText(20_000) })}
      values={{ threadId: threads[0]?.id, text: '' }}
      action="Send reply"
      onSubmit={reply}
    >
      <Field
        name="threadId"
        label="Thread"
        options={threads.map(({ id, correspondent, subject }) => ({
          value: id,
          label: `${correspondent}: ${subject}`,
        }))}
      />
      <Field name="text" label="Their reply" type="long" />
    </Form>
  );
}
