import Papa from 'papaparse';

import { MOOD_LABELS } from '@/domain/check-in/side-effects';
import { formatDoseAmount } from '@/domain/dose/dose-format';
import {
  buildTimeline,
  getEntryInstant,
  isCheckIn,
  isShot,
  type Entry,
} from '@/domain/logbook/entries';
import type { Logbook } from '@/domain/logbook/logbook';
import type { TextFile } from '@/domain/ports/file-gateway';
import { getSiteLabel } from '@/domain/sites/sites';
import { toWallClockMs } from '@/domain/time/entry-time';
import type { LocalDate } from '@/domain/time/local-date';
import { toDisplayValue } from '@/domain/weight/weight-units';

import { FORMULA_PATTERN } from './cell-text';
import { formatEffectList } from './parse-effects';
import { formatUtcOffset } from './parse-time';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/** One row for each shot, check-in and weight, oldest first. */
export function createCsvFile(logbook: Logbook, today: LocalDate): TextFile {
  const { weightUnit } = logbook.settings;
  const weightHeading = `Weight (${weightUnit === 'kg' ? 'kg' : 'lb'})`;
  const penLabelById = new Map(
    logbook.pens.map(({ id, label }) => [id, label]),
  );

  function buildCells(entry: Entry) {
    if (isCheckIn(entry))
      return {
        'Side effects': formatEffectList(entry.effects),
        Mood: entry.mood && MOOD_LABELS[entry.mood],
      };
    const timeCells = {
      Time: new Date(
        toWallClockMs(getEntryInstant(entry), entry.utcOffsetMinutes),
      )
        .toISOString()
        .slice(11, 19),
      'UTC offset': formatUtcOffset(entry.utcOffsetMinutes),
    };
    if (!isShot(entry)) {
      // Fifteen digits drop only the rounding error of the unit conversion.
      return {
        ...timeCells,
        [weightHeading]: Number(
          toDisplayValue(entry.kg, weightUnit).toPrecision(15),
        ),
        Source: entry.source,
      };
    }
    return {
      ...timeCells,
      Medicine: entry.medName,
      'Dose (mg)': formatDoseAmount(entry.doseMcg),
      Site: entry.siteId && getSiteLabel(entry.siteId),
      Pen: entry.penId && penLabelById.get(entry.penId),
    };
  }

  const fields = [
    'Date',
    'Time',
    'UTC offset',
    'Medicine',
    'Dose (mg)',
    'Site',
    'Pen',
    weightHeading,
    'Source',
    'Side effects',
    'Mood',
    'Note',
  ];
  const data = buildTimeline(logbook)
    .reverse()
    .map((entry) => ({
      Date: entry.localDate,
      Note: entry.note,
      ...buildCells(entry),
    }));
  const text = Papa.unparse(
    { fields, data },
    { escapeFormulae: FORMULA_PATTERN },
  );
  return {
    name: `Sennight-${today}.csv`,
    mimeType: 'text/csv',
    text: BYTE_ORDER_MARK + text,
  };
}
