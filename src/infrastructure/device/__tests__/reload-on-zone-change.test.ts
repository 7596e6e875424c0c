import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import { createTestDevice } from '@test/test-device';

import { reloadOnZoneChange } from '../reload-on-zone-change';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

test.each([
  ['America/Phoenix', 0],
  ['America/Chicago', 1],
])(
  'launched in Phoenix and reopened in %s, the app reloads %i times',
  async (timeZone, expectedCount) => {
    const device = await createTestDevice();
    jest.mocked(reloadAppAsync).mockClear();
    (getCalendars as jest.Mock)
      .mockReturnValueOnce([{ timeZone: 'America/Phoenix' }])
      .mockReturnValue([{ timeZone }]);
    reloadOnZoneChange(device.lifecycle);
    device.setLifecycleState('active');

    expect(reloadAppAsync).toHaveBeenCalledTimes(expectedCount);
  },
);
