import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('a downloaded transfer file restores a wiped phone, with its passphrase only', async ({
  app,
  page,
}) => {
  await page.evaluate(() => sennightDev.sample(1));
  const { regimens, shots, checkIns, weights } = await app.readLogbook();
  await app.openTab('Settings');
  await app.pressButtons('Export transfer file');
  await app.enterText('Passphrase', 'orchard-7');
  await app.enterText('Repeat passphrase', 'orchard-7');
  const filePath = await app.downloadFile('Export');
  await app.pressButtons(
    'Go back',
    'Delete all data',
    'Delete everything',
    'Restore from a transfer file',
  );
  await app.chooseFile(filePath);

  await app.enterText('Passphrase', 'orchard-8');
  await app.pressButtons('Open file');
  await expect(page.getByRole('alert')).toHaveText(
    'Passphrase incorrect or file damaged',
  );
  expect((await app.readLogbook()).shots).toEqual([]);

  await app.enterText('Passphrase', 'orchard-7');
  await app.pressButtons('Open file', 'Restore');
  await expect(page.getByRole('timer')).toBeVisible();
  expect(await app.readLogbook()).toMatchObject({
    regimens,
    shots,
    checkIns,
    weights,
  });
  expect(await page.evaluate(() => sennightDev.reminders())).toHaveLength(1);
});

test('an export shows progress and can be cancelled', async ({
  app,
  page,
  context,
}) => {
  await app.seedLogbook();
  await app.launch('/export');
  await app.enterText('Passphrase', 'orchard-7');
  await app.enterText('Repeat passphrase', 'orchard-7');
  await (
    await context.newCDPSession(page)
  ).send('Emulation.setCPUThrottlingRate', { rate: 15 });
  await app.pressButtons('Export');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await app.getControl('button', 'Cancel').dispatchEvent('click');

  await expect(app.getControl('button', 'Export')).toBeVisible();
  expect(await page.evaluate(() => sennightDev.shared())).toBeNull();
});

test.describe('CSV', () => {
  test.beforeEach(async ({ app }) => {
    await app.seedLogbook({
      weights: [{ date: '2027-01-10T07:00', kg: 91.4, note: '=1+1' }],
    });
    await app.openTab('Settings');
  });

  test('an import is previewed, written and undone', async ({ app }) => {
    const { regimens, shots, checkIns, weights } = await app.readLogbook();
    await app.pressButtons('Import CSV');
    await app.chooseFile('test/fixtures/csv/shotsy-us.csv');
    await expect(
      app.getText('Adds 2 shots, 2 check-ins, 2 weights'),
    ).toBeVisible();
    expect((await app.readLogbook()).shots).toEqual([]);

    await app.pressButtons('Import 6 entries');
    await expect(app.getText('6 entries imported')).toBeVisible();
    expect(
      (await app.readLogbook()).regimens.map(({ doseMcg }) => doseMcg),
    ).toEqual([2500, 5000, 500]);

    await app.pressButtons('Undo');
    expect(await app.readLogbook()).toMatchObject({
      regimens,
      shots,
      checkIns,
      weights,
    });
  });

  test('day order and unit are asked for', async ({ app }) => {
    await app.pressButtons('Import CSV');
    await app.chooseFile('test/fixtures/csv/asks-day-order-and-unit.csv');
    await app.getControl('radio', 'Day first').click();
    await app.getControl('radio', 'Pounds').click();

    await expect(app.getText('3 Apr 2026 – 5 Apr 2026')).toBeVisible();
    await expect(app.getText('82.6 kg')).toBeVisible();
  });

  test("the app's own export adds nothing", async ({ app }) => {
    await app.pressButtons('Export CSV');
    const filePath = await app.downloadFile('Share the CSV');
    await app.pressButtons('Import CSV');
    await app.chooseFile(filePath);

    await expect(app.getText('Nothing new to add')).toBeVisible();
  });
});
