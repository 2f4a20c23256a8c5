import { planReminders } from '@approval/domain';
import { useEffect } from 'react';
import { usePermission } from '@/features/notifications';
import { reportError } from '@/platform/monitoring';
import { notifier } from '@/platform/notifications';
import { usePreferences } from '@/platform/preferences';
import { formatWhen } from '@/ui';
import { useMyTasks } from './use-my-tasks';

/** Reminders follow the task list, so a task changed on another device is right here too. */
export function useReminders(): void {
  const tasks = useMyTasks(false).data;
  const isWanted = usePreferences((preferences) => preferences.reminders);
  const isAllowed = usePermission() === 'granted';
  useEffect(() => {
    if (!tasks || !isAllowed) return;
    const reminders = planReminders(isWanted ? tasks : [], new Date()).map(({ task, at }) => ({
      at,
      title: task.title,
      body: [`Due ${formatWhen(task.dueAt, new Date(at))}`, task.relatedName].filter(Boolean).join(' · '),
      workspaceId: task.workspaceId,
      path: `/tasks/${task.id}`,
    }));
    notifier.schedule(reminders).catch(reportError);
  }, [tasks, isWanted, isAllowed]);
}
