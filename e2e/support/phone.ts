import { expect, type Page, type Route } from '@playwright/test';

import type { OwnMembershipList } from '@/api/generated/types.gen';

import { signInThroughInbox, waitForCode } from '../../dev/sign-in-through-inbox';
import { ACCOUNTS, type AccountName } from './dev-server';
import { SERVER_URL } from './server-url';

interface LaunchOptions {
  /** A deep link path, such as `/rooms`. */
  path?: string;
  /** By default the account's first facility is selected. */
  shouldSelectWorkspace?: boolean;
}

/** Writes the browser's storage while the app is not running. */
export async function setStorageItems(page: Page, items: Record<string, string>): Promise<void> {
  await page.goto('/metadata.json');
  await page.evaluate((entries) => {
    for (const [key, value] of entries) localStorage.setItem(key, value);
  }, Object.entries(items));
}

/** Starts the app signed in as `account`. */
export async function launchAs(
  page: Page,
  account: AccountName,
  { path = '/', shouldSelectWorkspace = true }: LaunchOptions = {},
): Promise<void> {
  const { token, profile } = await signInThroughInbox(SERVER_URL, ACCOUNTS[account]);
  const response = await page.request.get('/memberships', { headers: { Authorization: `Bearer ${token}` } });
  const { items = [] } = (await response.json()) as Partial<OwnMembershipList>;
  const selection = { state: { workspaceId: (shouldSelectWorkspace && items[0]?.workspaceId) ?? null }, version: 0 };
  await setStorageItems(page, {
    'dev.token': token,
    'session-profile': JSON.stringify(profile),
    [`accounts/${profile.id}/session/workspace-selection`]: `inline:${JSON.stringify(selection)}`,
  });
  await page.goto(path);
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Presses a button of the open confirmation sheet, whose label often repeats that of the button that opened it. */
export function pressSheetButton(page: Page, name: string): Promise<void> {
  const sheet = page.getByRole('dialog').filter({ has: page.getByRole('button', { name: 'Cancel', exact: true }) });
  return sheet.getByRole('button', { name, exact: true }).click();
}

export function getToast(page: Page) {
  return page.getByRole('status');
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Locates `text` on the screen in front. Screens behind it stay in the page, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Scrolls the open sheet's virtualized list to the option `name`, and selects it. */
export async function selectOption(page: Page, name: string | RegExp): Promise<void> {
  const option = page.getByRole('radio', { name });
  await page.getByRole('dialog').hover();
  await expect(async () => {
    if (!(await option.isVisible())) await page.mouse.wheel(0, 600);
    expect(await option.isVisible()).toBe(true);
  }).toPass({ intervals: [100] });
  await option.click();
}

/** From the sign-in screen, enters `email` and the code that is mailed to it. */
export async function enterEmailAndCode(page: Page, email: string): Promise<void> {
  await getTextbox(page, 'E-mail').fill(email);
  const code = await waitForCode(SERVER_URL, email, () => pressButton(page, 'Send code'));
  await getTextbox(page, 'Six-digit code').fill(code);
}

/** Creates an account through the screens, up to onboarding. */
export async function createAccount(page: Page, email: string, displayName: string): Promise<void> {
  await page.goto('/');
  await pressButton(page, 'Create account');
  await enterEmailAndCode(page, email);
  await getTextbox(page, 'Your name').fill(displayName);
  await page.getByRole('checkbox', { name: 'I accept the terms' }).click();
  await pressButton(page, 'Create account');
}

export async function finishOnboarding(page: Page): Promise<void> {
  await pressButton(page, 'Continue');
  await pressButton(page, 'Get started');
  await expect(page.getByRole('heading', { name: /^Hello/ })).toBeVisible();
}

function abortApiRequest(route: Route): Promise<void> {
  return route.request().resourceType() === 'xhr' ? route.abort() : route.continue();
}

/** Cuts the phone off from the API. The app's own files still load, so `page.goto` is a cold start with no network. */
export async function goOffline(page: Page): Promise<void> {
  await page.route('**', abortApiRequest);
  await page.evaluate(() => window.dispatchEvent(new Event('offline')));
}

export async function goOnline(page: Page): Promise<void> {
  await page.unroute('**', abortApiRequest);
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
}

/** Returns what the app has asked the browser's device stubs to open, share or copy. */
export function listDeviceCalls(page: Page): Promise<{ method: string; value: string }[]> {
  return page.evaluate(
    () => JSON.parse(localStorage.getItem('dev.deviceCalls') ?? '[]') as { method: string; value: string }[],
  );
}
