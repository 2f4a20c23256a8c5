import * as z from 'zod';
import {
  admin,
  ById,
  call,
  Empty,
  Id,
  InWorkspace,
  member,
  orApiKey,
  pageOf,
  paging,
  requiredText,
  Time,
  text,
} from '../api/index.ts';
import { FieldDefinition, FieldSettings, MAX_FIELDS_PER_ENTITY } from './custom-fields.ts';
import { Activity, CrmRecord, Entity, RecordRef, RecordValues } from './record.ts';

export const NoteText = requiredText(5000);

/** The later edit of a field wins. A time in the future counts as now. */
const editedAt = Time.optional();

export const recordsContract = {
  list: call(orApiKey(member()), 'Records by name; `search` matches anywhere in it')
    .input(
      InWorkspace.extend({
        entity: Entity,
        search: text(200).optional(),
        /** Contacts with exactly this address. */
        email: text(254).toLowerCase().optional(),
        /** Contacts or deals of this company. */
        companyId: Id.optional(),
        /** Deals of this contact. */
        contactId: Id.optional(),
        ...paging,
      }),
    )
    .output(pageOf(CrmRecord)),
  get: call(orApiKey(member('record')), 'One record')
    .input(RecordRef)
    .output(CrmRecord),
  create: call(orApiKey(member()), 'Create a record; repeating an `id` returns the record it made')
    .input(InWorkspace.extend({ entity: Entity, values: RecordValues, id: Id.optional(), editedAt }))
    .output(CrmRecord),
  update: call(member('record'), 'Change the fields given')
    .input(RecordRef.extend({ values: RecordValues, editedAt }))
    .output(CrmRecord),
  delete: call(member('record'), 'Delete a record you own; admins may delete any')
    .input(RecordRef)
    .output(Empty),
  listActivity: call(member('record'), "A record's activity, newest first")
    .input(RecordRef.extend(paging))
    .output(pageOf(Activity)),
  addNote: call(member('record'), 'Add a note; repeating a `noteId` adds nothing')
    .input(RecordRef.extend({ text: NoteText, noteId: Id.optional(), editedAt }))
    .output(Activity),
};

const FieldKey = z
  .string()
  .regex(/^[a-zA-Z][a-zA-Z0-9_]{0,59}$/, 'Use letters, digits and _, starting with a letter');

export const fieldsContract = {
  list: call(orApiKey(member()), 'The custom fields of all three entities, in their order')
    .input(InWorkspace)
    .output(pageOf(FieldDefinition)),
  create: call(admin(), 'Define a field; the key defaults to one made from the label')
    .input(
      InWorkspace.extend({
        ...FieldSettings.partial({ options: true, required: true }).shape,
        entity: Entity,
        key: FieldKey.optional(),
      }),
    )
    .output(FieldDefinition),
  update: call(admin('field'), 'Change a field; stored values stay as they are')
    .input(ById.extend(FieldSettings.partial().shape))
    .output(FieldDefinition),
  reorder: call(admin(), "Put an entity's fields in the order given")
    .input(InWorkspace.extend({ entity: Entity, ids: z.array(Id).max(MAX_FIELDS_PER_ENTITY) }))
    .output(Empty),
  remove: call(admin('field'), 'Hide a field; defining its key again brings the values back')
    .input(ById)
    .output(Empty),
};
