import { type ListResult, useCall, useList, useWorkspace } from '@approval/client/react';
import type { Draft } from '@approval/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { usePreferences } from '@/platform/preferences';

/** The pending list as the person sees it: without the drafts that they have just decided. */
export function usePending(): ListResult<Draft> {
  const { workspaceId, userId, windows } = useWorkspace();
  const onlyMine = usePreferences((preferences) => preferences.onlyMine);
  const list = useList('drafts.listPending', onlyMine ? { workspaceId, ownerId: userId } : { workspaceId });
  const hidden = useStore(windows.state, (state) => state.hidden);
  const data = useMemo(
    () => list.data?.filter(({ id, version }) => hidden[id] !== version),
    [list.data, hidden],
  );
  return { ...list, data };
}

export function usePendingCount(): number | undefined {
  const { workspaceId, windows } = useWorkspace();
  const counts = useCall('workspaces.counts', { workspaceId }).data;
  const hidden = useStore(windows.state, (state) => Object.keys(state.hidden).length);
  return counts && Math.max(0, counts.pending - hidden);
}
