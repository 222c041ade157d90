import { addEventListener, clearInitialURL, getLinkingURL, openSettings, openURL } from 'expo-linking';

import { linkingAdapter } from './linking-adapter';

jest.mock('expo-linking', () => ({
  openURL: jest.fn(),
  openSettings: jest.fn(),
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));

it.each(['https://example.com/a', 'tel:+13055550100', 'mailto:owner@example.com'])('opens %s', async (url) => {
  await expect(linkingAdapter.openUrl(url)).resolves.toBe(true);
  expect(openURL).toHaveBeenCalledWith(url);
});

it.each(['http://example.com', 'smb://example.com', 'javascript:void(0)', 'file:///a?https://b', 'tel:', ''])(
  'refuses "%s"',
  async (url) => {
    await expect(linkingAdapter.openUrl(url)).resolves.toBe(false);
    expect(openURL).not.toHaveBeenCalled();
  },
);

it('returns false when no app handles the url', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No activity found'));

  await expect(linkingAdapter.openUrl('tel:+13055550100')).resolves.toBe(false);
});

it('clears the pending link when it returns it', () => {
  jest.mocked(getLinkingURL).mockReturnValueOnce('sabal://settings');

  expect(linkingAdapter.takePendingUrl()).toBe('sabal://settings');
  expect(clearInitialURL).toHaveBeenCalledTimes(1);
});

it('clears a link that a subscriber receives', () => {
  const listener = jest.fn();
  linkingAdapter.subscribeToUrls(listener);

  jest.mocked(addEventListener).mock.calls[0]?.[1]({ url: 'sabal://settings' });

  expect(listener).toHaveBeenCalledWith('sabal://settings');
  expect(clearInitialURL).toHaveBeenCalledTimes(1);
});

it('opens the system settings', async () => {
  await linkingAdapter.openSettings();

  expect(openSettings).toHaveBeenCalledWith();
});
