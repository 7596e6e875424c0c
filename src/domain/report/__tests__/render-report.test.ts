import type { Logbook } from '@/domain/logbook/logbook';
import {
  buildCheckIn,
  buildLogbook,
  buildRegimen,
  buildShot,
  buildWeight,
} from '@test/builders';
import { TEST_LOCALE } from '@test/test-device';

import { renderReport } from '../render-report';
import { buildReportContent, type ReportOptions } from '../report-content';

function renderJob(
  logbook: Logbook,
  options: Partial<ReportOptions> = {},
  locale = TEST_LOCALE,
) {
  const defaults = {
    range: { from: '2026-12-01', to: '2026-12-31' },
    createdOn: '2027-01-07',
    reportName: '',
    reportBirthDate: null,
    reportQuestions: '',
    includesNotes: false,
  };
  return renderReport(
    buildReportContent(logbook, { ...defaults, ...options }),
    locale,
  );
}

function renderText(...parameters: Parameters<typeof renderJob>): string {
  return renderJob(...parameters).html.replace(/(<[^>]*>|\s)+/g, ' ');
}

const logbook = buildLogbook({
  regimens: [
    buildRegimen('2026-10-01', { doseMcg: 250, endedOn: '2026-11-01' }),
    buildRegimen('2026-11-01', { endedOn: '2026-12-15' }),
    buildRegimen('2026-12-15', { doseMcg: 1000 }),
  ],
  shots: [
    buildShot('2026-11-30T23:59'),
    buildShot('2026-12-31T23:59', { doseMcg: 1000, note: 'Private note' }),
  ],
  weights: [
    buildWeight('2026-11-30T07:00', 120),
    buildWeight('2026-12-01T07:00', 96),
    buildWeight('2026-12-31T07:00', 90),
  ],
  checkIns: [
    buildCheckIn('2026-12-02', { effects: [{ type: 'nausea', severity: 1 }] }),
    buildCheckIn('2026-12-03', { effects: [{ type: 'nausea', severity: 3 }] }),
    buildCheckIn('2026-12-04', { effects: [{ type: 'nausea', severity: 1 }] }),
    buildCheckIn('2026-12-05'),
  ],
});

test.each([
  // 6 of 96 is 6.25%.
  [
    'the weight change',
    '−6.0 kg (−6.3%) First 96.0 kg, 1 Dec 2026 Latest 90.0 kg, 31 Dec 2026',
  ],
  // (1 + 3 + 1) / 3 is 1.67.
  [
    'the side effects',
    '4 days checked in Effect Days Mean* Highest Nausea 3 1.7 Severe',
  ],
  [
    'the overlapping regimens',
    'Dose Since 15 Dec 2026 semaglutide 1 mg 1 Nov 2026 – 14 Dec 2026 semaglutide 0.5 mg Side effects',
  ],
  [
    'the shots in range',
    'Shots 1 logged Date Medicine Dose Site 31 Dec 2026 semaglutide 1 mg Left thigh',
  ],
])('the report states %s', (_name, expectedText) => {
  expect(renderText(logbook)).toContain(expectedText);
});

test('notes appear only when switched on', () => {
  expect(renderText(logbook)).not.toContain('Private note');
  expect(renderText(logbook, { includesNotes: true })).toContain(
    'Private note',
  );
});

test('each of the four sections of an empty range says so', () => {
  expect(
    renderText(logbook, {
      range: { from: '2020-01-01', to: '2020-02-01' },
    }).match(/No entries in this range/g),
  ).toHaveLength(4);
});

test('typed markup stays text in every field', () => {
  const markup = '"><script>';
  const markupLogbook = buildLogbook({
    regimens: [
      buildRegimen('2026-11-01', { endedOn: '2026-12-10' }),
      buildRegimen('2026-12-10', { medName: markup }),
    ],
    shots: [buildShot('2026-12-14T09:00', { medName: markup, note: markup })],
    weights: [buildWeight('2026-12-14T07:00', 90, { note: markup })],
    checkIns: [
      buildCheckIn('2026-12-14', {
        effects: [{ type: markup, severity: 1 }],
        note: markup,
      }),
    ],
  });
  const { html } = renderJob(markupLogbook, {
    includesNotes: true,
    reportName: markup,
    reportQuestions: markup,
  });

  expect(html).not.toContain('<script');
  expect(html).toContain('&quot;&gt;&lt;script&gt;');
});

test.each([
  ['US', 612],
  ['DE', 595],
])('region %s prints %i points wide', (regionCode, width) => {
  expect(
    renderJob(logbook, {}, { ...TEST_LOCALE, regionCode }).pageSize.width,
  ).toBe(width);
});

test('months are in letters in a language that numbers them', () => {
  expect(
    renderText(logbook, {}, { ...TEST_LOCALE, languageTag: 'ja-JP' }),
  ).toContain('1 Dec 2026 – 31 Dec 2026');
});
