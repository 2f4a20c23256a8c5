import { expect, test } from 'vitest';
import { addTeam } from '#testing/team.ts';
import { useServer } from '#testing/use-server.ts';

const server = await useServer();

test('search ignores case and accents, takes % and _ as they are, and pages by key', async () => {
  const { api, workspaceId, addContact } = await addTeam(server);
  for (const name of ['Zoë Weiß', 'zoe_b', '100% Zoe', 'Åsa']) await addContact({ name });
  const find = async (search, paging) =>
    api.records.list({ workspaceId, entity: 'contact', search, ...paging });
  const names = async (...query) => (await find(...query)).items.map(({ name }) => name);
  expect([await names('WEISS'), await names('%'), await names('_'), await names('\\')]).toEqual([
    ['Zoë Weiß'],
    ['100% Zoe'],
    ['zoe_b'],
    [],
  ]);
  const { nextCursor } = await find('zoe', { limit: 2 });
  expect(await names('zoe', { cursor: nextCursor })).toEqual(['zoe_b']);
  await expect(find('', { cursor: 'nonsense' })).rejects.toMatchObject({ status: 400 });
});

test('the later edit of each field wins, none is from the future, and a delete wins over all', async () => {
  const { api, member, addContact } = await addTeam(server);
  const { entity, id } = await addContact();
  server.clock.advance(60_000);
  const edit = (values, secondsAgo) =>
    api.records.update({
      entity,
      id,
      values,
      editedAt: new Date(server.clock.now() - secondsAgo * 1000).toISOString(),
    });
  await edit({ title: 'Newer' }, 10);
  expect(await edit({ title: 'Older', phone: '1' }, 20)).toMatchObject({ title: 'Newer', phone: '1' });
  await edit({ title: 'From the future' }, -9999);
  server.clock.advance(1000);
  expect((await edit({ title: 'Now' }, 0)).title).toBe('Now');
  await expect(member.api.records.delete({ entity, id })).rejects.toMatchObject({ status: 403 });
  await api.records.delete({ entity, id });
  await expect(edit({ title: 'Too late' }, 0)).rejects.toMatchObject({ status: 404 });
});

test("changing or removing a field's definition destroys no value", async () => {
  const { api, workspaceId, addContact } = await addTeam(server);
  const define = () =>
    api.fields.create({ workspaceId, entity: 'contact', label: 'Tier', type: 'select', options: ['Gold'] });
  const field = await define();
  const { entity, id } = await addContact({ custom: { tier: 'Gold' } });
  await expect(addContact({ custom: { tier: 'Tin' } })).rejects.toThrow('Choose one of the options');
  await api.fields.update({ id: field.id, type: 'number' });
  await api.fields.remove(field);
  expect((await api.records.update({ entity, id, values: { title: 'COO' } })).custom).toEqual({});
  await define();
  expect((await api.records.get({ entity, id })).custom).toEqual({ tier: 'Gold' });
});

test('erasing a person leaves only their address, on the do-not-contact list', async () => {
  const { api, workspaceId, addContact, addDraft, approve, receive } = await addTeam(server);
  const { id: contactId, email } = await addContact({ name: 'Quentin Vex', email: 'vex@example.org' });
  await approve(await addDraft({ contactId, subject: 'For Vex' }));
  await receive({ from: email, subject: 'From Vex', text: 'I am Vex' });
  await api.doNotContact.erase({ workspaceId, contactId });
  const { db } = server.services;
  const traces = [];
  for (const { name, schema } of await db.introspection.getTables()) {
    if (schema === 'public' && /vex/i.test(JSON.stringify(await db.selectFrom(name).selectAll().execute())))
      traces.push(name);
  }
  expect(traces).toEqual(['do_not_contact']);
  expect(await api.workspaces.counts({ workspaceId })).toMatchObject({ pending: 0, outgoing: 0, unread: 0 });
});
