import { findActivity, listActivity, recordActivity } from '#features/activity';
import { editTime } from '#platform/database/last-write.ts';
import { wholeList } from '#platform/database/paging.ts';
import { api } from '#platform/http/api.ts';
import { refusal } from '#platform/http/errors.ts';
import { newId } from '#platform/ids.ts';
import { transact } from '#platform/services.ts';
import { changeField, createField, removeField, reorderFields } from './define-fields.ts';
import { listFields } from './field-store.ts';
import { getRecord, listRecords } from './record-store.ts';
import { createRecord, deleteRecord, updateRecord } from './write-records.ts';

const done = (): Record<string, never> => ({});

export const records = {
  list: api.records.list.handler(({ input, context: { services } }) => listRecords(services.db, input)),
  get: api.records.get.handler(({ input, context: { services, actor } }) =>
    getRecord(services.db, actor.workspaceId, input.entity, input.id),
  ),
  create: api.records.create.handler(({ input, context: { services, actor } }) =>
    transact(services, (tx) => createRecord(tx, actor, input)),
  ),
  update: api.records.update.handler(({ input, context: { services, actor } }) =>
    transact(services, (tx) => updateRecord(tx, actor, input)),
  ),
  delete: api.records.delete.handler(({ input, context: { services, actor } }) =>
    transact(services, (tx) => deleteRecord(tx, actor, input)).then(done),
  ),
  listActivity: api.records.listActivity.handler(({ input, context: { services, actor } }) =>
    listActivity(services.db, actor.workspaceId, input.id, input),
  ),
  addNote: api.records.addNote.handler(({ input, context: { services, actor } }) =>
    transact(services, async (tx) => {
      const { workspaceId, userId } = actor;
      const { entity, id: recordId, noteId: id = newId() } = input;
      await getRecord(tx.db, workspaceId, entity, recordId);
      const at = editTime(input.editedAt, tx.now);
      await recordActivity(tx, {
        id,
        workspaceId,
        recordType: entity,
        recordId,
        kind: 'note',
        summary: input.text,
        actorId: userId,
        at,
      });
      const note = await findActivity(tx.db, workspaceId, recordId, id);
      if (!note) throw refusal('CONFLICT', 'noteId: This id is taken');
      return note;
    }),
  ),
};

export const fields = {
  list: api.fields.list.handler(async ({ input, context: { services } }) =>
    wholeList(await listFields(services.db, input.workspaceId)),
  ),
  create: api.fields.create.handler(({ input, context: { services, actor } }) =>
    transact(services, (tx) => createField(tx, actor, input)),
  ),
  update: api.fields.update.handler(({ input: { id, ...settings }, context: { services, actor } }) =>
    transact(services, (tx) => changeField(tx, actor, id, settings)),
  ),
  reorder: api.fields.reorder.handler(({ input, context: { services, actor } }) =>
    transact(services, (tx) => reorderFields(tx, actor, input)).then(done),
  ),
  remove: api.fields.remove.handler(({ input, context: { services, actor } }) =>
    transact(services, (tx) => removeField(tx, actor, input.id)).then(done),
  ),
};
