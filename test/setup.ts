import 'react-native-gesture-handler/jestSetup';
import { configureGlobal } from 'fast-check';

import { DEFAULT_TIME_ZONE, setTimeZone } from './time-zone';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 7), numRuns: 50 });

setTimeZone(DEFAULT_TIME_ZONE);
afterEach(() => setTimeZone(DEFAULT_TIME_ZONE));

// React reports a caught render error only to the console.
beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation().mockClear();
});
afterEach(() => expect(console.error).not.toHaveBeenCalled());
