import { useList, useWorkspace } from '@approval/client/react';
import {
  type CrmRecord,
  checkRecordValues,
  DEFAULT_DEAL_STAGE,
  decimalMarkOf,
  type Entity,
  type FieldDefinition,
  type FieldType,
  parseTypedNumber,
  RecordValues,
  standardFieldLabels,
  standardFields,
} from '@approval/domain';
import type { Link } from '@/features/records';

/** Standard and custom fields alike. `path` is where the value sits in `RecordValues`; the form itself is flat. */
export type FormField = {
  name: string;
  path: string;
  label: string;
  type: FieldType | 'company' | 'contact';
  options: string[] | null;
  required: boolean;
};
export type FormValue = string | boolean | Link | null;
export type FormValues = Record<string, FormValue>;

const standardTypes: Record<string, FormField['type']> = {
  amount: 'number',
  companyId: 'company',
  contactId: 'contact',
};

export function useDefinitions(entity: Entity): FieldDefinition[] | undefined {
  return useList('fields.list', { workspaceId: useWorkspace().workspaceId }).data?.filter(
    (field) => field.entity === entity,
  );
}

export function formFields(entity: Entity, definitions: FieldDefinition[]): FormField[] {
  const standard = standardFields[entity]
    .filter((key) => key !== 'ownerId')
    .map((key) => ({
      name: key,
      path: key,
      label: standardFieldLabels[key],
      type: standardTypes[key] ?? 'text',
      options: null,
      required: key === 'name',
    }));
  return [
    ...standard,
    ...definitions.map((field) => ({ ...field, name: `custom_${field.key}`, path: `custom.${field.key}` })),
  ];
}

export function storedValue(record: CrmRecord, { path }: FormField): unknown {
  return path.startsWith('custom.')
    ? record.custom[path.slice('custom.'.length)]
    : (record as Record<string, unknown>)[path];
}

export function toFormValue(record: CrmRecord | null, field: FormField): FormValue {
  const value = record ? storedValue(record, field) : field.path === 'stage' && DEFAULT_DEAL_STAGE;
  const { type } = field;
  if (type === 'checkbox') return value === true;
  if (type === 'company' || type === 'contact') {
    return value
      ? { entity: type, id: String(value), name: String((record as Record<string, unknown>)[`${type}Name`]) }
      : null;
  }
  if (typeof value === 'number') return String(value).replace('.', decimalMarkOf());
  return value ? String(value) : '';
}

function toValue({ type, path }: FormField, typed: FormValue | undefined): unknown {
  if (typeof typed !== 'string') return typeof typed === 'boolean' ? typed : (typed?.id ?? null);
  if (typed.trim() === '') return path === 'name' || path === 'stage' ? '' : null;
  return type === 'number' ? (parseTypedNumber(typed, decimalMarkOf()) ?? typed) : typed.trim();
}

/** Reads the given fields by the same rules as the server. Errors come back by form field. */
export function readForm(
  entity: Entity,
  fields: FormField[],
  definitions: FieldDefinition[],
  form: FormValues,
): { values: RecordValues; errors: Record<string, { type: string; message: string }> } {
  const entries = fields.map((field) => [field.path, toValue(field, form[field.name])] as const);
  const custom = Object.fromEntries(
    entries
      .filter(([path]) => path.startsWith('custom.'))
      .map(([path, value]) => [path.slice('custom.'.length), value]),
  );
  const typed = { ...Object.fromEntries(entries.filter(([path]) => !path.startsWith('custom.'))), custom };
  const { data, error } = RecordValues.safeParse(typed);
  const problems = {
    ...checkRecordValues(entity, typed as RecordValues, definitions, 'update'),
    ...Object.fromEntries(error?.issues.map(({ path, message }) => [path.join('.'), message]) ?? []),
  };
  const errors = fields.flatMap(({ name, path }) =>
    problems[path] ? [[name, { type: 'invalid', message: problems[path] }] as const] : [],
  );
  return { values: data ?? {}, errors: Object.fromEntries(errors) };
}
