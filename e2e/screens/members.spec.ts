import { expect } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { setFaults } from '../support/dev-server';
import { getTextbox, getVisibleText, goOffline, launchAs, pressButton } from '../support/phone';
import { test } from '../support/test';

test("an owner's members and invites", async ({ page }) => {
  await launchAs(page, 'owner', { path: '/members' });
  await expect(getVisibleText(page, 'Pending invites')).toBeVisible();
  await captureScreen(page, 'members');

  await pressButton(page, 'Options for tasha@sabal.example');
  await expect(getVisibleText(page, 'Cancel invite')).toBeInViewport();
  await captureScreen(page, 'members-invite-menu');
  await pressButton(page, 'Resend invite');
  await expect(getVisibleText(page, 'Invite sent to tasha@sabal.example')).toBeVisible();
  await pressButton(page, 'Options for tasha@sabal.example');
  await pressButton(page, 'Cancel invite');
  await expect(getVisibleText(page, 'Keep invite')).toBeInViewport();
  await captureScreen(page, 'members-cancel-invite');
  await page.getByRole('dialog', { name: 'Cancel this invite?' }).getByText('Cancel invite').click();
  await expect(getVisibleText(page, 'Pending invites')).toBeHidden();

  await pressButton(page, 'Invite someone');
  await getTextbox(page, 'E-mail').fill('marisol@sabal.example');
  await pressButton(page, 'Send invite');
  await expect(getVisibleText(page, 'already a member')).toBeVisible();
  await captureScreen(page, 'members-invite-invalid');

  await goOffline(page);
  await page.goto('/members');
  await expect(getVisibleText(page, 'Andre Baptiste')).toBeVisible();
  await captureScreen(page, 'members-offline');
});

test('members that fail to load, and a facility without a team', async ({ page }) => {
  await launchAs(page, 'otherOwner');
  await expect(page.getByRole('button', { name: 'Members', exact: true })).toBeVisible();
  await setFaults({ path: '/members', delayMs: 4000, outcome: 500 });
  await pressButton(page, 'Members');
  await captureScreen(page, 'members-loading');
  await expect(getVisibleText(page, 'Something went wrong')).toBeVisible();
  await captureScreen(page, 'members-error');

  await setFaults();
  await pressButton(page, 'Try again');
  await expect(getVisibleText(page, 'Bring in your team')).toBeVisible();
  await captureScreen(page, 'members-empty');
});

test('a manager leaves', async ({ page }) => {
  await launchAs(page, 'manager', { path: '/members' });
  await pressButton(page, 'Leave facility');
  await expect(page.getByRole('button', { name: 'Cancel', exact: true })).toBeInViewport();
  await captureScreen(page, 'members-leave');

  await page.getByRole('dialog').getByText('Leave facility').click();

  await expect(getVisibleText(page, 'Claim your facility')).toBeVisible();
});
