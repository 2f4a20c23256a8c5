import type { CallInput, CallName } from '../contract.ts';
import { type CrmRecord, foldName } from '../crm/index.ts';
import type { Draft, DraftOutcome } from '../drafts/index.ts';
import type { LiveEntity, LiveRows, RowEntity } from './protocol.ts';

type SortKey = readonly [string, string];

/** A list whose filter and order can be told from a row alone, exactly as the server's query has them. */
export type SimpleList<Row = unknown> = {
  entity: RowEntity;
  includes(row: Row): boolean;
  sortKey(row: Row): SortKey;
  descending?: boolean;
};

/** How a cached result follows the live channel. */
export type LiveQuery = {
  list?: SimpleList;
  /** A change to this row is merged into the result, which is then fetched again. */
  item?: { entity: RowEntity; id: string };
  /** Any change to these marks the result for one coalesced refetch. */
  refetchOn?: readonly LiveEntity[];
};

function list<E extends RowEntity>(entity: E, rules: Omit<SimpleList<LiveRows[E]>, 'entity'>): SimpleList {
  return { entity, ...rules };
}

export function isPendingDraft(row: Draft | DraftOutcome): row is Draft {
  return row.status === 'pending';
}

const refetchOn =
  (...entities: LiveEntity[]) =>
  (): LiveQuery => ({ refetchOn: entities });

const records = ['contact', 'company', 'deal'] as const;
/** What a draft's names, flags and last reply are read from. */
const draftFacts = [...records, 'agent', 'message'] as const;
const agentCounts = ['agent', 'subagent', 'thread', 'draft'] as const;
/** A record shows the names of those it links to, and only the fields that are defined. */
const recordFacts = {
  contact: ['field', 'company'],
  company: ['field'],
  deal: ['field', 'company', 'contact'],
} as const;

export const liveQueries: { [Name in CallName]?: (input: CallInput<Name>) => LiveQuery } = {
  'workspaces.list': refetchOn('workspace', 'member'),
  'workspaces.get': refetchOn('workspace', 'member'),
  'workspaces.counts': ({ workspaceId }) => ({ item: { entity: 'counts', id: workspaceId } }),
  'invites.list': refetchOn('invite'),
  'team.list': refetchOn('member'),
  'audit.list': refetchOn('audit', 'draft'),
  'mailboxes.list': refetchOn('mailbox'),
  'agents.list': refetchOn(...agentCounts),
  'agents.get': refetchOn(...agentCounts),
  'subagents.list': refetchOn('subagent', 'thread', 'agent', ...records),
  'subagents.get': refetchOn('subagent', 'thread', 'agent', ...records),
  'subagents.forContact': refetchOn('subagent', 'thread', 'agent', ...records),
  'subagents.conversation': refetchOn('note', 'draft', 'message'),
  'drafts.listPending': ({ ownerId }) => ({
    list: list('draft', {
      includes: (row) => isPendingDraft(row) && (ownerId === undefined || row.contactOwnerId === ownerId),
      sortKey: (row) => [isPendingDraft(row) ? row.createdAt : '', row.id],
    }),
    refetchOn: draftFacts,
  }),
  'drafts.get': ({ id }) => ({ item: { entity: 'draft', id }, refetchOn: draftFacts }),
  'drafts.history': refetchOn('draft'),
  'sending.listOutgoing': refetchOn('draft', 'agent', 'mailbox', 'workspace', 'contact', 'company'),
  'mail.listThreads': ({ record }) =>
    record
      ? { refetchOn: ['thread', ...records] }
      : {
          list: list('thread', {
            includes: () => true,
            sortKey: (row) => [row.lastMessageAt, row.id],
            descending: true,
          }),
          refetchOn: ['contact'],
        },
  'mail.getThread': ({ id }) => ({ item: { entity: 'thread', id }, refetchOn: ['contact'] }),
  'mail.listMessages': refetchOn('message'),
  'records.list': (input) => ({
    list: list(input.entity, {
      includes: (row) => matchesRecordFilter(row, input),
      sortKey: (row) => [foldName(row.name), row.id],
    }),
    refetchOn: recordFacts[input.entity],
  }),
  'records.get': ({ entity, id }) => ({ item: { entity, id }, refetchOn: recordFacts[entity] }),
  'records.listActivity': refetchOn('activity'),
  'fields.list': refetchOn('field'),
  'tasks.list': ({ assigneeId, done = false }) => ({
    list: list('task', {
      includes: (row) => row.done === done && (assigneeId === undefined || row.assigneeId === assigneeId),
      sortKey: (row) => [row.doneAt ?? row.dueAt, row.id],
      descending: done,
    }),
    refetchOn: records,
  }),
  'tasks.listForRecord': ({ id }) => ({
    list: list('task', {
      includes: (row) => row.relatedId === id,
      sortKey: (row) => [row.dueAt, row.id],
      descending: true,
    }),
    refetchOn: records,
  }),
  'tasks.get': ({ id }) => ({ item: { entity: 'task', id }, refetchOn: records }),
  'doNotContact.list': refetchOn('doNotContact'),
  'apiKeys.list': refetchOn('apiKey'),
  'webhooks.list': refetchOn('webhook'),
};

function matchesRecordFilter(row: CrmRecord, filter: CallInput<'records.list'>): boolean {
  return (
    foldName(row.name).includes(foldName(filter.search ?? '')) &&
    (!filter.email || ('email' in row && row.email === filter.email.toLowerCase())) &&
    (!filter.companyId || ('companyId' in row && row.companyId === filter.companyId)) &&
    (!filter.contactId || ('contactId' in row && row.contactId === filter.contactId))
  );
}
