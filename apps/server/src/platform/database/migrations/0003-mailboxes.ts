export const mailboxes = `
create table mailboxes (
  id uuid primary key,
  workspace_id uuid not null references workspaces,
  address text not null,
  display_name text not null,
  signature text not null default '',
  kind text not null,
  inbound_token_hash text not null,
  credentials text,
  oauth_provider text,
  reads_imap boolean not null default false,
  daily_cap integer not null default 50,
  sending_hours jsonb,
  hold_reason text,
  released_at timestamptz,
  sync_error text,
  synced_at timestamptz,
  created_at timestamptz not null,
  unique (workspace_id, address)
);
`;
