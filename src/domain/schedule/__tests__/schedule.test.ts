import type { Weekday } from '@/domain/time/weekday';
import { buildLogbook, buildShot } from '@test/builders';
import nextShotCases from '@test/fixtures/next-shot-cases.json';
import { setTimeZone } from '@test/time-zone';

import { describeCountdown } from '../countdown';
import { findNextShotAt } from '../next-shot';
import { planReminder } from '../reminder';

describe('findNextShotAt', () => {
  test.each(nextShotCases)(
    '$name',
    ({ zone, shotWeekday, shotTime, now, latestShot, nextShot }) => {
      setTimeZone(zone);
      const logbook = buildLogbook({
        settings: { shotWeekday: shotWeekday as Weekday, shotTime },
        shots: latestShot ? [buildShot(latestShot)] : [],
      });

      expect(findNextShotAt(logbook, Date.parse(now))).toBe(
        Date.parse(nextShot),
      );
    },
  );

  test('keeps 20:00 across the start of summer time in Stockholm', () => {
    setTimeZone('Europe/Stockholm');
    const logbook = buildLogbook({
      settings: { shotTime: '20:00' },
      shots: [buildShot('2026-03-23T20:00')],
    });

    expect(findNextShotAt(logbook, Date.parse('2026-03-24T12:00'))).toBe(
      Date.parse('2026-03-30T20:00+02:00'),
    );
  });

  test('counts a shot just after midnight for the Monday before', () => {
    const logbook = buildLogbook({
      settings: { shotTime: '23:30' },
      shots: [buildShot('2027-01-05T00:10')],
    });

    expect(findNextShotAt(logbook, Date.parse('2027-01-05T00:11'))).toBe(
      Date.parse('2027-01-11T23:30'),
    );
  });
});

test.each([
  ['2027-01-07T12:00', '3 days', '21 hours'],
  ['2027-01-10T08:00', '1 day', '1 hour'],
  ['2027-01-10T09:00', '1 day', ''],
  ['2027-01-10T09:01', '23 hours', ''],
  ['2027-01-11T08:01', 'Under 1 hour', ''],
  ['2027-01-11T09:00', 'Due today', ''],
  ['2027-01-12T00:00', 'Due 1 day ago', ''],
  ['2027-01-13T08:00', 'Due 2 days ago', ''],
])('the countdown at %s reads "%s" "%s"', (now, headline, detail) => {
  expect(
    describeCountdown(Date.parse('2027-01-11T09:00'), Date.parse(now)),
  ).toMatchObject({ headline, detail });
});

describe('planReminder', () => {
  test.each([
    [
      'repeats after an on-time shot',
      '2027-01-11T09:05',
      '2027-01-11T09:06',
      true,
    ],
    [
      'is a one-off after an early shot',
      '2027-01-11T08:50',
      '2027-01-11T08:51',
      false,
    ],
    [
      'stands at the next slot while overdue',
      '2026-12-21T09:00',
      '2027-01-13T12:00',
      true,
    ],
  ])('%s', (_name, shotTime, now, repeatsWeekly) => {
    expect(
      planReminder(
        buildLogbook({ shots: [buildShot(shotTime)] }),
        Date.parse(now),
      ),
    ).toMatchObject({ at: Date.parse('2027-01-18T09:00'), repeatsWeekly });
  });

  test('does not repeat a time that a clock change shifted', () => {
    const logbook = buildLogbook({
      settings: { shotWeekday: 7, shotTime: '02:30' },
    });

    expect(planReminder(logbook, Date.parse('2027-03-10T12:00'))).toMatchObject(
      { at: Date.parse('2027-03-14T03:30'), repeatsWeekly: false },
    );
  });

  test('names no medicine or dose', () => {
    const reminder = planReminder(
      buildLogbook(),
      Date.parse('2027-01-07T12:00'),
    );

    expect(`${reminder?.title} ${reminder?.body}`).toBe(
      'Sennight Your weekly reminder. Tap to log it.',
    );
  });
});
