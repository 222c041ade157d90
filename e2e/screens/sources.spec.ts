import { expect } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { getVisibleText, launchAs, pressButton } from '../support/phone';
import { test } from '../support/test';

test('the source reader', async ({ page }) => {
  await launchAs(page, 'owner', { path: '/source?citation=SAMPLE-1(1)' });
  await expect(getVisibleText(page, 'Show the whole section')).toBeVisible();
  await captureScreen(page, 'source-excerpt');

  await pressButton(page, 'Show the whole section');
  await expect(getVisibleText(page, 'Show the whole section')).toBeHidden();
  await captureScreen(page, 'source-section');
});
