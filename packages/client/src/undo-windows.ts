import type { Change, Decision } from '@approval/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { type Call, type CallError, unreachable } from './post.ts';

export const UNDO_MS = 5000;

export type Intent = { decision: Decision; contactName: string; onApplied?(): void };
export type Failure = Intent & { error: CallError };

export type UndoState = {
  open: Intent[];
  /** The versions to keep out of the list and the badge, by draft id, until the server's word on them arrives. */
  hidden: Record<string, number>;
  /** Kept until the app has shown them, which may be only on its return. */
  failures: Failure[];
};

export type UndoWindows = {
  state: StoreApi<UndoState>;
  open(intent: Intent): void;
  undo(draftId: string): void;
  /** People swipe the last draft and lock the phone. */
  submitAll(): Promise<void>;
  notice(changes: Change[] | 'refetch'): void;
};

/** Windows live in memory only: a decision is never stored for later. */
export function createUndoWindows(call: Call, isOnline: () => boolean): UndoWindows {
  const state = createStore<UndoState>(() => ({ open: [], hidden: {}, failures: [] }));
  const timers = new Map<string, ReturnType<typeof setTimeout>>();

  function show(shouldShow: (id: string, version: number) => boolean): void {
    const entries = Object.entries(state.getState().hidden);
    const kept = entries.filter(([id, version]) => !shouldShow(id, version));
    if (kept.length < entries.length) state.setState({ hidden: Object.fromEntries(kept) });
  }

  function end(draftId: string): void {
    clearTimeout(timers.get(draftId));
    timers.delete(draftId);
    state.setState(({ open }) => ({ open: open.filter(({ decision }) => decision.id !== draftId) }));
  }

  async function submit(intent: Intent, keepalive: boolean): Promise<void> {
    const { decision } = intent;
    end(decision.id);
    try {
      if (!isOnline()) throw unreachable('You are offline');
      await call('drafts.decide', decision, { keepalive });
      intent.onApplied?.();
    } catch (error) {
      show((id) => id === decision.id);
      state.setState(({ failures }) => ({
        failures: [...failures, { ...intent, error: error as CallError }],
      }));
    }
  }

  return {
    state,
    open(intent) {
      const { id, version } = intent.decision;
      if (timers.has(id)) return;
      timers.set(
        id,
        setTimeout(() => submit(intent, false), UNDO_MS),
      );
      state.setState(({ open, hidden }) => ({
        open: [...open, intent],
        hidden: { ...hidden, [id]: version },
      }));
    },
    undo(draftId) {
      if (!timers.has(draftId)) return;
      end(draftId);
      show((id) => id === draftId);
    },
    submitAll: async () =>
      void (await Promise.all(state.getState().open.map((intent) => submit(intent, true)))),
    notice(changes) {
      if (changes === 'refetch') show((id) => !timers.has(id));
      else
        show((id, version) =>
          changes.some(
            (change) => change.entity === 'draft' && change.id === id && change.row?.version !== version,
          ),
        );
    },
  };
}
