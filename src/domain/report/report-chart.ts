import { summarizeWeightSeries } from '@/domain/chart/chart-summary';
import {
  buildWeightChart,
  type WeightSeries,
} from '@/domain/chart/weight-chart';
import type { DateFormatter } from '@/domain/time/date-formatter';
import { WEIGHT_UNIT_LABELS } from '@/domain/weight/weight-units';

import { buildHtml } from './html';
import { SECTION_TITLE_HEIGHT, type Block } from './page-style';
import { renderEmptySection, renderSectionTitle } from './table-layout';

const CHART_HEIGHT = 180;

/** The geometry is sized for 12-unit labels, which this scale prints at 9 points. */
const UNITS_PER_POINT = 4 / 3;

export function renderWeightChart(
  series: WeightSeries,
  width: number,
  formatter: DateFormatter,
): Block {
  if (series.weights.length === 0) return renderEmptySection('Weight');

  const chart = buildWeightChart(
    series,
    { width: width * UNITS_PER_POINT, height: CHART_HEIGHT * UNITS_PER_POINT },
    formatter,
  );
  const { timeAxis, weightAxis, markers, top, bottom } = chart;
  const subtitle = `${WEIGHT_UNIT_LABELS[series.unit].toLowerCase()}${markers.length > 0 ? '; dashed lines mark a change of dose or medicine' : ''}`;

  const shapes = [
    ...weightAxis.ticks.map(
      ({ y, label }) =>
        buildHtml`<path d="M${timeAxis.left} ${y}H${timeAxis.right}" stroke="#d5d2c9"/><text y="${y + 4}">${label}</text>`,
    ),
    ...timeAxis.ticks.map(
      ({ x, label }) =>
        buildHtml`<text x="${x}" y="${chart.height - 5}" text-anchor="middle">${label}</text>`,
    ),
    ...markers.map(
      ({ x }) =>
        buildHtml`<path d="M${x} ${top - 5}V${bottom}" stroke="#1e2e2c" stroke-dasharray="3 4"/>`,
    ),
    ...markers.flatMap(({ label }) =>
      label
        ? [
            buildHtml`<text x="${label.x}" y="${label.y}" text-anchor="middle" font-size="11" font-weight="bold">${label.text}</text>`,
          ]
        : [],
    ),
    buildHtml`<path d="${chart.linePath}" fill="none" stroke="#1f5f5b" stroke-width="2" stroke-linejoin="round"/>`,
    ...chart.dots.map(
      ({ x, y }) =>
        buildHtml`<circle cx="${x}" cy="${y}" r="3.5" fill="#1f5f5b"/>`,
    ),
  ];

  return {
    html: buildHtml`${renderSectionTitle('Weight', subtitle)}<svg role="img" aria-label="${summarizeWeightSeries(series, formatter)}"
      width="${width}pt" height="${CHART_HEIGHT}pt" viewBox="0 0 ${chart.width} ${chart.height}" font-size="12" fill="#1e2e2c">${shapes}</svg>`,
    height: SECTION_TITLE_HEIGHT + CHART_HEIGHT,
  };
}
