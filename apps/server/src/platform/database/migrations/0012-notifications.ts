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

create table push_news (
  workspace_id uuid not null,
  topic text not null,
  thread_id uuid,
  at timestamptz not null
);

create function gather_push_news() returns trigger language plpgsql as $$
begin
  if not exists(select from push_targets where workspace_id = new.workspace_id) then
    return null;
  elsif tg_table_name = 'drafts' then
    insert into push_news values (new.workspace_id, 'drafts', null, new.created_at);
  else
    insert into push_news values (new.workspace_id, 'replies', new.thread_id, new.received_at);
  end if;
  return null;
end $$;
create trigger push after insert on drafts for each row execute function gather_push_news();
create trigger push after insert on messages for each row when (new.kind = 'reply') execute function gather_push_news();
`;
