import type { AgentSettings, DraftKind, DraftText, NewResearchNote } from '@approval/domain';

/** A contact as the CRM describes them. */
export type Prospect = {
  name: string;
  email: string;
  title: string | null;
  company: { name: string; domain: string | null } | null;
  /** The custom fields of the contact and the company, by label. */
  details: Record<string, string>;
};

export type Note = Pick<NewResearchNote, 'sourceTitle' | 'excerpt'>;

/** What an admin told the agent. It is the only text that its prospects share. */
export type Brief = Pick<AgentSettings, 'instructions' | 'offer' | 'tone' | 'allowedLinks' | 'rules'>;

export type Assignment = {
  kind: DraftKind;
  brief: Brief;
  /** Who signs the email; null when the mailbox adds a signature of its own. */
  signedBy: string | null;
  /** The conversation with this prospect, oldest first. */
  thread: { from: 'us' | 'them'; text: string }[];
  /** A draft that a person sent back, with what they asked for. */
  rewrite: (DraftText & { note: string }) | null;
};

/** A writer returns text only. It has no say in who receives it, or whether it is sent. */
export type DraftWriter = {
  research(contact: Prospect, signal: AbortSignal): Promise<NewResearchNote[]>;
  draft(contact: Prospect, notes: Note[], assignment: Assignment, signal: AbortSignal): Promise<DraftText>;
};
