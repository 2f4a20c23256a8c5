import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from './device.ts';
import { createSession, type Session } from './session.ts';
import { openWorkspace, userPrefix, type WorkspaceClient } from './workspace-client.ts';

export type Client = {
  session: Session;
  /** Open while someone is signed in and has a workspace chosen. */
  workspace: StoreApi<WorkspaceClient | null>;
  chooseWorkspace(workspaceId: string): void;
  /** Over all of the user's workspaces. */
  countUnsynced(): number;
  /** Also wipes the user's cache and outbox from this device. */
  signOut(): Promise<void>;
};

export function createClient(device: Device): Client {
  const session = createSession(device);
  const workspace = createStore<WorkspaceClient | null>(() => null);

  function follow(): void {
    const { user, workspaceId: chosen } = session.state.getState();
    const ids = user?.workspaceIds ?? [];
    const id = ids.length === 1 ? ids[0] : ids.find((candidate) => candidate === chosen);
    const open = workspace.getState();
    if (open?.workspaceId !== id || (open && open.userId !== user?.id)) {
      open?.close();
      workspace.setState(user && id ? openWorkspace(device, session, user, id) : null, true);
    }
    if (id && id !== chosen) session.state.setState({ workspaceId: id });
  }
  session.state.subscribe(follow);
  follow();

  function ownKeys(): string[] {
    const { serverUrl, user } = session.state.getState();
    return user ? device.storage.keys().filter((key) => key.startsWith(userPrefix(serverUrl, user.id))) : [];
  }

  return {
    session,
    workspace,
    chooseWorkspace: (workspaceId) => session.state.setState({ workspaceId }),
    countUnsynced: () => ownKeys().filter((key) => key.includes('|outbox|')).length,
    async signOut() {
      await workspace.getState()?.windows.submitAll();
      for (const key of ownKeys()) device.storage.remove(key);
      await session.signOut();
    },
  };
}
