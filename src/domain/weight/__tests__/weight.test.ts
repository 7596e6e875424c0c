import * as v from 'valibot';

import { weightInputSchema } from '../weight-rules';
import {
  formatWeight,
  formatWeightChange,
  type WeightUnit,
} from '../weight-units';

function parseWeight(unit: WeightUnit, amount: string, pounds = ''): number {
  return v.parse(weightInputSchema, { unit, amount, pounds });
}

test('a decimal comma is a decimal point', () => {
  expect(parseWeight('kg', '93,5')).toBe(93.5);
});

test('every 0.1 lb from 44.1 to 881.8 reads back unchanged', () => {
  const amounts = Array.from({ length: 8818 - 441 + 1 }, (_, index) =>
    ((441 + index) / 10).toFixed(1),
  );

  expect(
    amounts.filter(
      (amount) =>
        formatWeight(parseWeight('lb', amount), 'lb') !== `${amount} lb`,
    ),
  ).toEqual([]);
});

test('63.49 kg is 10 st 0 lb', () => {
  expect(formatWeight(63.49, 'st')).toBe('10 st 0 lb');
});

test('two weights that display alike show no change', () => {
  expect(formatWeightChange(80.04, 79.96, 'kg')).toBe('0.0 kg (0.0%)');
});

test.each([
  ['kg', '', '', 'Enter your weight.'],
  ['kg', '19.9', '', '20 to 400 kg'],
  ['kg', '400.1', '', '20 to 400 kg'],
  ['st', '14.5', '', 'whole stones'],
  ['st', '14', '14', 'fewer than 14'],
] as const)(
  '%s "%s" "%s" is refused',
  (unit, amount, pounds, expectedReason) => {
    expect(() => parseWeight(unit, amount, pounds)).toThrow(expectedReason);
  },
);
