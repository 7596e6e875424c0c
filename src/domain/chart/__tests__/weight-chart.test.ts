import type { Regimen, WeightEntry } from '@/domain/logbook/logbook';
import { createDateFormatter } from '@/domain/time/date-formatter';
import { HOUR_MS } from '@/domain/time/local-date';
import { buildRegimen, buildWeight } from '@test/builders';
import { TEST_LOCALE } from '@test/test-device';

import { buildWeightChart } from '../weight-chart';

function buildChart(weights: WeightEntry[], regimens: Regimen[] = []) {
  return buildWeightChart(
    {
      weights,
      regimens,
      unit: 'kg',
      range: { from: '2027-01-01', to: '2027-03-01' },
    },
    { width: 354, height: 200 },
    createDateFormatter(TEST_LOCALE),
  );
}

test('one weight is a dot in the middle of the plot', () => {
  const { dots, top, bottom } = buildChart([
    buildWeight('2027-01-15T07:00', 80),
  ]);

  expect(dots).toMatchObject([{ y: (top + bottom) / 2 }]);
});

test('two equal weights are a level line', () => {
  expect(
    buildChart([
      buildWeight('2027-01-01T00:00', 80),
      buildWeight('2027-03-01T00:00', 80),
    ]).linePath,
  ).toBe('M38 93L333 93');
});

test('the axis does not start at zero', () => {
  const chart = buildChart(
    [101, 100.4, 99.8].map((kg, index) =>
      buildWeight(`2027-01-1${index}T07:00`, kg),
    ),
  );

  expect(chart.weightAxis.ticks.map(({ label }) => label)).toEqual([
    '98',
    '99',
    '100',
    '101',
    '102',
  ]);
});

test('points are spaced by time', () => {
  const { dots } = buildChart(
    ['01-01', '01-02', '03-01'].map((date) =>
      buildWeight(`2027-${date}T00:00`, 80),
    ),
  );

  expect(dots.map(({ x }) => x)).toEqual([38, 43, 333]);
});

test('downsampling keeps a single spike', () => {
  const start = Date.parse('2027-01-01T00:00');
  const weights = Array.from({ length: 1400 }, (_, index) =>
    buildWeight(
      new Date(start + index * HOUR_MS).toISOString(),
      index === 701 ? 90 : 80,
    ),
  );
  const chart = buildChart(weights);
  const { x, y } = chart.toPoint(weights[701] as WeightEntry);

  expect(chart.linePath).toContain(`L${x} ${y}`);
  expect(chart.linePath.split('L').length).toBeLessThan(320);
});

test('the cursor finds the nearest entry', () => {
  const weights = [
    buildWeight('2027-01-01T00:00', 82),
    buildWeight('2027-03-01T00:00', 80),
  ];

  expect(
    [0, 185, 186, 400].map((x) => buildChart(weights).findNearestEntry(x)?.kg),
  ).toEqual([82, 82, 80, 80]);
});

test('close dose markers take separate rows, and name a changed medicine', () => {
  const regimens = [
    buildRegimen('2026-12-01'),
    buildRegimen('2027-01-20', { doseMcg: 1000 }),
    buildRegimen('2027-01-22', { medName: 'tirzepatide', doseMcg: 5000 }),
  ];

  expect(
    buildChart([buildWeight('2027-01-15T07:00', 80)], regimens).markers,
  ).toMatchObject([
    { label: { text: '1 mg', y: 14 } },
    { label: { text: 'tirzepatide 5 mg', y: 28 } },
  ]);
});
