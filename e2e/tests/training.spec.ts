import { expect } from '@playwright/test';

import { createAccount, getVisibleText, goOffline, goOnline, launchAs, pressButton } from '../support/phone';
import { test } from '../support/test';

test('acceptance 8: staff see only their module, and finishing it shows as complete', async ({ page, otherPage }) => {
  await createAccount(otherPage, 'tasha@sabal.example', 'Tasha Whitfield');
  await expect(getVisibleText(otherPage, 'No training yet')).toBeVisible();
  await launchAs(page, 'owner', { path: '/training' });
  await pressButton(page, 'Assign a module');
  await pressButton(page, /^Module/);
  await page.getByRole('radio', { name: 'Safe food handling' }).click();
  await page.getByRole('checkbox', { name: 'Tasha Whitfield' }).click();
  await pressButton(page, 'Assign');
  await expect(page.getByRole('button', { name: 'Tasha Whitfield' })).toContainText('Not started');

  await otherPage.goto('/');
  await expect(otherPage.getByRole('button', { name: / of \d+ lessons/ })).toHaveText([/Safe food handling/]);
  await pressButton(otherPage, 'Start');
  for (const nextAction of ['Next lesson', 'Next lesson', 'Done']) {
    await pressButton(otherPage, 'Mark complete');
    await pressButton(otherPage, nextAction);
  }
  await expect(otherPage.getByRole('button', { name: 'Safe food handling' })).toContainText('Complete');

  await page.goto('/training');
  await expect(page.getByRole('button', { name: 'Tasha Whitfield' })).toContainText(/3 of 3 lessons.*Complete/);
});

test('a lesson completed offline survives a restart and syncs', async ({ page, otherPage }) => {
  const assignmentRow = page.getByRole('button', { name: 'Residents with dementia' });
  await launchAs(page, 'staff', { path: '/settings' });
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).toContain('getOwnTraining');
  await goOffline(page);
  await page.goto('/');

  await pressButton(page, 'Continue');
  await pressButton(page, 'Mark complete');
  await expect(getVisibleText(page, 'Lesson complete. Waiting to sync.')).toBeVisible();
  await page.goto('/');
  await expect(assignmentRow).toContainText(/2 of 3 lessons.*Waiting to sync/);
  await goOnline(page);

  await expect(assignmentRow).toContainText(/2 of 3 lessons.*In progress/);
  await launchAs(otherPage, 'owner', { path: '/training' });
  await expect(otherPage.getByRole('button', { name: /Yanelis Pardo.*2 of 3 lessons/ })).toBeVisible();
});
