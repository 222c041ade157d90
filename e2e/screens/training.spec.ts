import { expect } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { setFaults } from '../support/dev-server';
import { getVisibleText, goOffline, goOnline, launchAs, openTab, pressButton } from '../support/phone';
import { test } from '../support/test';

test('Training admin', async ({ page }) => {
  await launchAs(page, 'owner', { path: '/training' });
  await expect(getVisibleText(page, 'Infection control')).toBeVisible();
  await captureScreen(page, 'training-progress');

  await page.getByRole('checkbox', { name: 'Overdue' }).click();
  await expect(getVisibleText(page, 'Infection control')).toBeHidden();
  await pressButton(page, /Jean Louissaint/);
  await expect(getVisibleText(page, 'Know who is at risk')).toBeVisible();
  await captureScreen(page, 'training-assignment');
  await pressButton(page, /^Due date/);
  await page.getByLabel('Date', { exact: true }).fill(`${String(new Date().getFullYear() + 1)}-01-15`);
  await pressButton(page, 'Done');
  await expect(getVisibleText(page, 'Due date changed')).toBeVisible();
  await pressButton(page, 'Remove assignment');
  await expect(page.getByRole('button', { name: 'Cancel', exact: true })).toBeInViewport();
  await captureScreen(page, 'training-remove');
  await page.getByRole('dialog').getByText('Remove assignment').click();
  await expect(getVisibleText(page, 'Nothing overdue')).toBeVisible();
  await captureScreen(page, 'training-filter-empty');

  await openTab(page, 'Modules');
  await expect(getVisibleText(page, 'Infection control')).toBeVisible();
  await captureScreen(page, 'training-modules');
  await pressButton(page, /Infection control/);
  await expect(getVisibleText(page, 'Assign this module')).toBeVisible();
  await captureScreen(page, 'training-module-preview');
  await pressButton(page, /hands/i);
  await expect(getVisibleText(page, 'Lesson 1 of')).toBeVisible();
  await captureScreen(page, 'training-lesson-preview');
  await pressButton(page, 'Back');
  await pressButton(page, 'Assign this module');
  await pressButton(page, 'Assign');
  await expect(getVisibleText(page, 'Choose at least one person.')).toBeVisible();
  await captureScreen(page, 'training-assign-invalid');
  await pressButton(page, /^Select all/);
  await pressButton(page, 'Assign');
  await expect(getVisibleText(page, 'Assigned to 2 people. 1 was already working on it.')).toBeVisible();

  await goOffline(page);
  await page.goto('/training');
  await expect(getVisibleText(page, 'Infection control').first()).toBeVisible();
  await captureScreen(page, 'training-offline');
});

test('Training admin without assignments or staff', async ({ page }) => {
  await setFaults({ path: '/assignments', delayMs: 4000, outcome: 500 });
  await launchAs(page, 'otherOwner', { path: '/training' });
  await expect(getVisibleText(page, 'Assign a module')).toBeVisible();
  await captureScreen(page, 'training-loading');
  await expect(getVisibleText(page, 'Something went wrong')).toBeVisible();
  await captureScreen(page, 'training-error');

  await setFaults();
  await pressButton(page, 'Try again');
  await expect(getVisibleText(page, 'No training assigned yet')).toBeVisible();
  await captureScreen(page, 'training-empty');
  await pressButton(page, 'Assign a module');
  await expect(getVisibleText(page, 'Invite your staff first')).toBeVisible();
  await captureScreen(page, 'training-assign-no-staff');
});

test('My training', async ({ page }) => {
  await launchAs(page, 'secondStaff');
  await expect(getVisibleText(page, 'To do')).toBeVisible();
  await captureScreen(page, 'my-training');

  await pressButton(page, /When a resident is missing/);
  await expect(getVisibleText(page, 'Overdue since')).toBeVisible();
  await captureScreen(page, 'my-training-module');
  await pressButton(page, 'Continue');
  await expect(getVisibleText(page, 'Lesson 2 of 3')).toBeVisible();
  await captureScreen(page, 'my-training-lesson');

  await goOffline(page);
  await pressButton(page, 'Mark complete');
  await expect(getVisibleText(page, 'Next lesson')).toBeVisible();
  await captureScreen(page, 'my-training-lesson-queued');
  await page.goto('/');
  await expect(getVisibleText(page, 'Waiting to sync')).toBeVisible();
  await captureScreen(page, 'my-training-offline');

  await goOnline(page);
  await expect(getVisibleText(page, 'Waiting to sync')).toBeHidden();
  await pressButton(page, 'Leave Casa Mirasol');
  await pressButton(page, 'Leave facility');
  await expect(getVisibleText(page, 'No training yet')).toBeVisible();
  await captureScreen(page, 'my-training-empty');
});
