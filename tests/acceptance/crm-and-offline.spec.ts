import { once } from 'node:events';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startTestServer } from '../../apps/server/src/testing/server.ts';
import { addTeam } from '../../apps/server/src/testing/team.ts';
import { button, expect, field, signIn, swipe, tab, test, text } from './harness.ts';

const recordsOf = (team, entity) =>
  expect.poll(async () => (await team.api.records.list({ workspaceId: team.workspaceId, entity })).items);

test.describe('in German, in Auckland', () => {
  test.use({ locale: 'de-DE', timezoneId: 'Pacific/Auckland' });

  test('8: a required number blocks saving until it is filled, and 0 fills it', async ({ page, team }) => {
    const { workspaceId } = team;
    await team.api.fields.create({
      workspaceId,
      entity: 'deal',
      label: 'Seats',
      type: 'number',
      required: true,
    });
    await team.api.fields.create({ workspaceId, entity: 'deal', label: 'Close', type: 'date' });
    await signIn(page, team.member);
    await tab(page, 'CRM').click();
    await tab(page, 'Deals').click();
    await button(page, 'New deal').click();
    await field(page, 'Name').fill('Pilot');
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText('Required');
    await recordsOf(team, 'deal').toEqual([]);
    await field(page, 'Seats').fill('0');
    await field(page, 'Amount').fill('1.250,5');
    await page.getByLabel('Close', { exact: true }).fill('2027-04-04');
    await button(page, 'Save').click();
    await recordsOf(team, 'deal').toMatchObject([
      { amount: 1250.5, custom: { seats: 0, close: '2027-04-04' } },
    ]);
    await expect(text(page, /4\. Apr|04\.04\.2027/)).toBeVisible();
  });
});

test('a rep finds a contact, edits it, notes a call, hands it to an agent and stops that', async ({
  page,
  team,
}) => {
  await team.addContact({ name: 'Zoë Ström', phone: '+44 20 7946 0100' });
  await team.addContact();
  await signIn(page, team.member);
  await tab(page, 'CRM').click();
  await page.getByLabel('Search').fill('STROM');
  await expect(button(page, /Dana/)).toBeHidden();
  await button(page, /Zoë/).click();
  await expect(button(page, 'Call')).toBeVisible();
  await expect(button(page, 'Delete')).toBeHidden();
  await button(page, 'Edit').click();
  await field(page, 'Job title').fill('COO');
  await button(page, 'Save').click();
  await tab(page, 'Tasks').click();
  await button(page, 'Add a task').click();
  await field(page, 'Title').fill('First call');
  await button(page, 'Save').click();
  await page.getByRole('checkbox', { name: 'First call' }).click();
  await field(page, 'Note').fill('Keen on a pilot');
  await button(page, 'Add note').click();
  await button(page, 'Done').click();
  await tab(page, 'Activity').click();
  for (const summary of ['Keen on a pilot', 'Completed: First call', 'Changed Job title'])
    await expect(text(page, summary)).toBeVisible();
  await button(page, 'Hand to an agent').click();
  await button(page, 'Logistics outbound').click();
  await expect(text(page, 'Awaiting approval')).toBeVisible();
  await button(page, 'Stop').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Stop', exact: true }).click();
  await expect(button(page, 'Hand to an agent')).toBeVisible();
});

test('9: a reminder arrives 15 minutes early, unless the task is done', async ({ page, context, team }) => {
  await context.grantPermissions(['notifications']);
  await page.clock.install();
  await signIn(page, team.member);
  await tab(page, 'Tasks').click();
  for (const title of ['Kept', 'Finished']) {
    await button(page, 'New task').click();
    await page.getByRole('radio', { name: 'Email' }).click();
    await field(page, 'Title').fill(title);
    await page
      .getByLabel('Due')
      .fill(
        await page.evaluate(() =>
          new Date(Date.now() + 20.9 * 60_000).toLocaleString('sv').slice(0, 16).replace(' ', 'T'),
        ),
      );
    await button(page, 'Save').click();
  }
  await page.getByRole('checkbox', { name: 'Finished' }).click();
  await expect(page.getByRole('heading', { name: 'Done' })).toBeVisible();
  const shown = () =>
    page.evaluate(async () =>
      (await (await navigator.serviceWorker.ready).getNotifications()).map(({ title }) => title),
    );
  await page.clock.fastForward('04:00');
  expect(await shown()).toEqual([]);
  await page.clock.fastForward('02:00');
  await expect.poll(shown).toEqual(['Kept']);
});

