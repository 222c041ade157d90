import { expect, type Page } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { openCase } from '../support/claims';
import { setFaults } from '../support/dev-server';
import { getTextbox, getVisibleText, launchAs, pressButton } from '../support/phone';
import { test } from '../support/test';

async function captureSheet(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport();
  await captureScreen(page, name);
}

test('the queue and its claims', async ({ page }) => {
  await launchAs(page, 'moderator', { path: '/review-queue' });
  await expect(page.getByRole('tab', { name: '3 Claims' })).toBeVisible();
  await expect(getVisibleText(page, '2 competing claims')).toBeVisible();
  await captureScreen(page, 'review-queue');

  await openCase(page, 'Claims', '2 competing claims');
  await page.getByRole('radio', { name: 'Martin Vance' }).click();
  await expect(page.getByRole('button', { name: 'Enlarge photo' })).toBeVisible();
  await captureScreen(page, 'review-competing-claims');
  await getVisibleText(page, 'Only after checking with AHCA').scrollIntoViewIfNeeded();
  await captureScreen(page, 'review-claim-record');

  await pressButton(page, 'Reject');
  await pressButton(page, 'Send rejection');
  await expect(getVisibleText(page, 'This is required.')).toBeVisible();
  await captureScreen(page, 'review-rejection-invalid');
  await pressButton(page, /doesn't match this facility/);
  await pressButton(page, 'Send rejection');

  await openCase(page, 'Claims', 'Imani Fowler');
  await pressButton(page, 'Enlarge photo');
  await captureScreen(page, 'review-owned-facility');
  await pressButton(page, 'Replace owner');
  await captureSheet(page, 'review-replace-owner');
  await pressButton(page, 'Replace the owner');

  await pressButton(page, 'Decision log');
  await expect(getVisibleText(page, 'Owner replaced')).toBeVisible();
  await captureScreen(page, 'decision-log');
});

test('license checks, listing requests and reports', async ({ page }) => {
  await launchAs(page, 'moderator', { path: '/review-queue' });
  await openCase(page, 'Licenses', 'Gordon Achebe');
  await expect(getVisibleText(page, 'limited nursing license')).toBeVisible();
  await captureScreen(page, 'review-license-check');
  await page.getByRole('switch', { name: 'Record specialty licenses' }).click();
  await page.getByRole('checkbox', { name: 'Limited nursing' }).click();
  await pressButton(page, /Verified expiry date/);
  await pressButton(page, 'Done');
  await expect(page.getByRole('button', { name: 'Clear date' })).toBeVisible();
  await captureScreen(page, 'review-license-findings');
  await pressButton(page, 'Verify');

  await openCase(page, 'Listings', 'Priya Raman');
  await expect(getVisibleText(page, 'Not a member')).toBeVisible();
  await captureScreen(page, 'review-listing-request');
  await pressButton(page, 'Approve');
  await pressButton(page, 'Give access');
  await openCase(page, '1 Listings', 'Marisol Ortega');
  await pressButton(page, 'Approve');
  await pressButton(page, 'Give access');
  await expect(getVisibleText(page, 'All caught up')).toBeVisible();
  await captureScreen(page, 'review-queue-empty');

  await page.getByRole('tab', { name: 'Reports' }).click();
  await expect(getVisibleText(page, '2 reports')).toBeVisible();
  await captureScreen(page, 'review-queue-reports');
  await pressButton(page, /2 reports/);
  await expect(getVisibleText(page, 'Guaranteed deficiency-free')).toBeVisible();
  await captureScreen(page, 'review-report');
  await pressButton(page, 'Suspend');
  await captureSheet(page, 'review-suspend');
  await pressButton(page, 'Suspend account');

  await pressButton(page, 'Account look-up');
  await getTextbox(page, 'E-mail address').fill('nobody@sabal.example');
  await pressButton(page, 'Look up');
  await expect(getVisibleText(page, 'No account found')).toBeVisible();
  await captureScreen(page, 'account-lookup-empty');
  await getTextbox(page, 'E-mail address').fill('rex@sabal.example');
  await pressButton(page, 'Look up');
  await page.getByRole('switch', { name: 'AI assistant' }).click();
  await expect(getVisibleText(page, /^Eligible$/)).toBeVisible();
  await captureScreen(page, 'account-lookup');
});

test('the queue while loading, and without access', async ({ page }) => {
  await setFaults({ path: '/moderation/', delayMs: 14_000 });
  await launchAs(page, 'owner', { path: '/review-queue' });
  await expect(page.getByRole('heading', { name: 'Review queue' })).toBeVisible();
  await captureScreen(page, 'review-queue-loading');

  await setFaults();
  await page.reload();
  await expect(getVisibleText(page, 'No access')).toBeVisible();
  await captureScreen(page, 'review-queue-no-access');
});
