import { expect, type Page } from '@playwright/test';

import { countEntries } from '@/domain/logbook/entries';
import { findNextShotAt } from '@/domain/schedule/next-shot';
import { createDateFormatter } from '@/domain/time/date-formatter';
import { HOUR_MS } from '@/domain/time/local-date';
import { describeWidget } from '@/domain/widget/widget-content';
import {
  createSeededRandom,
  type SeededRandom,
} from '@dev/samples/seeded-random';

import { test } from './support/fixtures';

const SEED = Number(process.env.WALK_SEED ?? 1);
const STEP_COUNT = Number(process.env.WALK_STEPS ?? 250);

const TIME_ZONES = [
  'Europe/Berlin',
  'America/Los_Angeles',
  'Pacific/Auckland',
  'Asia/Kathmandu',
];
const TEXTS = ['1', '4', '0,5', '88.8', '', '1.2.3', '<b>😀'];

/** Erasing ends the walk, and the others leave the app for a picker or a printer. */
const EXCLUDED_CONTROLS = /^(Delete everything|Choose file|Create PDF)$/;

/** Weighted up, so that the walk writes often. */
const FAVORED_CONTROLS =
  /^(Save|Undo|Delete|Discard|Log shot|Add weight|Check-in|Home|History|Log it anyway)$/;

const formatter = createDateFormatter({
  languageTag: 'en-GB',
  regionCode: 'GB',
  uses24HourClock: true,
});

/** Taps or fills one visible control, and resolves with its name. */
async function operateRandomControl(
  page: Page,
  random: SeededRandom,
): Promise<string> {
  const scope =
    (await page.getByRole('dialog').count()) > 0
      ? page.getByRole('dialog')
      : page;
  const controls = scope
    .locator(
      'button:enabled, input:not([type=date], [type=time]), textarea, [role=tab], [role=switch], [role=radio], [role=checkbox]',
    )
    .filter({ visible: true });
  const names = await controls.evaluateAll((elements) =>
    elements.map((element) => element.ariaLabel ?? ''),
  );
  const allowedNames = names.filter((name) => !EXCLUDED_CONTROLS.test(name));
  const favoredNames = allowedNames.filter((name) =>
    FAVORED_CONTROLS.test(name),
  );
  const name = random.pickItem(
    favoredNames.length > 0 && random.nextFraction() < 0.4
      ? favoredNames
      : allowedNames,
  );

  // A toast can expire between listing and tapping, so a missing control is not an error.
  const isTextField = await controls.evaluateAll((elements, label) => {
    const control = elements.find((element) => element.ariaLabel === label) as
      HTMLElement | undefined;
    control?.click();
    return control?.matches('input, textarea');
  }, name);
  if (isTextField)
    await page
      .getByRole('textbox', { name, exact: true })
      .fill(random.pickItem(TEXTS));
  return name;
}

function readSnapshot(page: Page) {
  return page.evaluate(async () => {
    await new Promise((resolve) => setTimeout(resolve, 30));
    const logbook = await sennightDev.getLogbook();
    await new Promise(requestAnimationFrame);
    const { clock, push, widget } = sennightDev.standIns;
    return {
      logbook,
      now: clock.now(),
      reminders: push.listPending(),
      pushState: push.state.getState(),
      widgetPayload: widget.state.getState().payload,
      countdownText: document.querySelector('[role=timer]')?.textContent,
      screenText: document.body.innerText,
    };
  });
}

