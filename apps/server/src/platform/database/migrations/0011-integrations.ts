import { publish } from './0007-changes.ts';

export const integrations = `
create table webhooks (
  id uuid primary key,
  workspace_id uuid not null references workspaces,
  url text not null,
  events text[] not null,
  secret text not null,
  last_error text,
  last_delivered_at timestamptz,
  created_at timestamptz not null
);
create index on webhooks (workspace_id, created_at, id);
${publish('webhooks', 'webhook')}

create table webhook_deliveries (
  id uuid primary key default gen_random_uuid(),
  webhook_id uuid not null references webhooks on delete cascade,
  type text not null,
  data jsonb not null,
  at timestamptz not null,
  attempts integer not null default 0,
  due_at timestamptz not null
);
create index on webhook_deliveries (due_at);

-- Triggers, so that an event commits with its cause and costs a decision no round trip.
create function queue_draft_webhooks() returns trigger language plpgsql as $$
begin
  insert into webhook_deliveries (webhook_id, type, data, at, due_at)
  select w.id, event.type, jsonb_build_object('workspaceId', e.workspace_id, 'agentId', e.agent_id, 'draftId', e.draft_id,
    'contactId', (select contact_id from drafts where id = e.draft_id), 'outcome', e.kind, 'edited', e.edited), e.at, e.at
  from added e
  cross join lateral (select case when e.kind = 'sent' then 'draft.sent'
    when e.kind in ('approved', 'rejected', 'stopped') then 'draft.decided' end) event (type)
  join webhooks w on w.workspace_id = e.workspace_id and event.type = any(w.events);
  return null;
end $$;
create trigger webhooks after insert on draft_events referencing new table as added
  for each statement execute function queue_draft_webhooks();

create function queue_reply_webhooks() returns trigger language plpgsql as $$
begin
  insert into webhook_deliveries (webhook_id, type, data, at, due_at)
  select id, 'contact.replied', jsonb_build_object('workspaceId', new.workspace_id, 'contactId', new.contact_id,
    'threadId', new.thread_id, 'messageId', new.id, 'optOut', new.opt_out), new.received_at, new.received_at
  from webhooks where workspace_id = new.workspace_id and 'contact.replied' = any(events);
  return null;
end $$;
create trigger webhooks after insert or update of kind on messages
  for each row when (new.kind = 'reply' and new.contact_id is not null) execute function queue_reply_webhooks();
`;
