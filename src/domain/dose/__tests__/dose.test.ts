import * as v from 'valibot';

import { formatDose, formatDoseAmount } from '../dose-format';
import { doseTextSchema } from '../dose-rules';

test.each([
  ['0.5', '0.5 mg'],
  ['0,5', '0.5 mg'],
  ['.25', '0.25 mg'],
  [' 2.4 ', '2.4 mg'],
  ['5.0', '5 mg'],
])('"%s" prints as %s', (text, expected) => {
  expect(formatDose(v.parse(doseTextSchema, text))).toBe(expected);
});

test.each([
  ['', /Enter the dose/],
  ['.', /Use digits/],
  ['1.2.3', /Use digits/],
  ['1e1', /Use digits/],
  ['2 5', /Use digits/],
  ['-1', /Use digits/],
  ['0', /above 0/],
  ['20.05', /up to 20/],
  ['0.2501', /steps of 0.05/],
])('"%s" is refused with its reason', (text, expectedReason) => {
  expect(() => v.parse(doseTextSchema, text)).toThrow(expectedReason);
});

test('every 0.05 mg step up to 20 mg reads back unchanged', () => {
  const doses = Array.from({ length: 400 }, (_, index) => 50 * (index + 1));

  expect(
    doses.map((doseMcg) => v.parse(doseTextSchema, formatDoseAmount(doseMcg))),
  ).toEqual(doses);
});
