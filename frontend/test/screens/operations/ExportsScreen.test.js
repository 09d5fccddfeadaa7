import { fireEventAsync, screen } from '@testing-library/react-native';

import { getDevice } from '../../../src/services/device';
import { clearLocalData } from '../../../src/services/storage/localData';
import { syncServerClock } from '../../../src/utils/serverClock';
import { installFakeDevice } from '../../support/fakeDevice';
import { enterText, pressButton } from '../../support/interactions';
import { renderConsole } from '../../support/operations';

async function openExports() {
  await renderConsole({});
  await pressButton('Manage');
  await pressButton('Exports');
  return getDevice().fileSharing;
}

async function enterRange(from, to) {
  await enterText('First day', from);
  await enterText('Last day', to);
}

it.each([
  ['Export rides', 'rides'],
  ['Export ledger', 'ledger'],
  ['Export audit log', 'audit'],
])('%s downloads the typed range with the session token', async (label, kind) => {
  const { downloadFile } = await openExports();
  await enterRange('1/4/2026', '30/6/2026');

  await pressButton(label);

  expect(downloadFile.mock.calls[0][0]).toMatchObject({
    url: `https://api.test/ops/exports/${kind}.csv?from=2026-04-01&to=2026-06-30`,
    headers: { Authorization: 'Bearer session-token' },
  });
});

it('opens the share sheet with the downloaded file', async () => {
  const { shareCsvFile } = await openExports();
  await enterRange('1/4/2026', '1/4/2026');

  await pressButton('Export rides');

  expect(shareCsvFile.mock.calls[0][0].uri).toBe(
    'file:///vahini-rides-2026-04-01-to-2026-04-01.csv',
  );
});

it("calculates Last month in the service's time zone", async () => {
  await openExports();
  syncServerClock('2027-02-28T19:00:00Z');

  await fireEventAsync.press(screen.getByText('Last month'));

  expect(screen.getByText('1 February 2027 – 28 February 2027')).toBeOnTheScreen();
});

it.each([
  ['31/2/2026', 'Enter a date, like 31/03/2027.'],
  ['31/3/2026', 'This is before the first day.'],
])('refuses the last day %s', async (lastDay, expectedMessage) => {
  const { downloadFile } = await openExports();
  await enterRange('1/4/2026', lastDay);

  await pressButton('Export rides');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(downloadFile).not.toHaveBeenCalled();
});

it('shows a failed download and shares nothing', async () => {
  const { downloadFile, shareCsvFile } = await openExports();
  downloadFile.mockRejectedValue(new Error('Connection reset'));

  await pressButton('Export rides');

  expect(await screen.findByText(/We can’t reach Vahini/)).toBeOnTheScreen();
  expect(shareCsvFile).not.toHaveBeenCalled();
});

it('deletes downloaded files with the local data', async () => {
  const { fileSharing } = installFakeDevice({});

  await clearLocalData();

  expect(fileSharing.deleteAllFiles).toHaveBeenCalledTimes(1);
});
