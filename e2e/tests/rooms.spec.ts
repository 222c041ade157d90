import { expect, type Page } from '@playwright/test';

import { setFaults } from '../support/dev-server';
import {
  getTextbox,
  getVisibleText,
  goOffline,
  goOnline,
  launchAs,
  listDeviceCalls,
  pressButton,
  selectOption,
} from '../support/phone';
import { test } from '../support/test';

async function filterByCounty(page: Page, county: string): Promise<void> {
  await pressButton(page, /^County/);
  await selectOption(page, county);
}

test('acceptance 2: without a confirmed claim, New room post is disabled with the reason', async ({ page }) => {
  await launchAs(page, 'agent', { path: '/rooms' });

  await expect(getVisibleText(page, 'To post rooms, claim your facility first.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'New room post' })).toBeDisabled();
});

test('a manager is told that only the owner posts rooms', async ({ page }) => {
  await launchAs(page, 'manager', { path: '/rooms' });

  await expect(getVisibleText(page, 'Only the owner of Casa Mirasol can post its rooms.')).toBeVisible();
  await expect(getVisibleText(page, 'Find my facility')).toHaveCount(0);
});

test('acceptance 3: a license that expired yesterday blocks posting and closes the open post', async ({ page }) => {
  await launchAs(page, 'expiredOwner', { path: '/rooms' });

  await expect(getVisibleText(page, 'The license date on file for Marlin Court has passed')).toBeVisible();
  await expect(page.getByRole('button', { name: 'New room post' })).toBeDisabled();
  await pressButton(page, /^My room posts/);
  await expect(getVisibleText(page, 'Marlin Court · Hialeah')).toBeVisible();
  await expect(getVisibleText(page, /^Closed$/)).toBeVisible();
});

test('acceptance 4: two semi-private rooms at 4,200 appear on the board of the county', async ({ page, otherPage }) => {
  await launchAs(page, 'owner', { path: '/rooms' });
  await pressButton(page, 'New room post');
  await page.getByRole('tab', { name: 'Semi-private' }).click();
  await getTextbox(page, 'Number of rooms').fill('2');
  await getTextbox(page, 'Monthly rate').fill('4,200');
  await pressButton(page, 'Post to the board');
  await expect(getVisibleText(page, 'Your post is on the board')).toBeVisible();

  await launchAs(otherPage, 'agent', { path: '/rooms' });
  await filterByCounty(otherPage, 'Miami-Dade');

  await expect(getVisibleText(otherPage, '2 semi-private rooms')).toBeVisible();
  await expect(getVisibleText(otherPage, '$4,200')).toBeVisible();
  await filterByCounty(otherPage, 'Monroe');
  await expect(getVisibleText(otherPage, 'No rooms match in Monroe')).toBeVisible();
});

test('a post that is edited and sent again after a lost response is stored once, as edited', async ({ page }) => {
  await launchAs(page, 'otherOwner', { path: '/rooms/mine' });
  await pressButton(page, 'New room post');
  await getTextbox(page, 'Number of rooms').fill('7');
  await getTextbox(page, 'Monthly rate').fill('$1111');
  await setFaults({ path: '/room-posts', method: 'POST', outcome: 'lose_response' });
  await pressButton(page, 'Post to the board');
  await expect(getVisibleText(page, "Sabal can't be reached")).toBeVisible();
  await goOffline(page);
  await expect(page.getByRole('button', { name: 'Post to the board' })).toBeDisabled();

  await setFaults();
  await goOnline(page);
  await getTextbox(page, 'Monthly rate').fill('2222');
  await pressButton(page, 'Post to the board');

  await expect(getVisibleText(page, '$2,222')).toBeVisible();
  await expect(getVisibleText(page, '7 private rooms')).toHaveCount(1);
});

test('an agent calls a facility and shares its post with the license line', async ({ page }) => {
  await launchAs(page, 'agent', { path: '/rooms' });

  await page.getByRole('button', { name: 'Call Egret Pointe' }).first().click();
  await page.getByRole('button', { name: 'More options: Egret Pointe' }).first().click();
  await pressButton(page, 'Share');

  await expect
    .poll(async () => (await listDeviceCalls(page)).map(({ value }) => value))
    .toEqual(['tel:3055550187', expect.stringMatching(/\$5,650 a month.*Assisted living facility license #\d+$/s)]);
});

test('Message opens a chat with the author of a post', async ({ page }) => {
  await launchAs(page, 'consultant', { path: '/rooms' });

  await page.getByRole('button', { name: 'Message Egret Pointe' }).first().click();

  await expect(page.getByRole('heading', { name: 'Walter Brandt' })).toBeVisible();
});

test('the county sheet renders its last county only after scrolling', async ({ page }) => {
  await launchAs(page, 'agent', { path: '/rooms' });
  await pressButton(page, 'County');
  await expect(page.getByRole('radio', { name: 'Alachua' })).toBeInViewport();
  await expect(page.getByRole('radio', { name: 'Washington' })).toHaveCount(0);

  await selectOption(page, 'Washington');

  await expect(page.getByRole('button', { name: 'County: Washington' })).toBeVisible();
});
