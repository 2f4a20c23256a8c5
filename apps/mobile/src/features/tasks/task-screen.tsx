import { useCall, useWorkspace } from '@approval/client/react';
import { REMINDER_MINUTES, type Task, TaskValues } from '@approval/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import * as z from 'zod';
import { askPermission, usePermission } from '@/features/notifications';
import { type Link, RecordPicker } from '@/features/records';
import { isBrowser } from '@/platform/host';
import {
  Button,
  Chips,
  confirm,
  DateField,
  Detail,
  Labelled,
  Missing,
  Screen,
  TextField,
  useLeaveGuard,
} from '@/ui';
import { linkOf } from './task-row';

const Form = TaskValues.pick({ type: true, title: true, reminderMinutes: true, notes: true }).extend({
  related: z.custom<Link | null>(),
  dueAt: z.date('Choose a date and time'),
});

const reminderNames = {
  0: 'At the time',
  15: '15 minutes before',
  60: '1 hour before',
  1440: '1 day before',
};
const reminders = [
  { value: null, label: 'None' },
  ...REMINDER_MINUTES.map((value) => ({ value, label: reminderNames[value] })),
];
const types = [
  { value: 'call', label: 'Call' },
  { value: 'email', label: 'Email' },
];

const HOUR_MS = 3_600_000;

function startingValues(task: Task | null, related: Link | null): z.input<typeof Form> {
  if (task) return { ...task, dueAt: new Date(task.dueAt), related: linkOf(task) };
  return {
    type: 'call',
    title: '',
    related,
    dueAt: new Date(Math.ceil(Date.now() / HOUR_MS + 0.5) * HOUR_MS),
    reminderMinutes: 15,
    notes: null,
  };
}

export function TaskForm({ task, related = null }: { task: Task | null; related?: Link | null }): ReactNode {
  const { edits } = useWorkspace();
  const permission = usePermission();
  const [start] = useState(() => startingValues(task, related));
  const { control, handleSubmit, watch, formState } = useForm({
    resolver: zodResolver(Form),
    defaultValues: start,
  });
  const leave = useLeaveGuard(formState.isDirty);
  const link = watch('related');

  const save = handleSubmit((form) => {
    const values = {
      ...form,
      notes: form.notes || null,
      dueAt: form.dueAt.toISOString(),
      related: form.related && { entity: form.related.entity, id: form.related.id },
    };
    // Only what was changed is sent, so that a teammate's edit of another field stands.
    const changed = Object.entries(values).filter(
      ([key]) =>
        !task ||
        JSON.stringify(form[key as keyof typeof form]) !== JSON.stringify(start[key as keyof typeof form]),
    );
    if (changed.length > 0)
      edits.saveTask(task, Object.fromEntries(changed), { relatedName: form.related?.name ?? null });
    if (form.reminderMinutes !== null) void askPermission();
    leave();
  });

  async function remove(doomed: Task): Promise<void> {
    if (await confirm({ title: 'Delete this task?', action: 'Delete' })) {
      edits.deleteTask(doomed);
      leave();
    }
  }

  return (
    <Screen
      back="Back"
      title={task ? 'Task' : 'New task'}
      corner={
        task &&
        link && (
          <Button
            look="link"
            label={`Open ${link.entity}`}
            onPress={() => router.push(`/records/${link.entity}/${link.id}`)}
          />
        )
      }
      actions={
        <>
          {task && <Button grow={1} tone="danger" label="Delete" onPress={() => remove(task)} />}
          <Button grow={3} look="solid" label="Save" onPress={save} />
        </>
      }
    >
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <Chips label="Type" options={types} value={field.value} onChange={field.onChange} />
        )}
      />
      <TextField control={control} name="title" label="Title" />
      <Labelled label="Related record">
        <Controller
          control={control}
          name="related"
          render={({ field }) => (
            <RecordPicker label="Related record" value={field.value} onChange={field.onChange} />
          )}
        />
      </Labelled>
      <Controller
        control={control}
        name="dueAt"
        render={({ field, fieldState }) => (
          <Labelled label="Due" error={fieldState.error?.message}>
            <DateField label="Due" withTime value={field.value} onChange={field.onChange} />
          </Labelled>
        )}
      />
      <Labelled label="Reminder">
        <Controller
          control={control}
          name="reminderMinutes"
          render={({ field }) => (
            <Chips label="Reminder" options={reminders} value={field.value} onChange={field.onChange} />
          )}
        />
        {permission === 'denied' ? (
          <Detail>Reminders are off in system settings</Detail>
        ) : (
          isBrowser && <Detail>In a browser, reminders need the app open.</Detail>
        )}
      </Labelled>
      <TextField control={control} name="notes" label="Notes" multiline style={{ minHeight: 96 }} />
    </Screen>
  );
}

export function TaskScreen({ id }: { id: string }): ReactNode {
  const result = useCall('tasks.get', { id });
  // Kept once seen: a task deleted elsewhere must not take the typed text with it.
  const [seen, setSeen] = useState(result.data);
  if (result.data && !seen) setSeen(result.data);
  if (seen) return <TaskForm task={result.data ?? seen} />;
  return (
    <Screen back="Back" title="Task">
      <Missing result={result} />
    </Screen>
  );
}
