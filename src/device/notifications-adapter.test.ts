import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notificationsAdapter } from './notifications-adapter';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date', DAILY: 'daily' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const expoMock = jest.mocked(ExpoNotifications);
const reminder = { id: 'reminder-1', title: 'Renewal', body: 'File today', url: 'sabal://reminders' };

function buildResponse(data: Record<string, unknown>) {
  return { notification: { request: { content: { data } } } } as ExpoNotifications.NotificationResponse;
}

function buildPermission(fields: { status: string; granted: boolean; canAskAgain: boolean }) {
  const permission: object = { ...fields, expires: 'never' };
  return permission as ExpoNotifications.NotificationPermissionsStatus;
}

it('creates the named channel on Android only', async () => {
  await notificationsAdapter.configure({ channelName: 'Recordatorios' });

  const expectedCalls = Platform.OS === 'android' ? [['reminders', { name: 'Recordatorios', importance: 6 }]] : [];
  expect(expoMock.setNotificationChannelAsync.mock.calls).toEqual(expectedCalls);
});

it('presents notifications in the foreground', async () => {
  await notificationsAdapter.configure({ channelName: 'Reminders' });

  const handler = expoMock.setNotificationHandler.mock.lastCall?.[0];
  await expect(handler?.handleNotification(buildResponse({}).notification)).resolves.toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

it.each([
  { status: 'granted', granted: true, canAskAgain: true, expected: 'granted' },
  { status: 'undetermined', granted: false, canAskAgain: true, expected: 'undetermined' },
  { status: 'denied', granted: false, canAskAgain: true, expected: 'undetermined' },
  { status: 'denied', granted: false, canAskAgain: false, expected: 'denied' },
  { status: 'denied', granted: true, canAskAgain: true, expected: 'denied' },
])('maps status $status, granted $granted, canAskAgain $canAskAgain to $expected', async ({ expected, ...fields }) => {
  expoMock.getPermissionsAsync.mockResolvedValue(buildPermission(fields));

  await expect(notificationsAdapter.getPermission()).resolves.toBe(expected);
});

it('reports a refused request as denied', async () => {
  expoMock.requestPermissionsAsync.mockResolvedValue(
    buildPermission({ status: 'denied', granted: false, canAskAgain: true }),
  );

  await expect(notificationsAdapter.requestPermission()).resolves.toBe('denied');
});

it('schedules a date trigger under the given id', async () => {
  const date = new Date('2027-03-01T14:00:00Z');

  await notificationsAdapter.schedule({ ...reminder, trigger: { type: 'date', date } });

  expect(expoMock.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder-1',
    content: { title: 'Renewal', body: 'File today', sound: true, data: { url: 'sabal://reminders' } },
    trigger: { type: 'date', date, channelId: 'reminders' },
  });
});

it('schedules a daily trigger by hour and minute, so that it follows daylight saving time', async () => {
  await notificationsAdapter.schedule({ ...reminder, trigger: { type: 'daily', hour: 9, minute: 0 } });

  const request = expoMock.scheduleNotificationAsync.mock.lastCall?.[0];
  expect(request?.trigger).toEqual({ type: 'daily', hour: 9, minute: 0, channelId: 'reminders' });
});

it('lists the identifiers of pending notifications', async () => {
  const request = { identifier: 'reminder-1' } as ExpoNotifications.NotificationRequest;
  expoMock.getAllScheduledNotificationsAsync.mockResolvedValue([request]);

  await expect(notificationsAdapter.listScheduledIds()).resolves.toEqual(['reminder-1']);
});

it('cancels by id', async () => {
  await notificationsAdapter.cancel('reminder-1');

  expect(expoMock.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder-1');
});

it('consumes the notification that launched the app', () => {
  const listener = jest.fn();
  expoMock.getLastNotificationResponse.mockReturnValueOnce(buildResponse({ url: 'sabal://study' }));

  notificationsAdapter.subscribeToOpen(listener);

  expect(listener.mock.calls).toEqual([['sabal://study']]);
  expect(expoMock.clearLastNotificationResponse).toHaveBeenCalled();
});

it.each([
  { data: { url: 'sabal://study' }, expectedCalls: [['sabal://study']] },
  { data: {}, expectedCalls: [] },
])('forwards a tap only when its data has a url: $data', ({ data, expectedCalls }) => {
  const listener = jest.fn();
  notificationsAdapter.subscribeToOpen(listener);

  expoMock.addNotificationResponseReceivedListener.mock.lastCall?.[0](buildResponse(data));

  expect(listener.mock.calls).toEqual(expectedCalls);
});
