import { expect, type Page, type Response } from '@playwright/test';

import { BINDER_QUESTION } from '../support/assistant';
import { openCase } from '../support/claims';
import { setFaults } from '../support/dev-server';
import { findThreadAs } from '../support/messages';
import {
  createAccount,
  finishOnboarding,
  getTextbox,
  getToast,
  getVisibleText,
  launchAs,
  pressButton,
  pressSheetButton,
} from '../support/phone';
import { test } from '../support/test';

/** Returns a function that waits for the requests made so far, and lists those that got an error status. */
async function recordErrorResponses(page: Page): Promise<() => Promise<string[]>> {
  // A closing screen aborts its requests, which would hide their statuses from this test in most runs.
  await page.addInitScript(() => {
    XMLHttpRequest.prototype.abort = () => undefined;
  });
  const responses: Promise<Response | null>[] = [];
  page.on('request', (request) => {
    if (request.resourceType() === 'xhr') responses.push(request.response().catch(() => null));
  });
  return async () =>
    (await Promise.all(responses)).flatMap((response) =>
      response && response.status() >= 400 ? [`${response.status()} ${response.url()}`] : [],
    );
}

const DECISIONS = [
  { tabName: 'Claims', caseName: 'Walter Brandt', buttonNames: ['Confirm', 'Confirm claim'] },
  { tabName: 'Claims', caseName: 'Imani Fowler', buttonNames: ['Replace owner', 'Replace the owner'] },
  { tabName: 'Licenses', caseName: 'Gordon Achebe', buttonNames: [/Verified expiry date/, 'Done', 'Verify'] },
  { tabName: 'Listings', caseName: 'Priya Raman', buttonNames: ['Approve', 'Give access'] },
  { tabName: 'Listings', caseName: 'Marisol Ortega', buttonNames: ['Reject', /connect/, 'Send rejection'] },
  { tabName: 'Reports', caseName: '2 reports', buttonNames: ['Suspend', 'Suspend account'] },
];

test.describe('no request gets an error status while', () => {
  test('signing up', async ({ page }) => {
    const listErrorResponses = await recordErrorResponses(page);

    await createAccount(page, 'ana@example.com', 'Ana Example');
    await finishOnboarding(page);

    expect(await listErrorResponses()).toEqual([]);
  });

  test('deciding each kind of case', async ({ page }) => {
    const listErrorResponses = await recordErrorResponses(page);
    await launchAs(page, 'moderator', { path: '/review-queue' });

    for (const { tabName, caseName, buttonNames } of DECISIONS) {
      await openCase(page, tabName, caseName);
      for (const buttonName of buttonNames) await pressButton(page, buttonName);
      await expect(page.getByRole('heading', { name: 'Review queue' })).toBeVisible();
      await expect(page.getByRole('button', { name: caseName })).toBeHidden();
    }

    expect(await listErrorResponses()).toEqual([]);
  });

  test('opening the next case while the queue is slow to refresh', async ({ page }) => {
    const listErrorResponses = await recordErrorResponses(page);
    await launchAs(page, 'moderator', { path: '/review-queue' });
    await openCase(page, 'Listings', 'Marisol Ortega');
    await setFaults({ path: '/moderation/cases', delayMs: 2000 });
    await pressButton(page, 'Approve');
    await pressButton(page, 'Give access');

    await page
      .getByRole('button', { name: /Marisol Ortega|Priya Raman/ })
      .first()
      .click();

    await expect(page.getByRole('heading', { name: 'Listing request' })).toBeVisible();
    expect(await listErrorResponses()).toEqual([]);
  });

  test('looking up an unknown address', async ({ page }) => {
    const listErrorResponses = await recordErrorResponses(page);
    await launchAs(page, 'moderator', { path: '/review-queue' });
    await pressButton(page, 'Account look-up');

    await getTextbox(page, 'E-mail address').fill('nobody@sabal.example');
    await pressButton(page, 'Look up');

    await expect(getVisibleText(page, 'No account found')).toBeVisible();
    expect(await listErrorResponses()).toEqual([]);
  });

  test('leaving a facility', async ({ page }) => {
    const listErrorResponses = await recordErrorResponses(page);
    await launchAs(page, 'manager', { path: '/members' });

    await pressButton(page, /^Leave facility/);
    await pressSheetButton(page, 'Leave facility');

    await expect(page.getByRole('heading', { name: /^Hello/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /Switch facility/ })).toBeHidden();
    expect(await listErrorResponses()).toEqual([]);
  });

  test('blocking someone from a chat', async ({ page }) => {
    const listErrorResponses = await recordErrorResponses(page);
    await launchAs(page, 'owner', { path: (await findThreadAs('owner', 'Walter Brandt')).chatPath });

    for (const buttonName of ['More options', 'Block Walter Brandt', 'Block']) await pressButton(page, buttonName);

    await expect(getToast(page)).toContainText('Walter Brandt is blocked');
    expect(await listErrorResponses()).toEqual([]);
  });

  test('deleting an open conversation', async ({ page }) => {
    const listErrorResponses = await recordErrorResponses(page);
    await launchAs(page, 'owner', { path: '/assistant' });
    await pressButton(page, new RegExp(`^${BINDER_QUESTION}`));

    for (const buttonName of ['More options', 'Delete conversation', 'Delete']) await pressButton(page, buttonName);

    await expect(getVisibleText(page, BINDER_QUESTION)).toHaveCount(0);
    expect(await listErrorResponses()).toEqual([]);
  });

  test('deleting a room post in its editor', async ({ page }) => {
    const listErrorResponses = await recordErrorResponses(page);
    await launchAs(page, 'owner', { path: '/rooms/mine' });
    await page.getByRole('button', { name: 'Edit', exact: true }).first().click();
    await expect(getTextbox(page, 'Monthly rate')).toBeVisible();

    await pressButton(page, /^More options/);
    await pressButton(page, 'Delete post');
    await pressSheetButton(page, 'Delete post');

    await expect(page.getByRole('heading', { name: 'My room posts' })).toBeVisible();
    expect(await listErrorResponses()).toEqual([]);
  });

  test('removing an assignment', async ({ page }) => {
    const listErrorResponses = await recordErrorResponses(page);
    await launchAs(page, 'owner', { path: '/training' });
    await page
      .getByRole('button', { name: /Jean Louissaint/ })
      .first()
      .click();

    await pressButton(page, 'Remove assignment');
    await pressSheetButton(page, 'Remove assignment');

    await expect(getToast(page)).toContainText('removed');
    expect(await listErrorResponses()).toEqual([]);
  });
});
