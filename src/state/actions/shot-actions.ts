import type { Shot } from '@/domain/logbook/logbook';

import type { Action } from './action';

export type ShotDraft = Omit<Shot, 'createdAt'>;

/** Adds `draft`, or replaces the shot with its id. */
export function saveShot(draft: ShotDraft): Action {
  return ({ shots }, { now }) => {
    const createdAt =
      shots.find((shot) => shot.id === draft.id)?.createdAt ?? now;
    return { shots: { put: [{ ...draft, createdAt }] } };
  };
}
