import * as z from 'zod';
import { Id, line, text } from '../api/index.ts';
import { type CustomValue, Entity, type RecordValues, standardFields } from './record.ts';

export const MAX_FIELDS_PER_ENTITY = 100;

export const FieldType = z.enum(['text', 'number', 'date', 'select', 'checkbox']);
export type FieldType = z.infer<typeof FieldType>;

export const FieldSettings = z.object({
  label: line(100),
  type: FieldType,
  options: z.array(line(100)).max(300).nullable(),
  required: z.boolean(),
});
export type FieldSettings = z.infer<typeof FieldSettings>;

export const FieldDefinition = FieldSettings.extend({
  id: Id,
  workspaceId: Id,
  entity: Entity,
  key: z.string(),
  order: z.int(),
});
export type FieldDefinition = z.infer<typeof FieldDefinition>;

const valueSchemas = {
  text: text(5000),
  number: z.number('Enter a number'),
  date: z.iso.date('Enter a date as YYYY-MM-DD'),
  checkbox: z.boolean('Choose yes or no'),
};

/** `0` and `false` are values. */
export function isBlank(value: CustomValue | null | undefined): boolean {
  return value === null || value === undefined || (typeof value === 'string' && value.trim() === '');
}

export function checkCustomValue(field: FieldSettings, value: CustomValue | null | undefined): string | null {
  if (isBlank(value)) return field.required ? 'Required' : null;
  if (field.type === 'select') {
    return field.options?.some((option) => option === value) ? null : 'Choose one of the options';
  }
  return valueSchemas[field.type].safeParse(value).error?.issues[0]?.message ?? null;
}

/**
 * What is wrong with parsed values, by path (`name`, `custom.seats`). An update is judged only on what it
 * changes, so a field that became required later blocks no edit to another.
 */
export function checkRecordValues(
  entity: Entity,
  values: RecordValues,
  fields: readonly FieldDefinition[],
  mode: 'create' | 'update',
): Record<string, string> {
  const errors: Record<string, string> = {};
  const { custom = {}, ...standard } = values;
  const allowed: readonly string[] = standardFields[entity];
  for (const key of Object.keys(standard)) {
    if (!allowed.includes(key)) errors[key] = `A ${entity} has no such field`;
  }
  if (mode === 'create' && values.name === undefined) errors.name = 'Required';

  const unclaimed = new Map(Object.entries(custom));
  for (const field of fields) {
    if (field.entity !== entity || (mode === 'update' && !unclaimed.has(field.key))) continue;
    const error = checkCustomValue(field, unclaimed.get(field.key));
    if (error) errors[`custom.${field.key}`] = error;
    unclaimed.delete(field.key);
  }
  for (const key of unclaimed.keys()) errors[`custom.${key}`] = `A ${entity} has no such field`;
  return errors;
}
