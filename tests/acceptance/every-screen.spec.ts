import { createSampleWorkspace } from '../../apps/server/src/features/sample/index.ts';
import { addUser } from '../../apps/server/src/testing/server.ts';
import { button, expect, expectAccessible, signIn, tab, test, text } from './harness.ts';

/** Opens each screen of the sample workspace, and calls `check` on it. */
async function tour(page, server, check) {
  const user = await addUser(server, 'Sam Reed');
  await createSampleWorkspace(server.services, user.id);
  const back = () => button(page, /^Back/).click();
  async function visit(name, control, sign) {
    await control?.click();
    await expect(page.getByText(sign).filter({ visible: true }).first()).toBeVisible();
    await check(name);
  }

  await page.goto('/');
  await visit('sign-in', null, 'Nothing is sent until');
  await signIn(page, user);
  await visit('approvals', null, 'Dana Whitfield');
  await visit('draft', button(page, /Dana Whitfield/), 'is not in the research');
  await visit('reject', button(page, 'Reject'), 'Never contact them');
  await page.keyboard.press('Escape');
  await visit('edit', button(page, 'Edit'), 'Save & approve');
  await button(page, 'Cancel').click();
  await back();
  await visit('outgoing', tab(page, 'Outgoing'), 'Win-back is paused');
  await visit('agents', tab(page, 'Agents'), 'Running 2');
  await visit('agents-replied', page.getByRole('radio', { name: /^Replied/ }), 'Amir Khan');
  await visit('agent', button(page, /^Logistics outbound/), '6 active');
  await visit('conversation', button(page, /Amir Khan/), 'Approved by you');
  await visit('thread', button(page, 'Mail thread'), 'Waiting for our answer');
  for (let depth = 0; depth < 3; depth++) await back();
  await visit('mail', tab(page, 'Mail'), 'Thursday at 3');
  await visit('crm', tab(page, 'CRM'), 'VP Operations');
  await visit('record', button(page, /Amir Khan/), 'Meridian Cargo pilot');
  await visit('record-form', button(page, 'Edit'), 'Edit contact');
  await back();
  await back();
  await visit('tasks', tab(page, 'Tasks'), 'Overdue');
  await visit('task', text(page, 'Send the pilot pricing'), '1 day before');
  await back();
  await visit('settings', button(page, 'Settings'), 'Task reminders');
  await visit('workspaces', button(page, 'Change workspace'), 'Admin');
}

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing on any screen in the ${colorScheme} theme`, async ({ page, server }) => {
    await page.emulateMedia({ colorScheme });
    await tour(page, server, (name) => expectAccessible(page, `${colorScheme}-${name}`));
  });
}

test('nothing sticks out at 320 points wide with text at 200%', async ({ page, server }) => {
  await page.setViewportSize({ width: 320, height: 900 });
  await page.addInitScript(() =>
    addEventListener('DOMContentLoaded', () =>
      document.documentElement.style.setProperty('font-size', '200%'),
    ),
  );
  await tour(page, server, async (name) => {
    const outside = await page.evaluate(() =>
      [...document.querySelectorAll('[dir="auto"], input')]
        .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
        .filter(
          (element) =>
            element.getBoundingClientRect().right > 320.5 || element.getBoundingClientRect().left < 0,
        )
        .map((element) => element.textContent),
    );
    expect.soft(outside, name).toEqual([]);
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: `${process.env.SCREENSHOTS}/large-${name}.png` });
  });
});
