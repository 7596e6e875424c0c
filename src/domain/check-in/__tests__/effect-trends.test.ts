import { buildCheckIn, buildRegimen, buildShot } from '@test/builders';

import {
  summarizeByDaySinceShot,
  summarizeByDosePeriod,
} from '../effect-trends';

const NAUSEA = { effects: [{ type: 'nausea', severity: 1 as const }] };
const checkIns = [
  buildCheckIn('2027-01-03', NAUSEA),
  buildCheckIn('2027-01-04'),
  buildCheckIn('2027-01-05', NAUSEA),
  buildCheckIn('2027-01-20'),
];

test('the day of a dose change counts for the new period', () => {
  const regimens = [
    buildRegimen('2027-01-01', { endedOn: '2027-01-04' }),
    buildRegimen('2027-01-04'),
  ];

  expect(summarizeByDosePeriod({ regimens, checkIns })).toMatchObject([
    { checkInCount: 3, effects: [{ dayCount: 1 }] },
    { checkInCount: 1, effects: [{ dayCount: 1 }] },
  ]);
});

test('days are grouped by the latest shot before them', () => {
  const summaries = summarizeByDaySinceShot({
    shots: [buildShot('2027-01-04T21:00')],
    checkIns,
  });

  expect(summaries.map(({ checkInCount }) => checkInCount)).toEqual([
    1, 1, 0, 0, 0, 0, 0, 1,
  ]);
});
