import { expect } from '@playwright/test';

import { createAccount, finishOnboarding, getTextbox, getVisibleText, launchAs, pressButton } from '../support/phone';
import { test } from '../support/test';

test('acceptance 5: owner mode reorders the tiles and grants no access to members', async ({ page }) => {
  await launchAs(page, 'consultant');
  const tiles = page.getByRole('toolbar', { name: 'Your tools' }).getByRole('button');
  await expect(tiles.first()).toHaveAccessibleName('Directory');

  await pressButton(page, 'Settings');
  await pressButton(page, /^Mode and focus/);
  await page.getByRole('radio', { name: /^Owner/ }).click();
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Settings', exact: true })).toBeVisible();
  await pressButton(page, 'Back');

  await expect(tiles.first()).toHaveAccessibleName('Library');
  await expect(tiles.filter({ hasText: 'Members' })).toHaveCount(0);
  await page.goto('/members');
  await expect(getVisibleText(page, 'No facility yet')).toBeVisible();
});

test('acceptance 6: an invited manager signs up and finds the facility active', async ({ page, otherPage }) => {
  await launchAs(page, 'owner');
  await pressButton(page, 'Members');
  await pressButton(page, 'Invite someone');
  await getTextbox(page, 'E-mail').fill(' Maria.Perez@Example.com ');
  await page.getByRole('radio', { name: /^Manager/ }).click();
  await pressButton(page, 'Send invite');
  await expect(page.getByRole('button', { name: 'Options for maria.perez@example.com' })).toBeVisible();

  await createAccount(otherPage, 'maria.perez@example.com', 'Maria Perez');
  await finishOnboarding(otherPage);
  await pressButton(otherPage, /Switch facility/);

  await expect(otherPage.getByRole('radio', { name: 'Casa Mirasol' })).toContainText('Manager · Active');
});

test("a revoked member's training is erased from the phone", async ({ page, otherPage }) => {
  const readStorage = () => otherPage.evaluate(() => JSON.stringify(localStorage));
  await launchAs(otherPage, 'staff');
  await expect.poll(readStorage).toContain('Residents with dementia');
  await launchAs(page, 'owner', { path: '/members' });

  await pressButton(page, 'Options for Yanelis Pardo');
  await pressButton(page, 'Remove access');
  await page.getByRole('dialog', { name: 'Remove Yanelis Pardo?' }).getByText('Remove access').click();
  await expect(getVisibleText(page, 'Yanelis Pardo no longer has access')).toBeVisible();
  // With this request failing, only the membership list can report the revocation.
  await otherPage.route('**/own-training', (route) => route.fulfill({ status: 500 }));
  await otherPage.goto('/');

  await expect(getVisibleText(otherPage, 'No training yet')).toBeVisible();
  await expect.poll(readStorage).not.toContain('Residents with dementia');
});
