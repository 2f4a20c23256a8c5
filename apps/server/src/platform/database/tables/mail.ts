import type { InboundKind, Message, WaitingOn } from '@approval/domain';
import type { Generated } from 'kysely';
import type { Timestamp, WorkspaceRow } from './columns.ts';

export type MailTables = {
  threads: WorkspaceRow & {
    mailboxId: string;
    /** Set together with `subagentId`; the agent's waiting count goes by it. */
    agentId: string | null;
    subagentId: string | null;
    contactId: string | null;
    /** The other side's address. */
    address: string;
    subject: string;
    snippet: string;
    waitingOn: WaitingOn;
    unread: boolean;
    lastMessageAt: Timestamp;
  };
  messages: WorkspaceRow & {
    threadId: string;
    mailboxId: string;
    contactId: string | null;
    draftId: string | null;
    direction: Message['direction'];
    kind: InboundKind | null;
    optOut: Generated<boolean>;
    /** The Message-ID header, or a digest of a message that has none. */
    messageId: string;
    references: Generated<string[]>;
    from: string;
    to: string;
    subject: string;
    bodyText: string;
    quotedText: Generated<string>;
    attachments: Generated<string[]>;
    notDelivered: Generated<boolean>;
    read: boolean;
    receivedAt: Timestamp;
  };
};
