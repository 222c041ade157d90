import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { launchOnFacility, openCase } from '../support/claims';
import { createApiClientAs, setFaults } from '../support/dev-server';
import { getToast, getVisibleText, goOffline, pressButton, pressSheetButton } from '../support/phone';
import { test } from '../support/test';

test("the owner's list of who can edit", async ({ page }) => {
  await launchOnFacility(page, 'owner', 'Casa Mirasol');
  await page.getByRole('button', { name: 'Who can edit' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'facility-listing-owner');

  await setFaults({ path: '/grants', delayMs: 6000, outcome: 500 });
  await pressButton(page, 'Who can edit');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'listing-grants-loading');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'listing-grants-error');

  await setFaults();
  await pressButton(page, 'Try again');
  await expect(getVisibleText(page, 'Priya Raman')).toBeVisible();
  await captureScreen(page, 'listing-grants');
  await goOffline(page);
  await expect(getVisibleText(page, 'Removing access needs a connection')).toBeVisible();
  await captureScreen(page, 'listing-grants-offline');
});

test("a moderator's removal of listing access", async ({ page }) => {
  await launchOnFacility(page, 'moderator', 'Egret Pointe');
  const facilityPath = new URL(page.url()).pathname;
  await pressButton(page, 'Who can edit');
  await pressButton(page, 'Remove access: Walter Brandt');
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport();
  await captureScreen(page, 'listing-grants-remove');

  await pressSheetButton(page, 'Remove access');
  await expect(getVisibleText(page, 'Nobody can edit this listing')).toBeVisible();
  await expect(getToast(page)).toBeHidden();
  await captureScreen(page, 'listing-grants-empty');

  const api = await createApiClientAs('otherOwner');
  await api.post(`${facilityPath}/listing/access-requests`, { id: randomUUID(), note: 'I own Egret Pointe.' });
  await page.goto('/review-queue');
  await openCase(page, 'Listings', 'Walter Brandt');
  await expect(getVisibleText(page, 'Check with the facility')).toBeVisible();
  await captureScreen(page, 'review-listing-request-repeated');
});