test('Settings says when notifications are denied', async ({ page, team }) => {
  await page.addInitScript(() => Object.defineProperty(Notification, 'permission', { value: 'denied' }));
  await signIn(page, team.member);
  await button(page, 'Settings').click();
  await expect(text(page, 'Reminders are off in system settings')).toBeVisible();
});

test('10: offline, drafts can be read but not decided, and a task syncs later, even across a cold start', async ({
  page,
  context,
  team,
}) => {
  const draft = await team.addDraft();
  await signIn(page, team.member);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await swipe(page, button(page, /^Dana/), 'right');
  await context.setOffline(true);
  await expect(page.getByText('is back in the list')).toBeVisible();
  await page.reload();
  await expect(page.getByText('You are offline')).toBeVisible();
  await button(page, /^Dana/).click();
  await expect(text(page, 'Worth a short call')).toBeVisible();
  for (const name of ['Approve', 'Edit', 'Reject']) await expect(button(page, name)).toBeDisabled();
  await button(page, /^Back/).click();
  await tab(page, 'Tasks').click();
  await button(page, 'New task').click();
  await field(page, 'Title').fill('Call from the train');
  await button(page, 'Save').click();
  await expect(text(page, 'Not synced')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Not synced')).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByText('Not synced')).toBeHidden();
  expect((await team.api.tasks.list({ workspaceId: team.workspaceId })).items).toMatchObject([
    { title: 'Call from the train' },
  ]);
  expect((await team.api.drafts.get(draft)).status).toBe('pending');
});

test('Sentry gets the user id and no email text, and is silent when unreachable', async ({ page }) => {
  const received = [];
  const sentry = createServer(async (request, response) => {
    received.push(Buffer.concat(await request.toArray()).toString());
    response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
  }).listen(0, '127.0.0.1');
  await once(sentry, 'listening');
  const server = await startTestServer({
    env: { SENTRY_DSN: `http://key@127.0.0.1:${sentry.address().port}/1` },
  });
  const team = await addTeam(server);
  await team.addDraft({ subject: 'Secret subject', body: 'Secret body' });
  await signIn(page, team.member, server.url);
  await button(page, /^Dana/).click();
  page.removeAllListeners('pageerror');
  const fail = () =>
    page.evaluate(() => {
      console.log(document.body.textContent);
      setTimeout(() => {
        throw new Error(`${Math.random()} ${document.body.textContent}`);
      });
    });
  await expect.poll(() => fail().then(() => received.join())).toContain(team.member.id);
  expect(received.join()).not.toMatch(/Secret|Dana|@example/);

  sentry.close().closeAllConnections();
  await fail();
  await button(page, /^Back/).click();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await server.close();
});

test('the installed web app picks up a new release', async ({ page }) => {
  const folder = await mkdtemp(join(tmpdir(), 'approval-release-'));
  await cp('apps/mobile/dist', folder, { recursive: true });
  const server = await startTestServer({ webApps: { phone: folder, console: folder } });
  await page.goto(server.url);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  for (const [file, from, to] of [
    ['index.html', '<title>Approvals', '<title>Newer'],
    ['sw.js', '"id":"', '"id":"newer'],
  ]) {
    await writeFile(join(folder, file), (await readFile(join(folder, file), 'utf8')).replace(from, to));
  }
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await button(page, 'Reload').click();
  await expect(page).toHaveTitle('Newer');
  await server.close();
  await rm(folder, { recursive: true });
});
