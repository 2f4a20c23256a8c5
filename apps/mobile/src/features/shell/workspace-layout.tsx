import type { CallError } from '@approval/client';
import { useList, useWorkspace } from '@approval/client/react';
import { Stack } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useDecisionToasts } from '@/features/drafts';
import { usePush } from '@/features/notifications';
import { useReminders } from '@/features/tasks';
import { showError } from '@/ui';
import { OfflineBanner, RefusedBanner } from './sync-banners';

/** A component of its own, so that what it watches never renders the screens again. */
function BackgroundWork(): null {
  const { cache, workspaceId } = useWorkspace();
  useDecisionToasts();
  useReminders();
  usePush();
  // A record's form needs these offline.
  useList('fields.list', { workspaceId });
  useEffect(
    () =>
      cache.queries.getQueryCache().subscribe((event) => {
        const error =
          event.type === 'updated' && event.action.type === 'error' && (event.action.error as CallError);
        if (error && error.status >= 500) showError(error, () => cache.refetch('all'));
      }),
    [cache],
  );
  return null;
}

export function WorkspaceLayout(): ReactNode {
  const { workspaceId } = useWorkspace();
  return (
    <>
      <BackgroundWork key={`work ${workspaceId}`} />
      <OfflineBanner />
      <RefusedBanner />
      <Stack key={workspaceId} screenOptions={{ headerShown: false }} />
    </>
  );
}
