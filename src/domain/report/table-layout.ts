import { buildHtml, type Html } from './html';
import {
  CELL_PADDING,
  FONT_SIZE,
  LINE_HEIGHT,
  ROW_PADDING,
  SECTION_TITLE_HEIGHT,
  type Block,
} from './page-style';
import { estimateLineCount } from './text-measure';

const SINGLE_ROW_HEIGHT = LINE_HEIGHT + ROW_PADDING;

export type Table = Readonly<{
  title: string;
  subtitle: string;
  /** `share` is the column's fraction of the table's width. */
  columns: readonly Readonly<{ heading: string; share: number }>[];
  rows: readonly (readonly string[])[];
}>;

export function renderSectionTitle(title: string, subtitle: string): Html {
  return buildHtml`<h2>${title} <span class="soft">${subtitle}</span></h2>`;
}

export function renderEmptySection(title: string): Block {
  return {
    html: buildHtml`${renderSectionTitle(title, '')}<p class="soft">No entries in this range</p>`,
    height: SECTION_TITLE_HEIGHT + LINE_HEIGHT,
  };
}

function estimateRowHeight(
  cells: readonly string[],
  { columns }: Table,
  width: number,
): number {
  const lineCounts = columns.map(({ share }, index) =>
    estimateLineCount(
      cells[index] ?? '',
      (share * width - CELL_PADDING) / FONT_SIZE,
    ),
  );
  return Math.max(...lineCounts) * LINE_HEIGHT + ROW_PADDING;
}

function renderTable(
  { title, subtitle, columns, rows }: Table,
  isTruncated: boolean,
): Html {
  const headings = columns.map(
    ({ heading, share }) =>
      buildHtml`<th style="width:${100 * share}%">${heading}</th>`,
  );
  const body = rows.map(
    (cells) =>
      buildHtml`<tr>${cells.map((cell) => buildHtml`<td dir="auto">${cell}</td>`)}</tr>\n`,
  );
  const continuation = isTruncated
    ? buildHtml`<p class="soft">Continues on a later page.</p>`
    : '';
  return buildHtml`${renderSectionTitle(title, subtitle)}<table><thead><tr>${headings}</tr></thead><tbody>${body}</tbody></table>${continuation}`;
}

/** Renders the whole rows of `table` that fit. `block` is null if none does, `remainder` if all do. */
export function layOutTable(
  table: Table,
  width: number,
  maxHeight: number,
): Readonly<{ block: Block | null; remainder: Table | null }> {
  if (table.rows.length === 0) {
    const block = renderEmptySection(table.title);
    return block.height <= maxHeight
      ? { block, remainder: null }
      : { block: null, remainder: table };
  }

  // The title, the header row and the continuation line.
  let height = SECTION_TITLE_HEIGHT + SINGLE_ROW_HEIGHT + LINE_HEIGHT;
  let rowCount = 0;
  for (const cells of table.rows) {
    const rowHeight = estimateRowHeight(cells, table, width);
    if (height + rowHeight > maxHeight) break;
    height += rowHeight;
    rowCount++;
  }

  if (rowCount === 0) return { block: null, remainder: table };
  const isTruncated = rowCount < table.rows.length;
  return {
    block: {
      html: renderTable(
        { ...table, rows: table.rows.slice(0, rowCount) },
        isTruncated,
      ),
      height,
    },
    remainder: isTruncated
      ? { ...table, subtitle: 'continued', rows: table.rows.slice(rowCount) }
      : null,
  };
}

export function sumHeights(blocks: readonly Block[]): number {
  return blocks.reduce((sum, { height }) => sum + height, 0);
}

/** Flows `tables` after `firstPage`, repeating a table's title and header on each page. */
export function paginateTables(
  firstPage: readonly Block[],
  tables: readonly Table[],
  size: Readonly<{ width: number; height: number }>,
): Block[][] {
  let page = [...firstPage];
  const pages = [page];

  function startPage(): void {
    page = [];
    pages.push(page);
  }
  for (const table of tables) {
    // A table that needs a page break anyway starts on a new page.
    if (
      layOutTable(table, size.width, size.height - sumHeights(page)).remainder
    )
      startPage();
    let pendingTable: Table | null = table;
    while (pendingTable) {
      const { block, remainder } = layOutTable(
        pendingTable,
        size.width,
        size.height - sumHeights(page),
      );
      if (block) page.push(block);
      if (page.length === 0)
        throw new RangeError(
          `paginateTables: a row of "${table.title}" is taller than ${size.height} pt`,
        );
      if (remainder) startPage();
      pendingTable = remainder;
    }
  }
  return pages;
}
