import { expect } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { setFaults } from '../support/dev-server';
import { openFacility, searchDirectory, waitForStoredDirectory } from '../support/directory';
import { getTextbox, getVisibleText, goOffline, launchAs, pressButton, selectOption } from '../support/phone';
import { test } from '../support/test';

test('the directory, its filters and saved contacts', async ({ page }) => {
  await launchAs(page, 'agent', { path: '/directory' });
  await waitForStoredDirectory(page);
  await pressButton(page, 'County');
  await expect(page.getByRole('radio', { name: 'Broward' })).toBeInViewport();
  await captureScreen(page, 'directory-counties');
  await selectOption(page, 'Miami-Dade');
  await searchDirectory(page, 'hialeah');
  await expect(getVisibleText(page, '13 facilities')).toBeVisible();
  await captureScreen(page, 'directory');

  await pressButton(page, 'Specialty');
  await page.getByRole('checkbox', { name: 'Limited mental health' }).click();
  await captureScreen(page, 'directory-specialties');
  await pressButton(page, 'Done');
  await searchDirectory(page, 'mirasl');
  await expect(getVisibleText(page, 'Showing close matches')).toBeVisible();
  await captureScreen(page, 'directory-close-matches');
  await pressButton(page, 'Beds');
  await page.getByRole('radio', { name: '100 beds or more' }).click();
  await expect(getVisibleText(page, 'No facilities found')).toBeVisible();
  await captureScreen(page, 'directory-no-matches');
  await pressButton(page, 'Show all facilities');

  await pressButton(page, 'Saved contacts');
  await expect(getVisibleText(page, '5 contacts')).toBeVisible();
  await captureScreen(page, 'contacts');
  await pressButton(page, 'Edit note: Casa Mirasol');
  await expect(getTextbox(page, 'Your note')).toBeVisible();
  await captureScreen(page, 'contact-note');
  await pressButton(page, 'Back');
  await pressButton(page, 'Remove contact: Casa Mirasol');
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport();
  await captureScreen(page, 'contact-remove');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await goOffline(page);
  await expect(getVisibleText(page, /^Last synced/)).toBeVisible();
  await captureScreen(page, 'directory-offline');
});

test('facility detail and listings', async ({ page }) => {
  await launchAs(page, 'otherOwner', { path: '/directory' });
  await openFacility(page, 'Casa Mirasol');
  await expect(page.getByRole('button', { name: 'Message', exact: true })).toBeVisible();
  await captureScreen(page, 'facility');
  await pressButton(page, 'Share');
  await expect(getVisibleText(page, 'Share contact card')).toBeInViewport();
  await captureScreen(page, 'facility-share');
  await pressButton(page, 'Close');
  await getVisibleText(page, 'Languages spoken').scrollIntoViewIfNeeded();
  await captureScreen(page, 'facility-listing');

  await pressButton(page, 'Request public-listing access');
  await pressButton(page, 'Send request');
  await expect(getVisibleText(page, 'This is required.')).toBeVisible();
  await captureScreen(page, 'listing-request-invalid');
  await getTextbox(page, 'How are you connected to this facility?').fill('I manage its marketing.');
  await pressButton(page, 'Send request');
  await getVisibleText(page, 'A moderator is reviewing your request').scrollIntoViewIfNeeded();
  await captureScreen(page, 'listing-request-pending');
  await pressButton(page, 'Back');

  await openFacility(page, 'Egret Pointe Senior Living');
  await pressButton(page, 'Edit listing');
  await getTextbox(page, 'Website').fill('http://egretpointe.example');
  await pressButton(page, 'Publish listing');
  await expect(getVisibleText(page, 'Enter a secure address')).toBeVisible();
  await captureScreen(page, 'listing-editor-invalid');
});

test('the directory with nothing to show', async ({ page }) => {
  await setFaults({ path: '/directory/', outcome: 500 }, { path: '/facilities', delayMs: 10_000 });
  await launchAs(page, 'learner', { path: '/directory' });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'directory-loading');

  await setFaults({ path: '/directory/', outcome: 500 }, { path: '/facilities', outcome: 500 });
  await searchDirectory(page, 'casa');
  await expect(getVisibleText(page, 'Something went wrong')).toBeVisible();
  await captureScreen(page, 'directory-error');

  const json = { items: [], nextCursor: null, totalCount: 0, listAsOf: null, isApproximate: false };
  await page.route('**/facilities*', (route) => route.fulfill({ json }));
  await pressButton(page, 'Try again');
  await expect(getVisibleText(page, 'The directory is not ready yet')).toBeVisible();
  await captureScreen(page, 'directory-no-list');

  await pressButton(page, 'Saved contacts');
  await expect(getVisibleText(page, 'No saved contacts yet')).toBeVisible();
  await captureScreen(page, 'contacts-empty');
});
