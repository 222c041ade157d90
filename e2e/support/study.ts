import { expect, type Page } from '@playwright/test';

import { pressButton } from './phone';

export function getQuestionHeading(page: Page, number: number, total: number) {
  return page.getByRole('heading', { name: `Question ${number} of ${total}` });
}

export function getChoice(page: Page, letter: 'A' | 'B' | 'C' | 'D') {
  return page.getByRole('radio', { name: new RegExp(`^${letter}\\. `) });
}

/** Answers from question `firstNumber` to the last, expecting an explanation after each, and opens the results. */
export async function answerRemainingQuestions(page: Page, firstNumber: number, total: number): Promise<void> {
  for (let number = firstNumber; number <= total; number += 1) {
    await expect(getQuestionHeading(page, number, total)).toBeVisible();
    await getChoice(page, 'B').click();
    await expect(page.getByRole('heading', { name: /^(That's right|The answer is)/ })).toBeVisible();
    await pressButton(page, number < total ? 'Next question' : 'See results');
  }
}

/** Starts from the Study tab, with all topics and ten questions. */
export async function startSession(page: Page): Promise<void> {
  await pressButton(page, 'Start a session');
  await pressButton(page, 'Start session');
  await expect(getQuestionHeading(page, 1, 10)).toBeVisible();
}
