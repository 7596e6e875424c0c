import { screen } from '@testing-library/react-native';

import type { UnlockResult } from '@/domain/ports/device-lock';
import { buildLogbook } from '@test/builders';
import {
  enterText,
  launchApp,
  pressButtons,
  pressControl,
  renderApp,
  reopenApp,
  runAndSettle,
} from '@test/render-app';
import { createTestDevice } from '@test/test-device';

async function launchWithLock(result: UnlockResult, url?: string) {
  const device = await createTestDevice({
    logbook: buildLogbook({ settings: { appLock: true } }),
  });
  device.deviceLock.state.setState({ result });
  await launchApp(device, url);
  return device;
}

function listButtonNames(): string[] {
  return screen
    .getAllByRole('button')
    .map(({ props }) => props.accessibilityLabel);
}

test('a deep link does not pass the lock', async () => {
  await launchWithLock('refused', '/history');

  expect(listButtonNames()).toEqual(['Unlock']);
});

test('a reminder tap waits behind the lock', async () => {
  const device = await launchWithLock('unlocked');
  device.deviceLock.state.setState({ result: 'refused' });
  await reopenApp(device);
  await runAndSettle(device.push.tapReminder);
  expect(listButtonNames()).toEqual(['Unlock']);

  device.deviceLock.state.setState({ result: 'unlocked' });
  await pressButtons('Unlock');
  expect(screen.getByRole('heading', { name: 'Log shot' })).toBeVisible();
});

test('an open dialog is hidden by the lock', async () => {
  const device = await launchWithLock('unlocked', '/settings');
  await pressButtons('Delete all data');
  device.deviceLock.state.setState({ result: 'refused' });
  await reopenApp(device);

  expect(
    screen.queryByText('Delete everything?', { includeHiddenElements: true }),
  ).toBeNull();
});

test('a phone whose passcode was removed opens', async () => {
  await launchWithLock('no-passcode');

  expect(screen.getByText('Your week')).toBeVisible();
});

test('the content is covered in the app switcher', async () => {
  const device = await launchWithLock('unlocked');
  await runAndSettle(() => device.setLifecycleState('inactive'));

  expect(screen.queryByText('Your week')).toBeNull();
  expect(device.deviceLock.state.getState().isContentProtected).toBe(true);
});

test('a half-filled form survives locking', async () => {
  const device = await launchWithLock('unlocked', '/weights/new');
  await enterText('Weight', '91');
  await reopenApp(device);

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('91');
});

test('the lock cannot be switched on without a passcode', async () => {
  const device = await renderApp({ logbook: buildLogbook(), url: '/settings' });
  device.deviceLock.state.setState({ result: 'no-passcode' });
  await pressControl('switch', 'App lock');

  expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
});
