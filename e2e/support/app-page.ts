import type { FileChooser, Page } from '@playwright/test';

import type { LogbookSeed } from '@dev/samples/logbook-seed';

type Role = Parameters<Page['getByRole']>[0];

const BASE_SEED: LogbookSeed = {
  medName: 'semaglutide',
  doseMg: 0.5,
  shotWeekday: 1,
  shotTime: '09:00',
};

export type AppPage = ReturnType<typeof createAppPage>;

/** Drives the app by accessible names, as a user would. */
export function createAppPage(page: Page) {
  /** A row's name goes on after a comma with its detail. */
  function getControl(role: Role, name: string | RegExp) {
    return page.getByRole(role, {
      name: typeof name === 'string' ? new RegExp(`^${name}(,|$)`) : name,
    });
  }

  async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await getControl('button', name).click();
  }

  return {
    page,
    getControl,
    pressButtons,
    getText: (text: string | RegExp) =>
      page.getByText(text).filter({ visible: true }),
    openTab: (name: string) => getControl('tab', name).click(),
    enterText: (label: string | RegExp, text: string) =>
      getControl('textbox', label).fill(text),
    seedLogbook: (seed: Partial<LogbookSeed> = {}) =>
      page.evaluate((fullSeed) => sennightDev.start(fullSeed), {
        ...BASE_SEED,
        ...seed,
      }),
    readLogbook: () => page.evaluate(() => sennightDev.getLogbook()),

    /** Loads the page afresh, as a cold start on a phone would. */
    async launch(path = '/'): Promise<void> {
      await page.goto(path);
      await page.waitForFunction(() => 'sennightDev' in globalThis);
    },

    async chooseFile(
      file: Parameters<FileChooser['setFiles']>[0],
    ): Promise<void> {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        pressButtons('Choose file'),
      ]);
      await chooser.setFiles(file);
    },

    /** Resolves with the path of the file that the button downloads. */
    async downloadFile(buttonName: string): Promise<string> {
      const [download] = await Promise.all([
        page.waitForEvent('download', { timeout: 60_000 }),
        pressButtons(buttonName),
      ]);
      return download.path();
    },
  };
}
