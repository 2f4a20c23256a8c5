import { sectionOf } from '@approval/domain';
import type { ReactNode } from 'react';
import { TabScreen } from '@/features/workspaces';
import { Button, List, useNow } from '@/ui';
import { openNewTask, useTaskRows } from './task-row';
import { useMyTasks } from './use-my-tasks';

export function TasksScreen(): ReactNode {
  const now = useNow();
  const open = useMyTasks(false);
  const openIds = new Set(open.data?.map(({ id }) => id));
  const done = useMyTasks(true).data?.filter((task) => !openIds.has(task.id) && sectionOf(task, now)) ?? [];
  const { renderRow, sheet } = useTaskRows();
  const add = { label: 'New task', onPress: () => openNewTask(null) };
  return (
    <TabScreen title="Tasks" add={add}>
      <List
        result={{ ...open, data: open.data && [...open.data, ...done] }}
        sectionOf={(task) => sectionOf(task, now) ?? ''}
        empty={{
          icon: 'circleCheck',
          title: 'No tasks',
          detail: 'Calls and emails assigned to you appear here.',
          action: <Button {...add} label="Add a task" />,
        }}
        renderRow={renderRow}
      />
      {sheet}
    </TabScreen>
  );
}
