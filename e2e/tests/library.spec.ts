import { expect, type Page } from '@playwright/test';

import type { MemberList, OwnMembershipList } from '@/api/generated/types.gen';

import { buildLibraryItem } from '../../test/factories/library';
import { createApiClientAs } from '../support/dev-server';
import { getCheckbox, getChecklistRow, waitForStoredLibrary } from '../support/library';
import { getTextbox, getVisibleText, goOffline, goOnline, launchAs, pressButton } from '../support/phone';
import { test } from '../support/test';

const ITEM_TITLE = 'Light and clear the entrance';

async function tickOfflineAsManager(page: Page): Promise<void> {
  await launchAs(page, 'manager', { path: '/library' });
  await expect(getCheckbox(page, ITEM_TITLE)).not.toBeChecked();
  await goOffline(page);
  await getCheckbox(page, ITEM_TITLE).click();
  await expect(getChecklistRow(page, ITEM_TITLE)).toContainText('You · waiting to sync');
}

test("acceptance 7: the owner sees a manager's offline tick with the manager's name", async ({ page, otherPage }) => {
  await tickOfflineAsManager(page);

  await goOnline(page);
  await expect(getChecklistRow(page, ITEM_TITLE)).not.toContainText('waiting to sync');
  await launchAs(otherPage, 'owner', { path: '/library' });

  await expect(getCheckbox(otherPage, ITEM_TITLE)).toBeChecked();
  await expect(getChecklistRow(otherPage, ITEM_TITLE)).toContainText('Andre Baptiste');
});

test('a cold start offline, three days after the sync, opens an unvisited item and keeps a tick', async ({ page }) => {
  await launchAs(page, 'manager');
  await waitForStoredLibrary(page);
  await goOffline(page);
  await page.clock.setSystemTime(Date.now() + 3 * 24 * 3600 * 1000);

  await page.goto('/library');
  await pressButton(page, 'Search the library');
  await getTextbox(page, 'Search the library').fill('doorbell');
  await getChecklistRow(page, ITEM_TITLE).click();
  await expect(getVisibleText(page, 'shall be lit from dusk to dawn')).toBeVisible();
  await pressButton(page, 'Mark done');
  await expect(getVisibleText(page, '1 change will sync')).toBeVisible();
  await page.goto('/library');

  await expect(getCheckbox(page, ITEM_TITLE)).toBeChecked();
  await expect(getChecklistRow(page, ITEM_TITLE)).toContainText('waiting to sync');
});

test("a revoked manager's offline tick is reported as not saved", async ({ page }) => {
  await tickOfflineAsManager(page);
  const owner = await createApiClientAs('owner');
  const [membership] = (await owner.get<OwnMembershipList>('/memberships')).data.items;
  const membersPath = `/workspaces/${membership?.workspaceId ?? ''}/members`;
  const manager = (await owner.get<MemberList>(membersPath)).data.members.find(({ role }) => role === 'manager');
  await owner.delete(`${membersPath}/${manager?.id ?? ''}`);

  await goOnline(page);

  await expect(getVisibleText(page, "1 change wasn't saved")).toBeVisible();
  await expect(getCheckbox(page, ITEM_TITLE)).toBeHidden();
});

test('an unchanged library is downloaded once, across a restart and a tick', async ({ page }) => {
  const downloadUrls: string[] = [];
  page.on('request', (request) => {
    if (request.url().includes('/library/content')) downloadUrls.push(request.url());
  });
  await launchAs(page, 'owner');
  await waitForStoredLibrary(page);

  await Promise.all([page.waitForResponse(/\/library\/version/), page.goto('/library')]);
  await Promise.all([page.waitForResponse(/\/library\/version/), getCheckbox(page, ITEM_TITLE).click()]);
  await expect(getChecklistRow(page, ITEM_TITLE)).not.toContainText('waiting to sync');

  expect(downloadUrls).toHaveLength(1);
});

test('a changed version replaces the stored library', async ({ page }) => {
  await launchAs(page, 'owner');
  await waitForStoredLibrary(page);
  const library = { version: 'next', items: [buildLibraryItem({ title: 'Test the porch light' })] };
  await page.route(/\/library\/(version|content)/, (route) => route.fulfill({ json: library }));

  await page.goto('/library');

  await expect(getCheckbox(page, 'Test the porch light')).toBeVisible();
});

test('a tick with no facility selected opens the switcher and saves nothing', async ({ page }) => {
  await launchAs(page, 'owner', { path: '/library', shouldSelectWorkspace: false });

  await getCheckbox(page, ITEM_TITLE).click();
  await page.getByRole('radio', { name: 'Casa Mirasol' }).click();

  await expect(getVisibleText(page, /^\d+ of \d+ done$/)).toBeVisible();
  await expect(getCheckbox(page, ITEM_TITLE)).not.toBeChecked();
});

test('an overdue item leaves Home once it is done', async ({ page }) => {
  await launchAs(page, 'owner');

  await pressButton(page, /3 days late$/);
  await pressButton(page, 'Mark done');
  await expect(getVisibleText(page, 'Marked done')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getVisibleText(page, 'Needs a look')).toBeVisible();
  await expect(getVisibleText(page, '3 days late')).toBeHidden();
});
