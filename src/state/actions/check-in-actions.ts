import type { CheckIn } from '@/domain/logbook/logbook';
import { toLocalDate } from '@/domain/time/local-date';

import type { Action } from './action';

/** Replaces the check-in of the same date, if there is one. */
export function saveCheckIn(draft: Omit<CheckIn, 'id'>): Action {
  return ({ checkIns }, { createId }) => {
    const id =
      checkIns.findLast(({ localDate }) => localDate === draft.localDate)?.id ??
      createId();
    return { checkIns: { put: [{ id, ...draft }] } };
  };
}

/** Never overwrites a check-in that today already has. */
export const saveNothingToday: Action = ({ checkIns }, { now, createId }) => {
  const today = toLocalDate(now);
  if (checkIns.some(({ localDate }) => localDate === today)) return {};
  return {
    checkIns: {
      put: [
        { id: createId(), localDate: today, effects: [], mood: null, note: '' },
      ],
    },
  };
};
