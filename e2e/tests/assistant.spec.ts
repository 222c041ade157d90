import { expect } from '@playwright/test';

import type { ConversationPage } from '@/api/generated/types.gen';

import { sendQuestion } from '../support/assistant';
import { createApiClientAs, setFaults } from '../support/dev-server';
import { getTextbox, getVisibleText, launchAs, listDeviceCalls, pressButton } from '../support/phone';
import { test } from '../support/test';

async function listLearnerTitles(): Promise<string[]> {
  const client = await createApiClientAs('learner');
  return (await client.get<ConversationPage>('/assistant/conversations')).data.items.map(({ title }) => title);
}

test('acceptance 11: a question with a birth date shows a warning before it is sent', async ({ page }) => {
  const question = 'Can we admit someone with DOB 01/02/1940?';
  await launchAs(page, 'learner');
  await pressButton(page, /^Assistant/);
  await pressButton(page, 'Ask a question');

  await sendQuestion(page, question);

  await expect(page.getByRole('dialog', { name: 'This may include private details' })).toBeVisible();
  expect(await listLearnerTitles()).toEqual([]);
  await pressButton(page, 'Send anyway');
  await expect(getVisibleText(page, '1 of 50 turns')).toBeVisible();
  expect(await listLearnerTitles()).toEqual([question]);
});

test('an answer leads with the guidance, and its citation opens the source', async ({ page }) => {
  await launchAs(page, 'owner', { path: '/assistant' });
  await pressButton(page, 'Ask a question');

  await sendQuestion(page, 'Who reviews the front desk binder?');

  await expect(getVisibleText(page, 'Check the binder once a month')).toBeVisible();
  await expect(getTextbox(page, 'Ask a follow-up')).toHaveValue('');
  await page.getByRole('link', { name: /SAMPLE-2/ }).click();
  await expect(page.getByRole('heading', { name: 'The front desk binder', exact: true })).toBeVisible();
});

test('a question sent again after a lost response starts one conversation', async ({ page }) => {
  const question = 'Where does an inspector work?';
  await launchAs(page, 'learner', { path: '/assistant' });
  await pressButton(page, 'Ask a question');
  await setFaults({ path: '/turns', method: 'POST', outcome: 'lose_response' });
  const failedRequest = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/turns'));
  await sendQuestion(page, question);
  await failedRequest;
  await setFaults();

  await pressButton(page, 'Send');

  await expect(getVisibleText(page, '1 of 50 turns')).toBeVisible();
  expect(await listLearnerTitles()).toEqual([question]);
});

test('an edited draft survives a restart and is shared as edited', async ({ page }) => {
  await launchAs(page, 'learner', { path: '/assistant' });
  await pressButton(page, 'Rate increase notice');
  await pressButton(page, 'Edit draft');
  await expect(getTextbox(page, 'Draft text')).toHaveValue(/Dear \[Resident's name\]/);
  await getTextbox(page, 'Draft text').fill('Your rate changes on March 1.');

  await page.goto('/assistant');
  await pressButton(page, /^Draft: Rate increase notice/);
  await pressButton(page, 'Edit draft');
  await pressButton(page, 'Share');

  await expect.poll(() => listDeviceCalls(page)).toMatchObject([{ value: 'Your rate changes on March 1.' }]);
});
