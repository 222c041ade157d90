import { test as baseTest, expect, type Page } from '@playwright/test';

import { resetServer } from './dev-server';

/** Returns a list that collects the errors of `page`. Failed requests are left out: tests cause them on purpose. */
function collectPageErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
      errors.push(message.text());
  });
  return errors;
}

/** Each test starts from the seed, and fails when the app logs an error. `otherPage` is a second phone. */
export const test = baseTest.extend<{ otherPage: Page }>({
  page: async ({ page }, provideFixture) => {
    await resetServer();
    const errors = collectPageErrors(page);
    await provideFixture(page);
    expect(errors).toEqual([]);
  },
  otherPage: async ({ browser }, provideFixture) => {
    const page = await browser.newPage();
    const errors = collectPageErrors(page);
    await provideFixture(page);
    await page.close();
    expect(errors).toEqual([]);
  },
});
