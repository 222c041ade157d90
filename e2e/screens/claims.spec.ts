import { expect } from '@playwright/test';

import type { OwnMembershipList } from '@/api/generated/types.gen';

import { captureScreen } from '../support/capture-screen';
import { fillClaimForm, launchOnFacility, UNCLAIMED_FACILITY_NAME } from '../support/claims';
import { createApiClientAs } from '../support/dev-server';
import { getVisibleText, goOffline, launchAs, pressButton, setStorageItems } from '../support/phone';
import { test } from '../support/test';

test('the claim form', async ({ page }) => {
  await launchOnFacility(page, 'newOwner', UNCLAIMED_FACILITY_NAME, '/claim');
  await expect(getVisibleText(page, 'Proof photo')).toBeVisible();
  await captureScreen(page, 'claim-form');

  await pressButton(page, 'Send claim');
  await expect(getVisibleText(page, 'Add a photo of your proof.')).toBeVisible();
  await captureScreen(page, 'claim-form-invalid');

  await pressButton(page, 'Take photo');
  await expect(getVisibleText(page, 'Fit the whole document')).toBeVisible();
  await captureScreen(page, 'claim-camera');
  await pressButton(page, 'Cancel');

  await fillClaimForm(page);
  await goOffline(page);
  await expect(getVisibleText(page, 'Sending needs a connection.')).toBeVisible();
  await captureScreen(page, 'claim-form-filled-offline');
});

test('a claim on an owned facility, without the camera', async ({ page }) => {
  await setStorageItems(page, { 'dev.cameraPermission': 'denied' });
  await launchOnFacility(page, 'newOwner', 'Casa Mirasol', '/claim');
  await pressButton(page, 'Take photo');
  await expect(getVisibleText(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'claim-form-denied');

  await page.goto(page.url().replace(/claim$/, 'license-check'));
  await expect(getVisibleText(page, 'Claim this facility first')).toBeVisible();
  await captureScreen(page, 'license-check-locked');

  await page.goto('/my-claims');
  await expect(getVisibleText(page, 'No claims yet')).toBeVisible();
  await captureScreen(page, 'my-claims-empty');
});

test('my claims and a license check', async ({ page }) => {
  await launchAs(page, 'otherOwner', { path: '/my-claims' });
  await expect(getVisibleText(page, 'Not approved')).toBeVisible();
  await captureScreen(page, 'my-claims');

  await pressButton(page, 'Withdraw claim');
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport();
  await captureScreen(page, 'my-claims-withdraw');
  await pressButton(page, 'Withdraw');
  await expect(getVisibleText(page, 'In review')).toBeHidden();

  await pressButton(page, 'License check');
  await expect(getVisibleText(page, 'State record')).toBeVisible();
  await captureScreen(page, 'license-check');

  await pressButton(page, 'Request a check');
  await expect(getVisibleText(page, 'Your last request')).toBeVisible();
  await captureScreen(page, 'license-check-pending');
});

test('an ownership transfer', async ({ page }) => {
  const { data } = await (await createApiClientAs('owner')).get<OwnMembershipList>('/memberships');
  const [teamPath, emptyPath = ''] = data.items.map(({ workspaceId }) => `/workspaces/${workspaceId}/transfer`);
  await launchAs(page, 'owner', { path: teamPath });
  await page.getByRole('radio', { name: 'Andre Baptiste' }).click();
  await captureScreen(page, 'transfer-ownership');

  await pressButton(page, 'Continue');
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport();
  await captureScreen(page, 'transfer-ownership-confirm');
  await pressButton(page, 'Transfer');
  await expect(getVisibleText(page, 'Ownership transferred')).toBeVisible();

  await page.goto(emptyPath);
  await expect(getVisibleText(page, 'Nobody to transfer to')).toBeVisible();
  await captureScreen(page, 'transfer-ownership-empty');
});
