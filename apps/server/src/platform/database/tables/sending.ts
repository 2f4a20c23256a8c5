import type { Timestamp, WorkspaceRow } from './columns.ts';

export type SendingTables = {
  sendAttempts: WorkspaceRow & {
    mailboxId: string;
    draftId: string | null;
    minute: number;
    leaseUntil: Timestamp;
    /** Null while under way. All but `not_accepted` count toward the rate. */
    outcome: 'accepted' | 'not_accepted' | 'unknown' | null;
    /** When to make sure that the Sent folder has a copy. */
    fileAfter: Timestamp | null;
  };
  imapPositions: {
    mailboxId: string;
    folder: string;
    uidValidity: string;
    lastUid: number;
    startedAt: Timestamp;
    readAt: Timestamp;
  };
  imapReaders: { mailboxId: string; holder: string; leaseUntil: Timestamp };
};
