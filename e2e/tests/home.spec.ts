import { expect } from '@playwright/test';

import { waitForStoredHome } from '../support/home';
import { getVisibleText, launchAs } from '../support/phone';
import { test } from '../support/test';

test("a warm start paints Home's hero and attention list before any response", async ({ page }) => {
  await launchAs(page, 'owner');
  await waitForStoredHome(page);
  // An API request that is neither continued nor aborted stays pending.
  await page.route('**', async (route) => {
    if (route.request().resourceType() !== 'xhr') await route.continue();
  });

  await page.reload();

  await expect(getVisibleText(page, 'Hialeah · 6 beds')).toBeVisible();
  await expect(getVisibleText(page, 'checklist items done')).toBeVisible();
  await expect(getVisibleText(page, '3 days late')).toBeVisible();
});
