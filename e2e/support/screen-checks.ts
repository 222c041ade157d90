import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const TARGET_SELECTOR = ['button', 'link', 'tab', 'checkbox', 'radio'].map((role) => `[role="${role}"]`).join();

export function listSmallTargets(page: Page): Promise<string[]> {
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

export async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa'])
    // A phone scrolls without keyboard focus, so this rule applies to the browser preview alone.
    .disableRules(['scrollable-region-focusable'])
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** Returns the text that runs past the side of the screen or of its own box, outside a row that scrolls sideways. */
export function listClippedText(page: Page): Promise<string[]> {
  return page
    .locator('div[dir="auto"], h1')
    .filter({ visible: true })
    .evaluateAll((elements) => {
      function isInSidewaysScroller({ parentElement }: Element): boolean {
        if (!parentElement) return false;
        const { overflowX, overflowY } = getComputedStyle(parentElement);
        return (overflowX === 'auto' && overflowY === 'hidden') || isInSidewaysScroller(parentElement);
      }
      return elements
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          const isOutside = left < -1 || right > window.innerWidth + 1;
          const isCutWithoutEllipsis =
            element.scrollWidth > element.clientWidth + 2 && getComputedStyle(element).textOverflow !== 'ellipsis';
          return (
            (isOutside || isCutWithoutEllipsis) &&
            !isInSidewaysScroller(element) &&
            !element.closest('[aria-hidden="true"]')
          );
        })
        .map((element) => element.textContent.slice(0, 80));
    });
}
