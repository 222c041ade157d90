import { expect, type Page } from '@playwright/test';

import type { AssistantSetup, Conversation } from '@/api/generated/types.gen';

import { BINDER_QUESTION, sendQuestion } from '../support/assistant';
import { captureScreen } from '../support/capture-screen';
import { setFaults } from '../support/dev-server';
import { getTextbox, getVisibleText, goOffline, launchAs, listDeviceCalls, pressButton } from '../support/phone';
import { test } from '../support/test';

async function captureState(page: Page, name: string, expectedText: string): Promise<void> {
  await expect(getVisibleText(page, expectedText).last()).toBeInViewport();
  await captureScreen(page, `assistant-${name}`);
}

/** Rewrites the responses of `urlPattern`, for states that need a model server or a lost job. */
async function patchResponses<Body>(page: Page, urlPattern: string, patchBody: (body: Body) => Body): Promise<void> {
  await page.route(urlPattern, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: patchBody((await response.json()) as Body) });
  });
}

async function openBinderConversation(page: Page): Promise<void> {
  await page.goto('/assistant');
  await pressButton(page, new RegExp(`^${BINDER_QUESTION}`));
}

test('conversations, answers and a draft', async ({ page }) => {
  await launchAs(page, 'owner', { path: '/assistant' });
  await captureState(page, 'list', BINDER_QUESTION);
  await pressButton(page, new RegExp(`^${BINDER_QUESTION}`));
  await captureState(page, 'answer', 'Check the binder once a month');
  await pressButton(page, 'Copy');
  await expect.poll(async () => (await listDeviceCalls(page))[0]?.value).toContain('initial its cover');
  await pressButton(page, 'Report this answer');
  await page.getByRole('radio').first().click();
  await pressButton(page, 'Send report');
  await expect(getVisibleText(page, 'This answer was reported')).toBeVisible();

  await sendQuestion(page, 'Who won the baseball championship?');
  await captureState(page, 'no-source', 'No source found');
  await sendQuestion(page, 'How much generator fuel must we keep on site?');
  await expect(getVisibleText(page, 'Matching passages')).toBeInViewport();
  await openBinderConversation(page);
  await captureState(page, 'long-answer', 'Matching passages');
  await sendQuestion(page, 'Write a rate increase notice');
  await captureState(page, 'draft', 'Draft from a template');
  await pressButton(page, 'Edit draft');
  await captureState(page, 'draft-editor', 'blanks to fill in');
  await getTextbox(page, 'Draft text').fill('Your rate changes on March 1.');
  await pressButton(page, 'Start over');
  await pressButton(page, 'Discard');
  await expect(getTextbox(page, 'Draft text')).toHaveValue(/Notice of rate increase/);

  await pressButton(page, 'Back');
  await pressButton(page, 'More options');
  await pressButton(page, 'Delete conversation');
  await captureState(page, 'delete', 'will be deleted for good');
  await pressButton(page, 'Delete');
  await expect(getVisibleText(page, BINDER_QUESTION)).toHaveCount(0);
  await pressButton(page, /^What does staff do/);
  await expect(getVisibleText(page, '2 of 50 turns')).toBeVisible();
  await goOffline(page);
  await captureState(page, 'offline', 'Do meals continue');
});

test('pending, failed and full conversations, and a model answer', async ({ page }) => {
  let patchConversation = (conversation: Conversation): Conversation => conversation;
  await patchResponses<Conversation>(page, '**/assistant/conversations/*', (body) => patchConversation(body));
  await launchAs(page, 'owner');

  for (const [status, expectedText] of [
    ['pending', 'Looking through the sources'],
    ['failed', 'Try again'],
  ] as const) {
    const turn = { id: 'patched', question: 'Who initials it?', status, answer: null };
    patchConversation = (body) => ({ ...body, turns: [...body.turns, turn] });
    await openBinderConversation(page);
    await captureState(page, status, expectedText);
  }

  const modelText = 'Review it **every month**. [Call us](tel:5550100)';
  patchConversation = (body) => ({
    ...body,
    turnCount: 50,
    turns: body.turns.map((turn) => ({ ...turn, answer: turn.answer && { ...turn.answer, modelText } })),
  });
  await openBinderConversation(page);
  await expect(getVisibleText(page, '[Call us](tel:5550100)')).toBeVisible();
  await captureState(page, 'full', 'This conversation is full');
  await pressButton(page, 'New conversation');
  await captureState(page, 'new', 'Try a question');
});

test('no conversations, consent, a failure and no eligibility', async ({ page }) => {
  await patchResponses<AssistantSetup>(page, '**/assistant/setup', (body) => ({ ...body, modelConsent: 'undecided' }));
  await setFaults({ path: '/assistant/conversations', outcome: 500 });
  await launchAs(page, 'learner', { path: '/assistant' });
  await captureState(page, 'error', 'Something went wrong');
  await setFaults();
  await pressButton(page, 'Try again');
  await captureState(page, 'empty', 'Start a draft');
  await pressButton(page, 'When do I report an adverse incident?');
  await captureState(page, 'consent', 'Passages only');
  await pressButton(page, 'Passages only');
  await expect(getVisibleText(page, '1 of 50 turns')).toBeVisible();

  await launchAs(page, 'agent', { path: '/assistant' });
  await captureState(page, 'not-eligible', 'Contact support');
});
