import { formatDosage, formatDose } from '@/domain/dose/dose-format';
import { getSiteLabel } from '@/domain/sites/sites';
import type { DateFormatter } from '@/domain/time/date-formatter';
import { formatWeight, formatWeightChange } from '@/domain/weight/weight-units';

import { buildHtml } from './html';
import { COLUMN_GAP, FONT_SIZE, LINE_HEIGHT, type Block } from './page-style';
import type { ReportContent } from './report-content';
import { estimateLineCount } from './text-measure';

// In points, as in the style sheet's h1, .large and .figure rules.
const TITLE_HEIGHT = 24;
const LARGE_FONT_SIZE = 12;
const LARGE_LINE_HEIGHT = 16;
const FIGURE_SPACING = 18;

type KeyFigure = Readonly<{
  label: string;
  value: string;
  details: readonly string[];
}>;

function estimateLargeTextHeight(text: string, width: number): number {
  // Bold type is up to a tenth wider.
  return (
    estimateLineCount(text, width / (1.1 * LARGE_FONT_SIZE)) * LARGE_LINE_HEIGHT
  );
}

export function renderHeader(
  { range, createdOn, reportName, reportBirthDate }: ReportContent,
  width: number,
  formatter: DateFormatter,
): Block {
  const lines = [
    reportName,
    reportBirthDate ? `Born ${formatter.formatDate(reportBirthDate)}` : '',
    formatter.formatDateRange(range),
  ].filter(Boolean);
  return {
    html: buildHtml`<div class="columns"><h1>Sennight injection log</h1><p class="soft">Created ${formatter.formatDate(createdOn)}</p></div>
      ${lines.map((line) => buildHtml`<p class="large"><bdi>${line}</bdi></p>`)}`,
    height: lines.reduce(
      (sum, line) => sum + estimateLargeTextHeight(line, width),
      TITLE_HEIGHT,
    ),
  };
}

function buildWeightFigure(
  { weightSeries: { weights, unit } }: ReportContent,
  { formatDate }: DateFormatter,
): KeyFigure {
  const [first] = weights;
  const latest = weights.at(-1);
  if (!first || !latest)
    return { label: 'Weight change', value: '–', details: [] };
  if (first === latest)
    return {
      label: 'Weight (one entry)',
      value: formatWeight(first.kg, unit),
      details: [formatDate(first.localDate)],
    };
  return {
    label: 'Weight change',
    value: formatWeightChange(first.kg, latest.kg, unit),
    details: [
      `First ${formatWeight(first.kg, unit)}, ${formatDate(first.localDate)}`,
      `Latest ${formatWeight(latest.kg, unit)}, ${formatDate(latest.localDate)}`,
    ],
  };
}

function listKeyFigures(
  content: ReportContent,
  formatter: DateFormatter,
): KeyFigure[] {
  const { activeRegimen, lastShot } = content;
  return [
    {
      label: 'Present medicine',
      value: activeRegimen ? formatDosage(activeRegimen) : '–',
      details: activeRegimen
        ? [`Since ${formatter.formatDate(activeRegimen.startedOn)}`]
        : [],
    },
    {
      label: 'Last shot',
      value: lastShot
        ? formatter.formatDate(lastShot.localDate)
        : 'None logged',
      details: lastShot
        ? [
            `${formatDose(lastShot.doseMcg)}, ${getSiteLabel(lastShot.siteId).toLowerCase()}`,
          ]
        : [],
    },
    buildWeightFigure(content, formatter),
  ];
}

export function renderKeyFigures(
  content: ReportContent,
  width: number,
  formatter: DateFormatter,
): Block {
  const figures = listKeyFigures(content, formatter);
  const figureWidth = (width + COLUMN_GAP) / figures.length - COLUMN_GAP;

  const heights = figures.map(({ value, details }) => {
    const smallLineCount = details.reduce(
      (sum, detail) => sum + estimateLineCount(detail, figureWidth / FONT_SIZE),
      1,
    );
    return (
      FIGURE_SPACING +
      smallLineCount * LINE_HEIGHT +
      estimateLargeTextHeight(value, figureWidth)
    );
  });
  const columns = figures.map(
    ({
      label,
      value,
      details,
    }) => buildHtml`<div class="figure" style="width:${figureWidth}pt">
      <p class="soft">${label}</p><p class="large"><b>${value}</b></p>${details.map((detail) => buildHtml`<p>${detail}</p>`)}</div>`,
  );
  return {
    html: buildHtml`<div class="columns">${columns}</div>`,
    height: Math.max(...heights),
  };
}
