import { expect, type Page } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { setFaults } from '../support/dev-server';
import { sendChatMessage } from '../support/messages';
import { getTextbox, getVisibleText, goOffline, launchAs, listDeviceCalls, pressButton } from '../support/phone';
import { test } from '../support/test';

async function captureWith(page: Page, text: string, name: string): Promise<void> {
  await expect(getVisibleText(page, text).last()).toBeInViewport();
  await captureScreen(page, name);
}

test('threads and a chat', async ({ page }) => {
  await launchAs(page, 'owner', { path: '/messages' });
  await captureWith(page, 'Dana Whitlock', 'messages-list');
  await pressButton(page, /Dana Whitlock/);
  await captureWith(page, 'Would Thursday at 10 work', 'messages-chat');

  await pressButton(page, 'Dana Whitlock: They would love to visit.');
  await captureWith(page, 'Report this message', 'messages-message-menu');
  await pressButton(page, 'Copy text');
  await expect.poll(() => listDeviceCalls(page)).toMatchObject([{ value: 'They would love to visit.' }]);
  await pressButton(page, 'Dana Whitlock: They would love to visit.');
  await pressButton(page, 'Report this message');
  await page.getByRole('radio', { name: 'Spam or a scam' }).click();
  await pressButton(page, 'Send report');
  await captureWith(page, 'This message is hidden.', 'messages-hidden');

  await sendChatMessage(page, 'Her DOB 01/02/1940 is on the form.');
  await captureWith(page, 'Send anyway', 'messages-sensitive');
  await pressButton(page, 'Edit');
  await setFaults({ path: '/messages', method: 'POST', outcome: 500 });
  await sendChatMessage(page, 'Thursday works. See you then!');
  await captureWith(page, 'Try again', 'messages-failed');
  await setFaults({ path: '/messages', method: 'POST', delayMs: 14_000 });
  await pressButton(page, 'Try again');
  await captureWith(page, 'Sending…', 'messages-sending');

  await pressButton(page, 'More options');
  await captureWith(page, 'Block Dana Whitlock', 'messages-chat-menu');
  await pressButton(page, 'Close');
  await goOffline(page);
  await getTextbox(page, 'Write a message').fill('Parking is behind the house, next to the mango tree. Ring twice.');
  await captureWith(page, 'Sending needs a connection.', 'messages-offline');
});

test('no threads, and a new chat', async ({ page }) => {
  await setFaults({ path: '/threads', delayMs: 14_000 });
  await launchAs(page, 'learner', { path: '/messages' });
  await expect(page.getByRole('progressbar').filter({ visible: true })).toBeVisible();
  await captureScreen(page, 'messages-loading');
  await setFaults({ path: '/threads', outcome: 500 });
  await page.reload();
  await captureWith(page, 'Something went wrong', 'messages-error');
  await setFaults();
  await pressButton(page, 'Try again');
  await captureWith(page, 'No messages yet', 'messages-empty');

  await page.goto('/network');
  await page.getByRole('button', { name: 'Message Walter Brandt' }).first().click();
  await captureWith(page, 'About a network post', 'messages-new-chat');
  await pressButton(page, 'Back');
  await pressButton(page, 'New post');
  await captureWith(page, 'Only owners can post', 'network-owners-only');
});

test('the network feed and a new post', async ({ page }) => {
  await setFaults({ path: '/network-posts', delayMs: 14_000 });
  await launchAs(page, 'owner', { path: '/network' });
  await expect(page.getByRole('progressbar').filter({ visible: true })).toBeVisible();
  await captureScreen(page, 'network-loading');
  await setFaults({ path: '/network-posts', outcome: 500 });
  await page.reload();
  await captureWith(page, 'Something went wrong', 'network-error');
  await setFaults();
  await pressButton(page, 'Try again');
  await captureWith(page, 'We now offer respite stays', 'network-feed');
  await pressButton(page, 'Read more');
  await expect(getVisibleText(page, 'before storm season')).toBeVisible();
  await pressButton(page, "Options for Lucía Ferrer's post");
  await captureWith(page, 'Block Lucía Ferrer', 'network-menu');
  await pressButton(page, 'Close');

  await pressButton(page, 'County');
  await page.getByRole('radio', { name: 'Baker', exact: true }).click();
  await captureWith(page, 'No posts from Baker yet', 'network-empty-county');
  await pressButton(page, 'Show all counties');

  await pressButton(page, 'New post');
  await pressButton(page, 'Post');
  await captureWith(page, 'Write something to post.', 'network-compose-invalid');
  await getTextbox(page, 'Your post').fill('We now host a music hour every Friday. Neighboring homes are welcome.');
  await captureWith(page, '69 of 2,000', 'network-compose');
  await pressButton(page, 'Post');
  await expect(getVisibleText(page, 'Your post is up')).toBeVisible();
  await expect(getVisibleText(page, 'We now host a music hour')).toBeInViewport();
  await page.getByRole('button', { name: "Options for Marisol Ortega's post" }).first().click();
  await pressButton(page, 'Delete post');
  await captureWith(page, "This can't be undone.", 'network-delete');
  await pressButton(page, 'Delete');
  await expect(getVisibleText(page, 'We now host a music hour')).toHaveCount(0);
  await goOffline(page);
  await captureWith(page, 'Posting needs a connection.', 'network-offline');
});
