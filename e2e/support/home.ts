import type { Page } from '@playwright/test';

import { waitForStoredLibrary } from './library';

/** Resolves once everything that an owner's Home shows is in the phone's storage. */
export async function waitForStoredHome(page: Page): Promise<void> {
  await waitForStoredLibrary(page);
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('listAttentionItems') && !key.includes('#chunk/')),
  );
}
