import { expect } from '@playwright/test';

import { ACCOUNTS, setFaults } from '../support/dev-server';
import {
  createAccount,
  enterEmailAndCode,
  finishOnboarding,
  getVisibleText,
  launchAs,
  pressButton,
} from '../support/phone';
import { test } from '../support/test';

test('a new account reaches Home through onboarding', async ({ page }) => {
  await createAccount(page, 'ana@example.com', 'Ana Example');
  await finishOnboarding(page);

  await expect(getVisibleText(page, 'Hello, Ana')).toBeVisible();
});

test('a session survives a restart', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Sign in');
  await enterEmailAndCode(page, ACCOUNTS.agent);
  await expect(getVisibleText(page, 'Hello, Dana')).toBeVisible();

  await page.goto('/');

  await expect(getVisibleText(page, 'Hello, Dana')).toBeVisible();
});

test('signing out erases what the phone stored for the account', async ({ page }) => {
  await launchAs(page, 'owner');
  await pressButton(page, 'Settings');

  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out', exact: true }).click();

  await expect(getVisibleText(page, 'all in one place')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toMatch(
    /\/cache\/|\/session\/|token|profile/,
  );
});

test('a 401 signs the user out', async ({ page }) => {
  await launchAs(page, 'owner');
  await setFaults({ path: '/profile', outcome: 401 });

  await page.goto('/');

  await expect(getVisibleText(page, 'You were signed out.')).toBeVisible();
});

test('a slow call times out after 15 seconds and can be retried', async ({ page }) => {
  await launchAs(page, 'agent');
  await setFaults({ path: '/legal-section', delayMs: 60_000 });
  await page.goto('/source?citation=429.28');
  await expect(getVisibleText(page, 'This is taking too long')).toBeVisible({ timeout: 30_000 });
  await setFaults();

  await pressButton(page, 'Try again');

  await expect(getVisibleText(page, 'Not available')).toBeVisible();
});
