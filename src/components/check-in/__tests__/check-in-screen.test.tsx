import { screen } from '@testing-library/react-native';

import { buildCheckIn, buildLogbook } from '@test/builders';
import {
  enterText,
  pickDateTime,
  pressButtons,
  renderApp,
  reopenApp,
} from '@test/render-app';

test('free text is offered as a chip the next day', async () => {
  const device = await renderApp({ logbook: buildLogbook() });
  await pressButtons('Check-in', 'Other');
  await enterText('Other side effect', 'Hiccups');
  await pressButtons('Save');
  await reopenApp(device, '2027-01-08T12:00');
  await pressButtons('Check-in');

  expect(screen.getByRole('button', { name: 'Hiccups' })).not.toBeSelected();
});

test('a form opened before midnight saves to the day it was opened', async () => {
  const device = await renderApp({
    logbook: buildLogbook(),
    now: '2027-01-07T23:59',
    url: '/check-in',
  });
  await reopenApp(device, '2027-01-08T00:02');
  await pressButtons('Fatigue', 'Save');

  expect((await device.storage.load()).checkIns).toMatchObject([
    { localDate: '2027-01-07' },
  ]);
});

test('choosing a past day keeps the effects already ticked', async () => {
  const device = await renderApp({ logbook: buildLogbook(), url: '/check-in' });
  await pressButtons('Headache');
  await pickDateTime('Day', '2027-01-03T12:00');
  await pressButtons('Save');

  expect((await device.storage.load()).checkIns).toMatchObject([
    { localDate: '2027-01-03', effects: [{ type: 'headache', severity: 1 }] },
  ]);
});

test('choosing a day that has a check-in loads it', async () => {
  await renderApp({
    logbook: buildLogbook({
      checkIns: [buildCheckIn('2027-01-03', { note: 'Slept badly' })],
    }),
    url: '/check-in',
  });
  await pickDateTime('Day', '2027-01-03T12:00');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Slept badly');
});

test('a future day is refused', async () => {
  await renderApp({
    logbook: buildLogbook(),
    url: '/check-in?date=2027-01-09',
  });
  await pressButtons('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/in the future/);
});
