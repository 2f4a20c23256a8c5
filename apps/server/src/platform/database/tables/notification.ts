import type { PushTarget } from '@approval/domain';
import type { Json } from './columns.ts';

export type NotificationTables = {
  /** `address` is the token or endpoint. Signing out deletes the row. */
  pushTargets: {
    sessionId: string;
    workspaceId: string;
    address: string;
    target: Json<PushTarget>;
    drafts: boolean;
    replies: boolean;
  };
};
