import { expect } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { goOffline, getVisibleText, launchAs, pressButton } from '../support/phone';
import { test } from '../support/test';

test("an owner's Home", async ({ page }) => {
  await launchAs(page, 'owner');
  await expect(getVisibleText(page, 'Hialeah · 6 beds')).toBeVisible();
  await expect(getVisibleText(page, 'checklist items done')).toBeVisible();
  await expect(getVisibleText(page, '3 days late')).toBeVisible();
  await captureScreen(page, 'home-owner');

  await pressButton(page, /Switch facility/);
  await expect(page.getByRole('radio', { name: 'Mirasol Gardens' })).toBeInViewport();
  await captureScreen(page, 'home-switcher');
});

test('Home without a facility', async ({ page }) => {
  await launchAs(page, 'newOwner');
  await expect(getVisibleText(page, 'Claim your facility')).toBeVisible();
  await captureScreen(page, 'home-new-owner');

  await goOffline(page);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, 'home-offline');
});
