import { NativeModules } from 'react-native';

import { appleHealthStore } from '../apple-health-store';

/** Each method calls back with the given `[error, result]`, as the Objective-C module does. */
function mockHealthKit(replyByMethod: Record<string, unknown[]>): void {
  NativeModules.AppleHealthKit = Object.fromEntries(
    Object.entries(replyByMethod).map(([method, reply]) => [
      method,
      jest.fn((...parameters) => parameters.at(-1)(...reply)),
    ]),
  );
}

test('a device without HealthKit is unavailable', async () => {
  mockHealthKit({ isAvailable: [null, false] });

  expect(await appleHealthStore.requestAccess()).toBe('unavailable');
});

test('access is requested for reading weight and steps only', async () => {
  mockHealthKit({ isAvailable: [null, true], initHealthKit: [null, true] });
  await appleHealthStore.requestAccess();

  expect(NativeModules.AppleHealthKit.initHealthKit.mock.lastCall[0]).toEqual({
    permissions: { read: ['Weight', 'StepCount'], write: [] },
  });
});

test('weights are read in kilograms, with offsets that have no colon', async () => {
  mockHealthKit({
    getWeightSamples: [
      null,
      [
        {
          id: 'A1',
          value: 80.5,
          sourceName: 'Scale',
          startDate: '2027-01-06T07:00:00.000+0530',
        },
      ],
    ],
  });

  expect(await appleHealthStore.readWeights(0)).toEqual([
    { uuid: 'A1', kg: 80.5, measuredAt: Date.parse('2027-01-06T01:30Z') },
  ]);
  expect(
    NativeModules.AppleHealthKit.getWeightSamples.mock.lastCall[0].unit,
  ).toBe('kg');
});

test('hourly totals are summed by day, and phone and watch count once', async () => {
  const buildBucket = (startDate: string, value: number) => ({
    startDate,
    value,
    metadata: ['iPhone', 'Watch'].map((sourceName) => ({
      sourceName,
      quantity: value,
    })),
  });
  mockHealthKit({
    getDailyStepCountSamples: [
      null,
      [
        buildBucket('2027-01-06T23:00:00.000-0500', 1999.6),
        buildBucket('2027-01-06T08:00:00.000-0500', 3000.2),
      ],
    ],
  });

  expect(
    await appleHealthStore.readDailySteps({
      from: '2027-01-06',
      to: '2027-01-07',
    }),
  ).toEqual([{ localDate: '2027-01-06', steps: 5000 }]);
});

test('a native error rejects', async () => {
  mockHealthKit({
    getWeightSamples: [
      {
        code: 'ECOM.APPLE.HEALTHKIT6',
        message: 'Protected health data is inaccessible',
      },
    ],
  });

  await expect(appleHealthStore.readWeights(0)).rejects.toThrow(
    'Protected health data is inaccessible',
  );
});
