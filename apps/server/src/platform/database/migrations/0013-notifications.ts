export const notifications = `
create table push_targets (
  session_id uuid primary key references sessions on delete cascade,
  workspace_id uuid not null references workspaces,
  address text not null unique,
  target jsonb not null,
  drafts boolean not null,
  replies boolean not null
);
create index on push_targets (workspace_id);

create table push_marks (
  workspace_id uuid primary key references workspaces,
  position bigint not null
);
`;
