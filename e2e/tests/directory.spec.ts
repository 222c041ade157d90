import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { setFaults } from '../support/dev-server';
import { openFacility, searchDirectory, waitForStoredDirectory } from '../support/directory';
import {
  getTextbox,
  getVisibleText,
  goOffline,
  launchAs,
  listDeviceCalls,
  pressButton,
  selectOption,
} from '../support/phone';
import { test } from '../support/test';

test('calls a facility and shares it with its license number', async ({ page }) => {
  await launchAs(page, 'consultant', { path: '/directory' });
  await openFacility(page, 'Casa Mirasol');

  await pressButton(page, 'Call');
  await pressButton(page, 'Share');
  await pressButton(page, /^Share as text/);

  expect(await listDeviceCalls(page)).toEqual([
    { method: 'openUrl', value: 'tel:3055550142' },
    {
      method: 'shareText',
      value: expect.stringMatching(/^Casa Mirasol\n.*\n.*\nAssisted living facility license #90412$/),
    },
  ]);
});

test('saves a contact with a note, and shares its card without the note', async ({ page }) => {
  await launchAs(page, 'consultant', { path: '/directory' });
  await searchDirectory(page, 'marlin');
  await pressButton(page, 'Save contact: Marlin Court');
  await pressButton(page, 'Saved contacts');
  await pressButton(page, 'Edit note: Marlin Court');
  await getTextbox(page, 'Your note').fill('Ask for Rosa');
  await pressButton(page, 'Save');

  const download = page.waitForEvent('download');
  await pressButton(page, 'Share all contacts');

  await expect(getVisibleText(page, 'Ask for Rosa')).toBeVisible();
  const card = await readFile(await (await download).path(), 'utf8');
  expect(card).toContain('FN:Marlin Court\r\n');
  expect(card).not.toContain('Rosa');
});

test('searches, filters and opens facilities and contacts after a cold start offline', async ({ page }) => {
  await launchAs(page, 'agent');
  await waitForStoredDirectory(page);
  await goOffline(page);
  await page.goto('/directory');

  await searchDirectory(page, 'CARINO');
  await expect(getVisibleText(page, '5 facilities')).toBeVisible();
  await expect(getVisibleText(page, /^Last synced/)).toBeVisible();
  await pressButton(page, 'County');
  await selectOption(page, /^Miami-Dade \d+ facilities/);
  await openFacility(page, 'Casa Mirasol');
  await expect(getVisibleText(page, '90412')).toBeVisible();
  await page.goto('/contacts');
  await expect(getVisibleText(page, 'Tours on Tuesdays')).toBeVisible();
});

test("searches the phone's copy when the server fails", async ({ page }) => {
  await launchAs(page, 'agent', { path: '/directory' });
  await waitForStoredDirectory(page);
  await setFaults({ path: '/facilities', outcome: 500 });

  await searchDirectory(page, 'mirasol');

  await expect(getVisibleText(page, "Sabal didn't answer")).toBeVisible();
  await expect(getVisibleText(page, '2 facilities')).toBeVisible();
});

test('publishes a listing with a phone and website as people type them', async ({ page }) => {
  await launchAs(page, 'owner', { path: '/directory' });
  await openFacility(page, 'Casa Mirasol');
  await pressButton(page, 'Edit listing');

  await getTextbox(page, 'Contact phone').fill('+1 305-555-0199');
  await getTextbox(page, 'Website').fill('mirasol.example');
  await page.getByRole('checkbox', { name: 'French' }).click();
  await pressButton(page, 'Publish listing');

  await expect(getVisibleText(page, 'English, Spanish, French')).toBeVisible();
  await pressButton(page, /^\(305\) 555-0199/);
  await pressButton(page, /^mirasol\.example/);
  expect((await listDeviceCalls(page)).map(({ value }) => value)).toEqual([
    'tel:3055550199',
    'https://mirasol.example',
  ]);
});

test('a pending save does not mark the facility that replaces it in the results', async ({ page }) => {
  await launchAs(page, 'consultant', { path: '/directory' });
  await setFaults({ path: '/saved-contacts', method: 'PUT', delayMs: 60_000 });
  await searchDirectory(page, 'marlin court');
  await expect(getVisibleText(page, /^1 facility$/)).toBeVisible();
  await pressButton(page, 'Save contact: Marlin Court');

  await searchDirectory(page, '90412');

  await expect(page.getByRole('button', { name: 'Save contact: Casa Mirasol' })).toBeVisible();
});

test('marks each of two facilities while both saves are pending', async ({ page }) => {
  await launchAs(page, 'learner', { path: '/directory' });
  await setFaults({ path: '/saved-contacts', method: 'PUT', delayMs: 60_000 });
  await searchDirectory(page, 'mirasol');

  await pressButton(page, 'Save contact: Casa Mirasol');
  await pressButton(page, 'Save contact: Mirasol Gardens');

  await expect(page.getByRole('button', { name: /^Remove contact: / })).toHaveCount(2);
});

test('unmarks a facility when its save fails', async ({ page }) => {
  await launchAs(page, 'learner', { path: '/directory' });
  await setFaults({ path: '/saved-contacts', method: 'PUT', outcome: 500 });
  await searchDirectory(page, 'mirasol');
  const failure = page.waitForResponse((response) => response.status() === 500);

  await pressButton(page, 'Save contact: Casa Mirasol');
  await failure;

  await expect(page.getByRole('button', { name: 'Save contact: Casa Mirasol' })).toBeVisible();
});
