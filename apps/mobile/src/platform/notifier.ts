import type { PushTarget } from '@approval/domain';

export type Permission = 'granted' | 'denied' | 'undetermined';
export type Destination = { workspaceId: string; path: string };
export type Scheduled = Destination & { title: string; body: string; at: number };

export type Notifier = {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Makes these the only scheduled notifications. */
  schedule(notifications: Scheduled[]): Promise<void>;
  /** Null where this build or browser cannot receive a push. */
  pushTarget(webPushKey: string): Promise<PushTarget | null>;
  onOpen(open: (destination: Destination) => void): () => void;
};
