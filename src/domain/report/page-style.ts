import type { PrintJob } from '@/domain/ports/printer';

import { buildHtml, type Html } from './html';

// Every length is in points. The layout code and the style sheet share these.
const PAGE_MARGIN = 36;
const FOOTER_HEIGHT = 30;
export const FONT_SIZE = 9;
export const LINE_HEIGHT = 12;
export const ROW_PADDING = 5;
export const CELL_PADDING = 6;
export const SECTION_TITLE_HEIGHT = 32;
export const COLUMN_GAP = 16;

/** A page box as tall as the paper can round up and spill onto a blank page. */
const PAGE_HEIGHT_TOLERANCE = 8;

const LETTER_REGIONS = [
  'US',
  'CA',
  'MX',
  'PR',
  'PH',
  'CL',
  'CO',
  'VE',
  'CR',
  'GT',
  'PA',
  'DO',
  'SV',
  'NI',
  'BZ',
];

type PageSize = PrintJob['pageSize'];

/** Markup with an upper bound on its height. */
export type Block = Readonly<{ html: Html; height: number }>;

export function getPageSize(regionCode: string | null): PageSize {
  return LETTER_REGIONS.includes(regionCode ?? '')
    ? { width: 612, height: 792 }
    : { width: 595, height: 842 };
}

export function getContentSize({ width, height }: PageSize): PageSize {
  return {
    width: width - 2 * PAGE_MARGIN,
    height: height - PAGE_HEIGHT_TOLERANCE - 1.5 * PAGE_MARGIN - FOOTER_HEIGHT,
  };
}

/** Margins are padding, because iOS ignores `@page` margins and Android has no option for them. */
export function renderStyleSheet(pageSize: PageSize): Html {
  const content = getContentSize(pageSize);
  return buildHtml`<style>
@page { size: ${pageSize.width}pt ${pageSize.height}pt; margin: 0 }
* { margin: 0; padding: 0 }
body { color: #1e2e2c; background: #fff; font: ${FONT_SIZE}pt/${LINE_HEIGHT}pt Helvetica, Arial, Roboto, sans-serif; overflow-wrap: break-word; -webkit-text-size-adjust: none }
.page { width: ${content.width}pt; padding: ${PAGE_MARGIN}pt ${PAGE_MARGIN}pt 0; page-break-inside: avoid }
.page + .page { page-break-before: always }
.content { min-height: ${content.height}pt }
footer { display: flex; justify-content: space-between; margin-top: 8pt; padding-top: 6pt; border-top: 0.75pt solid #8f8b7f; font-size: 8pt }
footer, .soft, th { color: #4a5856 }
h1 { color: #1f5f5b; font-size: 18pt; line-height: 24pt }
h2 { padding: 14pt 0 4pt; font-size: 11pt; line-height: 14pt }
h2 span { font-size: ${FONT_SIZE}pt; font-weight: normal }
.large { font-size: 12pt; line-height: 16pt }
.columns { display: flex; justify-content: space-between }
.figure { margin-top: 12pt; padding-top: 4pt; border-top: 1.5pt solid #1f5f5b }
table { width: 100%; border-spacing: 0; table-layout: fixed }
th, td { box-sizing: border-box; padding: 2pt ${CELL_PADDING}pt 2pt 0; border-bottom: 0.75pt solid #d5d2c9; text-align: left; vertical-align: top }
th { border-color: #4a5856 }
svg { display: block }
</style>`;
}
