import { expect, type Page } from '@playwright/test';

import { applyLargeSpanishDisplay, waitForPaint } from '../support/display';
import { getVisibleText, launchAs, openTab, pressButton } from '../support/phone';
import { listClippedText, listSeriousViolations, listSmallTargets } from '../support/screen-checks';
import { test } from '../support/test';

const TABS = {
  en: ['Home', 'Directory', 'Rooms', 'Network', 'Study'],
  es: ['Inicio', 'Directorio', 'Cuartos', 'Red', 'Estudio'],
};

/** Opens each tab, waits for its content and returns what `listFindings` finds there. */
async function collectFindings(page: Page, tabs: string[], listFindings: (page: Page) => Promise<string[]>) {
  const findings = [];
  for (const tab of tabs) {
    await openTab(page, tab);
    await expect(page.getByRole('progressbar', { name: /^(Loading|Cargando)$/ })).toHaveCount(0);
    await waitForPaint(page);
    findings.push(...(await listFindings(page)));
  }
  return findings;
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the tabs have no serious accessibility violation in the ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await launchAs(page, 'owner');

    expect(await collectFindings(page, TABS.en, listSeriousViolations)).toEqual([]);
  });
}

test('the tabs have no target under 44 points', async ({ page }) => {
  await launchAs(page, 'owner');

  expect(await collectFindings(page, TABS.en, listSmallTargets)).toEqual([]);
});

test('the tabs clip no text in Spanish at 200% on a small phone', async ({ page }) => {
  await launchAs(page, 'owner');
  await expect(getVisibleText(page, 'Hello, Marisol')).toBeVisible();
  await applyLargeSpanishDisplay(page);

  expect(await collectFindings(page, TABS.es, listClippedText)).toEqual([]);
});

test("a form's main action stays on screen in Spanish at 200% on a small phone", async ({ page }) => {
  await launchAs(page, 'owner', { path: '/settings' });
  await pressButton(page, /^Mode and focus/);

  await applyLargeSpanishDisplay(page);

  await expect(page.getByRole('button', { name: 'Guardar' })).toBeInViewport({ ratio: 1 });
});
