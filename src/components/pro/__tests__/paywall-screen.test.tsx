import { screen } from '@testing-library/react-native';

import { STORE_TIMEOUT_MS } from '@/state/sync/entitlement-sync';
import { buildLogbook, buildPen } from '@test/builders';
import {
  pressButtons,
  pressControl,
  renderApp,
  reopenApp,
  runAndSettle,
} from '@test/render-app';

import { PRO_FEATURES } from '../pro-features';

const pen = buildPen();

test.each([
  ...Object.keys(PRO_FEATURES),
  '/supplies/new',
  `/supplies/${pen.id}`,
])('a deep link to %s meets the paywall', async (url) => {
  await renderApp({ logbook: buildLogbook({ pens: [pen] }), url });

  expect(screen.getByRole('heading', { name: 'Sennight Pro' })).toBeVisible();
});

test('the trial states its end date and the charge', async () => {
  await renderApp({ logbook: buildLogbook(), url: '/paywall' });

  expect(
    screen.getByText(/Free until 21 Jan 2027, then \$29.99 a year/),
  ).toBeVisible();
});

test('a purchase continues to the screen that was locked', async () => {
  await renderApp({ logbook: buildLogbook() });
  await pressButtons('Doctor report');
  await pressControl('radio', /Lifetime/);
  await pressButtons('Buy lifetime');

  expect(screen.getByRole('button', { name: 'Create PDF' })).toBeVisible();
});

test('a cancelled purchase is silent', async () => {
  const device = await renderApp({ logbook: buildLogbook(), url: '/paywall' });
  device.billing.state.setState({ behavior: 'cancelling' });
  await pressButtons('Start free trial');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(
    screen.getByRole('button', { name: 'Start free trial' }),
  ).toBeEnabled();
});

test('a hanging store gives the retry row, which then loads the plans', async () => {
  const device = await renderApp({ logbook: buildLogbook() });
  device.billing.state.setState({ behavior: 'hanging' });
  await pressButtons('Doctor report');
  await runAndSettle(() => jest.advanceTimersByTime(STORE_TIMEOUT_MS));
  device.billing.state.setState({ behavior: 'available' });
  await pressButtons('Retry');

  expect(screen.getAllByRole('radio')).toHaveLength(3);
});

test('restoring with no purchase says so', async () => {
  await renderApp({ logbook: buildLogbook(), url: '/paywall' });
  await pressButtons('Restore purchase');

  expect(screen.getByRole('alert')).toHaveTextContent(/no active purchase/);
});

test('an open Pro screen locks when the trial ends', async () => {
  const device = await renderApp({
    logbook: buildLogbook(),
    proState: 'trial',
    url: '/site-rotation',
  });
  await reopenApp(device, '2027-01-21T11:59:30');
  expect(screen.getByRole('heading', { name: 'Site rotation' })).toBeVisible();
  await runAndSettle(() => jest.advanceTimersByTime(30_000));

  expect(screen.getByRole('heading', { name: 'Sennight Pro' })).toBeVisible();
});
