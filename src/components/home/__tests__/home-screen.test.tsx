import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/time/local-date';
import { buildLogbook, buildShot, buildWeight } from '@test/builders';
import {
  pickDateTime,
  pressButtons,
  renderApp,
  reopenApp,
  runAndSettle,
} from '@test/render-app';
import { setTimeZone } from '@test/time-zone';

function renderOverdueHome() {
  return renderApp({
    logbook: buildLogbook({ shots: [buildShot('2026-12-28T09:00')] }),
    now: '2027-01-06T12:00',
  });
}

test('the countdown and the date follow midnight with the app open', async () => {
  await renderApp({
    logbook: buildLogbook({ shots: [buildShot('2027-01-04T09:00')] }),
    now: '2027-01-11T23:30',
  });
  expect(screen.getByText('Due today')).toBeVisible();
  await runAndSettle(() => jest.advanceTimersByTime(HOUR_MS));

  expect(screen.getByText('Due 1 day ago')).toBeVisible();
  expect(screen.getByText('Tuesday 12 January')).toBeVisible();
});

test('the overdue banner appears after days in the background', async () => {
  const device = await renderApp({
    logbook: buildLogbook({ shots: [buildShot('2027-01-04T09:00')] }),
  });
  await reopenApp(device, '2027-01-13T08:00');

  expect(screen.getByText('Shot overdue')).toBeVisible();
});

test('an hour of ticks re-renders only the countdown', async () => {
  await renderApp({
    logbook: buildLogbook({ shots: [buildShot('2027-01-04T09:00')] }),
  });
  // A component that renders again gives its elements new props objects.
  const propsBefore = new Set(
    screen.getAllByText(/./).map((text) => text.props),
  );
  await runAndSettle(() => jest.advanceTimersByTime(HOUR_MS + 60_000));

  const renderedTexts = screen
    .getAllByText(/./)
    .filter((text) => !propsBefore.has(text.props));
  expect(renderedTexts.map((text) => text.props.children)).toEqual([
    'Next shot in',
    '3 days',
    '19 hours',
  ]);
});

test('Home and the reminder keep 21:00 after travel from Phoenix to Chicago', async () => {
  setTimeZone('America/Phoenix');
  const device = await renderApp({
    logbook: buildLogbook({ settings: { shotTime: '21:00' } }),
  });
  setTimeZone('America/Chicago');
  await reopenApp(device);

  expect(screen.getByText('Monday 11 January, 21:00')).toBeVisible();
  expect(device.listReminderTimes()).toEqual([
    new Date('2027-01-11T21:00-06:00'),
  ]);
});

test('"Skip this week" counts down to the next slot', async () => {
  await renderOverdueHome();
  await pressButtons('Skip this week');

  expect(screen.getByText('Monday 11 January, 09:00')).toBeVisible();
  expect(screen.queryByText('Shot overdue')).toBeNull();
});

test('"Pause" removes the countdown and the reminder', async () => {
  const device = await renderOverdueHome();
  await pressButtons('Pause');

  expect(screen.queryByRole('timer')).toBeNull();
  expect(device.listReminderTimes()).toEqual([]);
});

test('"Move" sets the reminder to the chosen time', async () => {
  const device = await renderOverdueHome();
  await pressButtons('Move this reminder');
  await pickDateTime('Remind me', '2027-01-07T19:30');
  await pressButtons('Save');

  expect(device.listReminderTimes()).toEqual([new Date('2027-01-07T19:30')]);
});

test('a reminder that cannot be scheduled is reported, and the shot stays saved', async () => {
  const device = await renderApp({
    logbook: buildLogbook(),
    now: '2027-01-11T09:05',
  });
  device.push.state.setState({ isFailing: true });
  await pressButtons('Log shot', 'Left thigh', 'Save');

  expect(screen.getByText('Reminder not set')).toBeVisible();
  expect((await device.storage.load()).shots).toHaveLength(1);
});

test('"Reminders off" links to system settings', async () => {
  const device = await renderApp({ logbook: buildLogbook() });
  device.push.state.setState({ permission: 'denied' });
  await reopenApp(device);
  await pressButtons('Open system settings');

  expect(device.links.state.getState().lastOpenedUrl).toBe('app-settings:');
});

test('"Nothing today" saves an empty check-in in one tap', async () => {
  const device = await renderApp({ logbook: buildLogbook() });
  await pressButtons('Nothing today');

  expect((await device.storage.load()).checkIns).toMatchObject([
    { localDate: '2027-01-07', effects: [] },
  ]);
});

test('the export notice can be put off for 30 days', async () => {
  const device = await renderApp({
    logbook: buildLogbook({ weights: [buildWeight('2026-10-01T07:00', 90)] }),
  });
  await pressButtons('Later');
  expect(screen.queryByText('Only on this phone')).toBeNull();

  await reopenApp(device, '2027-02-06T12:00');
  expect(screen.getByText('Only on this phone')).toBeVisible();
});
