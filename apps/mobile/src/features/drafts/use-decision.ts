import { useWorkspace } from '@approval/client/react';
import { ALREADY_HANDLED, type Draft, describeDecision, type Flag } from '@approval/domain';
import { router } from 'expo-router';
import { usePreferences } from '@/platform/preferences';
import { confirm, showToast } from '@/ui';
import { type Choice, decide, stopsOf } from './decide';
import { usePending } from './use-pending';

type Deciding = {
  /** The draft's place in the pending list, or -1. */
  place: number;
  queue: Draft[];
  /** Says why, if the draft can no longer be decided. */
  isSettled(): boolean;
  /** Resolves to null if the person backs away from the stop flags. */
  approval(flags: Flag[]): Promise<Choice | null>;
  commit(choice: Choice, onApplied?: () => void): void;
  /** To the list, or with approve-and-next to the next draft. */
  moveOn(): void;
};

export function useDecision(draft: Draft): Deciding {
  const workspace = useWorkspace();
  const queue = usePending().data ?? [];
  const place = queue.findIndex(({ id }) => id === draft.id);
  return {
    place,
    queue,
    isSettled() {
      if (draft.status === 'pending') return false;
      const detail = describeDecision(draft, workspace.userId);
      showToast(
        detail
          ? { title: ALREADY_HANDLED, detail }
          : { title: draft.rejectReason ?? 'This draft has changed' },
      );
      return true;
    },
    async approval(flags) {
      const stops = stopsOf({ flags });
      const question = {
        title: 'Approve with these problems?',
        detail: stops.map(({ message }) => message).join('\n'),
        action: 'Approve anyway',
      };
      if (stops.length > 0 && !(await confirm(question))) return null;
      return { action: 'approve', acknowledged: [...new Set(stops.map(({ code }) => code))] };
    },
    commit: (choice, onApplied) => decide(workspace, draft, choice, onApplied),
    moveOn() {
      const next =
        usePreferences.getState().approveAndNext &&
        (queue[place + 1] ?? queue.find(({ id }) => id !== draft.id));
      router.dismissTo('/');
      if (next) router.push(`/drafts/${next.id}`);
    },
  };
}
