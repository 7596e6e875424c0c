import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';
import Papa from 'papaparse';

import type { EntryTables } from '@/domain/logbook/entries';
import type { Logbook } from '@/domain/logbook/logbook';
import { InputError } from '@/domain/shared/input-error';
import { logbookArbitrary } from '@test/arbitraries';
import { createTestId } from '@test/builders';
import expectedByFileName from '@test/fixtures/csv/expected.json';

import { createCsvFile } from '../export-csv';
import { openCsv, readCsvContents } from '../import-csv';
import { selectNewEntries } from '../merge-entries';

const CONTEXT = {
  regimens: [],
  now: Date.parse('2027-01-07T12:00Z'),
  createId: createTestId,
};

function exportText(logbook: Logbook): string {
  return createCsvFile(logbook, '2027-01-07').text;
}

async function importText(text: string) {
  return readCsvContents(
    openCsv(new TextEncoder().encode(text)),
    { dateOrder: 'dayFirst', weightUnit: 'kg' },
    CONTEXT,
  );
}

/** What a CSV carries: no ids or pens, and no order among simultaneous entries. */
function listComparableEntries({
  shots,
  checkIns,
  weights,
}: EntryTables): string[] {
  const fields = [
    'takenAt',
    'measuredAt',
    'utcOffsetMinutes',
    'localDate',
    'medName',
    'doseMcg',
    'siteId',
    'kg',
    'effects',
    'type',
    'severity',
    'mood',
    'note',
  ];
  return [
    ...shots,
    ...checkIns,
    ...weights.map((entry) => ({ ...entry, kg: entry.kg.toFixed(6) })),
  ]
    .map((entry) => JSON.stringify(entry, fields))
    .sort();
}

test('export then import gives the same shots, check-ins and weights', () =>
  fc.assert(
    fc.asyncProperty(logbookArbitrary, async (logbook) => {
      const { entries } = await importText(exportText(logbook));

      expect(listComparableEntries(entries)).toEqual(
        listComparableEntries(logbook),
      );
    }),
    { numRuns: 200 },
  ));

test("importing a logbook's own export adds nothing", () =>
  fc.assert(
    fc.asyncProperty(logbookArbitrary, async (logbook) => {
      expect(
        selectNewEntries(
          logbook,
          (await importText(exportText(logbook))).entries,
        ),
      ).toEqual({ shots: [], checkIns: [], weights: [] });
    }),
  ));

test('no exported cell can start a formula', () =>
  fc.assert(
    fc.property(logbookArbitrary, (logbook) => {
      const cells = Papa.parse<string[]>(exportText(logbook), {
        delimiter: ',',
      }).data.flat();

      expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
    }),
  ));

test('a mangled table is read or refused, and never crashes', () => {
  const texts = Object.keys(expectedByFileName).map((fileName) =>
    readFileSync(`test/fixtures/csv/${fileName}`, 'utf8'),
  );
  const editArbitrary = fc.tuple(
    fc.nat(),
    fc.nat({ max: 12 }),
    fc.oneof(
      fc.constantFrom(
        '',
        '"',
        ',',
        ';',
        '\n',
        '|',
        '\0',
        '99999',
        '-',
        'T',
        ':',
      ),
      fc.string(),
    ),
  );

  return fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...texts),
      fc.array(editArbitrary, { maxLength: 5 }),
      async (text, edits) => {
        const characters = [...text];
        for (const [position, deleteCount, insertion] of edits)
          characters.splice(position % text.length, deleteCount, insertion);
        const outcome = await importText(characters.join('')).catch(
          (error) => error,
        );

        if (!(outcome instanceof InputError))
          expect(outcome).toHaveProperty('entries');
      },
    ),
    { numRuns: 500 },
  );
});
