import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/shell/app-providers';
import { removeToast } from '@/ui/toast';

import {
  createTestDevice,
  type DeviceOptions,
  type TestDevice,
} from './test-device';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList measures native views, which do not exist here. The browser tests run the real one.
jest.mock('@shopify/flash-list', () => ({
  ...jest.requireActual('@shopify/flash-list'),
  FlashList: jest.requireActual('react-native').FlatList,
}));

type Name = string | RegExp;

/** Runs `trigger`, then lets promises, frames and short timers finish. */
export async function runAndSettle(trigger: () => unknown): Promise<void> {
  await act(async () => void trigger());
  await act(() => jest.advanceTimersByTimeAsync(50));
}

/** Launches the app on `device`. Call `screen.unmount()` first to restart it. */
export async function launchApp(
  device: TestDevice,
  initialUrl = '/',
): Promise<void> {
  removeToast();
  renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders services={device}>{children}</AppProviders>
    ),
  });
  await runAndSettle(() => undefined);
}

export async function renderApp({
  url,
  ...options
}: DeviceOptions & { url?: string } = {}): Promise<TestDevice> {
  const device = await createTestDevice(options);
  await launchApp(device, url);
  return device;
}

export function pressControl(role: string, name: Name): Promise<void> {
  return runAndSettle(() => fireEvent.press(screen.getByRole(role, { name })));
}

export async function pressButtons(...names: Name[]): Promise<void> {
  for (const name of names) await pressControl('button', name);
}

export function enterText(label: Name, text: string): Promise<void> {
  return runAndSettle(() =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

/** `isoTime` is local time in the test's zone. */
export async function pickDateTime(
  label: string,
  isoTime: string,
): Promise<void> {
  await pressButtons(new RegExp(`^${label}:`));
  await runAndSettle(() =>
    fireEvent(
      screen.getByTestId('date-time-picker'),
      'confirm',
      new Date(isoTime),
    ),
  );
}

/** Sends the app to the background, and brings it back at `isoTime` if that is given. */
export function reopenApp(device: TestDevice, isoTime?: string): Promise<void> {
  return runAndSettle(() => {
    device.setLifecycleState('background');
    if (isoTime) jest.setSystemTime(Date.parse(isoTime));
    device.setLifecycleState('active');
  });
}
