import { expect, type Page } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { setFaults } from '../support/dev-server';
import { getCheckbox, getChecklistRow } from '../support/library';
import {
  getTextbox,
  getVisibleText,
  goOffline,
  launchAs,
  listDeviceCalls,
  openTab,
  pressButton,
} from '../support/phone';
import { test } from '../support/test';

async function captureWithText(page: Page, text: string | RegExp, name: string): Promise<void> {
  await expect(getVisibleText(page, text).first()).toBeInViewport();
  await captureScreen(page, name);
}

test("an owner's checklists", async ({ page }) => {
  await launchAs(page, 'owner', { path: '/library' });
  await captureWithText(page, 'Front desk (sample)', 'library-checklists');
  await page.getByRole('radio', { name: 'Overdue' }).click();
  await captureWithText(page, 'Was due', 'library-overdue');
  await page.getByRole('radio', { name: 'All', exact: true }).click();

  await pressButton(page, 'Share survey summary');
  await captureWithText(page, 'Share PDF', 'library-summary-sheet');
  await pressButton(page, 'Share PDF');
  await expect.poll(() => listDeviceCalls(page)).toMatchObject([{ method: 'shareFile' }]);

  await getChecklistRow(page, 'Review the front desk binder').click();
  await captureWithText(page, 'Due again', 'library-item');
  await getVisibleText(page, 'Compared with its sources').scrollIntoViewIfNeeded();
  await captureWithText(page, 'Marked done', 'library-item-history');
  await pressButton(page, 'Back');

  await getChecklistRow(page, 'Post the complaint phone numbers').click();
  await pressButton(page, /^Due date/);
  await page.getByLabel('Date', { exact: true }).fill('2099-03-01');
  await pressButton(page, 'Done');
  await captureWithText(page, 'March 1, 2099', 'library-item-due-date');
  await page.getByRole('switch', { name: 'Does not apply' }).click();
  await pressButton(page, 'Back');
  await expect(getChecklistRow(page, 'Post the complaint phone numbers')).toContainText('Does not apply · You');

  await goOffline(page);
  await getCheckbox(page, 'Light and clear the entrance').click();
  await captureWithText(page, 'waiting to sync', 'library-offline');
});

test('guides, Law Watch and search without a facility', async ({ page }) => {
  await launchAs(page, 'consultant', { path: '/library' });
  await captureWithText(page, 'Welcome an inspector', 'library-survey');
  await openTab(page, 'Checklists');
  await captureWithText(page, 'For owners and managers', 'library-locked');
  await getChecklistRow(page, 'Light and clear the entrance').click();
  await captureWithText(page, 'This opens for the owner', 'library-item-locked');
  await pressButton(page, 'Back');

  await openTab(page, 'Law Watch');
  await captureWithText(page, 'Memory care will need', 'library-law-watch');
  await pressButton(page, /^Memory care will need/);
  await captureWithText(page, 'What it requires', 'library-law-watch-entry');
  await pressButton(page, 'Back');
  await expect(getVisibleText(page, /^New$/)).toBeHidden();

  await pressButton(page, 'Search the library');
  await getTextbox(page, 'Search the library').fill('generator');
  await captureWithText(page, 'generator', 'library-search');
  await getTextbox(page, 'Search the library').fill('zeppelin');
  await captureWithText(page, 'No matches', 'library-search-empty');

  await page.goto('/attention');
  await captureWithText(page, 'Nothing needs a look', 'attention-empty');
});

test('attention, and the library while it loads and fails', async ({ page }) => {
  await setFaults({ path: '/library/content', delayMs: 60_000 });
  await launchAs(page, 'owner');
  await pressButton(page, /^Needs a look: /);
  await captureWithText(page, 'Remind me', 'attention');

  await page.goto('/library');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'library-loading');

  await setFaults({ path: '/library/content', outcome: 500 });
  await page.goto('/library');
  await captureWithText(page, 'Something went wrong', 'library-error');
});
