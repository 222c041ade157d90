import { expect } from '@playwright/test';

import { launchOnFacility } from '../support/claims';
import { getVisibleText, launchAs, pressButton, pressSheetButton } from '../support/phone';
import { test } from '../support/test';

test('the owner removes the listing access of someone who never was a member', async ({ page, otherPage }) => {
  await launchOnFacility(page, 'owner', 'Casa Mirasol');
  await pressButton(page, 'Who can edit');

  await pressButton(page, 'Remove access: Priya Raman');
  await pressSheetButton(page, 'Remove access');

  await expect(getVisibleText(page, 'Not a member')).toBeHidden();
  await launchOnFacility(otherPage, 'consultant', 'Casa Mirasol');
  await expect(getVisibleText(otherPage, 'Access ended')).toBeVisible();
});

test('a removed manager can no longer edit the listing', async ({ page, otherPage }) => {
  await launchAs(page, 'owner', { path: '/members' });

  await pressButton(page, /^Options for Andre/);
  await pressButton(page, 'Remove access');
  await pressSheetButton(page, 'Remove access');

  await expect(getVisibleText(page, 'no longer has access')).toBeVisible();
  await launchOnFacility(otherPage, 'manager', 'Casa Mirasol');
  await expect(getVisibleText(otherPage, 'Access ended')).toBeVisible();
});

test("a moderator's removal of listing access is in the decision log", async ({ page }) => {
  await launchOnFacility(page, 'moderator', 'Casa Mirasol');
  await pressButton(page, 'Who can edit');

  await pressButton(page, 'Remove access: Priya Raman');
  await pressSheetButton(page, 'Remove access');

  await expect(getVisibleText(page, 'Not a member')).toBeHidden();
  await page.goto('/review-queue');
  await pressButton(page, 'Decision log');
  await expect(getVisibleText(page, 'Listing access removed')).toBeVisible();
});
