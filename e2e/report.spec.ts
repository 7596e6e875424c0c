import { expect } from '@playwright/test';
import { extractText } from 'unpdf';

import type { AppPage } from './support/app-page';
import { test } from './support/fixtures';

/** Prints the app's HTML with the network off, and reads each page's text back from the PDF. */
async function printReport({ page, pressButtons }: AppPage) {
  await page.context().setOffline(true);
  await pressButtons('Create PDF');
  await expect
    .poll(() => page.evaluate(() => sennightDev.printed()))
    .not.toBeNull();

  const documentPage = await page.context().newPage();
  await documentPage.setContent(
    (await page.evaluate(() => sennightDev.printed()))!,
  );
  const { text } = await extractText(
    new Uint8Array(await documentPage.pdf({ preferCSSPageSize: true })),
  );
  return {
    documentPage,
    pageTexts: text.map((pageText) => pageText.replace(/\s+/g, ' ')),
  };
}

function expectFooterOnEachPage(pageTexts: readonly string[]): void {
  for (const [index, pageText] of pageTexts.entries()) {
    expect(pageText).toMatch(
      new RegExp(
        `not medical advice.*Page ${index + 1} of ${pageTexts.length}$`,
      ),
    );
  }
}

test.beforeEach(({ app }) =>
  app.page.evaluate(() => sennightDev.setPro('active')),
);

test('the PDF holds both tables, the curve and the disclaimer', async ({
  app,
  page,
}) => {
  await app.seedLogbook({
    shots: ['2026-12-21', '2026-12-28', '2027-01-04'].map((date) => ({
      takenAt: `${date}T09:00`,
      siteId: 'thigh_left',
    })),
    weights: [
      { date: '2026-12-20T07:00', kg: 100 },
      { date: '2027-01-10T07:00', kg: 97.5 },
    ],
  });
  await app.pressButtons('Doctor report');
  const { pageTexts, documentPage } = await printReport(app);

  expect(pageTexts[0]).toContain('−2.5 kg (−2.5%)');
  expect(pageTexts[0]).toContain(
    'Period Medicine Dose Since 20 Dec 2026 semaglutide 0.5 mg',
  );
  expect(pageTexts[0]?.match(/semaglutide 0.5 mg Left thigh/g)).toHaveLength(3);
  expectFooterOnEachPage(pageTexts);
  await expect(
    documentPage.getByRole('img', { name: /Weight chart, 2 entries/ }),
  ).toBeVisible();
  expect(await page.evaluate(() => sennightDev.shared())).toMatchObject({
    name: 'Sennight-report-2026-10-14-to-2027-01-11.pdf',
  });
});

test('five years keep the summary on page one, and the header on every page after it', async ({
  app,
  page,
}) => {
  await page.evaluate(() => sennightDev.sample(5));
  await app.pressButtons('Doctor report', 'All time');
  await app.enterText('Questions for my doctor', 'Can I travel with the pens?');
  const { pageTexts } = await printReport(app);

  expect(pageTexts[0]).toMatch(
    /Weight change.*Dose history.*Side effects.*Can I travel with the pens\?/,
  );
  expect(
    pageTexts
      .slice(1)
      .filter((pageText) => !pageText.includes('Date Medicine Dose Site')),
  ).toEqual([]);
  expect(
    pageTexts
      .join(' ')
      .match(/\d{4} \w+ [\d.]+ mg (Upper|Lower|Left|Right|Back)/g),
  ).toHaveLength((await app.readLogbook()).shots.length);
  expectFooterOnEachPage(pageTexts);
});

test.describe('on Letter paper', () => {
  test.use({ locale: 'en-US' });

  test('awkward text stays inside its column and its page', async ({ app }) => {
    const texts = [
      '<script>alert(1)</script> & more',
      'W'.repeat(200),
      '😀'.repeat(100),
      'שלום עולם '.repeat(19),
      '漢'.repeat(200),
      'illicit fir '.repeat(16),
    ];
    const dates = Array.from({ length: 30 }, (_, index) => ({
      date: `2026-12-${String(index + 1).padStart(2, '0')}`,
      text: texts[index % texts.length]!,
    }));
    await app.seedLogbook({
      medName: 'M'.repeat(60),
      shots: dates.map(({ date, text }) => ({ takenAt: date, note: text })),
      weights: dates.map(({ date, text }) => ({ date, kg: 90, note: text })),
      checkIns: dates.map(({ date, text }) => ({
        date,
        effects: [{ type: text, severity: 2 }],
      })),
    });
    await app.pressButtons('Doctor report');
    await app.enterText('Name', 'W'.repeat(60));
    await app.enterText(
      'Questions for my doctor',
      'W'.repeat(300) + '\n?'.repeat(100),
    );
    await app.getControl('switch', 'Include my notes').click();
    const { pageTexts, documentPage } = await printReport(app);

    expect(pageTexts.join(' ')).toContain('<script>alert(1)</script> & more');
    expect(
      await documentPage
        .locator('td, p')
        .evaluateAll(
          (cells) =>
            cells.filter((cell) => cell.scrollWidth > cell.clientWidth).length,
        ),
    ).toBe(0);
    expectFooterOnEachPage(pageTexts);
  });
});
