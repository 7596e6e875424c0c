import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

import { buildImportPreview } from '@dev/import-preview';
import { createTestId } from '@test/builders';
import expectedByFileName from '@test/fixtures/csv/expected.json';
import { setTimeZone } from '@test/time-zone';

import { openCsv, readCsvContents } from '../import-csv';

const NOW = Date.parse('2027-01-07T12:00Z');

function previewText(text: string) {
  return buildImportPreview(new TextEncoder().encode(text), NOW);
}

test.each(Object.entries(expectedByFileName))(
  '%s gives its expected preview',
  async (fileName, expected) => {
    setTimeZone('Europe/Berlin');

    expect(
      await buildImportPreview(
        readFileSync(`test/fixtures/csv/${fileName}`),
        NOW,
      ),
    ).toMatchObject(expected);
  },
);

test.each([
  ['semicolons and a decimal comma', 'DATE;WEIGHT (KG)\r\n31.03.2026;93,5\r\n'],
  ['tabs and old Mac line ends', 'date\tweight_kg\r2026/03/31\t93.5'],
  [
    'a title, a separator hint and empty rows',
    '\ufeffsep=,\nMy log,\n\nDate,Weight (kg)\n,\n3/31/26,93.5\n\n',
  ],
  ['spaces before quoted fields', 'Date, Weight (kg)\n"Mar 31, 2026", "93,5"'],
  ['a row of units', 'Date,Weight\n,kg\n31-Mar-26,93.5'],
  ['a unit column', 'Date,Weight,Unit\n20260331,93.5,kg'],
  [
    'a unit in the cell',
    'Day,Date,Weight\nTue,"Tuesday, 31st March 2026",93.5 kg',
  ],
  ['a serial date and an exponent', 'Date,Weight (kg)\n46112,9.35E+01'],
  ['stones and pounds in one cell', 'Date,Weight\n2026-03-31,14 st 10.13 lb'],
  [
    'stones and pounds in two columns',
    'Date,Pounds,Stones\n2026-03-31,10.13,14',
  ],
  [
    'a trend and a target before the weight',
    'dateTime,Trend (kg),Target weight (kg),Recorded (kg)\n2026-03-31 07:00,94,80,93.5',
  ],
  [
    'an average in brackets before the weight',
    'Date,Weight (7-day average),Weight (kg)\n2026-03-31,94,93.5',
  ],
  [
    'a second table below',
    'Body\nDate,Weight (kg)\n2026-03-31,93.5\n\nSleep\nDate,Minutes\n2026-03-30,380',
  ],
])('%s reads as one weight', async (_name, text) => {
  expect((await previewText(text)).weights).toMatchObject([
    { date: '2026-03-31', kg: 93.5 },
  ]);
});

test.each([
  ['Wegovy® 1,7 mg', 'Wegovy'],
  ['1.7mg Wegovy', 'Wegovy'],
  ['Wegovy (1.7 mg)', 'Wegovy'],
  ['Semaglutide + B12 1.7 mg', 'Semaglutide + B12'],
  ['Оземпик 1.7 mg', 'Оземпик'],
])('the shot "%s" is %s at 1.7 mg', async (cell, medName) => {
  expect(
    (await previewText(`Date;Shot\n2026-03-31;${cell}`)).shots,
  ).toMatchObject([{ medName, doseMg: 1.7 }]);
});

test.each([
  ['micrograms', 'Date,Dose (mcg)\n2026-03-31,5', /milligrams only/],
  ['syringe units', 'Date,Dose\n2026-03-31,10 units', /milligrams only/],
  [
    'a unit column in ml',
    'Date,Dose,Unit\n2026-03-31,0.5,ml',
    /milligrams only/,
  ],
  [
    'a concentration',
    'Date,Shot\n2026-03-31,Tirzepatide 10 mg/ml',
    /no dose in mg/,
  ],
  [
    'a range of doses',
    'Date,Shot\n2026-03-31,Tirzepatide 2.5-5 mg',
    /no dose in mg/,
  ],
  [
    'an unquoted decimal comma',
    'Date,Weight (kg)\n2026-03-31,93,5',
    /do not line up/,
  ],
  [
    'the same before a note',
    'Date,Dose (mg),Notes\n2026-03-31,2,5',
    /do not line up/,
  ],
  ['an impossible date', 'Date,Weight (kg)\n2026-02-30,93', /not a date/],
  ['a date without a year', 'Date,Weight (kg)\n31 Mar,93', /not a date/],
  ['a future date', 'Date,Weight (kg)\n2027-02-01,93', /in the future/],
  ['an impossible time', 'Date,Time,Dose\n2026-03-31,25:00,1', /not a time/],
])('%s skips the line with its reason', async (_name, text, expectedReason) => {
  expect(await previewText(text)).toMatchObject({
    shots: [],
    weights: [],
    skippedLines: [2],
    skippedReasons: [expect.stringMatching(expectedReason)],
  });
});

