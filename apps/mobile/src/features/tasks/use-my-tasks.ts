import { type ListResult, useWholeList, useWorkspace } from '@approval/client/react';
import type { Task } from '@approval/domain';

export function useMyTasks(done: boolean): ListResult<Task> {
  const { workspaceId, userId } = useWorkspace();
  return useWholeList('tasks.list', { workspaceId, assigneeId: userId, done, limit: 200 });
}
