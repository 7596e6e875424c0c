import { expect } from '@playwright/test';

import { test } from './support/fixtures';

const WEIGHTS = [
  { date: '2026-11-27T07:00', kg: 95 },
  { date: '2026-12-14T07:00', kg: 93.2 },
  { date: '2027-01-10T07:00', kg: 91.4 },
];

test('one mild effect takes three taps and shows on Home', async ({ app }) => {
  await app.seedLogbook();
  await app.pressButtons('Check-in', 'Nausea', 'Save');

  await expect(app.getText('Nausea (mild)')).toBeVisible();
});

test('a weight takes two taps and the digits', async ({ app, page }) => {
  await app.seedLogbook();
  await app.openTab('Weight');
  await app.pressButtons('Add weight');
  await expect(app.getControl('textbox', 'Weight')).toBeFocused();
  await page.keyboard.type('93,5');
  await app.pressButtons('Save');

  await expect(app.getControl('button', '93.5 kg')).toBeVisible();
});

test('the chart shows the date and value under the finger', async ({
  app,
  page,
}) => {
  await app.seedLogbook({ weights: WEIGHTS });
  await app.openTab('Weight');
  await page
    .getByRole('img', { name: /Weight chart/ })
    .click({ position: { x: 60, y: 100 } });

  await expect(app.getText('93.2 kg · 14 Dec 2026')).toBeVisible();
});

test('health sync shows tagged weights and steps, once', async ({
  app,
  page,
}) => {
  await app.seedLogbook();
  await page.evaluate(() => sennightDev.fillHealthStore(1));
  await app.openTab('Weight');
  await app.getControl('switch', 'Apple Health').click();
  await expect(app.getText(/^Steps/)).toBeVisible();
  await app.launch('/weight');

  await expect(app.getText(/^Health$/)).toHaveCount(1);
  expect((await app.readLogbook()).weights).toHaveLength(1);
});

test('a swipe deletes an entry, and Undo brings it back', async ({
  app,
  page,
}) => {
  await app.seedLogbook({ weights: WEIGHTS });
  await app.openTab('History');
  const row = app.getControl('button', '93.2 kg');
  await row.hover();
  await page.mouse.down();
  await page.mouse.move(20, (await row.boundingBox())!.y + 30, { steps: 10 });
  await page.mouse.up();
  await app.pressButtons('Delete');
  await expect(row).toBeHidden();

  await app.pressButtons('Undo');
  await expect(row).toBeVisible();
});

test('History shows an edit after going back to it', async ({ app }) => {
  await app.seedLogbook({
    shots: [{ takenAt: '2027-01-04T09:00', siteId: 'thigh_left' }],
  });
  await app.openTab('History');
  await app.pressButtons('0.5 mg semaglutide', 'Right thigh', 'Save');

  await expect(app.getText('09:00 · Right thigh')).toBeVisible();
});

test('History filters by kind', async ({ app }) => {
  await app.seedLogbook({
    weights: WEIGHTS,
    shots: [{ takenAt: '2027-01-04T09:00' }],
  });
  await app.openTab('History');
  await app.pressButtons('Shots');

  await expect(app.getControl('button', / (kg|semaglutide),/)).toHaveText([
    /0.5 mg semaglutide/,
  ]);
});

test('an older weight is behind a lock until the trial starts', async ({
  app,
}) => {
  await app.seedLogbook({ weights: WEIGHTS });
  await app.openTab('History');
  await expect(app.getControl('button', '93.2 kg')).toBeVisible();
  await expect(app.getText('95.0 kg')).toBeHidden();

  await app.pressButtons('1 older entry', 'Start free trial');
  await expect(app.getText('95.0 kg')).toBeVisible();
});
