import { expect } from '@playwright/test';

import type { OwnMembershipList, Profile } from '@/api/generated/types.gen';

import { createApiClientAs, setFaults } from '../support/dev-server';
import { getVisibleText, launchAs, pressButton, setStorageItems } from '../support/phone';
import {
  createReminder,
  getConfirmationBox,
  listScheduledNotifications,
  pickDateInDays,
  pickValue,
} from '../support/reminders';
import { test } from '../support/test';

test('acceptance 9: a reminder is refused until its date is confirmed', async ({ page }) => {
  await launchAs(page, 'owner', { path: '/reminders' });
  await pressButton(page, 'New reminder');
  await pickDateInDays(page, 7);

  await pressButton(page, 'Save reminder');

  await expect(getVisibleText(page, 'Confirm the date to save this reminder.')).toBeVisible();
  expect(await listScheduledNotifications(page)).toEqual([]);

  await getConfirmationBox(page).click();
  await pressButton(page, 'Save reminder');

  await expect.poll(() => listScheduledNotifications(page)).toHaveLength(1);
});

test('an edit needs a new confirmation and a time in the future', async ({ page }) => {
  await launchAs(page, 'owner', { path: '/reminders' });
  await createReminder(page, 'Fire drill');
  await pressButton(page, /^Fire drill/);
  await expect(getConfirmationBox(page)).toBeChecked();

  await pickValue(page, 'Date', await page.evaluate(() => new Date().toLocaleDateString('en-CA')));
  await expect(getConfirmationBox(page)).not.toBeChecked();
  await pickValue(page, 'Time', '00:00');
  await getConfirmationBox(page).click();
  await pressButton(page, 'Save reminder');

  await expect(getVisibleText(page, 'That date and time have passed.')).toBeVisible();
});

test('the notification that launches the app opens its screen', async ({ page }) => {
  await launchAs(page, 'learner', { path: '/study' });
  await pressButton(page, 'Study reminder');
  await page.getByRole('switch', { name: 'Remind me to study' }).click();
  await expect.poll(() => listScheduledNotifications(page)).toHaveLength(1);
  const [notification] = await listScheduledNotifications(page);
  await page.addInitScript((url) => localStorage.setItem('dev.launchNotificationUrl', url), notification?.url ?? '');

  await page.goto('/');

  await expect(page.getByRole('heading', { name: 'Accuracy by topic' })).toBeVisible();
});

test('a tapped reminder selects its facility and opens its item', async ({ page }) => {
  const api = await createApiClientAs('owner');
  const { data: profile } = await api.get<Profile>('/profile');
  const { data: memberships } = await api.get<OwnMembershipList>('/memberships');
  const membership = memberships.items.find(({ facility }) => facility.name === 'Mirasol Gardens');
  const target = { workspaceId: membership?.workspaceId, path: `facilities/${membership?.facility.id ?? ''}` };
  const state = { reminders: [{ id: 'renewal', date: '2099-01-01', time: '09:00', note: '', ...target }] };
  await setStorageItems(page, {
    [`accounts/${profile.id}/account/reminders`]: `inline:${JSON.stringify({ state, version: 0 })}`,
  });
  await launchAs(page, 'owner');
  await expect.poll(() => listScheduledNotifications(page)).toHaveLength(1);
  const [notification] = await listScheduledNotifications(page);

  await page.evaluate(
    (url) => window.dispatchEvent(new CustomEvent('dev.notificationOpen', { detail: url })),
    notification?.url,
  );

  await expect(page).toHaveURL(`/${target.path}`);
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /Switch facility/ })).toContainText('Mirasol Gardens');
});

test('notifications stop when the session ends and return with the account', async ({ page }) => {
  await launchAs(page, 'owner', { path: '/reminders' });
  await createReminder(page, 'Fire drill');
  await expect.poll(() => listScheduledNotifications(page)).toHaveLength(1);

  await setFaults({ path: '/profile', outcome: 401 });
  await page.reload();

  await expect.poll(() => listScheduledNotifications(page)).toEqual([]);

  await setFaults();
  await launchAs(page, 'owner');

  await expect.poll(() => listScheduledNotifications(page)).toMatchObject([{ body: 'Fire drill' }]);
});
