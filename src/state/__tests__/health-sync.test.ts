import type { HealthWeightSample } from '@/domain/ports/health-store';
import { buildLogbook } from '@test/builders';
import { createTestDevice, startTestRuntime } from '@test/test-device';

import { deleteWeight } from '../actions/weight-actions';

function buildSample(
  uuid: string,
  kg: number,
  isoTime = '2027-01-06T07:00:10',
): HealthWeightSample {
  return { uuid, kg, measuredAt: Date.parse(isoTime) };
}

async function startWithSamples(samples: HealthWeightSample[]) {
  const device = await createTestDevice({
    logbook: buildLogbook({ settings: { healthSync: true } }),
  });
  device.health.state.setState({
    samples,
    stepDays: [{ localDate: '2027-01-06', steps: 5000 }],
  });
  const runtime = await startTestRuntime(device);
  return {
    device,
    runtime,
    getWeights: () => runtime.store.getState().logbook.weights,
  };
}

test('only the good samples arrive', async () => {
  const { getWeights } = await startWithSamples([
    ...[0, -1, NaN, 80].map((kg) => buildSample(String(kg), kg)),
    buildSample('future', 81, '2028-01-01T07:00'),
    buildSample('undated', 82, ''),
  ]);

  expect(getWeights()).toMatchObject([{ kg: 80 }]);
});

test('one weighing that two apps wrote shows once', async () => {
  const { getWeights } = await startWithSamples([
    buildSample('scale', 80.04),
    buildSample('copy', 80, '2027-01-06T07:00:00'),
  ]);

  expect(getWeights()).toHaveLength(1);
});

test('a deleted weighing stays deleted, and so does its copy', async () => {
  const { runtime, getWeights } = await startWithSamples([
    buildSample('scale', 80),
    buildSample('copy', 80),
  ]);
  await runtime.writer.dispatch(deleteWeight(getWeights()[0]!.id));
  await runtime.healthSync.requestRun();

  expect(getWeights()).toEqual([]);
});

test('a sample corrected in the store is corrected here', async () => {
  const { device, runtime, getWeights } = await startWithSamples([
    buildSample('a', 80),
  ]);
  device.health.state.setState({ samples: [buildSample('a', 79)] });
  await runtime.healthSync.requestRun();

  expect(getWeights()).toMatchObject([{ kg: 79 }]);
});

test('an empty read removes nothing', async () => {
  const { device, runtime, getWeights } = await startWithSamples([
    buildSample('a', 80),
  ]);
  device.health.state.setState({ samples: [] });
  await runtime.healthSync.requestRun();

  expect(getWeights()).toHaveLength(1);
});

test('a sync with nothing new runs no statement', async () => {
  const { device, runtime } = await startWithSamples([buildSample('a', 80)]);
  device.driver.onStatement = jest.fn();
  await runtime.healthSync.requestRun();

  expect(device.driver.onStatement).not.toHaveBeenCalled();
});

test('a sync that fails halfway duplicates nothing when retried', async () => {
  const { device, runtime, getWeights } = await startWithSamples([]);
  device.health.state.setState({
    samples: [buildSample('a', 80)],
    failingRead: 'steps',
  });
  await runtime.healthSync.requestRun();
  expect(runtime.store.getState().healthStatus).toBe('failed');

  device.health.state.setState({ failingRead: 'none' });
  await runtime.healthSync.requestRun();
  expect(getWeights()).toHaveLength(1);
});

test('a read that ends after Delete all writes nothing', async () => {
  const { device, runtime, getWeights } = await startWithSamples([]);
  jest.spyOn(device.health, 'readWeights').mockImplementation(async () => {
    await runtime.deleteAllData();
    return [buildSample('a', 80)];
  });
  await runtime.healthSync.requestRun();

  expect(getWeights()).toEqual([]);
});
