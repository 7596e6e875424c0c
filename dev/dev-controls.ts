import { router } from 'expo-router';

import type { Runtime } from '@/state/runtime';
import { removeToast } from '@/ui/toast';

import { buildSeededLogbook, type LogbookSeed } from './samples/logbook-seed';
import { generateHealthData, generateSampleLog } from './samples/sample-log';
import type { ProState } from './stand-ins/fake-billing';
import type { StandIns } from './stand-ins/stand-ins';

export type DevControls = ReturnType<typeof createDevControls>;

declare global {
  var sennightDev: DevControls;
}

/** Resolves after React has committed pending renders. Uses no timer, so it works with a frozen clock. */
function waitForRender(): Promise<void> {
  return new Promise((resolve) => {
    const channel = new MessageChannel();
    channel.port1.onmessage = () => resolve();
    channel.port2.postMessage(null);
  });
}

/** The dev panel's controls. Browser tests and benchmarks reach them as `globalThis.sennightDev`. */
export function createDevControls(runtime: Runtime, standIns: StandIns) {
  const { clock, push, billing, files, health } = standIns;

  /** Runs what a return to the foreground runs, and waits for it. */
  async function simulateForeground(): Promise<void> {
    runtime.handleForeground();
    await runtime.waitUntilIdle();
  }

  async function readWhenIdle<Value>(readValue: () => Value): Promise<Value> {
    await runtime.waitUntilIdle();
    return readValue();
  }

  async function start(seed: LogbookSeed): Promise<void> {
    removeToast();
    push.state.setState({ permission: 'granted' });
    await runtime.writer.replaceLogbook(
      buildSeededLogbook(seed, clock.now(), runtime.services.random.createId),
    );
    await runtime.waitUntilIdle();
    await waitForRender();
    if (router.canDismiss()) router.dismissAll();
    if (location.pathname !== '/') router.replace('/');
    await waitForRender();
  }

  return {
    standIns,
    simulateForeground,
    start,
    sample: (years: number, seed?: number) =>
      start(generateSampleLog(years, clock.now(), seed)),

    async resetApp(): Promise<void> {
      push.state.setState({ permission: 'requestable' });
      await runtime.writer.eraseLogbook();
      await simulateForeground();
    },

    setPro(proState: ProState): Promise<void> {
      billing.setProState(proState);
      return simulateForeground();
    },

    advanceClock(durationMs: number): Promise<void> {
      clock.state.setState(({ offsetMs }) => ({
        offsetMs: offsetMs + durationMs,
      }));
      return simulateForeground();
    },

    fillHealthStore(dayCount: number, seed?: number): Promise<void> {
      health.state.setState(generateHealthData(dayCount, clock.now(), seed));
      return simulateForeground();
    },

    reminders: () =>
      readWhenIdle(() =>
        push.listPending().map(({ at, title, body }) => ({
          at: new Date(at).toISOString(),
          title,
          body,
        })),
      ),
    printed: () =>
      readWhenIdle(() => files.state.getState().printJob?.html ?? null),
    shared: () =>
      readWhenIdle(() => {
        const { sharedFile } = files.state.getState();
        return sharedFile && { name: sharedFile.name, text: sharedFile.text };
      }),
    getLogbook: () => readWhenIdle(() => runtime.store.getState().logbook),
  };
}
