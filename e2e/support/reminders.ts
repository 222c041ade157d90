import { expect, type Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';

import type { LocalNotification } from '@/device/notifications';

import { getTextbox, pressButton } from './phone';

export function listScheduledNotifications(page: Page): Promise<LocalNotification[]> {
  return page.evaluate(() => JSON.parse(localStorage.getItem('dev.notifications') ?? '[]') as LocalNotification[]);
}

export function getConfirmationBox(page: Page) {
  return page.getByRole('checkbox', { name: 'I confirm this date' });
}

export async function pickValue(page: Page, label: 'Date' | 'Time', value: string): Promise<void> {
  await pressButton(page, new RegExp(`^${label}:`));
  await page.getByRole('dialog').locator('input').fill(value);
  await pressButton(page, 'Done');
  await expect(page.getByRole('dialog')).toBeHidden();
}

export function pickDateInDays(page: Page, dayOffset: number): Promise<void> {
  return pickValue(page, 'Date', lightFormat(addDays(new Date(), dayOffset), 'yyyy-MM-dd'));
}

/** Starts from the list of reminders, and ends there. */
export async function createReminder(page: Page, note: string, dayOffset = 7): Promise<void> {
  await pressButton(page, 'New reminder');
  await pickDateInDays(page, dayOffset);
  await getTextbox(page, 'Note (optional)').fill(note);
  await getConfirmationBox(page).click();
  await pressButton(page, 'Save reminder');
  await expect(page.getByRole('button', { name: `Delete: ${note}` })).toBeVisible();
}
