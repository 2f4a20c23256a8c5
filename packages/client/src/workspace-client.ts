import type { User } from '@approval/domain';
import { type Cache, createCache } from './cache/cache.ts';
import { persistCache } from './cache/persist.ts';
import type { Device, Storage } from './device.ts';
import { connectLive, type Live } from './live.ts';
import { createEdits, type Edits } from './outbox/edits.ts';
import { createOutbox, type Outbox } from './outbox/outbox.ts';
import type { Call } from './post.ts';
import type { Session } from './session.ts';
import { createUndoWindows, type UndoWindows } from './undo-windows.ts';

export type WorkspaceClient = {
  workspaceId: string;
  userId: string;
  /** What belongs to this user, server and workspace alone is stored under keys that start with this. */
  storagePrefix: string;
  call: Call;
  cache: Cache;
  live: Live;
  outbox: Outbox;
  edits: Edits;
  windows: UndoWindows;
  setVisible(isVisible: boolean): void;
  close(): void;
};

export function userPrefix(serverUrl: string, userId: string): string {
  return `${serverUrl}|${userId}|`;
}

/** Browsers cap a site's storage, so only the open workspace keeps a cache. Outboxes always stay. */
function dropOtherCaches(storage: Storage, keep: string): void {
  for (const key of storage.keys()) if (key.endsWith('|cache') && key !== keep) storage.remove(key);
}

export function openWorkspace(
  device: Device,
  session: Session,
  user: User,
  workspaceId: string,
): WorkspaceClient {
  const { call } = session;
  const storagePrefix = `${userPrefix(session.state.getState().serverUrl, user.id)}${workspaceId}|`;
  dropOtherCaches(device.storage, `${storagePrefix}cache`);
  const cache = createCache(call);
  const saved = persistCache(cache.queries, device.storage, `${storagePrefix}cache`);
  const outbox = createOutbox(device, `${storagePrefix}outbox|`, call, cache);
  const windows = createUndoWindows(call, () => live.status.getState() === 'online');

  const live: Live = connectLive(device, session, workspaceId, (frame) => {
    if (frame.type === 'changes') {
      cache.apply(frame);
      windows.notice(frame.changes);
      return;
    }
    cache.refetch(frame.refetch ? 'all' : 'stale');
    if (frame.refetch) windows.notice('refetch');
    outbox.syncClock(frame.serverTime);
    void outbox.flush();
  });

  return {
    workspaceId,
    userId: user.id,
    storagePrefix,
    call,
    cache,
    live,
    outbox,
    windows,
    edits: createEdits(outbox, device.newId, workspaceId, user),
    setVisible(isVisible) {
      if (isVisible) return live.reconnect();
      void windows.submitAll();
      saved.save();
    },
    close() {
      void windows.submitAll();
      live.close();
      outbox.close();
      saved.stop();
      cache.close();
    },
  };
}
