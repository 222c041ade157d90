import type { Page } from '@playwright/test';

import type { Preferences } from '@/stores/preferences';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 640 };

/** Resolves once fonts and images have loaded, and layouts that measure themselves have had frames to settle. */
export async function waitForPaint(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    // A lazy image on a hidden screen never loads.
    const visibleImages = Array.from(document.images).filter((image) => image.checkVisibility());
    await Promise.allSettled(visibleImages.map((image) => image.decode()));
    for (let frameIndex = 0; frameIndex < 6; frameIndex++) await new Promise(requestAnimationFrame);
  });
}

/** Changes the running app's preferences through the dev entry. The server's own pages have no such function. */
async function applyDisplay(page: Page, viewport: typeof PHONE_VIEWPORT, preferences: Partial<Preferences>) {
  await page.setViewportSize(viewport);
  await page.evaluate((changes) => {
    (globalThis as { updatePreferences?: (changes: object) => void }).updatePreferences?.(changes);
  }, preferences);
  await waitForPaint(page);
}

/** The hardest case for a layout: Spanish at 200% on a screen 320 points wide. */
export function applyLargeSpanishDisplay(page: Page): Promise<void> {
  return applyDisplay(page, SMALL_PHONE_VIEWPORT, { language: 'es', textScale: 2 });
}

export function applyDefaultDisplay(page: Page): Promise<void> {
  return applyDisplay(page, PHONE_VIEWPORT, { language: 'system', textScale: 1 });
}
