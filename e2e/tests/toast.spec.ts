import { expect, type Locator } from '@playwright/test';

import { launchOnFacility } from '../support/claims';
import { setFaults } from '../support/dev-server';
import { searchDirectory } from '../support/directory';
import { getToast, launchAs, pressButton, pressSheetButton } from '../support/phone';
import { test } from '../support/test';

async function measureGap(upperLocator: Locator, lowerLocator: Locator): Promise<number | null> {
  const [upperBox, lowerBox] = [await upperLocator.boundingBox(), await lowerLocator.boundingBox()];
  return upperBox && lowerBox && Math.round(lowerBox.y - upperBox.y - upperBox.height);
}

test('a toast shows just above the tab bar', async ({ page }) => {
  await launchAs(page, 'consultant', { path: '/directory' });
  await searchDirectory(page, 'marlin');

  await pressButton(page, 'Save contact: Marlin Court');

  await expect.poll(() => measureGap(getToast(page), page.getByRole('tablist'))).toBe(10);
});

test("a toast shows above a screen's main action", async ({ page }) => {
  await launchOnFacility(page, 'consultant', 'Marlin Court');

  await pressButton(page, 'Save contact: Marlin Court');

  await expect.poll(() => measureGap(getToast(page), page.getByRole('button', { name: /^Call/ }))).toBeGreaterThan(0);
});

test('a toast leaves an open sheet uncovered', async ({ page }) => {
  await launchAs(page, 'manager', { path: '/members' });
  await setFaults({ path: '/own-membership', outcome: 500 });

  await pressButton(page, /^Leave facility/);
  await pressSheetButton(page, 'Leave facility');

  await expect.poll(() => measureGap(getToast(page), page.getByRole('dialog'))).toBeGreaterThan(0);
});
