import { type CrmRecord, foldName } from '@approval/domain';
import { createField, createRecord } from '#features/crm';
import { upsertTask } from '#features/tasks';
import { SAMPLE_COMPANIES } from '#features/writers';
import type { Tx } from '#platform/services.ts';
import { otherPeople, sampleAgents, sampleDeals, sampleFields, sampleTasks } from './cast.ts';

export type Admin = { workspaceId: string; userId: string; role: 'admin' };

const HOUR_MS = 3_600_000;

/** Returns the contacts by name. */
export async function fillCrm(tx: Tx, admin: Admin): Promise<Map<string, CrmRecord>> {
  for (const field of sampleFields) await createField(tx, admin, field);

  const contacts = new Map<string, CrmRecord>();
  for (const [index, [name, title, companyName]] of [
    ...sampleAgents.flatMap(({ people }) => people),
    ...otherPeople,
  ].entries()) {
    const domain = SAMPLE_COMPANIES.find((company) => company.name === companyName)?.domain;
    const company = await createRecord(tx, admin, {
      entity: 'company',
      values: { name: companyName, domain },
    });
    const email = `${foldName(name).split(' ')[0]}@${domain}`;
    // This range of numbers is reserved for fiction.
    const phone = `+44 20 7946 0${100 + index}`;
    const custom = { channel: index % 3 ? 'Email' : 'Phone', decides: index % 2 === 0 };
    const contact = await createRecord(tx, admin, {
      entity: 'contact',
      values: { name, title, email, phone, companyId: company.id, custom },
    });
    contacts.set(name, contact);

    for (const { person: _, seats, ...deal } of sampleDeals.filter(({ person }) => person === name)) {
      const close = new Date(tx.now.getTime() + 30 * 24 * HOUR_MS).toISOString().slice(0, 10);
      const values = {
        ...deal,
        currency: 'USD',
        companyId: company.id,
        contactId: contact.id,
        custom: { seats, close },
      };
      await createRecord(tx, admin, { entity: 'deal', values });
    }
    for (const { type, title, inHours } of sampleTasks.filter(({ person }) => person === name)) {
      const dueAt = new Date((Math.floor(tx.now.getTime() / HOUR_MS) + inHours) * HOUR_MS).toISOString();
      await upsertTask(tx, admin, {
        values: { type, title, dueAt, related: { entity: 'contact', id: contact.id } },
      });
    }
  }
  return contacts;
}
