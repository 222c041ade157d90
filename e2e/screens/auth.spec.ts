import { expect } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { createAccount, enterEmailAndCode, getTextbox, getVisibleText, pressButton } from '../support/phone';
import { test } from '../support/test';

test('welcome and sign-in', async ({ page }) => {
  await page.goto('/');
  await expect(getVisibleText(page, 'all in one place')).toBeVisible();
  await captureScreen(page, 'auth-welcome');

  await pressButton(page, 'Sign in');
  await pressButton(page, 'Send code');
  await expect(getVisibleText(page, 'This is required.')).toBeVisible();
  await captureScreen(page, 'auth-sign-in-invalid');

  await getTextbox(page, 'E-mail').fill('ana@example.com');
  await pressButton(page, 'Send code');
  await getTextbox(page, 'Six-digit code').fill('123');
  await pressButton(page, 'Continue');
  await expect(getVisibleText(page, 'Enter all six digits.')).toBeVisible();
  await captureScreen(page, 'auth-code-invalid');
});

test('registration', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Create account');
  await enterEmailAndCode(page, 'ana@example.com');
  await expect(getVisibleText(page, 'One last step')).toBeVisible();
  await captureScreen(page, 'auth-register');
});

test('onboarding', async ({ page }) => {
  await createAccount(page, 'ana@example.com', 'Ana Example');
  await expect(getVisibleText(page, 'What brings you here?')).toBeVisible();
  await captureScreen(page, 'onboarding-mode');

  await pressButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Staff training' }).click();
  await captureScreen(page, 'onboarding-focus');
});
