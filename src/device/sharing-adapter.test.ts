import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharingAdapter } from './sharing-adapter';

const mockFile = { uri: 'file:///cache/shared-files/report.csv', create: jest.fn(), write: jest.fn() };
const mockDirectory = { exists: true, delete: jest.fn() };

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn(() => mockFile),
  Directory: jest.fn(() => mockDirectory),
}));

const report = { fileName: 'report.csv', mimeType: 'text/csv', content: 'a,b' };

it('shares text through the system sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharingAdapter.shareText('Casa Mirasol');

  expect(share).toHaveBeenCalledWith({ message: 'Casa Mirasol' });
});

it('shares a cache file with the content and MIME type', async () => {
  await sharingAdapter.shareFile(report);

  expect(mockFile.write).toHaveBeenCalledWith('a,b');
  expect(shareAsync).toHaveBeenCalledWith(mockFile.uri, { mimeType: 'text/csv' });
});

it.each([
  ['../../report.csv', 'report.csv'],
  ['San José #1/2.pdf', 'San-Jose-1-2.pdf'],
  [`${'a'.repeat(300)}.pdf`, `${'a'.repeat(96)}.pdf`],
  ['..', 'file'],
])('sanitizes file name %#', async (fileName, expectedName) => {
  await sharingAdapter.shareFile({ ...report, fileName });

  expect(File).toHaveBeenCalledWith('file:///cache', 'shared-files', expectedName);
});

it('deletes earlier shared files', async () => {
  await sharingAdapter.shareFile(report);

  expect(mockDirectory.delete).toHaveBeenCalledTimes(1);
});

it('copies text to the clipboard', async () => {
  await sharingAdapter.copyText('Draft');

  expect(setStringAsync).toHaveBeenCalledWith('Draft');
});
