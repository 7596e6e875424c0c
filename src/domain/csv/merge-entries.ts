import { isSameDosage, replaceRegimens } from '@/domain/dose/regimens';
import type { ChangeSet } from '@/domain/logbook/change-set';
import {
  getEntryInstant,
  isShot,
  type EntryTables,
} from '@/domain/logbook/entries';
import type { Regimen, Shot, WeightEntry } from '@/domain/logbook/logbook';
import { MINUTE_MS } from '@/domain/time/local-date';

type TimedEntry = Shot | WeightEntry;

function getAmount(entry: TimedEntry): number {
  return isShot(entry) ? entry.doseMcg : Math.round(10 * entry.kg);
}

/** The same amount in the same minute; failing that, on the same day, since times are often typed from memory. */
const MATCH_KEY_BUILDERS = [
  (entry: TimedEntry) =>
    `${Math.floor(getEntryInstant(entry) / MINUTE_MS)}/${getAmount(entry)}`,
  (entry: TimedEntry) => `${entry.localDate}/${getAmount(entry)}`,
];

/** Each existing entry accounts for one imported entry at most, so two equal shots in a day both arrive. */
function subtractExisting<Row extends TimedEntry>(
  imported: readonly Row[],
  existing: readonly Row[],
): readonly Row[] {
  let unmatchedImported = imported;
  let unmatchedExisting = existing;
  for (const buildKey of MATCH_KEY_BUILDERS) {
    const existingByKey = new Map<string, Row[]>();
    for (const row of unmatchedExisting) {
      const key = buildKey(row);
      const group = existingByKey.get(key) ?? [];
      group.push(row);
      existingByKey.set(key, group);
    }
    unmatchedImported = unmatchedImported.filter(
      (row) => existingByKey.get(buildKey(row))?.pop() === undefined,
    );
    unmatchedExisting = [...existingByKey.values()].flat();
  }
  return unmatchedImported;
}

/** The entries of `imported` that `existing` does not hold yet. A day keeps the check-in it has. */
export function selectNewEntries(
  existing: EntryTables,
  imported: EntryTables,
): EntryTables {
  const checkInDates = new Set(
    existing.checkIns.map(({ localDate }) => localDate),
  );
  return {
    shots: subtractExisting(imported.shots, existing.shots),
    checkIns: imported.checkIns.filter(
      ({ localDate }) => !checkInDates.has(localDate),
    ),
    weights: subtractExisting(imported.weights, existing.weights),
  };
}

/** Extends the dose history backwards over `shots` that precede it. Later periods stay as they are. */
export function deriveEarlierRegimens(
  regimens: readonly Regimen[],
  shots: readonly Shot[],
  createId: () => string,
): ChangeSet {
  const [firstRegimen, ...laterRegimens] = regimens;
  if (!firstRegimen) return {};

  const derived: Omit<Regimen, 'endedOn'>[] = [];
  for (const { medName, doseMcg, localDate } of shots.filter(
    (shot) => shot.localDate < firstRegimen.startedOn,
  )) {
    const previous = derived.at(-1);
    if (!previous || !isSameDosage(previous, { medName, doseMcg }))
      derived.push({ id: createId(), medName, doseMcg, startedOn: localDate });
  }

  const lastDerived = derived.at(-1);
  if (!lastDerived) return {};
  // Sharing its start date makes the first regimen replace the equal period before it.
  const startedOn = isSameDosage(lastDerived, firstRegimen)
    ? lastDerived.startedOn
    : firstRegimen.startedOn;
  return replaceRegimens(regimens, [
    ...derived,
    { ...firstRegimen, startedOn },
    ...laterRegimens,
  ]);
}
