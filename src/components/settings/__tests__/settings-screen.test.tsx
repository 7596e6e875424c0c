import { screen } from '@testing-library/react-native';

import { EMPTY_LOGBOOK } from '@/domain/logbook/logbook';
import { MAX_TRANSFER_BYTE_COUNT } from '@/domain/transfer/envelope';
import { buildLogbook, buildShot } from '@test/builders';
import {
  enterText,
  pressButtons,
  pressControl,
  renderApp,
} from '@test/render-app';

function openSettings() {
  return renderApp({
    logbook: buildLogbook({ shots: [buildShot('2027-01-04T09:00')] }),
    proState: 'active',
    url: '/settings',
  });
}

test('switching medicine does not relabel earlier shots', async () => {
  const device = await openSettings();
  await pressButtons(
    'Dose and medicine',
    'Change dose or medicine',
    'tirzepatide',
  );
  await enterText('Dose', '2.5');
  await pressButtons('Save');

  expect(await device.storage.load()).toMatchObject({
    settings: { medName: 'tirzepatide' },
    regimens: [
      { medName: 'semaglutide', endedOn: '2027-01-07' },
      { medName: 'tirzepatide', doseMcg: 2500 },
    ],
    shots: [{ medName: 'semaglutide' }],
  });
});

test('a new shot day moves the reminder', async () => {
  const device = await openSettings();
  await pressButtons('Shot day and reminder', 'Day and time', 'Sunday', 'Save');

  expect(device.listReminderTimes()).toEqual([new Date('2027-01-10T09:00')]);
});

test('Delete all clears the database, reminder, widget and exported files', async () => {
  const device = await openSettings();
  await pressButtons(
    'Export CSV',
    'Share the CSV',
    'Delete all data',
    'Delete everything',
  );

  expect(await device.storage.load()).toEqual({
    ...EMPTY_LOGBOOK,
    entitlement: expect.objectContaining({ pro: true }),
  });
  expect(device.listReminderTimes()).toEqual([]);
  expect(device.widget.state.getState().payload).toEqual({ status: 'empty' });
  expect(device.files.state.getState().sharedFile).toBeNull();
  expect(screen.getByRole('button', { name: 'I understand' })).toBeVisible();
});

test('diagnostics send nothing until they are switched on', async () => {
  const device = await openSettings();
  await pressButtons('Sennight Pro', 'Close');
  await pressControl('switch', 'Share diagnostics');
  await pressButtons('Sennight Pro');

  expect(device.telemetry.state.getState().events).toEqual([
    { name: 'paywall_opened', anonymousId: expect.any(String) },
  ]);
});

test.each([
  ['short', 'short', 'Use at least 8 characters.'],
  ['orchard-7', 'orchard-8', 'The two do not match.'],
])(
  'export refuses the passphrases %s and %s',
  async (passphrase, repetition, expectedMessage) => {
    await renderApp({ logbook: buildLogbook(), url: '/export' });
    await enterText('Passphrase', passphrase);
    await enterText('Repeat passphrase', repetition);
    await pressButtons('Export');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  },
);

test('import refuses a file over 32 MiB before asking for a passphrase', async () => {
  const device = await openSettings();
  device.setPickedFile(new Uint8Array(MAX_TRANSFER_BYTE_COUNT + 1));
  await pressButtons('Import transfer file', 'Choose file');

  expect(screen.getByRole('alert')).toHaveTextContent(/over 32 MiB/);
});
