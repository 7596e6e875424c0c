import { DAY_MS } from '@/domain/time/local-date';

import type { AppPage } from './app-page';

/** Visits every screen and its main states, and calls `inspectScreen` on each. */
export async function visitAllScreens(
  app: AppPage,
  inspectScreen: (name: string) => Promise<void>,
): Promise<void> {
  const { page } = app;

  async function visitScreen(
    name: string,
    ...buttonNames: (string | RegExp)[]
  ): Promise<void> {
    for (const buttonName of buttonNames)
      await app.getControl('button', buttonName).first().click();
    await page.evaluate(
      () => new Promise((resolve) => setTimeout(resolve, 100)),
    );
    await inspectScreen(name);
  }

  async function visitTabs(state: string): Promise<void> {
    for (const tab of ['Home', 'Weight', 'History', 'Settings']) {
      await app.openTab(tab);
      await visitScreen(`${tab}, ${state}`);
    }
  }

  async function visitPaths(
    state: string,
    paths: readonly string[],
  ): Promise<void> {
    for (const path of paths) {
      await app.launch(path);
      await visitScreen(`${path}, ${state}`);
    }
  }

  await visitScreen('welcome');
  await visitScreen('setup: medicine, invalid', 'I understand', 'Continue');
  await app.enterText('Dose', '0.5');
  await visitScreen('setup: schedule', 'semaglutide', 'Continue');
  await visitScreen('setup: starting point', 'Continue');
  await visitScreen('setup: reminder', 'Continue');
  await app.pressButtons('Not now');
  await visitTabs('empty');
  await visitPaths('empty', ['/log-shot', '/paywall']);
  await page.evaluate(() => sennightDev.setPro('active'));
  await visitPaths('empty', ['/site-rotation', '/trends', '/supplies']);

  await page.evaluate(() => sennightDev.sample(2));
  await page.evaluate(
    (durationMs) => sennightDev.advanceClock(durationMs),
    6 * DAY_MS,
  );
  await visitTabs('full');
  await visitScreen('delete dialog', 'Delete all data');
  await visitScreen('pen form', 'Cancel', 'Supplies', 'Add a pen');
  await app.enterText('Total doses', '4');
  await visitScreen('supplies', 'Save');
  await visitPaths('full', [
    '/site-rotation',
    '/trends',
    '/report',
    '/schedule',
    '/shot-day',
    '/move-reminder',
    '/sites',
    '/units',
    '/regimens',
    '/regimens/new',
    '/weights/new',
    '/export',
    '/privacy',
    '/terms',
    '/missing',
    '/check-in',
  ]);
  await visitScreen('check-in, filled', 'Nausea', 'Other');
  await visitPaths('full', ['/log-shot']);
  await visitScreen('shot-day question', 'Left thigh', 'Save');
  await visitScreen('toast', /^Keep/);

  await visitPaths('start', ['/import-csv']);
  await app.chooseFile('test/fixtures/csv/own-spreadsheet.csv');
  await app.getText('Skipped lines').waitFor();
  await visitScreen('CSV preview');

  await visitPaths('start', ['/restore']);
  await app.chooseFile('test/fixtures/transfer-v1.json');
  await app.enterText('Passphrase', 'orchard-7');
  await visitScreen('restore: passphrase');
  await app.pressButtons('Open file');
  await app.getText('It replaces').waitFor();
  await visitScreen('restore: preview');

  await app.launch('/settings');
  await app.getControl('switch', 'App lock').click();
  await page.getByRole('switch', { name: 'App lock', checked: true }).waitFor();
  await page.evaluate(() =>
    sennightDev.standIns.deviceLock.state.setState({ result: 'refused' }),
  );
  await visitPaths('locked', ['/']);
}