test('line numbers count the breaks inside a quoted note', async () => {
  expect(
    (
      await previewText(
        'Date,Weight (kg),Note\n2026-03-30,93,"a\nb"\n2026-03-31,heavy,',
      )
    ).skippedLines,
  ).toEqual([4]);
});

test('a list of side effects keeps names and severities', async () => {
  expect(
    (
      await previewText(
        'Date,Symptoms\n2026-03-31,"severe headache, Diarrhoea (5); Hiccups"',
      )
    ).checkIns,
  ).toMatchObject([
    {
      effects: [
        { type: 'headache', severity: 3 },
        { type: 'diarrhea', severity: 2 },
        { type: 'Hiccups', severity: 1 },
      ],
    },
  ]);
});

test("translated headers in Shotsy's layout are known by unit and values", async () => {
  expect(
    await previewText(
      'Date,Shot,Shot Notes,Pain Level,Erfasstes Gewicht (kg),Übelkeit,Sodbrennen\n2026-03-31,,,2,93.5,8,3',
    ),
  ).toMatchObject({
    weights: [{ kg: 93.5 }],
    checkIns: [
      {
        effects: [
          { type: 'nausea', severity: 3 },
          { type: 'Sodbrennen', severity: 1 },
        ],
      },
    ],
  });
});

test('rows of one day merge into one check-in', async () => {
  expect(
    (
      await previewText(
        'Date,Symptom,Note\n2026-03-31,mild nausea,Morning\n2026-03-31,severe nausea,Evening',
      )
    ).checkIns,
  ).toMatchObject([
    { effects: [{ type: 'nausea', severity: 3 }], note: 'Morning · Evening' },
  ]);
});

test('dates that prove both orders raise the question', async () => {
  expect(
    (await previewText('Date,Weight (kg)\n13/01/2026,93\n01/14/2026,92'))
      .questions,
  ).toEqual(['dateOrder']);
});

test('the answers decide day order and unit', async () => {
  const file = openCsv(new TextEncoder().encode('Date,Weight\n03/04/2026,200'));
  const { entries } = await readCsvContents(
    file,
    { dateOrder: 'monthFirst', weightUnit: 'lb' },
    { regimens: [], now: NOW, createId: createTestId },
  );

  expect(entries.weights).toMatchObject([
    { localDate: '2026-03-04', kg: expect.closeTo(90.718, 3) },
  ]);
});

test.each([
  ['an empty file', Buffer.from(''), /is empty/],
  ['a workbook', Buffer.from('PK\x03\x04'), /workbook/],
  ['Latin-1', Buffer.from('Date,Note\n2026-03-31,café', 'latin1'), /not UTF-8/],
  ['UTF-16', Buffer.from('\ufeffDate,Weight', 'utf16le'), /not UTF-8/],
  ['no date column', Buffer.from('Weight (kg)\n93'), /No date column/],
  [
    'no data column',
    Buffer.from('Date,Steps\n2026-03-31,9000'),
    /No dose, weight or side-effect column/,
  ],
  [
    'an unclosed quote',
    Buffer.from('Date,Weight (kg),Note\n2026-03-30,93,"oops\n2026-03-31,92,'),
    /line 2/,
  ],
  ['over 16 MiB', Buffer.alloc(16 * 1024 * 1024 + 1), /over 16 MiB/],
  [
    '200,001 rows',
    Buffer.from(`Date,Weight\n${'a,1\n'.repeat(200_001)}`),
    /200,000 rows/,
  ],
  ['one huge line', Buffer.from(','.repeat(70_000)), /over 64 KiB/],
])('%s is refused with its cause', (_name, bytes, expectedMessage) => {
  expect(() => openCsv(bytes)).toThrow(expectedMessage);
});

test('papaparse never has to guess the line ending, which is quadratic on Hermes', async () => {
  const parse = jest.spyOn(Papa, 'parse');
  await previewText('Date,Weight (kg)\r\n2026-03-31,93');

  expect(
    new Set(parse.mock.calls.map(([, options]) => options?.newline)),
  ).toEqual(new Set(['\n']));
});