function expectAgreement({
  logbook,
  now,
  reminders,
  pushState,
  widgetPayload,
  countdownText,
}: Awaited<ReturnType<typeof readSnapshot>>): void {
  const dueAt = findNextShotAt(logbook, now);
  const canRemind =
    dueAt !== null &&
    pushState.permission === 'granted' &&
    !pushState.isFailing;
  expect(reminders).toHaveLength(canRemind ? 1 : 0);
  if (canRemind && dueAt > now) expect(reminders[0]?.at).toBe(dueAt);

  // Home reads the clock once a minute, so it may lag in the first minute of a new hour.
  const isAtHourBoundary =
    dueAt !== null &&
    Math.abs(((dueAt - now) % HOUR_MS) - HOUR_MS / 2) > HOUR_MS / 2 - 60_000 &&
    dueAt > now - 60_000;
  if (widgetPayload.status === 'active' && countdownText && !isAtHourBoundary) {
    const { headline, detail } = describeWidget(widgetPayload, now, formatter);
    expect(countdownText.replace('Next shot in', '')).toBe(headline + detail);
  }
}

test.use({ timezoneId: '' });

test(`a walk of ${STEP_COUNT} steps from seed ${SEED} loses nothing and stays consistent`, async ({
  app,
  page,
  context,
}) => {
  test.setTimeout(STEP_COUNT * 3000);
  const random = createSeededRandom(SEED);
  const session = await context.newCDPSession(page);

  const events = {
    'zone change': async () => {
      process.env.TZ = random.pickItem(TIME_ZONES);
      await session.send('Emulation.setTimezoneOverride', {
        timezoneId: process.env.TZ,
      });
      await page.evaluate(() => sennightDev.simulateForeground());
    },
    'clock jump': () =>
      page.evaluate(
        (durationMs) => sennightDev.advanceClock(durationMs),
        random.nextInteger(-20, 200) * HOUR_MS,
      ),
    restart: () => app.launch(),
    'plan change': () =>
      page.evaluate(
        (proState) => sennightDev.setPro(proState),
        random.pickItem(['trial', 'lifetime', 'lifetime', 'expired'] as const),
      ),
    'service failure': () =>
      page.evaluate(
        (failure) => {
          const { push, billing, health, files, databaseFaults } =
            sennightDev.standIns;
          push.state.setState({
            isFailing: failure === 'push',
            permission: failure === 'permission' ? 'denied' : 'granted',
          });
          billing.state.setState({
            behavior: failure === 'billing' ? 'unavailable' : 'available',
          });
          health.state.setState({
            failingRead: failure === 'health' ? 'steps' : 'none',
          });
          files.state.setState({ isFailing: failure === 'files' });
          databaseFaults.setState({ isFailing: failure === 'database' });
          return sennightDev.simulateForeground();
        },
        random.pickItem([
          'none',
          'none',
          'push',
          'permission',
          'billing',
          'health',
          'files',
          'database',
        ]),
      ),
  };

  async function runRandomEvent(): Promise<string> {
    const [name, runEvent] = random.pickItem(Object.entries(events));
    await runEvent();
    return name;
  }

  await events['zone change']();
  await page.evaluate(
    (seed) =>
      sennightDev
        .sample(0.2, seed)
        .then(() => sennightDev.fillHealthStore(10, seed)),
    SEED,
  );
  let previousLogbook = await app.readLogbook();

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    const stepName = await (random.nextFraction() < 0.12
      ? runRandomEvent()
      : operateRandomControl(page, random));
    await test.step(`${stepIndex}: ${stepName}`, async () => {
      const snapshot = await readSnapshot(page);
      const { shots, checkIns, weights } = snapshot.logbook;
      const entryIds = new Set(
        [...shots, ...checkIns, ...weights].map(({ id }) => id),
      );
      const lostEntries = [
        ...previousLogbook.shots,
        ...previousLogbook.checkIns,
        ...previousLogbook.weights,
      ].filter(({ id }) => !entryIds.has(id));

      expect(snapshot.screenText).not.toMatch(/^\s*$|Something went wrong/);
      expect(lostEntries.length).toBeLessThanOrEqual(
        /^(Delete|Undo)$/.test(stepName) ? 1 : 0,
      );
      expectAgreement(snapshot);
      previousLogbook = snapshot.logbook;
    });
  }
  expect(countEntries(previousLogbook)).toBeGreaterThan(0);
});
