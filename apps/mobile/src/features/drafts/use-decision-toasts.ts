import { type Failure, UNDO_MS } from '@approval/client';
import { useWorkspace } from '@approval/client/react';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useKeys } from '@/platform/host';
import { hideToast, showToast } from '@/ui';

export function useDecisionToasts(): void {
  const { windows } = useWorkspace();
  useKeys({ u: () => windows.undo(windows.state.getState().open.at(-1)?.decision.id ?? '') }, true);

  useEffect(() => {
    function describe({ error, ...intent }: Failure): void {
      const id = `failed ${intent.decision.id}`;
      const title = `${error.message}. The email to ${intent.contactName} is back in the list.`;
      if (error.isTemporary)
        showToast({ id, title, action: { label: 'Retry', onPress: () => windows.open(intent) } });
      else showToast({ id, title: error.message, detail: error.data.detail });
    }

    function reportFailures(): void {
      const { failures } = windows.state.getState();
      if (failures.length === 0 || AppState.currentState === 'background') return;
      windows.state.setState({ failures: [] });
      failures.forEach(describe);
    }

    // An id of its own for each window: a toast that is fading out cannot be shown again.
    const toastIds = new Map<object, string>();
    let opened = 0;
    const unsubscribe = windows.state.subscribe(({ open }) => {
      for (const [intent, id] of toastIds) {
        if (open.some((other) => other === intent)) continue;
        toastIds.delete(intent);
        hideToast(id);
      }
      for (const intent of open.filter((candidate) => !toastIds.has(candidate))) {
        const { decision, contactName } = intent;
        const id = `undo ${opened++}`;
        toastIds.set(intent, id);
        const title = `${decision.action === 'approve' ? 'Approved' : 'Rejected'} email to ${contactName}`;
        showToast({
          id,
          title,
          countdownMs: UNDO_MS,
          action: { label: 'Undo', onPress: () => windows.undo(decision.id) },
        });
      }
      reportFailures();
    });
    const returning = AppState.addEventListener('change', reportFailures);
    return () => {
      unsubscribe();
      returning.remove();
      toastIds.forEach(hideToast);
    };
  }, [windows]);
}
