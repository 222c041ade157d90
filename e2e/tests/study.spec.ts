import { expect } from '@playwright/test';

import type { StudyProgress } from '@/api/generated/types.gen';

import { createApiClientAs, type AccountName } from '../support/dev-server';
import { getVisibleText, goOffline, goOnline, launchAs, pressButton } from '../support/phone';
import { answerRemainingQuestions, getChoice, getQuestionHeading, startSession } from '../support/study';
import { test } from '../support/test';

const MINUTE_MS = 60_000;

/** Returns a function that reads from the server how many questions `account` has answered. */
async function createSeenCounter(account: AccountName) {
  const api = await createApiClientAs(account);
  return async () => {
    const { data } = await api.get<StudyProgress>('/study/progress');
    return data.topics.reduce((sum, { seenCount }) => sum + seenCount, 0);
  };
}

test('acceptance 1: a guest answers three sample questions and is asked to sign in', async ({ page }) => {
  const requestMethods = new Set<string>();
  page.on('request', (request) => requestMethods.add(request.method()));
  await page.goto('/');
  await pressButton(page, 'Try 3 questions');

  await answerRemainingQuestions(page, 1, 3);

  await expect(page.getByRole('heading', { name: 'Sign in to keep studying' })).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
  expect([...requestMethods]).toEqual(['GET']);
});

test('a session resumes after an offline restart and syncs on reconnecting', async ({ page }) => {
  const countSeenQuestions = await createSeenCounter('consultant');
  await launchAs(page, 'consultant', { path: '/study' });
  await startSession(page);
  await goOffline(page);
  await getChoice(page, 'A').click();
  await pressButton(page, 'Next question');

  await page.goto('/study');
  await pressButton(page, /^Resume your session/);
  await answerRemainingQuestions(page, 2, 10);
  await expect(getVisibleText(page, '10 changes will sync')).toBeVisible();
  await goOnline(page);

  await expect.poll(countSeenQuestions).toBe(10);
});

test('a reported question leaves the session', async ({ page }) => {
  await launchAs(page, 'consultant', { path: '/study' });
  await startSession(page);

  await pressButton(page, /^Report/);
  await page.getByRole('dialog').getByRole('radio').first().click();
  await pressButton(page, 'Send report');

  await expect(getQuestionHeading(page, 1, 9)).toBeVisible();
});

test('the exam clock runs across restarts and ends the exam', async ({ page }) => {
  await launchAs(page, 'learner', { path: '/study' });
  await pressButton(page, /^Practice exam/);
  await pressButton(page, 'Start the exam');
  await getChoice(page, 'A').click();
  await expect(page.getByRole('radio', { name: /Correct answer/ })).toHaveCount(0);

  await page.clock.setSystemTime(Date.now() + 90 * MINUTE_MS);
  await page.goto('/study');
  await pressButton(page, /^Resume your practice exam/);
  await expect(getVisibleText(page, /^(30:00|2\d:\d\d) left/)).toBeVisible();
  const attemptsRequest = page.waitForRequest('**/study/attempts');
  await page.clock.setSystemTime(Date.now() + 121 * MINUTE_MS);

  await expect(page.getByRole('heading', { name: /^[01] of 100 correct/ })).toBeVisible();
  expect((await attemptsRequest).postDataJSON()).toMatchObject({ answers: [{ choiceIndex: 0 }] });
});

test('a recording resumes from the position that was sought', async ({ page }) => {
  const slider = page.getByRole('slider', { name: 'Position' });
  await launchAs(page, 'consultant', { path: '/study' });
  await pressButton(page, /min · transcript/);
  await pressButton(page, 'Pause');
  await slider.click();
  await expect(slider).toHaveAttribute('aria-valuetext', /^1:[01]\d of/);

  await page.goto('/study');
  await pressButton(page, /resume at 1:[01]\d/);

  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await expect(slider).toHaveAttribute('aria-valuetext', /^1:\d\d of/);
});
