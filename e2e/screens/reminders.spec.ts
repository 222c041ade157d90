import { expect } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { getVisibleText, launchAs, listDeviceCalls, pressButton, setStorageItems } from '../support/phone';
import { createReminder } from '../support/reminders';
import { test } from '../support/test';

const DAY_MS = 24 * 60 * 60 * 1000;

test('reminders', async ({ page }) => {
  await launchAs(page, 'owner', { path: '/reminders' });
  await expect(getVisibleText(page, 'No reminders yet')).toBeVisible();
  await captureScreen(page, 'reminders-empty');

  await pressButton(page, 'New reminder');
  await pressButton(page, 'Save reminder');
  await expect(getVisibleText(page, 'Choose a date.')).toBeVisible();
  await captureScreen(page, 'reminder-editor-invalid');
  await pressButton(page, 'Back');

  await createReminder(page, 'Run the elopement drill', 2);
  await createReminder(page, 'Send the license renewal application', 30);
  await createReminder(page, 'Check the generator fuel', 9);
  await page.clock.setSystemTime(Date.now() + 4 * DAY_MS);
  await page.goto('/reminders');
  await expect(page.getByRole('heading', { name: 'Past' })).toBeVisible();
  await captureScreen(page, 'reminders');

  await pressButton(page, /^Check the generator fuel/);
  await expect(page.getByRole('heading', { name: 'Edit reminder' })).toBeVisible();
  await captureScreen(page, 'reminder-editor');
  await pressButton(page, 'Back');

  await pressButton(page, 'Delete: Run the elopement drill');
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport();
  await captureScreen(page, 'reminder-delete');
  await pressButton(page, 'Delete');
  await expect(page.getByRole('heading', { name: 'Past' })).toBeHidden();
});

test('the study reminder without permission', async ({ page }) => {
  await setStorageItems(page, { 'dev.notificationPermission': 'denied' });
  await launchAs(page, 'learner', { path: '/study' });
  await pressButton(page, 'Study reminder');
  await page.getByRole('switch', { name: 'Remind me to study' }).click();
  await expect(getVisibleText(page, 'Daily at 7:00')).toBeVisible();
  await captureScreen(page, 'study-reminder-denied');

  await pressButton(page, /Open settings/);
  expect(await listDeviceCalls(page)).toMatchObject([{ method: 'openSettings' }]);
});
