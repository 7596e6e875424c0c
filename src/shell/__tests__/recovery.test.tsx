import { readFileSync, writeFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import * as countdown from '@/domain/schedule/countdown';
import { buildLogbook } from '@test/builders';
import {
  enterText,
  launchApp,
  pressButtons,
  renderApp,
} from '@test/render-app';
import { createTestDevice } from '@test/test-device';

const CORRUPT_CONTENTS = 'not a database '.repeat(100);

async function launchOnCorruptDatabase() {
  const device = await createTestDevice();
  writeFileSync(device.driver.filePath, CORRUPT_CONTENTS);
  await launchApp(device);
  return device;
}

test('a database that will not open is left untouched, also after a retry', async () => {
  const device = await launchOnCorruptDatabase();
  await pressButtons('Try again');

  expect(screen.getByText('Your logbook did not open')).toBeVisible();
  expect(readFileSync(device.driver.filePath, 'utf8')).toBe(CORRUPT_CONTENTS);
});

test('a transfer file can replace a database that will not open', async () => {
  const device = await launchOnCorruptDatabase();
  device.setPickedFile(readFileSync('test/fixtures/transfer-v1.json', 'utf8'));
  await pressButtons('Restore from a transfer file', 'Choose file');
  await enterText('Passphrase', 'orchard-7');
  await pressButtons('Open file', 'Replace my logbook');

  expect(screen.getByText('Your week')).toBeVisible();
});

test('a render error shows the recovery screen, which reopens the app', async () => {
  const describeCountdown = jest
    .spyOn(countdown, 'describeCountdown')
    .mockImplementation(() => {
      throw new Error('simulated');
    });
  await renderApp({ logbook: buildLogbook() });
  expect(screen.getByText('Something went wrong')).toBeVisible();

  describeCountdown.mockRestore();
  jest.mocked(console.error).mockClear();
  await pressButtons('Reopen Sennight');
  expect(screen.getByText('Your week')).toBeVisible();
});

describe('while older entries are still loading', () => {
  async function launchWithPendingLoad(url: string) {
    const device = await createTestDevice({ logbook: buildLogbook() });
    jest
      .spyOn(device.storage, 'load')
      .mockReturnValueOnce(new Promise(() => undefined));
    await launchApp(device, url);
    return device;
  }

  test('Home is shown, and its writes wait', async () => {
    const device = await launchWithPendingLoad('/');
    await pressButtons('Nothing today');

    expect((await device.storage.load()).checkIns).toEqual([]);
  });

  test('nothing can be exported', async () => {
    await launchWithPendingLoad('/export');

    expect(screen.queryByRole('button', { name: 'Export' })).toBeNull();
  });
});

test('older entries that cannot be read give the failure screen', async () => {
  const device = await createTestDevice({ logbook: buildLogbook() });
  jest
    .spyOn(device.storage, 'load')
    .mockRejectedValue(new Error('SQLITE_CORRUPT: simulated'));
  await launchApp(device);

  expect(screen.getByText('Your logbook did not open')).toBeVisible();
});
