import type { Pen } from '@/domain/logbook/logbook';

import type { Action } from './action';

export function savePen(pen: Pen): Action {
  return () => ({ pens: { put: [pen] } });
}

export function setPenFinished(
  penId: string,
  finishedManually: boolean,
): Action {
  return ({ pens }) => ({
    pens: {
      put: pens
        .filter(({ id }) => id === penId)
        .map((pen) => ({ ...pen, finishedManually })),
    },
  });
}

/** The pen's shots stay, with no pen. */
export function deletePen(penId: string): Action {
  return ({ shots }) => ({
    pens: { remove: [penId] },
    shots: {
      put: shots
        .filter((shot) => shot.penId === penId)
        .map((shot) => ({ ...shot, penId: null })),
    },
  });
}
