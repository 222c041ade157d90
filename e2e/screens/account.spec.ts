import { expect } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { createApiClientAs } from '../support/dev-server';
import { getTextbox, getVisibleText, launchAs, pressButton } from '../support/phone';
import { test } from '../support/test';

test('settings', async ({ page }) => {
  await launchAs(page, 'owner', { path: '/settings' });
  await expect(getVisibleText(page, 'marisol@sabal.example')).toBeVisible();
  await captureScreen(page, 'settings');

  await pressButton(page, 'Profile');
  await getTextbox(page, 'Your name').fill('Marisol O.');
  await captureScreen(page, 'settings-profile');
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Keep editing' })).toBeInViewport();
  await captureScreen(page, 'settings-discard');
  await pressButton(page, 'Discard');

  const screens = [
    [/^Mode and focus/, 'Focus areas', 'settings-mode'],
    ['Notifications', 'Study reminder', 'settings-notifications'],
    ['Legal notices', 'support@sabal.example', 'settings-legal'],
    ['Delete account', 'Transfer ownership first', 'settings-delete-blocked'],
  ] as const;
  for (const [button, text, name] of screens) {
    await pressButton(page, button);
    await expect(getVisibleText(page, text)).toBeVisible();
    await captureScreen(page, name);
    await pressButton(page, 'Back');
  }
});

test('an account awaiting deletion', async ({ page }) => {
  await (await createApiClientAs('agent')).post('/account/deletion');
  await launchAs(page, 'agent');
  await expect(getVisibleText(page, 'Your account is being deleted')).toBeVisible();
  await captureScreen(page, 'settings-deletion-pending');
});

test('public pages', async ({ page }) => {
  for (const name of ['privacy', 'delete-account']) {
    await page.goto(`/legal/${name}`);
    await captureScreen(page, `page-${name}`);
  }
});
