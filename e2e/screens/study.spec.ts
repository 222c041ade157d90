import { expect } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { setFaults } from '../support/dev-server';
import { getVisibleText, goOffline, launchAs, pressButton } from '../support/phone';
import { answerRemainingQuestions, getChoice, getQuestionHeading } from '../support/study';
import { test } from '../support/test';

test('the sample quiz', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Try 3 questions');
  await expect(getQuestionHeading(page, 1, 3)).toBeVisible();
  await captureScreen(page, 'sample-question');

  await answerRemainingQuestions(page, 1, 3);
  await expect(getVisibleText(page, 'Sign in to keep studying')).toBeVisible();
  await captureScreen(page, 'sample-prompt');
});

test("a learner's session", async ({ page }) => {
  await launchAs(page, 'learner', { path: '/study' });
  await expect(getVisibleText(page, 'Keep going')).toBeVisible();
  await captureScreen(page, 'study');

  await pressButton(page, 'Review missed');
  await expect(page.getByRole('radio', { name: /^Missed questions/ })).toBeChecked();
  await captureScreen(page, 'study-setup');

  await pressButton(page, 'Start session');
  await getChoice(page, 'D').click();
  await expect(page.getByRole('link').first()).toBeInViewport();
  await captureScreen(page, 'study-answered');

  await pressButton(page, 'Next question');
  await pressButton(page, 'Close');
  await goOffline(page);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, 'study-resume-offline');

  await pressButton(page, /^Resume your session/);
  await answerRemainingQuestions(page, 2, 10);
  await expect(getVisibleText(page, 'Review your answers')).toBeVisible();
  await captureScreen(page, 'study-results');

  await page
    .getByRole('button', { name: /Missed ·/ })
    .first()
    .click();
  await expect(getVisibleText(page, 'The answer is')).toBeVisible();
  await captureScreen(page, 'study-review-offline');
});

test('the practice exam', async ({ page }) => {
  await launchAs(page, 'learner', { path: '/study' });
  await pressButton(page, /^Practice exam/);
  await expect(getVisibleText(page, 'Answers at the end')).toBeVisible();
  await captureScreen(page, 'exam-intro');

  await pressButton(page, 'Start the exam');
  for (const letter of ['A', 'B', 'C', 'D'] as const) {
    await pressButton(page, 'Next question');
    await getChoice(page, letter).click();
  }
  await captureScreen(page, 'exam-question');

  await pressButton(page, 'All questions');
  await expect(page.getByRole('button', { name: 'Question 2, answered' })).toBeInViewport();
  await captureScreen(page, 'exam-overview');

  await pressButton(page, 'Finish exam');
  await expect(page.getByRole('button', { name: 'Keep working' })).toBeInViewport();
  await captureScreen(page, 'exam-finish');

  await pressButton(page, 'See results');
  await expect(getVisibleText(page, 'Exam results')).toBeVisible();
  await captureScreen(page, 'exam-results');
});

test('an account without exam-prep access', async ({ page }) => {
  await launchAs(page, 'consultant', { path: '/study' });
  await expect(getVisibleText(page, 'Ready when you are')).toBeVisible();
  await captureScreen(page, 'study-new');

  await pressButton(page, /^Medication\. Not started/);
  await page.getByRole('tab', { name: '40' }).click();
  await expect(getVisibleText(page, 'Your account has 10 questions here')).toBeVisible();
  await captureScreen(page, 'study-setup-limited');
  await pressButton(page, 'Back');

  await pressButton(page, /^Practice exam/);
  await expect(getVisibleText(page, 'The practice exam needs exam-prep access')).toBeVisible();
  await captureScreen(page, 'exam-locked');
  await pressButton(page, 'Back');

  await pressButton(page, 'See all: Listen');
  await expect(getVisibleText(page, 'Locked recordings need')).toBeVisible();
  await captureScreen(page, 'recordings-locked');

  await setFaults({ path: '/audio', outcome: 500 });
  await pressButton(page, /min · transcript/);
  await expect(getVisibleText(page, "This recording couldn't be played.")).toBeVisible();
  await captureScreen(page, 'recording-failed');

  await setFaults();
  await pressButton(page, /Try again/);
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await pressButton(page, 'Forward 15 seconds');
  await captureScreen(page, 'recording-player');
});

test('the Study tab while loading and after a failure', async ({ page }) => {
  await setFaults({ path: '/study/progress', delayMs: 10_000 });
  await launchAs(page, 'learner', { path: '/study' });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'study-loading');

  await setFaults({ path: '/study/progress', outcome: 500 });
  await launchAs(page, 'owner', { path: '/study' });
  await expect(getVisibleText(page, 'Something went wrong')).toBeVisible();
  await captureScreen(page, 'study-error');
});
