import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('set up, log a shot, get one reminder, and find it all after a reload', async ({
  app,
  page,
}) => {
  await app.pressButtons('I understand', 'semaglutide');
  await app.enterText('Dose', '0,25');
  await app.pressButtons(
    'Continue',
    'Continue',
    'Continue',
    'Turn on the reminder',
  );
  await expect(page.getByRole('timer')).toHaveAccessibleName(
    'Next shot in under 1 hour',
  );

  await app.pressButtons('Log shot', 'Left thigh', 'Save');
  await expect(page.getByRole('status')).toContainText('Shot saved');
  await app.launch();

  await expect(page.getByRole('timer')).toHaveAccessibleName(
    'Next shot in 7 days',
  );
  await expect(
    app.getText('Last shot: Today · 0.25 mg · left thigh'),
  ).toBeVisible();
  expect(await page.evaluate(() => sennightDev.reminders())).toMatchObject([
    { at: '2027-01-18T08:00:00.000Z' },
  ]);
});

test('an arm shot takes two taps after the reminder', async ({ app, page }) => {
  await app.seedLogbook();
  await page.evaluate(() => sennightDev.standIns.push.tapReminder());
  await app.pressButtons('Back of left arm', 'Save');

  await expect(app.getText(/Last shot: .* back of left arm/)).toBeVisible();
});

test('a shot can be logged by keyboard alone', async ({ app, page }) => {
  await app.seedLogbook();
  for (const name of ['Log shot', 'Upper right abdomen', 'Save']) {
    await expect(async () => {
      await page.keyboard.press('Tab');
      expect(await page.evaluate(() => document.activeElement?.ariaLabel)).toBe(
        name,
      );
    }).toPass({ intervals: [0], timeout: 40_000 });
    await page.keyboard.press('Space');
  }

  await expect(app.getText(/Last shot: .* upper right abdomen/)).toBeVisible();
});

test('a wide window shows the dev panel beside the app', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await app.pressButtons('2 yr', 'lifetime');

  await expect(page.getByRole('complementary')).toContainText('Next in4 days');
  expect(await page.getByRole('main').boundingBox()).toMatchObject({
    width: 390,
  });
});
