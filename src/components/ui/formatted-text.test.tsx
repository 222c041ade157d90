import { fireEvent, screen } from '@testing-library/react-native';
import { Image, Linking } from 'react-native';

import { renderWithAccount } from '@test/render-with-account';

import { FormattedText } from './formatted-text';

it.each(['See 59A-36.011(1)(c) for details.', '4. Staff must sign the log.'])(
  'shows "%s" exactly as written',
  async (text) => {
    await renderWithAccount(<FormattedText markdown={text} />);

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

it('opens an https link', async () => {
  const { device } = await renderWithAccount(<FormattedText markdown="[Rule](https://example.com/rule)" />);

  fireEvent.press(screen.getByText('Rule'));

  expect(device.state.openedUrls).toEqual(['https://example.com/rule']);
});

it('does not open an smb link', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL');
  const { device } = await renderWithAccount(<FormattedText markdown="[Share](smb://example.com/share)" />);

  fireEvent.press(screen.getByText('Share'));

  expect(await screen.findByText("This phone can't open that link.")).toBeOnTheScreen();
  expect([...device.state.openedUrls, ...openUrl.mock.calls]).toEqual([]);
});

it('requests no remote image', async () => {
  await renderWithAccount(<FormattedText markdown="![Chart](https://example.com/chart.png)" />);

  expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
});
