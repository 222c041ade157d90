import { expect, type Page } from '@playwright/test';

import { applyDefaultDisplay, applyLargeSpanishDisplay, waitForPaint } from './display';
import { listClippedText, listSeriousViolations, listSmallTargets } from './screen-checks';

async function saveScreenshot(page: Page, variant: string, name: string): Promise<void> {
  await page.screenshot({ path: `screenshots/${variant}/${name}.png`, animations: 'disabled' });
}

/** Saves the screen as `screenshots/<variant>/<name>.png` (dark, light, large-spanish) and checks its accessibility. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForPaint(page);
    await saveScreenshot(page, colorScheme, name);
  }
  expect.soft(await listSeriousViolations(page), `accessibility violations on ${name}`).toEqual([]);
  expect.soft(await listSmallTargets(page), `targets under 44 points on ${name}`).toEqual([]);

  await applyLargeSpanishDisplay(page);
  await saveScreenshot(page, 'large-spanish', name);
  expect.soft(await listClippedText(page), `clipped text on ${name}`).toEqual([]);
  await applyDefaultDisplay(page);
}
