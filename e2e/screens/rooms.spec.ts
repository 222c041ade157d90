import { expect, type Page } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { setFaults } from '../support/dev-server';
import { getTextbox, getVisibleText, goOffline, launchAs, pressButton } from '../support/phone';
import { test } from '../support/test';

async function captureSheet(page: Page, lastButtonName: string, name: string): Promise<void> {
  await expect(page.getByRole('dialog').getByRole('button', { name: lastButtonName, exact: true })).toBeInViewport({
    ratio: 1,
  });
  await captureScreen(page, name);
}

async function captureText(page: Page, text: string, name: string): Promise<void> {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, name);
}

test('the room board, reporting and blocking', async ({ page }) => {
  await launchAs(page, 'agent', { path: '/rooms' });
  await captureText(page, '$4,800', 'rooms-board');

  await pressButton(page, 'Price');
  await expect(page.getByRole('radio', { name: 'Up to $8,000' })).toBeInViewport();
  await captureScreen(page, 'rooms-price-filter');
  await page.getByRole('radio', { name: 'Up to $2,000' }).click();
  await captureText(page, 'No rooms match', 'rooms-empty');
  await pressButton(page, 'Clear filters');

  await page
    .getByRole('button', { name: /^More options/ })
    .first()
    .click();
  await captureSheet(page, 'Block Lucía Ferrer', 'rooms-menu');
  await pressButton(page, 'Report this room post');
  await page.getByRole('radio', { name: 'No longer available' }).click();
  await captureSheet(page, 'Send report', 'safety-report');
  await pressButton(page, 'Send report');
  await expect(getVisibleText(page, '$4,800')).toBeHidden();

  await page.getByRole('button', { name: 'More options: Egret Pointe' }).first().click();
  await pressButton(page, 'Block Walter Brandt');
  await captureSheet(page, 'Cancel', 'safety-block');
  await pressButton(page, 'Block');
  await expect(getVisibleText(page, '$5,650')).toBeHidden();

  await goOffline(page);
  await page.goto('/rooms');
  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await captureText(page, '$2,650', 'rooms-offline');
});

test('blocked accounts', async ({ page }) => {
  await launchAs(page, 'consultant', { path: '/rooms' });
  await page.getByRole('button', { name: 'More options: Egret Pointe' }).first().click();
  await pressButton(page, 'Block Walter Brandt');
  await pressButton(page, 'Block');
  await expect(getVisibleText(page, 'Walter Brandt is blocked')).toBeVisible();

  await page.goto('/settings');
  await pressButton(page, 'Blocked accounts');
  await captureText(page, 'Walter Brandt', 'safety-blocked-accounts');
  await pressButton(page, 'Unblock Walter Brandt');
  await captureText(page, "You haven't blocked anyone", 'safety-blocked-accounts-empty');
});

test("an owner's posts and the editor", async ({ page }) => {
  await launchAs(page, 'owner', { path: '/rooms' });
  await captureText(page, '2 on the board', 'rooms-board-owner');
  await pressButton(page, 'New room post');
  await captureText(page, 'Monthly rate', 'rooms-editor');
  await getTextbox(page, 'Number of rooms').fill('51');
  await getTextbox(page, 'Monthly rate').fill('4.200');
  await pressButton(page, 'Post to the board');
  await captureText(page, 'Enter whole dollars', 'rooms-editor-invalid');

  await getTextbox(page, 'Number of rooms').fill('2');
  await getTextbox(page, 'Monthly rate').fill('4200');
  await getTextbox(page, 'Notes (optional)').fill('Shared with Mrs. Ames, DOB 3/8/1935, who has dementia.');
  await pressButton(page, 'Post to the board');
  await captureSheet(page, 'Send anyway', 'safety-sensitive-data');
  await pressButton(page, 'Send anyway');
  await pressButton(page, /^My room posts/);
  await captureText(page, '16 days ago', 'rooms-mine');

  await page.getByRole('button', { name: 'Edit', exact: true }).first().click();
  await captureText(page, 'Edit room post', 'rooms-editor-existing');
  await pressButton(page, 'More options: 2 private rooms');
  await pressButton(page, 'Close post');
  await captureSheet(page, 'Cancel', 'rooms-close');
  await pressButton(page, 'Close post');
  await expect(page.getByRole('heading', { name: 'My room posts' })).toBeVisible();
  await expect(getVisibleText(page, /^Closed$/)).toHaveCount(2);
});

test('posting that is unavailable', async ({ page }) => {
  await launchAs(page, 'expiredOwner', { path: '/rooms/mine' });
  await captureText(page, 'Marlin Court · Hialeah', 'rooms-mine-license-date-passed');
  await pressButton(page, 'More options: 1 private room');
  await pressButton(page, 'Delete post');
  await captureSheet(page, 'Cancel', 'rooms-delete');
  await pressButton(page, 'Delete post');
  await captureText(page, 'You have no room posts', 'rooms-mine-empty');
});

test('the board while it loads and when it fails', async ({ page }) => {
  await setFaults({ path: '/room-posts', delayMs: 5000, outcome: 500 });
  await launchAs(page, 'agent', { path: '/rooms' });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'rooms-loading');

  await setFaults({ path: '/room-posts', outcome: 500 });
  await page.reload();
  await captureText(page, 'Something went wrong', 'rooms-error');
});
