import { expect } from '@playwright/test';

import { ACCOUNTS } from '../support/dev-server';
import { enterEmailAndCode, getVisibleText, launchAs, pressButton } from '../support/phone';
import { test } from '../support/test';

test('acceptance 12: an owner with other members is asked to transfer ownership before deletion', async ({ page }) => {
  await launchAs(page, 'owner', { path: '/settings' });

  await pressButton(page, 'Delete account');

  await expect(page.getByRole('heading', { name: 'Transfer ownership first' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Casa Mirasol Transfer ownership' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('signing in after a deletion request offers to keep the account', async ({ page }) => {
  await launchAs(page, 'agent', { path: '/settings' });
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Sign in');
  await enterEmailAndCode(page, ACCOUNTS.agent);

  await pressButton(page, 'Keep my account');

  await expect(getVisibleText(page, 'Hello, Dana')).toBeVisible();
});

test('the language choice survives a restart', async ({ page }) => {
  await launchAs(page, 'agent', { path: '/settings' });
  await pressButton(page, /^Language/);
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();

  await page.goto('/');

  await expect(getVisibleText(page, 'Hola, Dana')).toBeVisible();
});
