import { EMPTY_LOGBOOK, type Logbook } from '@/domain/logbook/logbook';
import { TABLE_NAMES } from '@/domain/logbook/table-order';

import type { SqlConnection } from './sql-driver';
import {
  SQL_TABLE_NAMES,
  TABLE_DEFINITIONS,
  type ColumnType,
  type SqlTableName,
} from './table-definitions';

type ReadScope = 'all' | 'recent';

/** What Home needs of the tables that grow. Travel can date two check-ins after today's. */
const RECENT_ROW_FILTERS: Partial<Record<SqlTableName, string>> = {
  shots: 'takenAt IN (SELECT max(takenAt) FROM shots GROUP BY siteId)',
  weights: 'measuredAt = (SELECT max(measuredAt) FROM weights)',
  checkIns:
    'localDate IN (SELECT localDate FROM checkIns ORDER BY localDate DESC LIMIT 3)',
  stepDays: 'FALSE',
};

function buildJsonExpression(column: string, type: ColumnType): string {
  switch (type) {
    case 'boolean':
      return `json(iif(${column}, 'true', 'false'))`;
    case 'json':
      return `json(${column})`;
    case 'real':
      // SQLite's JSON functions print 15 digits, too few to restore a double.
      return `json(printf('%!.18g', ${column}))`;
    default:
      return column;
  }
}

function buildTableQuery(name: SqlTableName, scope: ReadScope): string {
  const { columns, orderBy } = TABLE_DEFINITIONS[name];
  const filter = (scope === 'recent' && RECENT_ROW_FILTERS[name]) || 'TRUE';
  const fields = Object.entries(columns).map(
    ([column, type]) => `'${column}', ${buildJsonExpression(column, type)}`,
  );
  return `(SELECT json_group_array(json_object(${fields.join(', ')}))
    FROM (SELECT * FROM ${name} WHERE ${filter} ORDER BY ${orderBy})) AS ${name}`;
}

/**
 * Reads every table in one statement, each as one JSON string. A result row
 * costs a native-to-JavaScript conversion, and a 20-year log has 16,000 of them.
 */
export async function readLogbook(
  connection: SqlConnection,
  scope: ReadScope,
): Promise<Logbook> {
  const jsonByTable = await connection.getFirstAsync<
    Record<SqlTableName, string>
  >(
    `SELECT ${SQL_TABLE_NAMES.map((name) => buildTableQuery(name, scope)).join(', ')}`,
  );
  if (!jsonByTable)
    throw new Error('readLogbook: the aggregate query returned no row');
  return {
    ...EMPTY_LOGBOOK,
    ...Object.fromEntries(
      TABLE_NAMES.map((name) => [name, JSON.parse(jsonByTable[name])]),
    ),
    settings: JSON.parse(jsonByTable.settings)[0] ?? EMPTY_LOGBOOK.settings,
    entitlement:
      JSON.parse(jsonByTable.entitlement)[0] ?? EMPTY_LOGBOOK.entitlement,
  };
}
