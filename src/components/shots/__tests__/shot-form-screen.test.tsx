import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildLogbook,
  buildPen,
  buildRegimen,
  buildShot,
  type LogbookOverrides,
} from '@test/builders';
import { failWrites } from '@test/node-sql-driver';
import {
  enterText,
  launchApp,
  pickDateTime,
  pressButtons,
  renderApp,
  runAndSettle,
} from '@test/render-app';
import { createTestDevice } from '@test/test-device';

const MONDAY_MORNING = '2027-01-11T09:05';

async function openShotForm(
  overrides: LogbookOverrides = {},
  now = MONDAY_MORNING,
) {
  const device = await renderApp({
    logbook: buildLogbook(overrides),
    now,
    proState: 'lifetime',
  });
  await pressButtons('Log shot', 'Right thigh');
  return device;
}

test('a reminder tap that launches the app opens the form', async () => {
  const device = await createTestDevice({ logbook: buildLogbook() });
  device.push.tapReminder();
  await launchApp(device);

  expect(screen.getByRole('heading', { name: 'Log shot' })).toBeVisible();
});

test('a double tap on Save writes one shot', async () => {
  const device = await openShotForm();
  const saveButton = screen.getByRole('button', { name: 'Save' });
  await runAndSettle(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect((await device.storage.load()).shots).toHaveLength(1);
});

test('a missing site is refused with its reason', async () => {
  await renderApp({ logbook: buildLogbook(), url: '/log-shot' });
  await pressButtons('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Choose the site on the body map.',
  );
});

test('an invalid dose shows its reason and keeps the text', async () => {
  await openShotForm();
  await enterText(/^Dose/, '1.2.3');
  await pressButtons('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /at most one dot or comma/,
  );
  expect(screen.getByLabelText(/^Dose/)).toHaveDisplayValue('1.2.3');
});

test('a time in the future is refused', async () => {
  await openShotForm();
  await pickDateTime('When', '2027-01-11T09:30');
  await pressButtons('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/in the future/);
});

test('a failed write says so, and the filled form can be saved again', async () => {
  const device = await openShotForm();
  failWrites(device.driver);
  await pressButtons('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);

  device.driver.onStatement = undefined;
  await pressButtons('Save');
  expect((await device.storage.load()).shots).toMatchObject([
    { siteId: 'thigh_right' },
  ]);
});

test('closing a filled form asks first', async () => {
  await openShotForm();
  await pressButtons('Close', 'Keep editing');

  expect(screen.getByRole('button', { name: 'Right thigh' })).toBeSelected();
});

describe('a back-dated shot', () => {
  const regimens = [
    buildRegimen('2026-11-01', { doseMcg: 1700, endedOn: '2027-01-01' }),
    buildRegimen('2027-01-01', { medName: 'tirzepatide', doseMcg: 5000 }),
  ];

  test('takes the medicine and dose of its date', async () => {
    const device = await openShotForm({ regimens });
    await pickDateTime('When', '2026-12-21T09:00');
    await pressButtons('Save');

    expect((await device.storage.load()).shots).toMatchObject([
      { medName: 'semaglutide', doseMcg: 1700 },
    ]);
  });

  test('keeps a dose that was typed before the date', async () => {
    await openShotForm({ regimens });
    await enterText(/^Dose/, '2,4');
    await pickDateTime('When', '2026-12-21T09:00');

    expect(screen.getByLabelText(/^Dose/)).toHaveDisplayValue('2,4');
  });
});

test.each([
  ['Log it anyway', 2],
  ['Cancel', 1],
])(
  'answering "%s" to the 48-hour question leaves %i shots',
  async (answer, expectedCount) => {
    const device = await openShotForm({
      shots: [buildShot('2027-01-10T20:00')],
    });
    await pressButtons('Save', answer);

    expect((await device.storage.load()).shots).toHaveLength(expectedCount);
  },
);

test('updating the regimen ends the old one on the day of the shot', async () => {
  const device = await openShotForm();
  await enterText(/^Dose/, '1');
  await pressButtons('Save', 'Update to 1 mg');

  expect((await device.storage.load()).regimens).toMatchObject([
    { doseMcg: 500, endedOn: '2027-01-11' },
    { doseMcg: 1000, startedOn: '2027-01-11', endedOn: null },
  ]);
});

test.each([
  ['Keep Mondays', '2027-01-18T09:00'],
  ['Make Friday my shot day', '2027-01-15T09:00'],
])('"%s" after a Friday shot reminds at %s', async (answer, expectedTime) => {
  const device = await openShotForm({}, '2027-01-08T10:00');
  await pressButtons('Save');
  expect(
    screen.getByText(/Monday 18 January, or on Friday 15 January/),
  ).toBeVisible();
  await pressButtons(answer);

  expect(device.listReminderTimes()).toEqual([new Date(expectedTime)]);
});

test('Undo takes back the shot and both answers', async () => {
  const device = await openShotForm({}, '2027-01-08T10:00');
  await enterText(/^Dose/, '1');
  await pressButtons(
    'Save',
    'Update to 1 mg',
    'Make Friday my shot day',
    'Undo',
  );

  expect(await device.storage.load()).toMatchObject({
    shots: [],
    regimens: [{ doseMcg: 500, endedOn: null }],
    settings: { shotWeekday: 1 },
  });
});

test('a pen of another strength is not preselected', async () => {
  await openShotForm({ pens: [buildPen({ doseMcg: 1000 })] });

  expect(screen.getByRole('button', { name: 'No pen' })).toBeSelected();
});

test('editing the note changes nothing else about a shot from another zone', async () => {
  const pen = buildPen();
  const shot = buildShot('2027-01-03T18:05:42Z', {
    utcOffsetMinutes: 780,
    localDate: '2027-01-04',
    siteId: null,
    penId: pen.id,
  });
  const device = await renderApp({
    logbook: buildLogbook({ shots: [shot], pens: [pen] }),
    url: `/shots/${shot.id}`,
  });
  await pressButtons('Add a note');
  await enterText('Note', 'In Auckland');
  await pressButtons('Save');

  expect((await device.storage.load()).shots).toEqual([
    { ...shot, note: 'In Auckland' },
  ]);
});
