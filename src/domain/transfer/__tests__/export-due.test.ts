import { buildLogbook, buildWeight } from '@test/builders';

import { isExportDue } from '../export-due';

const weights = [buildWeight('2027-01-01T07:00', 90)];

test.each([
  ['2027-03-01', false],
  ['2027-03-02', true],
])(
  'with an unexported entry of 1 January, on %s an export is due: %s',
  (today, expected) => {
    expect(isExportDue(buildLogbook({ weights }), today)).toBe(expected);
  },
);

test('an old export that holds every entry is enough', () => {
  expect(
    isExportDue(
      buildLogbook({
        weights,
        settings: { lastExportAt: Date.parse('2027-01-02T12:00') },
      }),
      '2028-01-01',
    ),
  ).toBe(false);
});
