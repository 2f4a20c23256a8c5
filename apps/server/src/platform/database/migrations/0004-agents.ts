export const agents = `
create table agents (
  id uuid primary key,
  workspace_id uuid not null references workspaces,
  mailbox_id uuid not null references mailboxes,
  name text not null,
  state text not null default 'running',
  error_message text,
  idle_reason text,
  instructions text not null,
  offer text not null,
  allowed_links text[] not null,
  tone text not null,
  rules text[] not null,
  follow_up_count integer not null,
  follow_up_after_working_days integer not null,
  pending_limit integer not null,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index on agents (workspace_id, created_at, id);

create table subagents (
  id uuid primary key,
  workspace_id uuid not null references workspaces,
  agent_id uuid not null references agents,
  contact_id uuid not null references contacts,
  stage text not null,
  closed_reason text,
  is_external boolean not null default false,
  next_step text,
  due_at timestamptz,
  attempts integer not null default 0,
  rewrite_of uuid,
  last_activity_at timestamptz not null
);
create unique index subagents_one_open_per_contact on subagents (contact_id) where stage <> 'closed';
create index on subagents (contact_id);
create index on subagents (agent_id, last_activity_at, id);
create index on subagents (agent_id, last_activity_at, id) where stage = 'replied';
create index on subagents (agent_id, due_at, id) where next_step is not null;

create table research_notes (
  id uuid primary key,
  workspace_id uuid not null references workspaces,
  subagent_id uuid not null references subagents on delete cascade,
  source_title text not null,
  excerpt text not null,
  source_label text not null,
  url text,
  fingerprint text not null,
  gathered_at timestamptz not null,
  created_at timestamptz not null,
  recalled_at timestamptz
);
create unique index on research_notes (subagent_id, fingerprint);
create index on research_notes (workspace_id, fingerprint);
`;
