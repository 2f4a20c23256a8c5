import { setTimeout as sleep } from 'node:timers/promises';
import { CACHE_CAP_CHARACTERS, createClient } from '@approval/client';
import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test } from 'vitest';
import { addTeam } from '../../apps/server/src/testing/team.ts';
import { useServer } from '../../apps/server/src/testing/use-server.ts';
import { seededRandom } from './seeded-random.ts';
import storedOutbox from './stored/outbox-1.json' with { type: 'json' };

const server = await useServer();

/** A phone whose storage outlives its app, on a network that can be made to misbehave. */
async function addPhone(user, { skewMs = 0, random = () => 1 } = {}) {
  const stored = new Map();
  const network = { faults: 0, calls: [], sockets: [] };
  let secret = null;
  const device = {
    storage: {
      get: (key) => stored.get(key),
      set: (key, value) => stored.set(key, value),
      remove: (key) => stored.delete(key),
      keys: () => [...stored.keys()],
    },
    vault: {
      get: async () => secret,
      async set(value) {
        secret = value;
      },
    },
    defaultServerUrl: server.url,
    now: () => Date.now() + skewMs,
    newId: () => crypto.randomUUID(),
    openSocket: (url) => network.sockets[network.sockets.push(new WebSocket(url)) - 1],
    async fetch(url, request) {
      network.calls.push(url);
      if (random() < network.faults) throw new Error('The request was lost');
      const response = await fetch(url, request);
      await sleep(random() * 10);
      if (random() < network.faults) throw new Error('The response was lost');
      return response;
    },
  };
  let client = createClient(device);
  await client.session.signIn('auth.login', user);
  const open = () => client.workspace.getState();
  const online = () => expect.poll(() => open().live.status.getState()).toBe('online');
  onTestFinished(() => open().close());
  await online();
  return {
    network,
    stored,
    open,
    online,
    restart() {
      open().setVisible(false);
      open().close();
      client = createClient(device);
    },
  };
}

