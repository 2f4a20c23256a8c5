import { useClient, useIsOnline, useWorkspace } from '@approval/client/react';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { reportError } from '@/platform/monitoring';
import { notifier } from '@/platform/notifications';
import { usePreferences } from '@/platform/preferences';
import { usePermission } from './permission';

/** Keeps the server told what to push to this device, and opens the screen that a tapped notification names. */
export function usePush(): void {
  const { chooseWorkspace } = useClient();
  const { call, workspaceId } = useWorkspace();
  const { drafts, replies } = usePreferences();
  const canRegister = [useIsOnline(), usePermission() === 'granted'].every(Boolean);

  useEffect(() => {
    async function register(): Promise<void> {
      const target =
        (drafts || replies) && (await notifier.pushTarget((await call('app.config', {})).webPushKey));
      await (target
        ? call('notifications.register', { workspaceId, target, drafts, replies })
        : call('notifications.unregister', {}));
    }
    if (canRegister) register().catch(reportError);
  }, [canRegister, call, workspaceId, drafts, replies]);

  useEffect(
    () =>
      notifier.onOpen((destination) => {
        chooseWorkspace(destination.workspaceId);
        router.navigate(destination.path);
      }),
    [chooseWorkspace],
  );
}
