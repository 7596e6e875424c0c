import { screen } from '@testing-library/react-native';

import { EMPTY_LOGBOOK } from '@/domain/logbook/logbook';

import { buildCheckIn, buildLogbook, buildShot, buildWeight } from './builders';
import {
  enterText,
  pressButtons,
  pressControl,
  renderApp,
  reopenApp,
} from './render-app';

describe('the twelve acceptance checks', () => {
  test('1. onboarding ends on a countdown to the next Monday at 09:00', async () => {
    await renderApp();
    await pressButtons('I understand', 'semaglutide');
    await enterText('Dose', '0.25');
    await pressButtons(
      'Continue',
      'Monday',
      'Continue',
      'Continue',
      'Turn on the reminder',
    );

    expect(screen.getByRole('timer')).toHaveAccessibleName(
      'Next shot in 3 days 20 hours',
    );
    expect(screen.getByText('Monday 11 January, 09:00')).toBeVisible();
    expect(screen.getByText('No shots yet')).toBeVisible();
  });

  test('2. the first shot is pre-filled and no site is marked', async () => {
    await renderApp({ logbook: buildLogbook() });
    await pressButtons('Log shot');

    expect(screen.getByLabelText(/^Dose/)).toHaveDisplayValue('0.5');
    expect(
      screen.queryByRole('button', {
        name: /abdomen|thigh|arm/,
        selected: true,
      }),
    ).toBeNull();
    expect(screen.queryByText(/least recent/)).toBeNull();
  });

  test('3. the least-recent line names the first never-used site', async () => {
    const shots = [
      buildShot('2026-12-28T09:00', { siteId: 'abdomen_upper_left' }),
      buildShot('2027-01-04T09:00', { siteId: 'thigh_left' }),
    ];
    await renderApp({ logbook: buildLogbook({ shots }) });

    expect(
      screen.getByText('Upper right abdomen (front), not used yet'),
    ).toBeVisible();
  });

  test('4. a shot logged in three taps leaves one reminder, seven days out', async () => {
    const device = await renderApp({
      logbook: buildLogbook(),
      now: '2027-01-11T08:50',
    });
    await pressButtons('Log shot', 'Left thigh', 'Save');

    expect(device.listReminderTimes()).toEqual([new Date('2027-01-18T09:00')]);
  });

  test('5. a denied permission shows "Reminders off"', async () => {
    const device = await renderApp({ logbook: buildLogbook() });
    device.push.state.setState({ permission: 'denied' });
    await reopenApp(device);

    expect(screen.getByText('Reminders off')).toBeVisible();
    expect(device.listReminderTimes()).toEqual([]);
  });

  test('6. reopening the check-in edits the same record', async () => {
    const device = await renderApp({ logbook: buildLogbook() });
    await pressButtons('Check-in', 'Nausea', 'Moderate', 'Save');
    const [first] = (await device.storage.load()).checkIns;
    await pressButtons('Check-in', 'Good', 'Save');

    expect((await device.storage.load()).checkIns).toEqual([
      { ...first, effects: [{ type: 'nausea', severity: 2 }], mood: 4 },
    ]);
  });

  test('7. syncing twice gives one entry tagged Health', async () => {
    const device = await renderApp({ logbook: buildLogbook(), url: '/weight' });
    device.health.state.setState({
      samples: [
        { uuid: 'a', kg: 80, measuredAt: Date.parse('2027-01-06T07:00') },
      ],
    });
    await pressControl('switch', 'Apple Health');
    await reopenApp(device);

    expect((await device.storage.load()).weights).toHaveLength(1);
    expect(screen.getByRole('button', { name: '80.0 kg' })).toHaveTextContent(
      /Health/,
    );
  });

  test('8. a 45-day-old weight is locked, and appears after the upgrade', async () => {
    await renderApp({
      logbook: buildLogbook({
        weights: [
          buildWeight('2026-11-23T07:00', 95),
          buildWeight('2027-01-06T07:00', 91),
        ],
      }),
      url: '/weight',
    });
    expect(screen.queryByText('95.0 kg')).toBeNull();

    await pressButtons('1 older entry', 'Start free trial', '3M');

    expect(screen.getByText('95.0 kg')).toBeVisible();
    expect(screen.getByText('−4.0 kg (−4.2%) since 23 Nov 2026')).toBeVisible();
  });

  test('9. the report is shared with its tables, curve and disclaimer while offline', async () => {
    const shots = [
      '2026-12-21T09:00',
      '2026-12-28T09:00',
      '2027-01-04T09:00',
    ].map((time) => buildShot(time));
    const weights = [
      buildWeight('2026-12-20T07:00', 93),
      buildWeight('2027-01-06T07:00', 91),
    ];
    const device = await renderApp({
      logbook: buildLogbook({ shots, weights }),
      proState: 'active',
    });
    device.billing.state.setState({ behavior: 'unavailable' });
    await reopenApp(device);
    await pressButtons('Doctor report', 'Create PDF');

    const { sharedFile } = device.files.state.getState();
    expect(sharedFile?.name).toBe(
      'Sennight-report-2026-10-10-to-2027-01-07.pdf',
    );
    expect(sharedFile?.text).toMatch(
      /<svg.*Dose history.*<table.*Shots.*<table.*not medical advice/s,
    );
  });

  test('10. a transfer file opens with its passphrase only', async () => {
    const entries = {
      shots: [buildShot('2027-01-04T09:00')],
      weights: [buildWeight('2027-01-06T07:00', 91)],
      checkIns: [buildCheckIn('2027-01-05')],
    };
    const oldDevice = await renderApp({
      logbook: buildLogbook(entries),
      url: '/settings',
    });
    await pressButtons('Export transfer file');
    await enterText('Passphrase', 'orchard-7');
    await enterText('Repeat passphrase', 'orchard-7');
    await pressButtons('Export');
    screen.unmount();

    const newDevice = await renderApp();
    newDevice.setPickedFile(
      oldDevice.files.state.getState().sharedFile?.text ?? '',
    );
    await pressButtons('Restore from a transfer file', 'Choose file');
    await enterText('Passphrase', 'orchard-8');
    await pressButtons('Open file');
    expect(
      screen.getByText('Passphrase incorrect or file damaged'),
    ).toBeVisible();
    expect(await newDevice.storage.load()).toMatchObject({
      shots: [],
      settings: EMPTY_LOGBOOK.settings,
    });

    await enterText('Passphrase', 'orchard-7');
    await pressButtons('Open file', 'Restore');
    expect(await newDevice.storage.load()).toMatchObject(entries);
    expect(newDevice.listReminderTimes()).toEqual([
      new Date('2027-01-11T09:00'),
    ]);
  });

  test('11. four shots finish a pen of four doses, and Home says so', async () => {
    const device = await renderApp({
      logbook: buildLogbook(),
      proState: 'lifetime',
      url: '/supplies',
    });
    await pressButtons('Add a pen');
    await enterText('Total doses', '4');
    await pressButtons('Save', 'Go back');
    for (const date of ['01-11', '01-18', '01-25', '02-01']) {
      await reopenApp(device, `2027-${date}T09:05`);
      await pressButtons('Log shot', 'Left thigh', 'Save');
    }

    expect(screen.getByText('No doses left')).toBeVisible();
    await pressButtons('Open Supplies');
    expect(screen.getByRole('button', { name: 'Pen 1' })).toHaveTextContent(
      /Finished/,
    );
  });

  test('12. expired and offline, Report opens the paywall and logging still works', async () => {
    const device = await renderApp({
      logbook: buildLogbook(),
      proState: 'expired',
      now: '2027-01-11T09:05',
    });
    device.billing.state.setState({ behavior: 'unavailable' });
    await pressButtons('Doctor report');
    expect(screen.getByText('Store unavailable')).toBeVisible();

    await pressButtons('Close', 'Log shot', 'Left thigh', 'Save');
    expect((await device.storage.load()).shots).toHaveLength(1);
  });
});
