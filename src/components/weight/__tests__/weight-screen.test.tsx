import { screen } from '@testing-library/react-native';

import { buildLogbook, buildWeight } from '@test/builders';
import {
  enterText,
  pressButtons,
  pressControl,
  renderApp,
} from '@test/render-app';

test('stones and pounds read back as typed', async () => {
  await renderApp({
    logbook: buildLogbook({ settings: { weightUnit: 'st' } }),
  });
  await pressButtons('Add weight');
  await enterText('Stones', '14');
  await enterText('Pounds', '5,5');
  await pressButtons('Save');

  expect(screen.getByText('14 st 5.5 lb')).toBeVisible();
});

test('an out-of-range weight gives the range in the unit in use', async () => {
  await renderApp({
    logbook: buildLogbook({ settings: { weightUnit: 'lb' } }),
    url: '/weights/new',
  });
  await enterText('Weight', '935');
  await pressButtons('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter a weight from 44.1 to 881.8 lb.',
  );
});

describe('editing a Health entry', () => {
  const entry = buildWeight('2027-01-06T07:00', 80.0437, {
    source: 'health',
    healthUuid: 'a',
  });
  const openEntry = () =>
    renderApp({
      logbook: buildLogbook({ weights: [entry] }),
      url: `/weights/${entry.id}`,
    });

  test('keeps the unrounded value when only the note changes', async () => {
    const device = await openEntry();
    await pressButtons('Add a note');
    await enterText('Note', 'New scale');
    await pressButtons('Save');

    expect((await device.storage.load()).weights).toEqual([
      { ...entry, note: 'New scale' },
    ]);
  });

  test('makes it manual when the value changes', async () => {
    const device = await openEntry();
    await enterText('Weight', '81');
    await pressButtons('Save');

    expect((await device.storage.load()).weights).toMatchObject([
      { kg: 81, source: 'manual' },
    ]);
  });
});

test('the chart has a text form', async () => {
  const weights = [
    buildWeight('2027-01-01T07:00', 92.1),
    buildWeight('2027-01-06T07:00', 91.4),
  ];
  await renderApp({ logbook: buildLogbook({ weights }), url: '/weight' });

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Weight chart, 2 entries. First 92.1 kg on 1 Jan 2027. Latest 91.4 kg on 6 Jan 2027. Lowest 91.4 kg, highest 92.1 kg.',
  );
});

test.each([
  ['unavailable', 'Apple Health is not available'],
  ['denied', 'Access is not allowed'],
  ['granted', 'No weights found'],
] as const)(
  'an empty health store with access %s explains "%s"',
  async (access, expectedTitle) => {
    const device = await renderApp({ logbook: buildLogbook(), url: '/weight' });
    device.health.state.setState({ access });
    await pressControl('switch', 'Apple Health');

    expect(screen.getByText(expectedTitle)).toBeVisible();
  },
);
