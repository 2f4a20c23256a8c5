import { readFile } from 'node:fs/promises';
import { createSampleWorkspace } from '../../../apps/server/src/features/sample/index.ts';
import { runSendJob } from '../../../apps/server/src/features/sending/index.ts';
import { setUpFirstRun } from '../../../apps/server/src/first-run.ts';
import { startDovecot } from '../../../apps/server/src/testing/dovecot.ts';
import { addUser, startTestServer } from '../../../apps/server/src/testing/server.ts';
import { startSmtpServer } from '../../../apps/server/src/testing/smtp-server.ts';
import { phone } from '../../../playwright.config.ts';
import { button, expect, expectAccessible, field, signIn, swipe, tab, test } from '../harness.ts';

const open = (page, name) => page.getByRole('navigation').getByRole('link', { name, exact: true }).click();
const upload = (page, csv) =>
  page
    .getByLabel('CSV file')
    .setInputFiles({ name: 'people.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });

async function fill(page, values) {
  for (const [label, value] of Object.entries(values))
    await page.getByLabel(label, { exact: true }).last().fill(value);
}

test('from an empty database to an email received and answered, with only the console and the phone app', async ({
  page,
  browser,
}) => {
  const admin = { email: 'first@example.com', password: crypto.randomUUID() };
  const env = { ADMIN_EMAIL: admin.email, ADMIN_PASSWORD: admin.password, SAMPLE_WORKSPACE: 'false' };
  const [server, smtp, dovecot] = await Promise.all([
    startTestServer({ env, work: ['outreach', 'mailSync'] }),
    startSmtpServer(),
    startDovecot(),
  ]);
  try {
    await setUpFirstRun(server.services, () => {});
    await signIn(page, admin, `${server.url}/console`);
    await fill(page, { 'Workspace name': 'Acme', 'Postal address': '1 High St' });
    await button(page, 'Create workspace').click();

    await open(page, 'Mailboxes');
    await button(page, 'Connect a mailbox').click();
    await fill(page, {
      Address: 'rep@example.com',
      'Sender name': 'Rep',
      'SMTP server': `127.0.0.1:${smtp.port}`,
      'IMAP server, for replies': new URL(dovecot.url('rep')).host,
      Password: 'hunter2',
    });
    await expectAccessible(page, 'console-connect');
    await button(page, 'Connect and test').click();
    await expect(page.getByText('Receiving: Signed in')).toBeVisible();

    await open(page, 'Agents');
    await page.getByRole('link', { name: 'New agent' }).click();
    await fill(page, { Name: 'Outbound', 'Facts about the offer': 'We plan routes.' });
    await button(page, 'Save agent').click();
    await expect(button(page, 'Try it')).toBeVisible();

    await open(page, 'Import');
    await upload(page, 'Who;E-mail;Company\nDana Whitfield;dana@example.org;Northwind\nNo Mail;;\nBad;nope;');
    await page.getByLabel('Import Who as').selectOption('Name');
    await expectAccessible(page, 'console-import-preview');
    await button(page, 'Import 3 rows').click();
    await expect(page.getByText('2 created, 0 updated, 1 skipped')).toBeVisible();
    const [refused] = await Promise.all([
      page.waitForEvent('download'),
      button(page, 'Download refused rows').click(),
    ]);
    expect(await readFile(await refused.path(), 'utf8')).toContain(
      'Bad,nope,,4,E-mail: Enter a valid email address',
    );

    await open(page, 'Records');
    await button(page, 'Enrol all contacts').click();
    await button(page, 'Enrol').click();
    await expect(page.getByText('No Mail: They have no email address')).toBeVisible();
    await page.keyboard.press('Escape');

    await open(page, 'Team');
    await button(page, 'Invite').click();
    await fill(page, { Email: 'priya@example.com' });
    await button(page, 'Create invite').click();
    const mobile = await (await browser.newContext(phone)).newPage();
    await mobile.goto(await page.getByText('/console/invite#').textContent());
    await fill(mobile, { 'Your name': 'Priya', 'Choose a password': 'long enough' });
    await expectAccessible(mobile, 'console-invite');
    await button(mobile, 'Join').click();

    await swipe(mobile, button(mobile, /^Dana/), 'right');
    await expect(tab(mobile, 'Outgoing')).toHaveText('Outgoing 1');
    await runSendJob(server.services);
    expect(smtp.inbox).toMatchObject([
      { to: [{ address: 'dana@example.org' }], text: expect.stringContaining('We plan routes.') },
    ]);
    await dovecot.deliver(
      'rep@example.com',
      'INBOX',
      `From: dana@example.org\nSubject: Re: hi\nIn-Reply-To: ${smtp.inbox[0].messageId}\n\nTell me more`,
    );
    await tab(mobile, 'Mail').click();
    await expect(button(mobile, /Tell me more/)).toBeVisible();
  } finally {
    await server.close();
    await Promise.all([smtp.close(), dovecot.close()]);
  }
});

test('an admin defines a field, is asked about a date order, tries an agent and answers as the prospect', async ({
  page,
  server,
  team,
}) => {
  await team.approve(await team.addDraft());
  await runSendJob(server.services);
  await signIn(page, team.admin, '/console/fields');
  await button(page, 'Add a contact field').click();
  await field(page, 'Label').fill('Renewal');
  await page.getByLabel('Type').selectOption('date');
  await button(page, 'Save').click();
  await open(page, 'Import');
  await upload(page, 'Name,Renewal\nJon Berg,01/02/2027');
  await expect(button(page, 'Import 1 row')).toBeDisabled();
  await button(page, 'Day first').click();
  await button(page, 'Import 1 row').click();
  await page.getByRole('link', { name: 'See the records' }).click();
  await expect(page.getByRole('row', { name: /Jon Berg/ })).toContainText('2027-02-01');

  await page.goto(`/console/agents/${team.agent.id}`);
  await field(page, 'Facts about the offer').fill('An unsaved offer.');
  await button(page, 'Try it').click();
  await expect(page.getByText(/Hi Dana,.*An unsaved offer/s)).toBeVisible();

  await open(page, 'Mailboxes');
  await button(page, 'Reply as the prospect').click();
  await field(page, 'Their reply').fill('Yes please');
  await button(page, 'Send reply').click();
  await expect.poll(async () => (await team.api.workspaces.counts(team)).unread).toBe(1);
});

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing on any page in the ${colorScheme} theme`, async ({ page, server }) => {
    const user = await addUser(server, 'Sam Reed');
    await createSampleWorkspace(server.services, user.id);
    await page.emulateMedia({ colorScheme });
    await page.goto('/console');
    await expect(button(page, 'Sign in')).toBeVisible();
    await expectAccessible(page, `console-${colorScheme}-sign-in`);
    await signIn(page, user, '/console');
    await expect(page.getByRole('heading', { name: 'First steps' })).toBeVisible();
    for (const name of (await page.getByRole('navigation').getByRole('link').allTextContents()).slice(
      0,
      -1,
    )) {
      await open(page, name);
      await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
      await expect(page.locator('.mantine-Skeleton-root')).toHaveCount(0);
      await expectAccessible(page, `console-${colorScheme}-${name.split(' ')[0]}`);
    }
    await open(page, 'Agents');
    await page.getByRole('link', { name: 'Win-back' }).click();
    await expect(button(page, 'Try it')).toBeEnabled();
    await expectAccessible(page, `console-${colorScheme}-agent`);
  });
}
