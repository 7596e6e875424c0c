import { buildPen, buildShot } from '@test/builders';

import { findMatchingPen, findRunOutDate, listPenSupplies } from '../supplies';

const NOW = Date.parse('2027-01-07T12:00');

test('a back-dated shot from a 4-dose pen leaves 3', () => {
  const pen = buildPen();

  expect(
    listPenSupplies({
      pens: [pen],
      shots: [buildShot('2026-06-01T09:00', { penId: pen.id })],
    }),
  ).toMatchObject([{ dosesLeft: 3 }]);
});

test('a pen finished by hand has no doses left', () => {
  expect(
    listPenSupplies({
      pens: [buildPen({ finishedManually: true, initialDosesUsed: 2 })],
      shots: [],
    }),
  ).toMatchObject([{ dosesUsed: 2, dosesLeft: 0 }]);
});

test('a pen in use is matched before an unopened one', () => {
  const supplies = listPenSupplies({
    pens: [buildPen(), buildPen({ label: 'In use', initialDosesUsed: 1 })],
    shots: [],
  });

  expect(
    findMatchingPen(supplies, { medName: 'Semaglutide', doseMcg: 500 })?.label,
  ).toBe('In use');
});

test.each([
  [0, '2027-01-11T09:00', null],
  [1, '2027-01-11T09:00', '2027-01-11'],
  [4, '2027-01-11T09:00', '2027-02-01'],
  [2, '2026-12-14T09:00', '2027-01-14'],
])(
  '%i doses with the next shot at %s run out on %s',
  (dosesLeft, nextShot, expected) => {
    expect(findRunOutDate(dosesLeft, Date.parse(nextShot), NOW)).toBe(expected);
  },
);
