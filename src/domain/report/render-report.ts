import { DISCLAIMER_TEXT, DISCLAIMER_TITLE } from '@/domain/logbook/disclaimer';
import type { Locale } from '@/domain/ports/device';
import type { PrintJob } from '@/domain/ports/printer';
import {
  createDateFormatter,
  type DateFormatter,
} from '@/domain/time/date-formatter';

import { buildHtml, type Html } from './html';
import {
  COLUMN_GAP,
  getContentSize,
  getPageSize,
  LINE_HEIGHT,
  renderStyleSheet,
  type Block,
} from './page-style';
import { renderWeightChart } from './report-chart';
import type { ReportContent } from './report-content';
import { renderHeader, renderKeyFigures } from './report-summary';
import {
  buildDoseTable,
  buildEffectTable,
  buildNoteTable,
  buildQuestionTable,
  buildShotTable,
} from './report-tables';
import { layOutTable, paginateTables, sumHeights } from './table-layout';

const DOSE_TABLE_SHARE = 0.54;

type Size = PrintJob['pageSize'];

/** The dose history beside the side effects. */
function layOutSummaryTables(
  content: ReportContent,
  { width, height }: Size,
  formatter: DateFormatter,
) {
  const doseWidth = DOSE_TABLE_SHARE * width;
  const effectWidth = width - doseWidth - COLUMN_GAP;
  const doses = layOutTable(
    buildDoseTable(content, formatter),
    doseWidth,
    height,
  );
  const effects = layOutTable(
    buildEffectTable(content),
    effectWidth,
    height - LINE_HEIGHT,
  );
  const footnote =
    content.effectSummary.effects.length > 0
      ? '*Severity: 1 mild, 2 moderate, 3 severe'
      : '';
  const block: Block = {
    html: buildHtml`<div class="columns">
      <div style="width:${doseWidth}pt">${doses.block?.html ?? ''}</div>
      <div style="width:${effectWidth}pt">${effects.block?.html ?? ''}<p class="soft">${footnote}</p></div></div>`,
    height: Math.max(
      doses.block?.height ?? 0,
      (effects.block?.height ?? 0) + LINE_HEIGHT,
    ),
  };
  return { block, remainders: [doses.remainder, effects.remainder] };
}

/** Page one starts every summary section. Rows that do not fit there follow before the shots. */
function layOutPages(
  content: ReportContent,
  size: Size,
  formatter: DateFormatter,
): Block[][] {
  const { width } = size;
  const leadingBlocks = [
    renderHeader(content, width, formatter),
    renderKeyFigures(content, width, formatter),
    renderWeightChart(content.weightSeries, width, formatter),
  ];
  const freeHeight = size.height - sumHeights(leadingBlocks);

  const questionTable = buildQuestionTable(content);
  const questions =
    questionTable && layOutTable(questionTable, width, freeHeight / 2);
  const summaries = layOutSummaryTables(
    content,
    { width, height: freeHeight - (questions?.block?.height ?? 0) },
    formatter,
  );

  const firstPage = [
    ...leadingBlocks,
    summaries.block,
    questions?.block ?? null,
  ].filter((block) => block !== null);
  const tables = [
    questions?.remainder ?? null,
    ...summaries.remainders,
    buildShotTable(content, formatter),
    buildNoteTable(content, formatter),
  ];
  return paginateTables(
    firstPage,
    tables.filter((table) => table !== null),
    size,
  );
}

function renderPage(
  blocks: readonly Block[],
  index: number,
  pages: readonly unknown[],
): Html {
  return buildHtml`<section class="page"><div class="content">${blocks.map(({ html }) => html)}</div>
<footer><p>${DISCLAIMER_TITLE}. ${DISCLAIMER_TEXT}</p><p>Page ${index + 1} of ${pages.length}</p></footer></section>\n`;
}

/** A self-contained document: no script, and no remote font or image. */
export function renderReport(content: ReportContent, locale: Locale): PrintJob {
  // Some languages abbreviate a month as a number, which a reader could take for the day.
  const formatter = createDateFormatter(
    locale.languageTag.startsWith('en')
      ? locale
      : { ...locale, languageTag: 'en-GB' },
  );
  const pageSize = getPageSize(locale.regionCode);
  const pages = layOutPages(content, getContentSize(pageSize), formatter);
  const title = `Sennight report ${content.range.from} to ${content.range.to}`;
  const { markup } = buildHtml`<!doctype html>
<html lang="en"><head><meta charset="utf-8"><title>${title}</title>${renderStyleSheet(pageSize)}</head>
<body>${pages.map(renderPage)}</body></html>`;
  return {
    html: markup,
    fileName: `${title.replaceAll(' ', '-')}.pdf`,
    pageSize,
  };
}
