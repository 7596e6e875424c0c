import type { WeightSeries } from '@/domain/chart/weight-chart';
import {
  summarizeEffects,
  type EffectSummary,
} from '@/domain/check-in/effect-trends';
import type { EntryTables } from '@/domain/logbook/entries';
import type { Logbook, Regimen, Shot } from '@/domain/logbook/logbook';
import type { Settings } from '@/domain/logbook/settings';
import { sliceByDateRange } from '@/domain/shared/sorted-list';
import type { DateRange, LocalDate } from '@/domain/time/local-date';

export const MAX_QUESTIONS_LENGTH = 600;

export type ReportOptions = Pick<
  Settings,
  'reportName' | 'reportBirthDate' | 'reportQuestions'
> &
  Readonly<{ range: DateRange; includesNotes: boolean; createdOn: LocalDate }>;

export type ReportContent = ReportOptions &
  Readonly<{
    /** The present regimen and the latest shot, whatever the range. */
    activeRegimen: Regimen | undefined;
    lastShot: Shot | undefined;
    entries: EntryTables;
    /** Every regimen that overlaps the range, oldest first. */
    regimens: readonly Regimen[];
    weightSeries: WeightSeries;
    effectSummary: EffectSummary;
  }>;

export function sliceEntries(
  { shots, checkIns, weights }: EntryTables,
  range: DateRange,
): EntryTables {
  return {
    shots: sliceByDateRange(shots, range),
    checkIns: sliceByDateRange(checkIns, range),
    weights: sliceByDateRange(weights, range),
  };
}

export function buildReportContent(
  logbook: Logbook,
  options: ReportOptions,
): ReportContent {
  const { range } = options;
  const { regimens, settings } = logbook;
  const entries = sliceEntries(logbook, range);
  return {
    ...options,
    activeRegimen: regimens.at(-1),
    lastShot: logbook.shots.at(-1),
    entries,
    regimens: regimens.filter(
      ({ startedOn, endedOn }) =>
        startedOn <= range.to && (endedOn === null || endedOn > range.from),
    ),
    weightSeries: {
      weights: entries.weights,
      regimens,
      range,
      unit: settings.weightUnit,
    },
    effectSummary: summarizeEffects(entries.checkIns),
  };
}
