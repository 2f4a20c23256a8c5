import { type ContractProcedureBuilder, oc, type Schema } from '@orpc/contract';
import * as z from 'zod';
import { Id } from './fields.ts';

/** What a call's workspace is found from. `record` looks in the table that the input's `entity` names. */
export type Resource =
  | 'workspace'
  | 'invite'
  | 'mailbox'
  | 'agent'
  | 'subagent'
  | 'note'
  | 'draft'
  | 'thread'
  | 'message'
  | 'record'
  | 'field'
  | 'task'
  | 'apiKey'
  | 'webhook';

export type WorkspaceAccess = {
  who: 'member' | 'admin';
  resource: Resource;
  /** The input field that holds the resource's id. */
  field: string;
  /** Workspace API keys may make this call too. */
  apiKey: boolean;
};
export type Access = { who: 'anyone' } | { who: 'user' } | WorkspaceAccess;
export type CallMeta = { access: Access };

type Unset = Schema<unknown, unknown>;
type CallBuilder = ContractProcedureBuilder<Unset, Unset, Record<never, never>, CallMeta>;

/** Every call states who may make it; one server middleware enforces that. */
export function call(access: Access, summary: string): CallBuilder {
  return oc.$meta<CallMeta>({ access }).route({ summary });
}

export const anyone: Access = { who: 'anyone' };
export const signedIn: Access = { who: 'user' };

export function member(resource: Resource = 'workspace', field?: string): WorkspaceAccess {
  return {
    who: 'member',
    resource,
    field: field ?? (resource === 'workspace' ? 'workspaceId' : 'id'),
    apiKey: false,
  };
}

export function admin(resource?: Resource, field?: string): WorkspaceAccess {
  return { ...member(resource, field), who: 'admin' };
}

export function orApiKey(access: WorkspaceAccess): WorkspaceAccess {
  return { ...access, apiKey: true };
}

export const ById = z.object({ id: Id });
export const InWorkspace = z.object({ workspaceId: Id });
export const Empty = z.object({});
