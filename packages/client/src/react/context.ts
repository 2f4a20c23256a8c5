import { createContext, useContext, useRef } from 'react';
import { useStore } from 'zustand';
import type { Client } from '../client.ts';
import type { SessionState } from '../session.ts';
import type { WorkspaceClient } from '../workspace-client.ts';

export const ClientContext = createContext<Client | null>(null);

export function useClient(): Client {
  const client = useContext(ClientContext);
  if (!client) throw new Error('There is no ClientContext above this component');
  return client;
}

export function useSession(): SessionState {
  return useStore(useClient().session.state);
}

export function useOpenWorkspace(): WorkspaceClient | null {
  return useStore(useClient().workspace);
}

/** For screens inside a workspace. When it closes they keep it for their last render. */
export function useWorkspace(): WorkspaceClient {
  const open = useOpenWorkspace();
  const last = useRef(open);
  if (open) last.current = open;
  if (!last.current) throw new Error('No workspace is open');
  return last.current;
}

export function useIsOnline(): boolean {
  return useStore(useWorkspace().live.status, (status) => status === 'online');
}
