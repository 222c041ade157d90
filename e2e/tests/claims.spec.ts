import { expect } from '@playwright/test';

import { fillClaimForm, launchOnFacility, openCase, UNCLAIMED_FACILITY_NAME } from '../support/claims';
import { setFaults } from '../support/dev-server';
import { getTextbox, getVisibleText, launchAs, listDeviceCalls, pressButton, setStorageItems } from '../support/phone';
import { test } from '../support/test';

test("a confirmed claim puts the facility on the owner's Home", async ({ page, otherPage }) => {
  await launchOnFacility(page, 'newOwner', UNCLAIMED_FACILITY_NAME);
  await pressButton(page, 'Claim this facility');
  await fillClaimForm(page);
  await pressButton(page, 'Send claim');
  await expect(page.getByRole('heading', { name: 'Your claim' })).toBeVisible();

  await launchAs(otherPage, 'moderator', { path: '/review-queue' });
  await openCase(otherPage, 'Claims', 'Celeste Marchand');
  await expect(getVisibleText(otherPage, 'Matches')).toBeVisible();
  await pressButton(otherPage, 'Confirm');
  await pressButton(otherPage, 'Confirm claim');
  await expect(otherPage.getByRole('heading', { name: 'Review queue' })).toBeVisible();

  await page.goto('/');
  await expect(page.getByRole('button', { name: `${UNCLAIMED_FACILITY_NAME}. Switch facility` })).toBeVisible();
});

test('a rejected claim shows its reason to the claimant', async ({ page, otherPage }) => {
  await launchAs(otherPage, 'moderator', { path: '/review-queue' });
  await openCase(otherPage, 'Claims', 'Walter Brandt');
  await pressButton(otherPage, 'Reject');
  await getTextbox(otherPage, 'Reason').fill('The license shows another company.');
  await pressButton(otherPage, 'Send rejection');
  await expect(otherPage.getByRole('tab', { name: '2 Claims' })).toBeVisible();

  await launchAs(page, 'otherOwner', { path: '/my-claims' });

  await expect(getVisibleText(page, 'Reason: The license shows another company.')).toBeVisible();
});

test('a claim whose response is lost can be sent again without a duplicate', async ({ page }) => {
  await launchOnFacility(page, 'newOwner', UNCLAIMED_FACILITY_NAME, '/claim');
  await fillClaimForm(page);
  await setFaults({ path: '/claims', method: 'POST', outcome: 'lose_response' });
  await pressButton(page, 'Send claim');
  await expect(getVisibleText(page, "Sabal can't be reached")).toBeVisible();
  await setFaults();

  await pressButton(page, 'Send claim');
  await pressButton(page, 'My claims');

  await expect(getVisibleText(page, 'In review')).toHaveCount(1);
});

test('a denied camera permission offers the settings', async ({ page }) => {
  await setStorageItems(page, { 'dev.cameraPermission': 'denied' });
  await launchOnFacility(page, 'newOwner', UNCLAIMED_FACILITY_NAME, '/claim');
  await pressButton(page, 'Take photo');

  await pressButton(page, /Open settings/);

  expect(await listDeviceCalls(page)).toEqual([{ method: 'openSettings', value: '' }]);
});
