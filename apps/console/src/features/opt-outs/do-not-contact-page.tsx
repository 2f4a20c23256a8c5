import { useList, useWorkspace } from '@approval/client/react';
import { blockedBecause } from '@approval/domain';
import { TextInput } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { type ReactNode, useState } from 'react';
import * as z from 'zod';
import { Action, closeDialogs, DataTable, Field, Form, formatTime, openDialog, Page } from '@/ui';

export function DoNotContactPage(): ReactNode {
  const { call, workspaceId } = useWorkspace();
  const [typed, setTyped] = useState('');
  const [search] = useDebouncedValue(typed, 300);
  const addForm = (
    <Form
      schema={z.object({ values: z.array(z.string()).min(1, 'Required') })}
      values={{ values: [] }}
      action="Add to the list"
      onSubmit={(input) => call('doNotContact.add', { workspaceId, ...input }).then(closeDialogs)}
    >
      <Field name="values" label="Addresses or domains, one a line" type="lines" />
    </Form>
  );
  return (
    <Page
      title="Do not contact"
      about="Checked at enrolment, at approval and again at sending."
      actions={
        <Action variant="filled" run={() => openDialog('Do not contact', addForm)}>
          Add
        </Action>
      }
    >
      <TextInput label="Search" maw={320} value={typed} onChange={({ target }) => setTyped(target.value)} />
      <DataTable
        result={useList('doNotContact.list', { workspaceId, search })}
        empty="Nobody is listed."
        columns={{
          'Address or domain': ({ value }) => value,
          Why: ({ reason }) => (reason === 'manual' ? 'Added by the team' : blockedBecause[reason]),
          Since: ({ createdAt }) => formatTime(createdAt),
          Actions: ({ value }) => (
            <Action
              warning={`Agents may then write to ${value} again.`}
              run={() => call('doNotContact.remove', { workspaceId, value })}
            >
              Remove
            </Action>
          ),
        }}
      />
    </Page>
  );
}
