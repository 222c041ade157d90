import { focusManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';
import { buildProfile } from '@test/factories/account';
import { buildReminder } from '@test/factories/study';
import { createFakeDevice, type FakeDevice } from '@test/fakes/fake-device';
import { renderWithAccount } from '@test/render-with-account';

import type { Reminder } from '@/lib/reminders';
import { writeChunkedValue } from '@/stores/chunked-storage';
import { updatePreferences } from '@/stores/preferences';

import { useNotificationSync } from './use-notification-sync';

function NotificationSync() {
  useNotificationSync();
  return null;
}

async function launchWithReminders(reminders: Reminder[], device = createFakeDevice()) {
  const state = { reminders, studyReminder: { isEnabled: true, time: '09:00' } };
  await writeChunkedValue(`accounts/${buildProfile().id}/account/reminders`, JSON.stringify({ state, version: 0 }));
  return renderWithAccount(<NotificationSync />, { device });
}

function waitForScheduledCount(device: FakeDevice, expectedCount: number) {
  return waitFor(() => expect(device.state.scheduledNotifications).toHaveLength(expectedCount));
}

function returnToForeground() {
  act(() => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
}

afterEach(() => {
  jest.useRealTimers();
  act(() => updatePreferences({ language: 'en' }));
});

describe('useNotificationSync', () => {
  it('refills the list on foreground after a reminder has fired', async () => {
    const reminders = Array.from({ length: 70 }, (_, index) => buildReminder(`day-${index + 1}`, index + 1));
    const { device } = await launchWithReminders(reminders);
    await waitForScheduledCount(device, 64);
    jest.useFakeTimers({ now: new Date(`${buildReminder('day-1').date}T10:00`) });
    await device.notifications.cancel('day-1');

    returnToForeground();

    await waitFor(() => expect(device.state.scheduledNotifications.at(-1)?.id).toBe('day-64'));
    expect(device.state.scheduledNotifications).toHaveLength(64);
  });

  it('schedules on foreground once permission is granted in the system settings', async () => {
    const device = createFakeDevice();
    device.state.notificationPermission = 'denied';
    await launchWithReminders([buildReminder('a')], device);
    device.state.notificationPermission = 'granted';

    returnToForeground();

    await waitForScheduledCount(device, 2);
  });

  it('translates pending notifications when the language changes', async () => {
    const { device } = await launchWithReminders([]);
    await waitForScheduledCount(device, 1);

    act(() => updatePreferences({ language: 'es' }));

    await waitFor(() => expect(device.state.scheduledNotifications).toMatchObject([{ title: 'Hora de estudiar' }]));
  });

  it("cancels another account's notifications at launch", async () => {
    const { device, unmountAsync } = await launchWithReminders([buildReminder('a')]);
    await waitForScheduledCount(device, 2);
    await unmountAsync();

    await renderWithAccount(<NotificationSync />, { device, profile: buildProfile({ id: 'user-2' }) });

    await waitForScheduledCount(device, 0);
  });
});
