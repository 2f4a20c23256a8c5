import { useWorkspace } from '@approval/client/react';
import type { Task } from '@approval/domain';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { type Link, NoteForm, UnsyncedPill } from '@/features/records';
import { Button, Detail, formatWhen, Icon, Inline, Row, Sheet, Text, Touch } from '@/ui';

export function linkOf({ relatedType, relatedId, relatedName }: Task): Link | null {
  return relatedType && relatedId
    ? { entity: relatedType, id: relatedId, name: relatedName ?? 'A deleted record' }
    : null;
}

export function openNewTask(link: Link | null): void {
  router.push({
    pathname: '/tasks/new',
    params: link ? { entity: link.entity, recordId: link.id, name: link.name } : {},
  });
}

function AfterCallSheet({ task, onClose }: { task: Task; onClose(): void }): ReactNode {
  const link = linkOf(task);
  const [isNoted, setNoted] = useState(false);
  function planNext(): void {
    onClose();
    openNewTask(link);
  }
  return (
    <Sheet title="How did the call go?" onClose={onClose}>
      {link &&
        (isNoted ? (
          <Detail>The note is on {link.name}.</Detail>
        ) : (
          <NoteForm record={link} onAdded={() => setNoted(true)} />
        ))}
      <Button icon="plus" label="Add a next task" onPress={planNext} />
      <Button look="link" label="Done" onPress={onClose} />
    </Sheet>
  );
}

/** The sheet belongs to the list, because a row that is ticked moves to another section. */
export function useTaskRows(): { renderRow(task: Task): ReactNode; sheet: ReactNode } {
  const { edits } = useWorkspace();
  const [call, setCall] = useState<Task>();

  function toggle(task: Task): void {
    edits.saveTask(task, { done: !task.done });
    if (!task.done && task.type === 'call') setCall(task);
  }

  return {
    sheet: call && <AfterCallSheet task={call} onClose={() => setCall(undefined)} />,
    renderRow: (task) => (
      <Row
        onPress={() => router.push(`/tasks/${task.id}`)}
        before={
          <Touch
            role="checkbox"
            aria-label={task.title}
            aria-checked={task.done}
            onPress={() => toggle(task)}
            style={{ alignItems: 'center' }}
          >
            <Icon
              name={task.done ? 'circleCheck' : 'circle'}
              size={24}
              color={task.done ? 'success' : 'muted'}
            />
          </Touch>
        }
      >
        <Text weight="500" color={task.done ? 'muted' : 'text'}>
          {task.title}
        </Text>
        <Inline wrap gap={6}>
          <Icon name={task.type === 'call' ? 'phone' : 'mail'} size={14} />
          <Detail>
            {[task.type === 'call' ? 'Call' : 'Email', task.relatedName, formatWhen(task.dueAt)]
              .filter(Boolean)
              .join(' · ')}
          </Detail>
          <UnsyncedPill id={task.id} />
        </Inline>
      </Row>
    ),
  };
}
