import { useList, useWorkspace } from '@approval/client/react';
import type { Activity, CrmRecord } from '@approval/domain';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { ThreadRow } from '@/features/mail';
import { NoteForm, UnsyncedPill } from '@/features/records';
import { openNewTask, useTaskRows } from '@/features/tasks';
import { Button, Detail, formatWhen, Inline, Rows, rowPadding, Segmented, Stack, Text } from '@/ui';

type Props = { record: CrmRecord };

function Emails({ record: { workspaceId, entity, id } }: Props): ReactNode {
  const threads = useList('mail.listThreads', { workspaceId, record: { entity, id } });
  return (
    <Rows
      result={threads}
      empty={{ icon: 'mail', title: 'No emails yet' }}
      renderRow={(thread) => <ThreadRow thread={thread} />}
    />
  );
}

function Tasks({ record }: Props): ReactNode {
  const tasks = useList('tasks.listForRecord', { entity: record.entity, id: record.id });
  const { renderRow, sheet } = useTaskRows();
  return (
    <>
      <Button icon="plus" tone="accent" label="Add a task" onPress={() => openNewTask(record)} />
      <Rows result={tasks} empty={{ icon: 'circleCheck', title: 'No tasks yet' }} renderRow={renderRow} />
      {sheet}
    </>
  );
}

function Activities({ record }: Props): ReactNode {
  const stored = useList('records.listActivity', { entity: record.entity, id: record.id });
  const unsent = useStore(useWorkspace().outbox.entries)
    .flatMap(({ entity, base, refusal }) =>
      entity === 'activity' && refusal === undefined ? (base as Activity) : [],
    )
    .filter(
      ({ id, recordId }) => recordId === record.id && !stored.data?.some((activity) => activity.id === id),
    )
    .reverse();
  return (
    <>
      <NoteForm record={record} />
      <Rows
        result={unsent.length > 0 ? { ...stored, data: [...unsent, ...(stored.data ?? [])] } : stored}
        empty={{ icon: 'inbox', title: 'No activity yet' }}
        renderRow={({ id, summary, actorName, at }) => (
          <Stack gap={2} style={rowPadding}>
            <Text selectable>{summary}</Text>
            <Inline wrap>
              <Detail>{[actorName, formatWhen(at)].filter(Boolean).join(' · ')}</Detail>
              <UnsyncedPill id={id} />
            </Inline>
          </Stack>
        )}
      />
    </>
  );
}

const tabs = { Emails, Tasks, Activity: Activities };
const options = (Object.keys(tabs) as (keyof typeof tabs)[]).map((value) => ({ value, label: value }));

export function RecordTabs({ record }: Props): ReactNode {
  const [tab, setTab] = useState<keyof typeof tabs>('Emails');
  const Tab = tabs[tab];
  return (
    <>
      <Segmented label="History" options={options} value={tab} onChange={setTab} />
      <Tab record={record} />
    </>
  );
}