test.each([1, 2])(
  'three clients under faults end equal to the server, with no edit lost or doubled (seed %i)',
  async (seed) => {
    const random = seededRandom(seed);
    const pick = (choices) => choices[Math.floor(random() * choices.length)];
    const team = await addTeam(server);
    const { workspaceId, api } = team;
    const contacts = [await team.addContact(), await team.addContact(), await team.addContact()];
    const lists = [
      ['records.list', { workspaceId, entity: 'contact' }],
      ['tasks.list', { workspaceId }],
      ['drafts.listPending', { workspaceId }],
    ];
    const phones = [];
    for (const skewMs of [0, 3_600_000, -86_400_000])
      phones.push(await addPhone(team.admin, { skewMs, random }));

    function show({ open }) {
      const { cache } = open();
      for (const [name, input] of lists)
        new InfiniteQueryObserver(cache.queries, cache.listOptions(name, { ...input, limit: 200 })).subscribe(
          () => {},
        );
      new QueryObserver(cache.queries, cache.callOptions('workspaces.counts', { workspaceId })).subscribe(
        () => {},
      );
    }
    const shown = ({ open }, [name, input]) =>
      open()
        .cache.queries.getQueryData([name, { ...input, limit: 200 }, 'pages'])
        ?.pages.flatMap(({ items }) => items);
    for (const phone of phones) {
      show(phone);
      phone.network.faults = 0.2;
    }

    const expected = { titles: new Map(), tasks: [], notes: [] };
    const actions = [
      async ({ open }, step) => {
        const contact = pick(contacts);
        // Edits of one field are spaced by more than a corrected clock can be off.
        await sleep(250);
        open().edits.updateRecord(contact, { title: `Title ${step}` });
        expected.titles.set(contact.id, `Title ${step}`);
      },
      ({ open }, step) =>
        expected.tasks.push(
          open().edits.saveTask(null, {
            type: 'call',
            title: `Task ${step}`,
            dueAt: new Date(2e12 * random()).toISOString(),
          }),
        ),
      ({ open }, step) =>
        open().edits.addNote(contacts[0], expected.notes[expected.notes.push(`Note ${step}`) - 1]),
      ({ open }, step) => open().edits.createRecord('contact', { name: `${pick(['Å', 'b', 'Z'])} ${step}` }),
      () => team.addDraft(),
      async (phone) => {
        const draft = pick(shown(phone, lists[2]) ?? []);
        if (!draft) return;
        phone.open().windows.open({
          decision: { id: draft.id, version: draft.version, action: pick(['approve', 'reject']) },
          contactName: '',
        });
        await phone.open().windows.submitAll();
      },
      ({ network }) => network.sockets.at(-1).close(),
      (phone) => {
        phone.restart();
        show(phone);
      },
    ];
    for (let step = 0; step < 100; step++)
      await Promise.all([pick(actions)(pick(phones), step), sleep(random() * 20)]);

    const decisionsSent = () =>
      phones.flatMap(({ network }) => network.calls).filter((url) => url.endsWith('decide')).length;
    const decisionsBefore = decisionsSent();
    for (const phone of phones) {
      phone.network.faults = 0;
      await phone.online();
      await expect.poll(() => phone.open().outbox.entries.getState()).toEqual([]);
    }
    for (const phone of phones) {
      for (const list of lists) {
        const fresh = await phone.open().call(list[0], { ...list[1], limit: 200 });
        await expect.poll(() => shown(phone, list)).toEqual(fresh.items);
      }
      await expect
        .poll(() => phone.open().cache.queries.getQueryData(['workspaces.counts', { workspaceId }])?.pending)
        .toBe(shown(phone, lists[2]).length);
    }
    expect(decisionsSent()).toBe(decisionsBefore);
    for (const [id, title] of expected.titles)
      expect((await api.records.get({ entity: 'contact', id })).title).toBe(title);
    expect(
      shown(phones[0], lists[1])
        .map(({ id }) => id)
        .sort(),
    ).toEqual(expected.tasks.sort());
    const notes = (await api.records.listActivity({ ...contacts[0], limit: 200 })).items.filter(
      ({ kind }) => kind === 'note',
    );
    expect(notes.map(({ summary }) => summary).sort()).toEqual(expected.notes.sort());
  },
);

test('a refused edit keeps what was typed and blocks nothing; an outbox stored in format 1 is sent', async () => {
  const team = await addTeam(server);
  const phone = await addPhone(team.member);
  for (const entry of storedOutbox) {
    const key = phone.open().storagePrefix + entry.key;
    phone.stored.set(key, JSON.stringify({ ...entry, key }).replaceAll('WORKSPACE', team.workspaceId));
  }
  phone.restart();
  await expect
    .poll(() => phone.open().outbox.entries.getState())
    .toMatchObject([{ refusal: 'That contact does not exist', input: { values: { title: 'Typed' } } }]);
  expect((await team.api.tasks.list(team)).items).toMatchObject([{ title: 'Stored task' }]);
});

test('the stored cache stays within its cap after 100,000 contacts have been listed', async () => {
  const team = await addTeam(server);
  const phone = await addPhone(team.member);
  const contact = await team.addContact();
  for (let list = 0; list < 100; list++) {
    const pages = Array.from({ length: 20 }, () => ({
      nextCursor: 'more',
      items: Array.from({ length: 50 }, () => ({ ...contact, id: crypto.randomUUID() })),
    }));
    phone
      .open()
      .cache.queries.setQueryData(['records.list', { entity: 'contact', companyId: String(list) }, 'pages'], {
        pages,
        pageParams: pages.map(() => null),
      });
  }
  phone.open().setVisible(false);
  const { length } = phone.stored.get(`${phone.open().storagePrefix}cache`);
  expect([length > CACHE_CAP_CHARACTERS / 2, length <= CACHE_CAP_CHARACTERS]).toEqual([true, true]);
});
