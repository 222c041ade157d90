import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const TARGET_SELECTOR = ['button', 'link', 'tab', 'checkbox', 'radio'].map((role) => `[role="${role}"]`).join();

/** Resolves once fonts and images have loaded and two frames have painted. */
async function waitForPaint(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    // A lazy image on a hidden screen never loads.
    const visibleImages = Array.from(document.images).filter((image) => image.checkVisibility());
    await Promise.allSettled(visibleImages.map((image) => image.decode()));
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  });
}

function listSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(TARGET_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter((element) => {
            const { width, height } = element.getBoundingClientRect();
            return Math.round(Math.min(width, height)) < minSize;
          })
          .map((element) => element.getAttribute('aria-label') ?? element.textContent),
      MIN_TARGET_SIZE,
    );
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  // A phone scrolls without keyboard focus, so that rule applies to the browser preview alone.
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa'])
    .disableRules(['scrollable-region-focusable'])
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** Saves the screen as `screenshots/<theme>/<name>.png` in both themes, and checks its accessibility. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForPaint(page);
    await page.screenshot({ path: `screenshots/${colorScheme}/${name}.png`, animations: 'disabled' });
  }
  expect.soft(await listSeriousViolations(page), `accessibility violations on ${name}`).toEqual([]);
  expect.soft(await listSmallTargets(page), `targets under 44 points on ${name}`).toEqual([]);
}
