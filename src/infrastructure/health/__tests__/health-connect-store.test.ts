import * as HealthConnect from 'react-native-health-connect';

import { healthConnectStore } from '../health-connect-store';

jest.mock('react-native-health-connect');

const library = HealthConnect as unknown as Record<
  keyof typeof HealthConnect,
  jest.Mock
>;

function grantReading(...recordTypes: string[]): void {
  library.getSdkStatus.mockResolvedValue(3);
  library.getGrantedPermissions.mockResolvedValue(
    recordTypes.map((recordType) => ({ accessType: 'read', recordType })),
  );
}

function buildRecord(id: string) {
  return {
    metadata: { id },
    time: '2027-01-06T12:00:00Z',
    weight: { inKilograms: 80, inPounds: 176.37 },
  };
}

test.each([1, 2])('SDK status %i is unavailable', async (status) => {
  library.getSdkStatus.mockResolvedValue(status);

  expect(await healthConnectStore.requestAccess()).toBe('unavailable');
});

test('an empty grant is a refusal', async () => {
  grantReading();

  expect(await healthConnectStore.requestAccess()).toBe('denied');
});

test('a grant of weight alone reads no steps', async () => {
  grantReading('Weight');

  expect(await healthConnectStore.requestAccess()).toBe('granted');
  expect(
    await healthConnectStore.readDailySteps({
      from: '2027-01-06',
      to: '2027-01-07',
    }),
  ).toEqual([]);
});

test('weights are read across pages until the token is null', async () => {
  grantReading('Weight');
  library.readRecords.mockImplementation(async (_type, { pageToken }) =>
    pageToken === 'next'
      ? { records: [buildRecord('b')], pageToken: null }
      : { records: [buildRecord('a')], pageToken: 'next' },
  );

  expect(await healthConnectStore.readWeights(0)).toMatchObject([
    { uuid: 'a', kg: 80 },
    { uuid: 'b' },
  ]);
});

test('steps are daily totals between local midnights', async () => {
  grantReading('Steps');
  library.aggregateGroupByPeriod.mockResolvedValue([
    {
      startTime: '2027-01-06T00:00',
      result: { COUNT_TOTAL: 5000, dataOrigins: ['phone', 'watch'] },
    },
    {
      startTime: '2027-01-07T00:00',
      result: { COUNT_TOTAL: 0, dataOrigins: [] },
    },
  ]);

  expect(
    await healthConnectStore.readDailySteps({
      from: '2027-01-06',
      to: '2027-01-07',
    }),
  ).toEqual([{ localDate: '2027-01-06', steps: 5000 }]);
  expect(
    library.aggregateGroupByPeriod.mock.lastCall[0].timeRangeFilter,
  ).toMatchObject({
    startTime: '2027-01-06T05:00:00.000Z',
    endTime: '2027-01-08T05:00:00.000Z',
  });
});

test('a failing read rejects', async () => {
  grantReading('Weight');
  library.readRecords.mockRejectedValue({ code: 'SERVICE_UNAVAILABLE' });

  await expect(healthConnectStore.readWeights(0)).rejects.toEqual({
    code: 'SERVICE_UNAVAILABLE',
  });
});
