import {
  formatEffectType,
  SEVERITY_LABELS,
} from '@/domain/check-in/side-effects';
import { formatDose, formatRegimenPeriod } from '@/domain/dose/dose-format';
import { buildTimeline, isCheckIn } from '@/domain/logbook/entries';
import { formatCount } from '@/domain/shared/text';
import { getSiteLabel } from '@/domain/sites/sites';
import type { DateFormatter } from '@/domain/time/date-formatter';

import type { ReportContent } from './report-content';
import type { Table } from './table-layout';

function defineColumns(
  weightByHeading: Readonly<Record<string, number>>,
): Table['columns'] {
  const totalWeight = Object.values(weightByHeading).reduce(
    (sum, weight) => sum + weight,
    0,
  );
  return Object.entries(weightByHeading).map(([heading, weight]) => ({
    heading,
    share: weight / totalWeight,
  }));
}

/** Newest first, so that page one keeps the recent periods of a long history. */
export function buildDoseTable(
  { regimens }: ReportContent,
  formatter: DateFormatter,
): Table {
  return {
    title: 'Dose history',
    subtitle: '',
    columns: defineColumns({ Period: 52, Medicine: 29, Dose: 19 }),
    rows: regimens
      .toReversed()
      .map((regimen) => [
        formatRegimenPeriod(regimen, formatter),
        regimen.medName,
        formatDose(regimen.doseMcg),
      ]),
  };
}

export function buildEffectTable({
  effectSummary: { checkInCount, effects },
}: ReportContent): Table {
  const rows = effects.map(
    ({ type, dayCount, severitySum, highestSeverity }) => [
      formatEffectType(type),
      String(dayCount),
      (Math.round((10 * severitySum) / dayCount) / 10).toFixed(1),
      SEVERITY_LABELS[highestSeverity],
    ],
  );
  return {
    title: 'Side effects',
    subtitle: `${formatCount(checkInCount, 'day')} checked in`,
    columns: defineColumns({ Effect: 44, Days: 15, 'Mean*': 16, Highest: 25 }),
    rows:
      checkInCount > 0 && rows.length === 0
        ? [['None recorded', '', '', '']]
        : rows,
  };
}

/** Null when the user wrote none. */
export function buildQuestionTable({
  reportQuestions,
}: ReportContent): Table | null {
  const rows = reportQuestions
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => [line]);
  return rows.length === 0
    ? null
    : {
        title: 'Questions for my doctor',
        subtitle: '',
        columns: defineColumns({ 'In my own words': 1 }),
        rows,
      };
}

export function buildShotTable(
  { entries: { shots }, includesNotes }: ReportContent,
  { formatDate }: DateFormatter,
): Table {
  return {
    title: 'Shots',
    subtitle: `${shots.length} logged`,
    columns: defineColumns({
      Date: 15,
      Medicine: 17,
      Dose: 10,
      Site: 22,
      ...(includesNotes && { Note: 36 }),
    }),
    rows: shots.map(({ localDate, medName, doseMcg, siteId, note }) => [
      formatDate(localDate),
      medName,
      formatDose(doseMcg),
      getSiteLabel(siteId),
      ...(includesNotes ? [note] : []),
    ]),
  };
}

/** The notes on check-ins and weights. Null when notes are off or there are none. */
export function buildNoteTable(
  { entries, includesNotes }: ReportContent,
  { formatDate }: DateFormatter,
): Table | null {
  if (!includesNotes) return null;
  const rows = buildTimeline({ ...entries, shots: [] })
    .filter(({ note }) => note !== '')
    .reverse()
    .map((entry) => [
      formatDate(entry.localDate),
      isCheckIn(entry) ? 'Check-in' : 'Weight',
      entry.note,
    ]);
  return rows.length === 0
    ? null
    : {
        title: 'Other notes',
        subtitle: '',
        columns: defineColumns({ Date: 15, Entry: 17, Note: 68 }),
        rows,
      };
}
