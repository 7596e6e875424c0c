import { screen } from '@testing-library/react-native';

import { buildLogbook, type LogbookOverrides } from '@test/builders';
import { pickDateTime, pressButtons, renderApp } from '@test/render-app';

function openReport(overrides?: LogbookOverrides) {
  return renderApp({
    logbook: buildLogbook(overrides),
    proState: 'active',
    url: '/report',
  });
}

test('a reversed range gets a reason and prints nothing', async () => {
  const device = await openReport();
  await pickDateTime('To', '2026-12-01T12:00');
  await pickDateTime('From', '2026-12-24T12:00');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'The end date is before the start date.',
  );

  await pressButtons('Create PDF');
  expect(device.files.state.getState().printJob).toBeNull();
});

test('a failed print says so and can be retried', async () => {
  const device = await openReport();
  device.files.state.setState({ isFailing: true });
  await pressButtons('Create PDF');
  expect(screen.getByRole('alert')).toHaveTextContent(/could not be created/);

  device.files.state.setState({ isFailing: false });
  await pressButtons('Create PDF');
  expect(device.files.state.getState().printJob).not.toBeNull();
});

test('"Since the last report" starts where that report ended', async () => {
  await openReport({ settings: { lastReportOn: '2026-11-15' } });
  await pressButtons('Since the last report');

  expect(screen.getByText('15 Nov 2026 – 7 Jan 2027')).toBeVisible();
});
