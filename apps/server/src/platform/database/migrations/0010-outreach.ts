export const outreach = `
create table writer_settings (
  workspace_id uuid primary key references workspaces,
  provider text not null,
  model text,
  base_url text,
  sealed_api_key text,
  daily_token_budget integer not null
);

create table token_usage (
  workspace_id uuid not null references workspaces,
  day date not null,
  agent_id uuid not null references agents,
  tokens bigint not null,
  primary key (workspace_id, day, agent_id)
);

create table absences (
  subagent_id uuid primary key references subagents on delete cascade,
  back_at timestamptz not null
);

-- An agent's next step is the first row of one of these, however many prospects stand in line.
create index on subagents (agent_id, next_step, due_at, id) where next_step is not null;
create index on subagents (agent_id, due_at, id) where rewrite_of is not null;
create index on subagents (agent_id, due_at, id) where attempts > 0;

create index on research_notes (workspace_id) where recalled_at is not null;
`;
