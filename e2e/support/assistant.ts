import type { Page } from '@playwright/test';

import { pressButton } from './phone';

export const BINDER_QUESTION = 'How often do we review the front desk binder?';

export async function sendQuestion(page: Page, question: string): Promise<void> {
  await page.getByRole('textbox', { name: /^Ask a/ }).fill(question);
  await pressButton(page, 'Send');
}
