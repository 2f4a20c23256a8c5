import type { CallInput, Entity } from '@approval/domain';
import type { Row, RowChange } from '../cache/rows.ts';

/** Only task and CRM edits can wait. No decision can be expressed here, so none is ever sent late. */
export const OFFLINE_CALLS = [
  'records.create',
  'records.update',
  'records.delete',
  'records.addNote',
  'tasks.upsert',
  'tasks.delete',
] as const;
type OfflineCall = (typeof OFFLINE_CALLS)[number];

export type Edit = {
  entity: Entity | 'task' | 'activity';
  /** The row as the person saw it, or as it will be once created. */
  base: Row;
  /** What the edit changes on screen; null deletes. */
  patch: { [field: string]: unknown; custom?: Record<string, unknown> } | null;
} & { [Name in OfflineCall]: { name: Name; input: CallInput<Name> } }[OfflineCall];

/** A stored format: later releases must read it. */
export type Entry = Edit & { format: 1; key: string; refusal?: string };

/** What the waiting edits make of the server's rows. */
export function overlay(
  entries: readonly Entry[],
  entity: Edit['entity'],
  serverRow: (id: string) => Row | undefined,
): RowChange[] {
  const rows = new Map<string, (Row & { custom?: object }) | null>();
  for (const { entity: edited, base, patch, refusal } of entries) {
    if (edited !== entity || refusal !== undefined) continue;
    const before: (Row & { custom?: object }) | null | undefined = rows.has(base.id)
      ? rows.get(base.id)
      : (serverRow(base.id) ?? base);
    rows.set(
      base.id,
      before && patch
        ? { ...before, ...patch, ...(patch.custom && { custom: { ...before.custom, ...patch.custom } }) }
        : null,
    );
  }
  return [...rows].map(([id, row]) => ({ id, row }));
}
