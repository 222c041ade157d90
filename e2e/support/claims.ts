import { expect, type Page } from '@playwright/test';

import type { FacilitySearchResult } from '@/api/generated/types.gen';

import { createApiClientAs, type AccountName } from './dev-server';
import { getTextbox, launchAs, pressButton } from './phone';

export const UNCLAIMED_FACILITY_NAME = 'Jacaranda ALF';

/** Starts the app as `account`, on `screenPath` of the first facility that matches `query`. */
export async function launchOnFacility(page: Page, account: AccountName, query: string, screenPath = '') {
  const client = await createApiClientAs(account);
  const { data } = await client.get<FacilitySearchResult>('/facilities', { params: { query } });
  await launchAs(page, account, { path: `/facilities/${data.items[0]?.id ?? ''}${screenPath}` });
}

export async function fillClaimForm(page: Page): Promise<void> {
  await getTextbox(page, 'License number').fill('90050');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Capture');
  await expect(page.getByRole('button', { name: 'Retake' })).toBeVisible();
}

export async function openCase(page: Page, tabName: string, caseName: string): Promise<void> {
  await page.getByRole('tab', { name: tabName }).click();
  await page.getByRole('button', { name: caseName }).click();
}
