import * as fc from 'fast-check';

import { buildTimeline } from '@/domain/logbook/entries';
import { planReminder } from '@/domain/schedule/reminder';
import { HOUR_MS } from '@/domain/time/local-date';
import { toLocalDateTime } from '@/domain/time/wall-clock';
import {
  checkInArbitrary,
  dosageArbitrary,
  localDateArbitrary,
  logbookArbitrary,
  shotArbitrary,
  slotArbitrary,
  weightArbitrary,
} from '@test/arbitraries';
import {
  buildLogbook,
  buildPen,
  buildRegimen,
  buildShot,
} from '@test/builders';
import { createTestDevice, startTestRuntime } from '@test/test-device';
import { setTimeZone } from '@test/time-zone';

import type { Action } from '../actions/action';
import { saveCheckIn, saveNothingToday } from '../actions/check-in-actions';
import { deleteEntry, importEntries } from '../actions/entry-actions';
import { savePen } from '../actions/pen-actions';
import { saveRegimen } from '../actions/regimen-actions';
import {
  changeSchedule,
  moveReminder,
  pauseSchedule,
  resumeSchedule,
  skipWeek,
} from '../actions/schedule-actions';
import { saveShot } from '../actions/shot-actions';
import { saveWeight } from '../actions/weight-actions';

const logShotNow: Action = (logbook, context) =>
  saveShot(buildShot(new Date(context.now).toISOString()))(logbook, context);

const moveToTomorrow: Action = (logbook, context) =>
  moveReminder(toLocalDateTime(context.now + 24 * HOUR_MS))(logbook, context);

const deleteNewestEntry: Action = (logbook, context) => {
  const [entry] = buildTimeline(logbook);
  return entry ? deleteEntry(entry)(logbook, context) : {};
};

const actionArbitrary = fc.oneof(
  fc.constantFrom(logShotNow, deleteNewestEntry, saveNothingToday),
  fc.constantFrom(skipWeek, moveToTomorrow, pauseSchedule, resumeSchedule),
  shotArbitrary.map(saveShot),
  weightArbitrary.map(saveWeight),
  checkInArbitrary.map(saveCheckIn),
  slotArbitrary.map(changeSchedule),
  dosageArbitrary.map((dosage) => savePen(buildPen(dosage))),
  fc
    .tuple(localDateArbitrary, dosageArbitrary)
    .map(([date, dosage]) => saveRegimen(buildRegimen(date, dosage))),
  fc
    .record({
      shots: fc.array(shotArbitrary),
      weights: fc.array(weightArbitrary),
      checkIns: fc.tuple(checkInArbitrary),
    })
    .map(importEntries),
);

const stepArbitrary = fc.record({
  actions: fc.array(actionArbitrary, { minLength: 1, maxLength: 3 }),
  failingStatementIndex: fc.option(fc.nat({ max: 8 }), { freq: 2 }),
  event: fc.constantFrom(
    'none',
    'none',
    'restart',
    'travel',
    'toggle-permission',
    'failed-scheduling',
  ),
  elapsedHours: fc.nat({ max: 400 }),
});

test('after any actions, failures and restarts, the store equals a fresh load and one reminder is pending', () =>
  fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary), async (steps) => {
      const device = await createTestDevice({ logbook: buildLogbook() });
      let runtime = await startTestRuntime(device);
      let isGranted = true;

      for (const {
        actions,
        failingStatementIndex,
        event,
        elapsedHours,
      } of steps) {
        let statementIndex = 0;
        device.driver.onStatement = () => {
          if (statementIndex++ === failingStatementIndex)
            throw new Error('SQLITE_IOERR: simulated');
        };
        device.push.state.setState({
          isFailing: event === 'failed-scheduling',
        });
        await Promise.allSettled(actions.map(runtime.writer.dispatch));
        await runtime.waitUntilIdle();
        device.driver.onStatement = undefined;

        if (event === 'toggle-permission') isGranted = !isGranted;
        device.push.state.setState({
          isFailing: false,
          permission: isGranted ? 'granted' : 'denied',
        });
        if (event === 'travel')
          setTimeZone(
            elapsedHours % 2 === 0 ? 'Pacific/Auckland' : 'America/Santiago',
          );
        if (event !== 'none')
          jest.setSystemTime(Date.now() + elapsedHours * HOUR_MS);
        if (event === 'restart') {
          runtime.stop();
          runtime = await startTestRuntime(device);
        } else if (event !== 'none') {
          device.setLifecycleState('active');
          await runtime.waitUntilIdle();
        }

        const logbook = await device.storage.load();
        expect(runtime.store.getState().logbook).toEqual(logbook);
        expect(device.push.listPending()).toMatchObject(
          isGranted && !logbook.settings.paused
            ? [planReminder(logbook, Date.now())!]
            : [],
        );
      }
      runtime.stop();
    }),
  ));

test('undo restores the logbook after any action', () =>
  fc.assert(
    fc.asyncProperty(
      logbookArbitrary,
      actionArbitrary,
      async (logbook, action) => {
        const device = await createTestDevice({ logbook });
        device.push.state.setState({ permission: 'denied' });
        const { writer } = await startTestRuntime(device);
        const expected = await device.storage.load();

        await writer.dispatch(await writer.dispatch(action));

        expect(await device.storage.load()).toEqual(expected);
      },
    ),
  ));
