import { File } from 'expo-file-system';

import { phoneFileSharing } from '../../src/device/fileSharing';

jest.mock('expo-sharing', () => ({}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn(() => ({ create() {} })),
  File: Object.assign(jest.fn(), { downloadFileAsync: jest.fn() }),
}));

it.each([
  ['Unable to download a file: response has status: 403', 403],
  ['Unable to download a file: response has status 503', 503],
  ['Unable to resolve host', undefined],
])('reads the HTTP status from "%s"', async (message, expectedStatus) => {
  File.downloadFileAsync.mockRejectedValue(new Error(message));

  const download = phoneFileSharing.downloadFile({ url: 'https://api.test', fileName: 'a.csv' });

  await expect(download).rejects.toMatchObject({ status: expectedStatus });
});
