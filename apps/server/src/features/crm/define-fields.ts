import {
  type CallInput,
  type FieldDefinition,
  type FieldSettings,
  foldName,
  MAX_FIELDS_PER_ENTITY,
} from '@approval/domain';
import { sql } from 'kysely';
import { describeChanges, recordChange } from '#features/audit';
import type { Actor } from '#platform/http/access.ts';
import { invalid, notFound, refusal } from '#platform/http/errors.ts';
import { newId } from '#platform/ids.ts';
import type { Tx } from '#platform/services.ts';
import { listFields } from './field-store.ts';

type Admin = Pick<Actor, 'workspaceId' | 'userId'>;

function keyFor(label: string): string {
  const key = foldName(label)
    .replace(/[^a-z0-9]+/g, '_')
    .replace(/^[^a-z]+|_$/g, '')
    .slice(0, 60);
  return key || `field_${newId().slice(-8)}`;
}

function assertHasOptions({ type, options }: Partial<FieldSettings>): void {
  if (type === 'select' && !options?.length) throw invalid({ options: 'Give at least one option' });
}

export async function createField(
  tx: Tx,
  admin: Admin,
  input: Omit<CallInput<'fields.create'>, 'workspaceId'>,
): Promise<FieldDefinition> {
  const { workspaceId } = admin;
  const { entity, label, key = keyFor(label) } = input;
  assertHasOptions(input);
  // A record's values are a plain object, on which such a key would already mean something.
  if (key in Object.prototype) throw invalid({ key: 'Choose another name' });
  const siblings = (await listFields(tx.db, workspaceId)).filter((field) => field.entity === entity);
  if (siblings.length >= MAX_FIELDS_PER_ENTITY)
    throw refusal('CONFLICT', `A ${entity} can have ${MAX_FIELDS_PER_ENTITY} custom fields`);
  await recordChange(tx, admin, `Added the ${entity} field ${label}`);
  return tx.db
    .insertInto('fieldDefinitions')
    .values({ ...input, id: newId(), workspaceId, key, order: (siblings.at(-1)?.order ?? 0) + 1 })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() =>
      refusal('CONFLICT', `A ${entity} already has a field with the key ${key}`),
    );
}

export async function changeField(
  tx: Tx,
  admin: Admin,
  id: string,
  settings: Partial<FieldSettings>,
): Promise<FieldDefinition> {
  const before = (await listFields(tx.db, admin.workspaceId)).find((field) => field.id === id);
  if (!before) throw notFound('field');
  const changes = describeChanges<FieldSettings>(before, settings);
  if (!changes) return before;
  assertHasOptions({ ...before, ...settings });
  await recordChange(tx, admin, `Changed the ${before.entity} field ${before.label}: ${changes}`);
  return tx.db
    .updateTable('fieldDefinitions')
    .set(settings)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function reorderFields(
  tx: Tx,
  admin: Admin,
  { entity, ids }: CallInput<'fields.reorder'>,
): Promise<void> {
  const current = (await listFields(tx.db, admin.workspaceId)).filter((field) => field.entity === entity);
  if (ids.length !== current.length || !current.every(({ id }) => ids.includes(id))) {
    throw invalid({ ids: `List each field of a ${entity} once` });
  }
  await tx.db
    .updateTable('fieldDefinitions')
    .set({ order: sql`array_position(${ids}::uuid[], id)` })
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
    .execute();
  await recordChange(tx, admin, `Reordered the ${entity} fields`);
}

export async function removeField(tx: Tx, admin: Admin, id: string): Promise<void> {
  const { entity, label } = await tx.db
    .deleteFrom('fieldDefinitions')
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound('field'));
  await recordChange(tx, admin, `Removed the ${entity} field ${label}`);
}
