/** Runs at commit, so the workspace's cursor is the last lock taken and no round trip happens under it. */
export function publish(table: string, entity: string, workspaceColumn = 'workspace_id'): string {
  return `
create function publish_${table}() returns trigger language plpgsql as $$
begin
  perform log_change(coalesce(new.${workspaceColumn}, old.${workspaceColumn}), '${entity}', ${
    rowEntities.includes(entity) ? 'coalesce(new.id, old.id)' : 'null'
  });
  return null;
end $$;
create constraint trigger publish after insert or update or delete on ${table}
  deferrable initially deferred for each row
  when (current_setting('app.bulk', true) is distinct from 'on')
  execute function publish_${table}();`;
}

const rowEntities = ['draft', 'thread', 'contact', 'company', 'deal', 'task'];

/** Keeps a count of the rows that meet each condition, so that reading one costs the same at any size. */
function tally(table: string, counts: [owner: string, name: string, condition: string][]): string {
  const steps = counts.map(([owner, name, condition]) => {
    const ownerIn = (row: string): string => `case when ${row}.${condition} then ${row}.${owner} end`;
    return `perform move_tally(workspace, '${name}', ${ownerIn('old')}, ${ownerIn('new')});`;
  });
  return `
create function tally_${table}() returns trigger language plpgsql as $$
declare workspace uuid := coalesce(new.workspace_id, old.workspace_id);
begin
  ${steps.join('\n  ')}
  return null;
end $$;
create constraint trigger tally after insert or update or delete on ${table}
  deferrable initially deferred for each row execute function tally_${table}();`;
}

export const changes = `
create table cursors (
  workspace_id uuid primary key,
  position bigint not null
);

create table changes (
  workspace_id uuid not null,
  position bigint not null,
  entity text not null,
  row_id uuid,
  at timestamptz not null default now()
);
create index on changes (workspace_id, position);

create table tallies (
  owner_id uuid not null,
  name text not null,
  amount integer not null,
  primary key (owner_id, name)
) with (fillfactor = 30);

-- One position per transaction and workspace. The row's lock makes positions commit in order.
create function take_position(workspace uuid) returns bigint language plpgsql as $$
declare taken bigint;
begin
  if current_setting('app.workspace', true) = workspace::text then
    return current_setting('app.position')::bigint;
  end if;
  insert into cursors values (workspace, 1)
    on conflict (workspace_id) do update set position = cursors.position + 1
    returning position into taken;
  perform set_config('app.workspace', workspace::text, true), set_config('app.position', taken::text, true),
    pg_notify('changes', workspace::text);
  return taken;
end $$;

create function log_change(workspace uuid, entity text, row_id uuid) returns void language plpgsql as $$
begin
  insert into changes values (workspace, take_position(workspace), entity, row_id);
end $$;

-- Tallies change only under the cursor's lock, so they cannot deadlock.
create function move_tally(workspace uuid, tally text, source uuid, target uuid) returns void language plpgsql as $$
begin
  if source is not distinct from target then return; end if;
  perform take_position(workspace);
  insert into tallies
    select owner, tally, step from (values (source, -1), (target, 1)) steps (owner, step) where owner is not null
    on conflict (owner_id, name) do update set amount = tallies.amount + excluded.amount;
end $$;

${publish('workspaces', 'workspace', 'id')}
${publish('memberships', 'member')}
${publish('invites', 'invite')}
${publish('audit_entries', 'audit')}
${publish('api_keys', 'apiKey')}
${publish('companies', 'company')}
${publish('contacts', 'contact')}
${publish('deals', 'deal')}
${publish('field_definitions', 'field')}
${publish('activities', 'activity')}
${publish('tasks', 'task')}
${publish('do_not_contact', 'doNotContact')}
${publish('mailboxes', 'mailbox')}
${publish('agents', 'agent')}
${publish('subagents', 'subagent')}
${publish('research_notes', 'note')}
${publish('drafts', 'draft')}
${publish('threads', 'thread')}
${publish('messages', 'message')}

${tally('drafts', [
  ['agent_id', 'pending', `status = 'pending'`],
  ['agent_id', 'queued', `status = 'queued'`],
  ['agent_id', 'unsettled', `status in ('sending', 'failed')`],
])}
${tally('subagents', [
  ['agent_id', 'active', `stage <> 'closed'`],
  ['agent_id', 'replied', `stage = 'replied'`],
])}
${tally('threads', [
  ['agent_id', 'waiting', `waiting_on <> 'none'`],
  ['workspace_id', 'unread', 'unread'],
])}

-- Live connections end as soon as their session or membership does.
create function announce_revocation() returns trigger language plpgsql as $$
begin
  perform pg_notify('revocations', old.user_id::text);
  return null;
end $$;
create trigger revocation after delete on sessions for each row execute function announce_revocation();
create trigger revocation after delete on memberships for each row execute function announce_revocation();
`;
