import {
  type CrmRecord,
  checkRecordValues,
  DEFAULT_DEAL_STAGE,
  type Entity,
  type FieldDefinition,
  foldName,
  isBlank,
  type RecordRef,
  type RecordValues,
  type StandardField,
  standardFieldLabels,
} from '@approval/domain';
import { recordActivity } from '#features/activity';
import { recheckDrafts, stopWork } from '#features/drafts';
import type { Db } from '#platform/database/db.ts';
import { editTime, keepLatest } from '#platform/database/last-write.ts';
import type { Actor } from '#platform/http/access.ts';
import { invalid, notFound, refusal } from '#platform/http/errors.ts';
import { newId } from '#platform/ids.ts';
import type { Tx } from '#platform/services.ts';
import { listFields } from './field-store.ts';
import { getRecord, tableOf } from './record-store.ts';

type Editor = Pick<Actor, 'workspaceId' | 'userId' | 'role'>;
type Edit = { entity: Entity; values: RecordValues; editedAt?: string };

/** Deleted records count: a link made offline to one that has gone since simply reads as none. */
export async function isOwnRecord(db: Db, workspaceId: string, { entity, id }: RecordRef): Promise<boolean> {
  return Boolean(
    await db
      .selectFrom(tableOf(entity))
      .select('id')
      .where('workspaceId', '=', workspaceId)
      .where('id', '=', id)
      .executeTakeFirst(),
  );
}

export async function isMember(db: Db, workspaceId: string, userId: string): Promise<boolean> {
  return Boolean(
    await db
      .selectFrom('memberships')
      .select('role')
      .where('workspaceId', '=', workspaceId)
      .where('userId', '=', userId)
      .executeTakeFirst(),
  );
}

async function validate(
  { db }: Tx,
  workspaceId: string,
  { entity, values }: Edit,
  mode: 'create' | 'update',
): Promise<FieldDefinition[]> {
  const fields = (await listFields(db, workspaceId)).filter((field) => field.entity === entity);
  const errors = checkRecordValues(entity, values, fields, mode);
  for (const linked of ['company', 'contact'] as const) {
    const id = values[`${linked}Id`];
    if (id && !(await isOwnRecord(db, workspaceId, { entity: linked, id })))
      errors[`${linked}Id`] = `That ${linked} does not exist`;
  }
  if (values.ownerId && !(await isMember(db, workspaceId, values.ownerId)))
    errors.ownerId = 'Choose a member of this workspace';
  const problems = Object.entries(errors).map(([path, problem]) => [`values.${path}`, problem]);
  if (problems.length > 0) throw invalid(Object.fromEntries(problems));
  return fields;
}

function withoutBlanks(custom: RecordValues['custom'] = {}): string {
  return JSON.stringify(Object.fromEntries(Object.entries(custom).filter(([, value]) => !isBlank(value))));
}

export async function createRecord(
  tx: Tx,
  { workspaceId, userId }: Omit<Editor, 'role'>,
  edit: Edit & { id?: string },
): Promise<CrmRecord> {
  const { entity, id = newId() } = edit;
  if (edit.id && (await isOwnRecord(tx.db, workspaceId, { entity, id })))
    return getRecord(tx.db, workspaceId, entity, id);
  await validate(tx, workspaceId, edit, 'create');
  const { custom, name = '', ...standard } = edit.values;
  await tx.db
    .insertInto(tableOf(entity))
    .values({
      ownerId: userId,
      ...(entity === 'deal' && { stage: DEFAULT_DEAL_STAGE }),
      ...standard,
      id,
      workspaceId,
      name,
      foldedName: foldName(name),
      custom: withoutBlanks(custom),
      editedAt: JSON.stringify(stampsOf(edit, {}, tx.now).stamps),
      createdAt: tx.now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return getRecord(tx.db, workspaceId, entity, id);
}

function stampsOf(
  { values: { custom = {}, ...standard }, editedAt }: Edit,
  stamps: Record<string, string>,
  now: Date,
) {
  const latest = keepLatest(standard, stamps, { editedAt, now });
  const latestCustom = keepLatest(custom, latest.stamps, { editedAt, now }, 'custom.');
  return { standard: latest.values, custom: latestCustom.values, stamps: latestCustom.stamps };
}

function lockRecord(tx: Tx, workspaceId: string, { entity, id }: RecordRef) {
  return tx.db
    .selectFrom(tableOf(entity))
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound(entity));
}

export async function updateRecord(
  tx: Tx,
  { workspaceId, userId, role }: Editor,
  edit: Edit & { id: string },
): Promise<CrmRecord> {
  const { entity, id } = edit;
  const stored = await lockRecord(tx, workspaceId, edit);
  if (stored.deletedAt) throw refusal('NOT_FOUND', `This ${entity} was deleted`);
  const fields = await validate(tx, workspaceId, edit, 'update');
  const { standard, custom, stamps } = stampsOf(edit, stored.editedAt, tx.now);
  // Otherwise anyone could take a record in order to delete it.
  if (
    standard.ownerId &&
    standard.ownerId !== stored.ownerId &&
    stored.ownerId !== userId &&
    role !== 'admin'
  ) {
    throw refusal('FORBIDDEN', `Only its owner or an admin can hand over this ${entity}`);
  }

  await tx.db
    .updateTable(tableOf(entity))
    .set({
      ...standard,
      foldedName: foldName(standard.name ?? stored.name),
      custom: withoutBlanks({ ...stored.custom, ...(custom as RecordValues['custom']) }),
      editedAt: JSON.stringify(stamps),
    })
    .where('id', '=', id)
    .execute();

  const before: Record<string, unknown> = stored;
  const changed = [
    ...Object.entries(standard)
      .filter(([key, value]) => value !== before[key])
      .map(([key]) => standardFieldLabels[key as StandardField]),
    ...fields
      .filter(({ key }) => key in custom && custom[key] !== (stored.custom[key] ?? null))
      .map(({ label }) => label),
  ];
  if (changed.length > 0) {
    const at = editTime(edit.editedAt, tx.now);
    const summary = `Changed ${changed.join(', ')}`;
    await recordActivity(tx, {
      workspaceId,
      recordType: entity,
      recordId: id,
      kind: 'field_changed',
      summary,
      actorId: userId,
      at,
    });
  }
  if ('email' in standard) await recheckDrafts(tx, workspaceId, { contactIds: [id] });
  return getRecord(tx.db, workspaceId, entity, id);
}

/** The row stays as a tombstone, so that a later edit or a repeated create cannot bring it back. */
export async function deleteRecord(
  tx: Tx,
  { workspaceId, userId, role }: Editor,
  { entity, id }: RecordRef,
): Promise<void> {
  const stored = await lockRecord(tx, workspaceId, { entity, id });
  if (stored.deletedAt) return;
  if (stored.ownerId !== userId && role !== 'admin')
    throw refusal('FORBIDDEN', `Only its owner or an admin can delete this ${entity}`);
  await tx.db.updateTable(tableOf(entity)).set({ deletedAt: tx.now }).where('id', '=', id).execute();
  if (entity === 'contact') await stopWork(tx, workspaceId, [id], 'The contact was deleted');
}
