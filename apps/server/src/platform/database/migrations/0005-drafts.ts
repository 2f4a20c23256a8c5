export const drafts = `
create table drafts (
  id uuid primary key,
  workspace_id uuid not null references workspaces,
  subagent_id uuid not null references subagents on delete cascade,
  agent_id uuid not null references agents,
  contact_id uuid not null references contacts,
  mailbox_id uuid not null references mailboxes,
  kind text not null,
  follow_up_number integer not null default 0,
  answers_message_id uuid,
  note_ids uuid[] not null,
  idempotency_key text,
  from_name text not null,
  from_email text not null,
  to_email text not null,
  subject text not null,
  body text not null,
  signature text not null,
  footer text not null,
  status text not null default 'pending',
  version integer not null default 1,
  news_seen integer not null,
  edited boolean not null default false,
  notice text,
  previous jsonb,
  reject_reason text,
  decided_by uuid references users,
  decided_at timestamptz,
  decision_key text,
  queued_at timestamptz,
  not_before timestamptz,
  message_id text,
  provider_message_id text,
  fail_reason text,
  delivery_unknown boolean not null default false,
  sent_at timestamptz,
  created_at timestamptz not null,
  constraint only_approved_drafts_queue check (status not in ('queued', 'sending') or decided_by is not null)
);
create index on drafts (workspace_id, created_at, id) where status = 'pending';
create index on drafts (mailbox_id, queued_at, id) where status = 'queued';
create index on drafts (workspace_id, status, queued_at, id) where status in ('queued', 'sending', 'failed');
create index on drafts (workspace_id, sent_at, id) where status = 'sent';
create index on drafts (subagent_id);
create index on drafts (contact_id);
create index on drafts (workspace_id, message_id) where message_id is not null;
create index on drafts (workspace_id, provider_message_id) where provider_message_id is not null;
create unique index on drafts (workspace_id, idempotency_key) where idempotency_key is not null;

create table draft_events (
  id uuid primary key,
  workspace_id uuid not null,
  draft_id uuid not null references drafts on delete cascade,
  agent_id uuid not null,
  kind text not null,
  actor_id uuid,
  edited boolean not null,
  reason text,
  acknowledged text[] not null,
  email jsonb,
  at timestamptz not null
);
create index on draft_events (draft_id, at, id);
create index on draft_events (workspace_id, at, id);
`;
