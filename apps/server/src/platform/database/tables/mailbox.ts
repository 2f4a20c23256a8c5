import type { Mailbox, MailboxHours, OAuthProvider } from '@approval/domain';
import type { Generated } from 'kysely';
import type { Json, Timestamp, WorkspaceRow } from './columns.ts';

export type MailboxTables = {
  mailboxes: WorkspaceRow & {
    address: string;
    displayName: string;
    signature: Generated<string>;
    kind: Mailbox['kind'];
    inboundTokenHash: string;
    /** Encrypted. */
    credentials: string | null;
    oauthProvider: OAuthProvider | null;
    readsImap: Generated<boolean>;
    dailyCap: Generated<number>;
    sendingHours: Json<MailboxHours> | null;
    holdReason: string | null;
    /** Bounces from before this no longer count toward a hold. */
    releasedAt: Timestamp | null;
    syncError: string | null;
    syncedAt: Timestamp | null;
    createdAt: Timestamp;
  };
};
