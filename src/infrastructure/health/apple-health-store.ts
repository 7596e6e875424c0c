import { parseISO } from 'date-fns/parseISO';
import { NativeModules } from 'react-native';
import type { HealthValue } from 'react-native-health';

import type { HealthAccess, HealthStore } from '@/domain/ports/health-store';
import { toLocalDate, type LocalDate } from '@/domain/time/local-date';

import { toIsoInterval } from './iso-interval';

type HealthKitMethod =
  | 'isAvailable'
  | 'initHealthKit'
  | 'getWeightSamples'
  | 'getDailyStepCountSamples';

/**
 * Calls the native module directly. The library's JavaScript copies it with
 * Object.assign, which finds no methods under the New Architecture.
 */
function callHealthKit<Result>(
  method: HealthKitMethod,
  ...options: object[]
): Promise<Result> {
  return new Promise((resolve, reject) => {
    NativeModules.AppleHealthKit[method](
      ...options,
      (error: { message: string } | null, result: Result) => {
        if (error)
          reject(
            new Error(`AppleHealthKit.${method} failed: ${error.message}`),
          );
        else resolve(result);
      },
    );
  });
}

/** HealthKit prompts only for types that the user has not answered for, and must precede a query. */
async function requestAccess(): Promise<HealthAccess> {
  if (!(await callHealthKit<boolean>('isAvailable'))) return 'unavailable';
  await callHealthKit('initHealthKit', {
    permissions: { read: ['Weight', 'StepCount'], write: [] },
  });
  return 'granted';
}

/** The library's offsets have no colon, a form that Date.parse need not accept. */
function parseSampleTime(startDate: string): number {
  return parseISO(startDate).getTime();
}

export const appleHealthStore: HealthStore = {
  name: 'Apple Health',
  requestAccess,
  checkAccess: requestAccess,

  async readWeights(until) {
    const samples = await callHealthKit<Required<HealthValue>[]>(
      'getWeightSamples',
      {
        // The default unit is pounds.
        unit: 'kg',
        startDate: new Date(0).toISOString(),
        endDate: new Date(until).toISOString(),
      },
    );
    return samples.map(({ id, value, startDate }) => ({
      uuid: id,
      kg: value,
      measuredAt: parseSampleTime(startDate),
    }));
  },

  async readDailySteps(range) {
    const { start, end } = toIsoInterval(range);
    // HealthKit's statistics count overlapping phone and watch steps once. The
    // buckets are hourly, because 24-hour ones would drift at a clock change.
    const buckets = await callHealthKit<HealthValue[]>(
      'getDailyStepCountSamples',
      { startDate: start, endDate: end, period: 60 },
    );
    const stepsByDate = new Map<LocalDate, number>();
    for (const { startDate, value } of buckets) {
      const localDate = toLocalDate(parseSampleTime(startDate));
      stepsByDate.set(localDate, (stepsByDate.get(localDate) ?? 0) + value);
    }
    return [...stepsByDate].map(([localDate, steps]) => ({
      localDate,
      steps: Math.round(steps),
    }));
  },
};
