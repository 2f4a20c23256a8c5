export const mail = `
create table threads (
  id uuid primary key,
  workspace_id uuid not null references workspaces,
  mailbox_id uuid not null references mailboxes,
  agent_id uuid references agents,
  subagent_id uuid references subagents,
  contact_id uuid references contacts,
  address text not null,
  subject text not null,
  snippet text not null,
  waiting_on text not null,
  unread boolean not null,
  last_message_at timestamptz not null
);
create index on threads (workspace_id, last_message_at, id);
create index on threads (contact_id, last_message_at, id) where contact_id is not null;
create index on threads (subagent_id) where subagent_id is not null;
create index on threads (agent_id, last_message_at, id) where waiting_on <> 'none';

create table messages (
  id uuid primary key,
  workspace_id uuid not null references workspaces,
  thread_id uuid not null references threads on delete cascade,
  mailbox_id uuid not null references mailboxes,
  contact_id uuid references contacts,
  draft_id uuid unique references drafts on delete set null,
  direction text not null,
  kind text,
  opt_out boolean not null default false,
  message_id text not null,
  "references" text[] not null default '{}',
  "from" text not null,
  "to" text not null,
  subject text not null,
  body_text text not null,
  quoted_text text not null default '',
  attachments text[] not null default '{}',
  not_delivered boolean not null default false,
  read boolean not null,
  received_at timestamptz not null,
  unique (workspace_id, message_id, mailbox_id)
);
create index on messages (mailbox_id, received_at) where kind = 'bounce';
create index on messages (workspace_id, received_at) where kind in ('reply', 'bounce');
create index on messages (thread_id, received_at, id);
create index on messages (contact_id, received_at, id) where contact_id is not null;
`;
