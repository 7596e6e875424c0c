import {
  SEVERITIES,
  STANDARD_EFFECT_TYPES,
} from '@/domain/check-in/side-effects';
import type { SideEffect } from '@/domain/logbook/logbook';
import { SITE_IDS } from '@/domain/sites/sites';
import {
  addLocalDays,
  MINUTE_MS,
  toLocalDate,
  type Instant,
  type LocalDate,
} from '@/domain/time/local-date';
import { joinDateTime, toInstant } from '@/domain/time/wall-clock';
import { getWeekday } from '@/domain/time/weekday';

import type { LogbookSeed } from './logbook-seed';
import { createSeededRandom, type SeededRandom } from './seeded-random';

const NOTES = [
  'After breakfast',
  'Travelling this week',
  'Slept badly',
  'Long walk, café after',
  'New box',
];

/** Made-up doses, each from its share of the log onwards. */
const DOSE_STAGES = [
  { fromProgress: 0, medName: 'semaglutide', doseMg: 0.25 },
  { fromProgress: 0.08, medName: 'semaglutide', doseMg: 0.5 },
  { fromProgress: 0.25, medName: 'semaglutide', doseMg: 1 },
  { fromProgress: 0.6, medName: 'tirzepatide', doseMg: 5 },
  { fromProgress: 0.92, medName: 'tirzepatide', doseMg: 7.5 },
] as const;

const DAYS_SINCE_LAST_SHOT = 3;

function listDatesEndingOn(lastDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) =>
    addLocalDays(lastDate, index + 1 - dayCount),
  );
}

function pickTime(
  random: SeededRandom,
  localDate: LocalDate,
  earliestTime: string,
  now: Instant,
): Instant {
  return Math.min(
    now,
    toInstant(joinDateTime(localDate, earliestTime)) +
      random.nextInteger(0, 50) * MINUTE_MS,
  );
}

function pickNote(random: SeededRandom): string {
  return random.nextFraction() < 0.2 ? random.pickItem(NOTES) : '';
}

function pickEffects(random: SeededRandom): SideEffect[] {
  return STANDARD_EFFECT_TYPES.filter(
    (_, index) => random.nextFraction() < 0.2 / (1 + index),
  ).map((type) => ({
    type,
    severity: random.pickItem([1, 1, ...SEVERITIES] as const),
  }));
}

function computeWeightKg(random: SeededRandom, dayIndex: number): number {
  const trendKg =
    80 +
    24 * Math.exp(-dayIndex / 420) +
    0.8 * Math.sin(dayIndex / 37) +
    1.5 * Math.sin(dayIndex / 310);
  return Math.round((trendKg + 0.5 * random.nextFraction()) * 10) / 10;
}

/** A lifelike log that ends at `now`: weekly shots, and a check-in and a weight each day. */
export function generateSampleLog(
  years: number,
  now: Instant,
  seed = 1,
): LogbookSeed {
  const random = createSeededRandom(seed);
  const today = toLocalDate(now);
  const dates = listDatesEndingOn(today, Math.round(years * 365));
  const shotWeekday = getWeekday(addLocalDays(today, -DAYS_SINCE_LAST_SHOT));

  const shots = dates
    .filter((date) => getWeekday(date) === shotWeekday)
    .map((date, index, shotDates) => {
      const { medName, doseMg } =
        DOSE_STAGES.findLast(
          (stage) => stage.fromProgress <= index / shotDates.length,
        ) ?? DOSE_STAGES[0];
      return {
        takenAt: new Date(pickTime(random, date, '08:40', now)).toISOString(),
        medName,
        doseMg,
        siteId:
          random.nextFraction() < 0.85
            ? SITE_IDS[index % SITE_IDS.length]
            : random.pickItem(SITE_IDS),
        note: pickNote(random),
      };
    });

  return {
    medName: DOSE_STAGES[0].medName,
    doseMg: DOSE_STAGES[0].doseMg,
    shotWeekday,
    shotTime: '09:00',
    hasDoseHistory: true,
    shots,
    weights: dates.map((date, index) => ({
      date: new Date(pickTime(random, date, '07:00', now)).toISOString(),
      kg: computeWeightKg(random, index),
    })),
    checkIns: dates.map((date) => ({
      date,
      effects: pickEffects(random),
      mood: random.pickItem([null, 2, 3, 4, 4, 5] as const),
      note: pickNote(random),
    })),
  };
}

/** What a health store holds after `dayCount` days of evening weighings and steps. */
export function generateHealthData(dayCount: number, now: Instant, seed = 1) {
  const random = createSeededRandom(seed);
  const dates = listDatesEndingOn(toLocalDate(now), dayCount);
  return {
    samples: dates.map((date, index) => ({
      uuid: `health-sample-${date}`,
      measuredAt: pickTime(random, date, '19:00', now),
      kg: computeWeightKg(random, index + Math.max(0, 730 - dayCount)),
    })),
    stepDays: dates.map((localDate) => ({
      localDate,
      steps: random.nextInteger(3000, 12_000),
    })),
  };
}
