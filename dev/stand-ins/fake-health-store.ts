import type { StepDay } from '@/domain/logbook/logbook';
import type {
  HealthAccess,
  HealthStore,
  HealthWeightSample,
} from '@/domain/ports/health-store';

import type { StateFactory } from './state-factory';

type HealthState = {
  access: HealthAccess;
  failingRead: 'none' | 'weights' | 'steps';
  samples: readonly HealthWeightSample[];
  stepDays: readonly StepDay[];
};

export function createFakeHealthStore(createState: StateFactory) {
  const state = createState<HealthState>('health', {
    access: 'granted',
    failingRead: 'none',
    samples: [],
    stepDays: [],
  });

  function readState(read: 'weights' | 'steps'): HealthState {
    if (state.getState().failingRead === read)
      throw new Error(`SERVICE_UNAVAILABLE: simulated for ${read}`);
    return state.getState();
  }

  const health: HealthStore = {
    name: 'Apple Health',
    requestAccess: async () => state.getState().access,
    checkAccess: async () => state.getState().access,
    readWeights: async () => readState('weights').samples,
    readDailySteps: async ({ from, to }) =>
      readState('steps').stepDays.filter(
        ({ localDate }) => localDate >= from && localDate <= to,
      ),
  };
  return { ...health, state };
}
