import { MINUTE_MS } from '@/domain/time/local-date';
import { buildLogbook, buildShot } from '@test/builders';
import { createTestDevice, startTestRuntime } from '@test/test-device';
import { setTimeZone } from '@test/time-zone';

import { deleteEntry, importEntries } from '../actions/entry-actions';
import { saveShot } from '../actions/shot-actions';

test('a stored id with an empty system list gives one reminder at launch', async () => {
  const device = await createTestDevice({
    logbook: buildLogbook({ settings: { notifId: 'lost' } }),
  });
  await startTestRuntime(device);

  expect(device.push.listPending()).toMatchObject([
    { id: (await device.storage.load()).settings.notifId },
  ]);
});

test('an ignored reminder stands for next week after a restart', async () => {
  const device = await createTestDevice({
    logbook: buildLogbook({ shots: [buildShot('2027-01-04T09:00')] }),
  });
  (await startTestRuntime(device)).stop();
  jest.setSystemTime(Date.parse('2027-01-12T12:00'));
  await startTestRuntime(device);

  expect(device.listReminderTimes()).toEqual([new Date('2027-01-18T09:00')]);
});

describe('a one-off reminder with the app open', () => {
  async function countSchedulingsAfter(minuteCount: number): Promise<number> {
    const device = await createTestDevice({
      logbook: buildLogbook({ settings: { movedTo: '2027-01-07T12:05' } }),
    });
    await startTestRuntime(device);
    device.push.state.setState({ scheduledCount: 0 });
    await jest.advanceTimersByTimeAsync(minuteCount * MINUTE_MS);
    return device.push.state.getState().scheduledCount;
  }

  test('is left alone in the minute it fires', async () => {
    expect(await countSchedulingsAfter(5)).toBe(0);
  });

  test('is replaced a minute later', async () => {
    expect(await countSchedulingsAfter(6)).toBe(1);
  });
});

test('a zone change with the app open moves the reminder at the next tick', async () => {
  const device = await createTestDevice({ logbook: buildLogbook() });
  await startTestRuntime(device);
  setTimeZone('Europe/Berlin');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(device.listReminderTimes()).toEqual([
    new Date('2027-01-11T09:00+01:00'),
  ]);
});

test('the widget payload changes when a shot is logged, edited, deleted or imported', async () => {
  const device = await createTestDevice({
    logbook: buildLogbook(),
    proState: 'active',
  });
  const runtime = await startTestRuntime(device);
  const shot = buildShot('2027-01-04T09:00');

  for (const action of [
    saveShot(shot),
    saveShot(buildShot('2026-12-28T09:00', { id: shot.id })),
    deleteEntry(shot),
    importEntries({ shots: [shot], weights: [], checkIns: [] }),
  ]) {
    const previousPayload = device.widget.state.getState().payload;
    await runtime.writer.dispatch(action);
    await runtime.waitUntilIdle();

    expect(device.widget.state.getState().payload).not.toEqual(previousPayload);
  }
});
