import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { MessagePage } from '@/api/generated/types.gen';

import { setFaults } from '../support/dev-server';
import { findThreadAs, sendChatMessage } from '../support/messages';
import { getTextbox, getVisibleText, goOffline, launchAs, pressButton } from '../support/phone';
import { test } from '../support/test';

test('acceptance 10: a blocked user cannot message the blocker, and their posts disappear', async ({
  page,
  otherPage,
}) => {
  const { api, chatPath, messagesPath } = await findThreadAs('otherOwner', 'Marisol Ortega');
  await launchAs(otherPage, 'otherOwner', { path: chatPath });
  await expect(getTextbox(otherPage, 'Write a message')).toBeVisible();
  await launchAs(page, 'owner', { path: '/network' });

  await page.getByRole('button', { name: "Options for Walter Brandt's post" }).first().click();
  await pressButton(page, 'Block Walter Brandt');
  await pressButton(page, 'Block');

  await expect(getVisibleText(page, 'Walter Brandt is blocked')).toBeVisible();
  await expect(getVisibleText(page, 'Egret Pointe Senior Living')).toHaveCount(0);
  await expect(getVisibleText(page, 'Lucía Ferrer')).toBeVisible();
  await expect(getVisibleText(otherPage, 'This is no longer available.')).toBeVisible();
  await expect(getTextbox(otherPage, 'Write a message')).toHaveCount(0);
  await expect(api.post(messagesPath, { id: randomUUID(), text: 'Hello?' })).rejects.toMatchObject({ status: 404 });
});

test('a message about a new post reaches its author, whose reply arrives in the open chat', async ({
  page,
  otherPage,
}) => {
  await launchAs(page, 'expiredOwner', { path: '/network' });
  await pressButton(page, 'New post');
  await getTextbox(page, 'Your post').fill('We have a new garden.');
  await pressButton(page, 'Post');
  await expect(getVisibleText(page, 'Your post is up')).toBeVisible();

  await launchAs(otherPage, 'agent', { path: '/network' });
  await otherPage.getByRole('button', { name: 'Message Rosa Quintero' }).first().click();
  await sendChatMessage(otherPage, 'May I visit?');
  await expect(otherPage.getByRole('button', { name: 'You: May I visit?' })).toBeVisible();
  await page.goto('/');
  await pressButton(page, 'Messages, 1 unread');
  await pressButton(page, /Dana Whitlock/);
  await expect(getVisibleText(page, 'About a network post')).toBeVisible();
  await sendChatMessage(page, 'Any morning.');

  await expect(getVisibleText(otherPage, 'Any morning.')).toBeInViewport();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Messages', exact: true })).toBeVisible();
});

test('a retry after a lost response makes one message', async ({ page }) => {
  const { api, chatPath, messagesPath } = await findThreadAs('owner', 'Dana Whitlock');
  await launchAs(page, 'owner', { path: chatPath });
  await expect(getVisibleText(page, 'Would Thursday at 10 work')).toBeVisible();
  // A successful read would confirm the message before the retry.
  const readFault = { path: 'messages', method: 'GET', outcome: 500 };
  await setFaults(readFault, { path: messagesPath, method: 'POST', outcome: 'lose_response' });
  await sendChatMessage(page, 'Thursday works.');
  await expect(getVisibleText(page, 'Not sent')).toBeVisible();
  await setFaults(readFault);

  await pressButton(page, 'Try again');

  await expect(page.getByRole('button', { name: 'You: Thursday works.' })).toHaveCount(1);
  await setFaults();
  const { data } = await api.get<MessagePage>(messagesPath);
  expect(data.items.filter(({ text }) => text === 'Thursday works.')).toHaveLength(1);
});

test('a long chat opens at its end and pages back to its start', async ({ page }) => {
  const { api, chatPath, messagesPath } = await findThreadAs('agent', 'Marisol Ortega');
  for (let index = 1; index <= 40; index++) await api.post(messagesPath, { id: randomUUID(), text: `Note ${index}.` });
  await launchAs(page, 'owner', { path: chatPath });
  await expect(getVisibleText(page, 'Note 40.')).toBeInViewport();

  await getVisibleText(page, 'Note 40.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(getVisibleText(page, 'Good morning!')).toBeInViewport({ timeout: 300 });
  }).toPass();
  await sendChatMessage(page, 'Back at the end.');

  await expect(page.getByRole('button', { name: 'You: Back at the end.' })).toBeInViewport();
});

test('offline, sending is disabled and drafts survive a restart', async ({ page }) => {
  const { chatPath } = await findThreadAs('owner', 'Dana Whitlock');
  await launchAs(page, 'owner', { path: '/network' });
  await expect(getVisibleText(page, 'We now offer respite stays')).toBeVisible();
  await pressButton(page, 'New post');
  await getTextbox(page, 'Your post').fill('A post for later');
  await page.goto(chatPath);
  await getTextbox(page, 'Write a message').fill('A message for later');
  await goOffline(page);

  await page.reload();

  await expect(getVisibleText(page, 'Sending needs a connection.')).toBeVisible();
  await expect(getTextbox(page, 'Write a message')).toHaveValue('A message for later');
  await expect(page.getByRole('button', { name: 'Send', exact: true })).toBeDisabled();
  await page.goto('/network');
  await expect(getVisibleText(page, 'We now offer respite stays')).toBeVisible();
  await pressButton(page, 'New post');
  await expect(getTextbox(page, 'Your post')).toHaveValue('A post for later');
  await expect(page.getByRole('button', { name: 'Post', exact: true })).toBeDisabled();
});
