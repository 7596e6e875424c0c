import { expect } from '@playwright/test';

import { DAY_MS } from '@/domain/time/local-date';

import { test } from './support/fixtures';

test('a pen finishes after its four shots, and Home shows the notice', async ({
  app,
  page,
}) => {
  await app.seedLogbook();
  await page.evaluate(() => sennightDev.setPro('lifetime'));
  await app.launch('/supplies');
  await app.pressButtons('Add a pen');
  await app.enterText('Total doses', '4');
  await app.pressButtons('Save', 'Go back');
  for (let week = 0; week < 4; week++) {
    await page.evaluate(
      (durationMs) => sennightDev.advanceClock(durationMs),
      7 * DAY_MS,
    );
    await app.pressButtons('Log shot', 'Left thigh', 'Save');
    await expect(app.getText('Last shot: Today')).toBeVisible();
  }

  await expect(app.getText('No doses left')).toBeVisible();
  await app.pressButtons('Open Supplies');
  await expect(app.getControl('button', 'Pen 1')).toContainText('Finished');
});

test('expired and offline, Report opens the paywall and logging still works', async ({
  app,
  page,
  context,
}) => {
  await app.seedLogbook();
  await page.evaluate(async () => {
    await sennightDev.setPro('expired');
    sennightDev.standIns.billing.state.setState({ behavior: 'unavailable' });
  });
  await context.setOffline(true);
  await app.pressButtons('Doctor report');
  await expect(app.getText('Store unavailable')).toBeVisible();

  await app.pressButtons('Close', 'Log shot', 'Left thigh', 'Save');
  await expect(app.getText('Last shot: Today')).toBeVisible();
});
