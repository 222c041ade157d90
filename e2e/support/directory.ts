import { expect, type Page } from '@playwright/test';

import { getTextbox } from './phone';

export function searchDirectory(page: Page, query: string): Promise<void> {
  return getTextbox(page, 'Name, city, county or license').fill(query);
}

/** From the Directory tab, opens the facility named `name`. */
export async function openFacility(page: Page, name: string): Promise<void> {
  await searchDirectory(page, name);
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

export async function waitForStoredDirectory(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    ['directory/sync', 'listSavedContacts', 'listCounties'].every((name) =>
      Object.keys(localStorage).some((key) => key.includes(name)),
    ),
  );
}
