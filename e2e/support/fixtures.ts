import { test as base, expect } from '@playwright/test';

import { createAppPage, type AppPage } from './app-page';
import { startStaticServer } from './static-server';

/** A Monday, ten minutes before the seeded shot time. */
const START_TIME = new Date('2027-01-11T08:50+01:00');

/** Every test also fails on a console error, or on a request that leaves the app's origin. */
export const test = base.extend<{ app: AppPage }, { serverUrl: string }>({
  serverUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
    async ({}, provide) => {
      const server = await startStaticServer();
      await provide(server.url);
      server.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ serverUrl }, provide) => provide(serverUrl),

  app: async ({ page, serverUrl }, provide) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(String(error.stack)));
    page.on(
      'console',
      (message) => message.type() === 'error' && problems.push(message.text()),
    );
    page
      .context()
      .on(
        'request',
        (request) =>
          new URL(request.url()).origin !== serverUrl &&
          problems.push(`Request to ${request.url()}`),
      );
    await page.clock.setSystemTime(START_TIME);

    const app = createAppPage(page);
    await app.launch();
    await provide(app);

    expect(problems).toEqual([]);
  },
});
