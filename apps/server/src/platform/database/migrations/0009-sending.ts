export const sending = `
create table send_attempts (
  id uuid primary key,
  workspace_id uuid not null references workspaces,
  mailbox_id uuid not null references mailboxes,
  draft_id uuid references drafts on delete set null,
  minute integer not null,
  lease_until timestamptz not null,
  outcome text,
  file_after timestamptz
);
create index on send_attempts (mailbox_id, minute);
create index on send_attempts (draft_id);
create unique index send_attempts_one_open_per_mailbox on send_attempts (mailbox_id) where outcome is null;
create index on send_attempts (mailbox_id) where file_after is not null;

create table imap_positions (
  mailbox_id uuid not null references mailboxes,
  folder text not null,
  uid_validity text not null,
  last_uid bigint not null,
  started_at timestamptz not null,
  read_at timestamptz not null,
  primary key (mailbox_id, folder)
);

create table imap_readers (
  mailbox_id uuid primary key references mailboxes,
  holder uuid not null,
  lease_until timestamptz not null
);
`;
