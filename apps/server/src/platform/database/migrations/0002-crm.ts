/**
 * Names sort by code point, which a client can reproduce when it inserts a row into a cached list. Workspaces and
 * users are never deleted, and checking those two keys for each row would slow an import.
 */
const recordColumns = `
  id uuid primary key,
  workspace_id uuid not null,
  name text not null,
  folded_name text collate "C" not null,
  owner_id uuid not null,
  custom jsonb not null default '{}',
  edited_at jsonb not null default '{}',
  created_at timestamptz not null,
  deleted_at timestamptz`;

const nameIndexes = (table: string): string => `
create index on ${table} (workspace_id, folded_name, id) where deleted_at is null;
create index on ${table} using gin (folded_name gin_trgm_ops) where deleted_at is null;`;

export const crm = `
create extension if not exists pg_trgm;

create table companies (${recordColumns},
  domain text
);
${nameIndexes('companies')}
create index on companies (workspace_id, domain) where deleted_at is null;

create table contacts (${recordColumns},
  email text,
  phone text,
  title text,
  time_zone text,
  company_id uuid references companies,
  news_count integer not null default 0,
  last_news text,
  last_replied_at timestamptz
);
${nameIndexes('contacts')}
create index on contacts (workspace_id, email) where deleted_at is null;
create index on contacts (company_id, folded_name, id) where company_id is not null;
create index on contacts (company_id, last_replied_at) where last_replied_at is not null;

create table deals (${recordColumns},
  amount double precision,
  currency text,
  stage text not null,
  company_id uuid references companies,
  contact_id uuid references contacts
);
${nameIndexes('deals')}
create index on deals (company_id, folded_name, id) where company_id is not null;
create index on deals (contact_id) where contact_id is not null;

create table field_definitions (
  id uuid primary key,
  workspace_id uuid not null references workspaces,
  entity text not null,
  key text not null,
  label text not null,
  type text not null,
  options text[],
  required boolean not null default false,
  "order" integer not null,
  unique (workspace_id, entity, key)
);

create table activities (
  id uuid primary key,
  workspace_id uuid not null references workspaces,
  record_type text not null,
  record_id uuid not null,
  kind text not null,
  summary text not null,
  actor_id uuid references users,
  at timestamptz not null
);
create index on activities (record_id, at, id);

create table tasks (
  id uuid primary key,
  workspace_id uuid not null references workspaces,
  assignee_id uuid not null references users,
  type text not null,
  title text not null,
  related_type text,
  related_id uuid,
  due_at timestamptz not null,
  reminder_minutes integer,
  notes text,
  done boolean not null default false,
  done_at timestamptz,
  edited_at jsonb not null default '{}',
  deleted_at timestamptz
);
create index on tasks (workspace_id, assignee_id, due_at, id) where not done and deleted_at is null;
create index on tasks (workspace_id, due_at, id) where not done and deleted_at is null;
create index on tasks (workspace_id, done_at, id) where done and deleted_at is null;
create index on tasks (related_id, due_at, id) where related_id is not null;

create table do_not_contact (
  workspace_id uuid not null references workspaces,
  value text collate "C" not null,
  reason text not null,
  created_at timestamptz not null,
  primary key (workspace_id, value)
);
`;
