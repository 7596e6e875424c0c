import { applyChangeSet } from '@/domain/logbook/change-set';
import type { Logbook } from '@/domain/logbook/logbook';
import { findNextShotAt } from '@/domain/schedule/next-shot';
import {
  buildCheckIn,
  buildLogbook,
  buildPen,
  buildRegimen,
  buildShot,
  createTestId,
} from '@test/builders';
import { setTimeZone } from '@test/time-zone';

import type { Action } from '../actions/action';
import { importEntries } from '../actions/entry-actions';
import { deletePen } from '../actions/pen-actions';
import { deleteRegimen, saveRegimen } from '../actions/regimen-actions';
import {
  changeSchedule,
  moveReminder,
  pauseSchedule,
  resetNextShot,
  resumeSchedule,
  skipWeek,
} from '../actions/schedule-actions';
import { saveShot } from '../actions/shot-actions';

/** A Thursday. */
const NOW = Date.parse('2027-01-07T12:00');
const NO_ENTRIES = { shots: [], checkIns: [], weights: [] };

function runActions(logbook: Logbook, ...actions: Action[]): Logbook {
  return actions.reduce(
    (current, action) =>
      applyChangeSet(
        current,
        action(current, { now: NOW, createId: createTestId }),
      ),
    logbook,
  );
}

describe('the schedule', () => {
  const onTime = buildLogbook({ shots: [buildShot('2027-01-04T09:00')] });
  const overdue = buildLogbook({ shots: [buildShot('2026-12-07T09:00')] });
  const moveToFriday = moveReminder('2027-01-08T18:00');

  test.each([
    ['a skip', onTime, [skipWeek], '2027-01-18T09:00'],
    ['two skips', onTime, [skipWeek, skipWeek], '2027-01-25T09:00'],
    [
      'a skip before the first shot',
      buildLogbook(),
      [skipWeek],
      '2027-01-18T09:00',
    ],
    ['a skip while weeks overdue', overdue, [skipWeek], '2027-01-11T09:00'],
    [
      'a skip and a later time',
      onTime,
      [skipWeek, changeSchedule({ shotWeekday: 1, shotTime: '21:00' })],
      '2027-01-18T21:00',
    ],
    [
      'a skip taken back',
      onTime,
      [skipWeek, resetNextShot],
      '2027-01-11T09:00',
    ],
    [
      'a change to yesterday',
      overdue,
      [changeSchedule({ shotWeekday: 3, shotTime: '09:00' })],
      '2027-01-13T09:00',
    ],
    ['a resume', overdue, [pauseSchedule, resumeSchedule], '2027-01-11T09:00'],
    ['a move', onTime, [moveToFriday], '2027-01-08T18:00'],
    [
      'a move and then a back-dated shot',
      overdue,
      [moveToFriday, saveShot(buildShot('2027-01-04T09:00'))],
      '2027-01-11T09:00',
    ],
  ])('after %s', (_name, logbook, actions, expectedTime) => {
    expect(findNextShotAt(runActions(logbook, ...actions), NOW)).toBe(
      Date.parse(expectedTime),
    );
  });

  test('a skip survives travel west', () => {
    const skipped = runActions(onTime, skipWeek);
    setTimeZone('America/Los_Angeles');

    expect(findNextShotAt(skipped, NOW)).toBe(Date.parse('2027-01-18T09:00'));
  });
});

test('a second dose change on one day replaces the first', () => {
  const changes = [1000, 1700].map((doseMcg) =>
    saveRegimen(buildRegimen('2027-01-07', { doseMcg })),
  );

  expect(runActions(buildLogbook(), ...changes).regimens).toMatchObject([
    { doseMcg: 500 },
    { doseMcg: 1700 },
  ]);
});

test('deleting the active regimen reopens the one before', () => {
  const mistake = buildRegimen('2027-01-07', { medName: 'tirzepatide' });
  const logbook = buildLogbook();

  expect(
    runActions(logbook, saveRegimen(mistake), deleteRegimen(mistake.id)),
  ).toEqual(logbook);
});

test('deleting a pen keeps its shots', () => {
  const pen = buildPen();
  const logbook = buildLogbook({
    pens: [pen],
    shots: [buildShot('2027-01-04T09:00', { penId: pen.id })],
  });

  expect(runActions(logbook, deletePen(pen.id))).toMatchObject({
    pens: [],
    shots: [{ penId: null }],
  });
});

describe('importEntries', () => {
  test('derives the earlier dose history', () => {
    const shots = [
      buildShot('2025-11-03T09:00', { doseMcg: 250 }),
      buildShot('2025-11-10T09:00', { doseMcg: 250 }),
      buildShot('2025-12-01T09:00'),
    ];

    expect(
      runActions(buildLogbook(), importEntries({ ...NO_ENTRIES, shots }))
        .regimens,
    ).toMatchObject([
      { doseMcg: 250, startedOn: '2025-11-03', endedOn: '2025-12-01' },
      { doseMcg: 500, startedOn: '2025-12-01', endedOn: null },
    ]);
  });

  test('does not repeat a shot that was typed with another time', () => {
    const logbook = buildLogbook({ shots: [buildShot('2027-01-04T09:00')] });

    expect(
      runActions(
        logbook,
        importEntries({
          ...NO_ENTRIES,
          shots: [buildShot('2027-01-04T20:12', { medName: 'Wegovy' })],
        }),
      ),
    ).toEqual(logbook);
  });

  test('adds the missing half of a split dose', () => {
    const shots = [
      buildShot('2027-01-04T07:00'),
      buildShot('2027-01-04T07:02'),
    ];

    expect(
      runActions(
        buildLogbook({ shots: shots.slice(1) }),
        importEntries({ ...NO_ENTRIES, shots }),
      ).shots,
    ).toEqual(shots);
  });

  test('never replaces a check-in', () => {
    const logbook = buildLogbook({
      checkIns: [buildCheckIn('2027-01-04', { note: 'Mine' })],
    });

    expect(
      runActions(
        logbook,
        importEntries({
          ...NO_ENTRIES,
          checkIns: [buildCheckIn('2027-01-04')],
        }),
      ),
    ).toEqual(logbook);
  });
});
