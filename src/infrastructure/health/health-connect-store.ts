import {
  aggregateGroupByPeriod,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type {
  HealthAccess,
  HealthStore,
  HealthWeightSample,
} from '@/domain/ports/health-store';

import { toIsoInterval } from './iso-interval';

async function canRead(recordType: 'Weight' | 'Steps'): Promise<boolean> {
  const permissions = await getGrantedPermissions();
  return permissions.some(
    (permission) =>
      permission.accessType === 'read' && permission.recordType === recordType,
  );
}

async function checkAccess(): Promise<HealthAccess> {
  if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE)
    return 'unavailable';
  await initialize();
  return (await canRead('Weight')) || (await canRead('Steps'))
    ? 'granted'
    : 'denied';
}

export const healthConnectStore: HealthStore = {
  name: 'Health Connect',
  checkAccess,

  async requestAccess() {
    if ((await checkAccess()) === 'unavailable') return 'unavailable';
    await requestPermission([
      { accessType: 'read', recordType: 'Weight' },
      { accessType: 'read', recordType: 'Steps' },
      // Optional, and never listed as granted. Without it, reads reach back 30 days.
      { accessType: 'read', recordType: 'ReadHealthDataHistory' },
    ]);
    return checkAccess();
  },

  async readWeights(until) {
    if (!(await canRead('Weight'))) return [];
    const samples: HealthWeightSample[] = [];
    let pageToken: string | undefined;
    do {
      const page = await readRecords('Weight', {
        timeRangeFilter: {
          operator: 'before',
          endTime: new Date(until).toISOString(),
        },
        ...(pageToken && { pageToken }),
      });
      for (const { metadata, time, weight } of page.records) {
        if (metadata?.id)
          samples.push({
            uuid: metadata.id,
            measuredAt: Date.parse(time),
            kg: weight.inKilograms,
          });
      }
      // The last page's token is null or empty, although its type says undefined.
      pageToken = page.pageToken;
    } while (pageToken);
    return samples;
  },

  async readDailySteps(range) {
    if (!(await canRead('Steps'))) return [];
    const { start, end } = toIsoInterval(range);
    const days = await aggregateGroupByPeriod({
      recordType: 'Steps',
      timeRangeFilter: { operator: 'between', startTime: start, endTime: end },
      timeRangeSlicer: { period: 'DAYS', length: 1 },
    });
    // `startTime` comes back as local time without a zone.
    return days
      .map(({ startTime, result }) => ({
        localDate: startTime.slice(0, 10),
        steps: result.COUNT_TOTAL,
      }))
      .filter(({ steps }) => steps > 0);
  },
};
