import type { Page } from '@playwright/test';

export function getCheckbox(page: Page, title: string) {
  return page.getByRole('checkbox', { name: title, exact: true });
}

/** The part of a checklist row that opens the item. */
export function getChecklistRow(page: Page, title: string) {
  return page.getByRole('button', { name: title });
}

/** Resolves once the library and a facility's progress are in the phone's storage. */
export async function waitForStoredLibrary(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const keys = Object.keys(localStorage).filter((key) => !key.includes('#chunk/'));
    const queryNames = ['listOwnMemberships', 'downloadLibrary', 'getLibraryVersion', 'listChecklistProgress'];
    return queryNames.every((name) => keys.some((key) => key.includes(name)));
  });
}
