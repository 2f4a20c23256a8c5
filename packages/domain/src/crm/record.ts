import * as z from 'zod';
import { Email, Id, line, Time, TimeZone, text } from '../api/index.ts';

export const Entity = z.enum(['contact', 'company', 'deal']);
export type Entity = z.infer<typeof Entity>;

export const RecordRef = z.object({ entity: Entity, id: Id });
export type RecordRef = z.infer<typeof RecordRef>;

export const CustomValue = z.union([z.string(), z.number(), z.boolean()]);
export type CustomValue = z.infer<typeof CustomValue>;

const common = {
  id: Id,
  workspaceId: Id,
  name: z.string(),
  ownerId: Id,
  /** Only values whose field is defined; the others stay stored. */
  custom: z.record(z.string(), CustomValue),
  createdAt: Time,
};
const atCompany = { companyId: Id.nullable(), companyName: z.string().nullable() };

export const Contact = z.object({
  entity: z.literal('contact'),
  ...common,
  ...atCompany,
  email: z.string().nullable(),
  phone: z.string().nullable(),
  title: z.string().nullable(),
  timeZone: z.string().nullable(),
});
export type Contact = z.infer<typeof Contact>;

export const Company = z.object({ entity: z.literal('company'), ...common, domain: z.string().nullable() });
export type Company = z.infer<typeof Company>;

export const Deal = z.object({
  entity: z.literal('deal'),
  ...common,
  ...atCompany,
  amount: z.number().nullable(),
  currency: z.string().nullable(),
  stage: z.string(),
  contactId: Id.nullable(),
  contactName: z.string().nullable(),
});
export type Deal = z.infer<typeof Deal>;

export const CrmRecord = z.discriminatedUnion('entity', [Contact, Company, Deal]);
export type CrmRecord = z.infer<typeof CrmRecord>;

export const DEFAULT_DEAL_STAGE = 'New';

/** People paste a site's address where its domain is asked for. */
export const Domain = text(2000)
  .toLowerCase()
  .overwrite((value) => value.replace(/^(?:https?:\/\/)?(?:www\.)?/, '').split(/[/?#]/, 1)[0] ?? '')
  .max(253, 'Use at most 253 characters')
  .regex(/^(?:[^\s.@:]+\.)+[^\s.@:]+$/, 'Enter a domain such as example.com');

/** A form's empty field, like null, clears the value. */
function clearable(schema: z.ZodType<string, string>): z.ZodType<string | null, string | null> {
  return z
    .string()
    .nullable()
    .transform((value) => value?.trim() || null)
    .pipe(schema.nullable());
}

/** Every field that can be written; `standardFields` says which belong to which entity. */
export const RecordValues = z
  .strictObject({
    name: line(200),
    ownerId: Id,
    email: clearable(Email),
    phone: clearable(line(100)),
    title: clearable(line(300)),
    timeZone: clearable(TimeZone),
    domain: clearable(Domain),
    amount: z.number('Enter a number').min(-1e15).max(1e15).nullable(),
    currency: clearable(
      z
        .string()
        .toUpperCase()
        .regex(/^[A-Z]{3}$/, 'Enter a currency code such as EUR'),
    ),
    stage: line(100),
    companyId: Id.nullable(),
    contactId: Id.nullable(),
    /** Only the keys given change; null clears one. */
    custom: z.record(z.string().max(100), CustomValue.nullable()),
  })
  .partial();
export type RecordValues = z.infer<typeof RecordValues>;

export type StandardField = Exclude<keyof RecordValues, 'custom'>;

export const standardFields = {
  contact: ['name', 'email', 'phone', 'title', 'companyId', 'timeZone', 'ownerId'],
  company: ['name', 'domain', 'ownerId'],
  deal: ['name', 'amount', 'currency', 'stage', 'companyId', 'contactId', 'ownerId'],
} as const satisfies Record<Entity, readonly StandardField[]>;

export const standardFieldLabels: Record<StandardField, string> = {
  name: 'Name',
  ownerId: 'Owner',
  email: 'Email',
  phone: 'Phone',
  title: 'Job title',
  timeZone: 'Time zone',
  domain: 'Domain',
  amount: 'Amount',
  currency: 'Currency',
  stage: 'Stage',
  companyId: 'Company',
  contactId: 'Contact',
};

export const Activity = z.object({
  id: Id,
  workspaceId: Id,
  recordType: Entity,
  recordId: Id,
  kind: z.enum(['email_sent', 'reply', 'task_done', 'field_changed', 'note']),
  summary: z.string(),
  at: Time,
  actorId: Id.nullable(),
  actorName: z.string().nullable(),
});
export type Activity = z.infer<typeof Activity>;
