export const accounts = `
create table users (
  id uuid primary key,
  email text not null unique,
  display_name text not null,
  password_hash text not null,
  is_first boolean not null default false,
  created_at timestamptz not null
);

create unique index users_one_first on users (is_first) where is_first;

create table sessions (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  device text not null,
  generation integer not null default 0,
  created_at timestamptz not null,
  last_used_at timestamptz not null,
  expires_at timestamptz not null
);
create index on sessions (user_id);

create table workspaces (
  id uuid primary key,
  name text not null,
  send_rate_per_hour integer not null default 20 check (send_rate_per_hour between 1 and 200),
  time_zone text not null default 'UTC',
  postal_address text not null default '',
  is_sample boolean not null default false,
  created_at timestamptz not null
);

create table memberships (
  workspace_id uuid not null references workspaces,
  user_id uuid not null references users,
  role text not null,
  primary key (workspace_id, user_id)
);
create index on memberships (user_id);

create table invites (
  id uuid primary key,
  workspace_id uuid not null references workspaces,
  email text not null,
  role text not null,
  token_hash text not null unique,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on invites (workspace_id, created_at, id);

create table audit_entries (
  id uuid primary key,
  workspace_id uuid not null references workspaces,
  actor_id uuid references users,
  summary text not null,
  at timestamptz not null
);
create index on audit_entries (workspace_id, at, id);

create table api_keys (
  id uuid primary key,
  workspace_id uuid not null references workspaces,
  name text not null,
  key_hash text not null unique,
  hint text not null,
  created_by uuid not null references users,
  created_at timestamptz not null
);
create index on api_keys (workspace_id, created_at, id);
`;
