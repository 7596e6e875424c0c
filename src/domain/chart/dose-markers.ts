import { formatDose } from '@/domain/dose/dose-format';
import { isSameDosage } from '@/domain/dose/regimens';
import type { Regimen } from '@/domain/logbook/logbook';
import { equalsIgnoringCase, truncateText } from '@/domain/shared/text';
import type { DateRange } from '@/domain/time/local-date';

import type { TimeAxis } from './time-axis';

const ROW_HEIGHT = 14;
const MAX_ROW_COUNT = 4;
const CHARACTER_WIDTH = 6.6;
const LABEL_GAP = 6;
const MAX_NAME_LENGTH = 14;

type DoseMarker = Readonly<{
  x: number;
  /** Null when changes are too close together to label them all. `x` is the centre and `y` the baseline. */
  label: Readonly<{ text: string; x: number; y: number }> | null;
}>;

/** The changes of dose or medicine within `range`. The text names the medicine only when it changed. */
export function listDoseChanges(
  regimens: readonly Regimen[],
  { from, to }: DateRange,
) {
  return regimens.flatMap((regimen, index) => {
    const { startedOn, medName, doseMcg } = regimen;
    const previous = regimens[index - 1];
    if (
      !previous ||
      isSameDosage(regimen, previous) ||
      startedOn < from ||
      startedOn > to
    )
      return [];
    const prefix = equalsIgnoringCase(medName, previous.medName)
      ? ''
      : `${truncateText(medName, MAX_NAME_LENGTH)} `;
    return [{ startedOn, text: prefix + formatDose(doseMcg) }];
  });
}

/** Places each label in the first row where it does not overlap an earlier one. */
export function buildDoseMarkers(
  regimens: readonly Regimen[],
  range: DateRange,
  axis: TimeAxis,
): DoseMarker[] {
  const rowEnds = Array<number>(MAX_ROW_COUNT).fill(-Infinity);
  return listDoseChanges(regimens, range).map(({ startedOn, text }) => {
    const x = axis.toDateX(startedOn);
    const halfWidth = (text.length * CHARACTER_WIDTH) / 2;
    const labelX = Math.max(halfWidth, Math.min(x, axis.right - halfWidth));
    const rowIndex = rowEnds.findIndex(
      (rowEnd) => rowEnd + LABEL_GAP <= labelX - halfWidth,
    );
    if (rowIndex === -1) return { x, label: null };
    rowEnds[rowIndex] = labelX + halfWidth;
    return { x, label: { text, x: labelX, y: (rowIndex + 1) * ROW_HEIGHT } };
  });
}
