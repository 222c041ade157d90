import { buildReminder } from '@test/factories/study';
import { createFakeDevice, type FakeDevice } from '@test/fakes/fake-device';

import type { Reminder } from '@/lib/reminders';

import { reconcileNotifications } from './reconcile-notifications';
import { REMINDERS, type RemindersState } from './reminders';

function buildState(reminders: Reminder[], isStudyEnabled = false): RemindersState {
  return { reminders, studyReminder: { isEnabled: isStudyEnabled, time: '09:00' } };
}

function listScheduledIds(device: FakeDevice): string[] {
  return device.state.scheduledNotifications.map(({ id }) => id);
}

afterEach(() => {
  jest.useRealTimers();
});

describe('reconcileNotifications', () => {
  it.each(['2027-03-13T12:00:00', '2027-03-14T12:00:00', '2027-11-07T12:00:00'])(
    'keeps a 09:00 hour-and-minute study trigger around the daylight-saving change on %s',
    async (now) => {
      jest.useFakeTimers({ now: new Date(now) });
      const device = createFakeDevice();

      await reconcileNotifications(device, buildState([], true));

      expect(device.state.scheduledNotifications).toMatchObject([{ trigger: { type: 'daily', hour: 9, minute: 0 } }]);
    },
  );

  it('schedules a reminder at its local date and time', async () => {
    jest.useFakeTimers({ now: new Date(2027, 0, 1) });
    const device = createFakeDevice();

    await reconcileNotifications(device, buildState([{ id: 'a', date: '2027-07-04', time: '16:30', note: 'Drill' }]));

    expect(device.state.scheduledNotifications).toMatchObject([
      { body: 'Drill', trigger: { type: 'date', date: new Date(2027, 6, 4, 16, 30) } },
    ]);
  });

  it('schedules the study reminder and the nearest 63 of 70 reminders', async () => {
    const reminders = Array.from({ length: 70 }, (_, index) => buildReminder(`day-${index + 1}`, index + 1));
    const device = createFakeDevice();

    await reconcileNotifications(device, buildState([...reminders].reverse(), true));

    expect(listScheduledIds(device)).toEqual(['study-reminder', ...reminders.slice(0, 63).map(({ id }) => id)]);
  });

  it('leaves only the reminder that was added while permission was denied', async () => {
    const device = createFakeDevice();
    await reconcileNotifications(device, buildState([buildReminder('a')]));
    device.state.notificationPermission = 'denied';
    await reconcileNotifications(device, buildState([buildReminder('b')]));
    device.state.notificationPermission = 'granted';

    await reconcileNotifications(device, buildState([buildReminder('b')]));

    expect(listScheduledIds(device)).toEqual(['b']);
  });

  it('does not schedule a past reminder', async () => {
    const device = createFakeDevice();

    await reconcileNotifications(device, buildState([buildReminder('a', -1)]));

    expect(listScheduledIds(device)).toEqual([]);
  });

  it('keeps a due reminder that the system has not delivered yet', async () => {
    const [device, state] = [createFakeDevice(), buildState([buildReminder('a')])];
    await reconcileNotifications(device, state);
    jest.useFakeTimers({ now: new Date(`${buildReminder('a').date}T09:02`) });

    await reconcileNotifications(device, state);

    expect(listScheduledIds(device)).toEqual(['a']);
  });

  it('clears the list even while an earlier run is in progress', async () => {
    const device = createFakeDevice();

    await Promise.all([
      reconcileNotifications(device, buildState([buildReminder('a')], true)),
      reconcileNotifications(device, REMINDERS.initialState),
    ]);

    expect(listScheduledIds(device)).toEqual([]);
  });

  it('schedules the rest after one notification fails', async () => {
    const device = createFakeDevice();
    jest.spyOn(device.notifications, 'schedule').mockRejectedValueOnce(new Error('Trigger is invalid'));

    await reconcileNotifications(device, buildState([buildReminder('a', 1), buildReminder('b', 2)]));

    expect(listScheduledIds(device)).toEqual(['b']);
  });
});
