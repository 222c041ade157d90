import { notificationAsync, selectionAsync } from 'expo-haptics';

import { hapticsAdapter } from './haptics-adapter';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  selectionAsync: jest.fn(() => Promise.resolve()),
  notificationAsync: jest.fn(() => Promise.resolve()),
}));

it('plays selection feedback', () => {
  hapticsAdapter.playSelection();

  expect(selectionAsync).toHaveBeenCalledWith();
});

it('plays success feedback', () => {
  hapticsAdapter.playSuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});

it('plays error feedback', () => {
  hapticsAdapter.playError();

  expect(notificationAsync).toHaveBeenCalledWith('error');
});
