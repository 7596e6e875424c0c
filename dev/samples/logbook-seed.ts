import { toMicrograms } from '@/domain/dose/dose-rules';
import { isSameDosage, replaceRegimens } from '@/domain/dose/regimens';
import { applyChangeSet } from '@/domain/logbook/change-set';
import {
  EMPTY_LOGBOOK,
  type CheckIn,
  type Logbook,
  type Pen,
  type Shot,
  type WeightEntry,
} from '@/domain/logbook/logbook';
import { sortRows } from '@/domain/logbook/table-order';
import type { WeeklySlot } from '@/domain/schedule/next-shot';
import { getEntryZone } from '@/domain/time/entry-time';
import { toLocalDate, type Instant } from '@/domain/time/local-date';
import { joinDateTime, toInstant } from '@/domain/time/wall-clock';
import type { WeightUnit } from '@/domain/weight/weight-units';

/** A logbook in short form: ISO times, milligrams and no ids. */
export type LogbookSeed = WeeklySlot &
  Readonly<{
    medName: string;
    doseMg: number;
    weightUnit?: WeightUnit;
    shots?: readonly (Partial<Pick<Shot, 'siteId' | 'note' | 'medName'>> & {
      takenAt: string;
      doseMg?: number;
    })[];
    weights?: readonly (Partial<
      Pick<WeightEntry, 'source' | 'healthUuid' | 'note'>
    > & { date: string; kg: number })[];
    checkIns?: readonly (Partial<Pick<CheckIn, 'effects' | 'mood' | 'note'>> & {
      date: string;
    })[];
    pens?: readonly Omit<Pen, 'id'>[];
    /** Starts a regimen wherever the shots change dose, instead of one regimen throughout. */
    hasDoseHistory?: boolean;
  }>;

/** A date without a time is the start of that local day. */
function parseSeedTime(isoText: string): Instant {
  return isoText.includes('T')
    ? Date.parse(isoText)
    : toInstant(joinDateTime(isoText, '00:00'));
}

/** The logbook of someone who set the app up on the day of the earliest entry. */
export function buildSeededLogbook(
  seed: LogbookSeed,
  now: Instant,
  createId: () => string,
): Logbook {
  const { medName, shotWeekday, shotTime, weightUnit = 'kg' } = seed;

  const shots = (seed.shots ?? []).map(
    ({ takenAt: isoText, doseMg = seed.doseMg, ...fields }): Shot => {
      const takenAt = parseSeedTime(isoText);
      const defaults = { medName, siteId: null, penId: null, note: '' };
      return {
        id: createId(),
        takenAt,
        ...getEntryZone(takenAt),
        createdAt: takenAt,
        doseMcg: toMicrograms(doseMg),
        ...defaults,
        ...fields,
      };
    },
  );
  const weights = (seed.weights ?? []).map(
    ({ date, ...fields }): WeightEntry => {
      const measuredAt = parseSeedTime(date);
      return {
        id: createId(),
        measuredAt,
        ...getEntryZone(measuredAt),
        source: 'manual',
        healthUuid: null,
        note: '',
        ...fields,
      };
    },
  );
  const checkIns = (seed.checkIns ?? []).map(
    ({ date, ...fields }): CheckIn => ({
      id: createId(),
      localDate: toLocalDate(parseSeedTime(date)),
      effects: [],
      mood: null,
      note: '',
      ...fields,
    }),
  );

  const [startedOn = toLocalDate(now)] = [...shots, ...weights, ...checkIns]
    .map((row) => row.localDate)
    .sort();
  const doseChanges = sortRows('shots', shots).filter(
    (shot, index, sorted) =>
      index === 0 || !isSameDosage(shot, sorted[index - 1] as Shot),
  );
  const regimens =
    seed.hasDoseHistory && doseChanges.length > 0
      ? doseChanges.map((shot) => ({
          id: createId(),
          medName: shot.medName,
          doseMcg: shot.doseMcg,
          startedOn: shot.localDate,
        }))
      : [
          {
            id: createId(),
            medName,
            doseMcg: toMicrograms(seed.doseMg),
            startedOn,
          },
        ];
  const regimenChanges = replaceRegimens([], regimens);

  return applyChangeSet(EMPTY_LOGBOOK, {
    ...regimenChanges,
    settings: {
      ...regimenChanges.settings,
      shotWeekday,
      shotTime,
      weightUnit,
      disclaimerAcceptedAt: parseSeedTime(startedOn),
    },
    shots: { put: shots },
    weights: { put: weights },
    checkIns: { put: checkIns },
    pens: { put: seed.pens?.map((pen) => ({ id: createId(), ...pen })) },
  });
}
