import { expect, type Page } from '@playwright/test';

import { TOAST_DURATIONS_MS } from '@/stores/toast';

import { captureScreen } from '../support/capture-screen';
import { setFaults } from '../support/dev-server';
import { openFacility, searchDirectory } from '../support/directory';
import { getToast, getVisibleText, launchAs, pressButton, pressSheetButton } from '../support/phone';
import { test } from '../support/test';

/** A capture takes longer than a toast shows. */
async function disableToastTimeout(page: Page): Promise<void> {
  await page.addInitScript((durationsMs) => {
    const setBrowserTimeout = window.setTimeout.bind(window);
    const setTimeout = (handler: () => void, delayMs = 0, ...handlerArguments: unknown[]) =>
      durationsMs.includes(delayMs) ? 0 : setBrowserTimeout(handler, delayMs, ...handlerArguments);
    Object.assign(window, { setTimeout });
  }, Object.values(TOAST_DURATIONS_MS));
}

test.beforeEach(({ page }) => disableToastTimeout(page));

test('a confirmation above the tab bar, a footer and the bottom edge', async ({ page }) => {
  await launchAs(page, 'consultant', { path: '/directory' });
  await searchDirectory(page, 'marlin');
  await pressButton(page, 'Save contact: Marlin Court');
  await expect(getToast(page)).toBeVisible();
  await captureScreen(page, 'toast-tab-bar');

  await openFacility(page, 'Marlin Court');
  await captureScreen(page, 'toast-footer');

  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Home' }).click();
  await pressButton(page, 'Settings');
  await expect(page.getByRole('heading', { name: 'Settings', exact: true })).toBeVisible();
  await captureScreen(page, 'toast-no-bar');
});

test('a failure above a sheet and on Welcome', async ({ page }) => {
  await launchAs(page, 'manager', { path: '/members' });
  await setFaults({ path: '/own-membership', outcome: 500 });
  await pressButton(page, /^Leave facility/);
  await pressSheetButton(page, 'Leave facility');
  await expect(getToast(page)).toBeVisible();
  await captureScreen(page, 'toast-sheet');

  await setFaults({ path: '/own-membership', outcome: 401 });
  await pressSheetButton(page, 'Leave facility');
  await expect(getVisibleText(page, 'You were signed out.')).toBeVisible();
  await captureScreen(page, 'toast-welcome');
});
