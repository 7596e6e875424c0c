import { replaceRegimens } from '@/domain/dose/regimens';
import type { Regimen } from '@/domain/logbook/logbook';

import type { Action } from './action';

/** Adds `draft`, or corrects the regimen with its id. It replaces another that starts on the same day. */
export function saveRegimen(draft: Omit<Regimen, 'endedOn'>): Action {
  return ({ regimens }) =>
    replaceRegimens(regimens, [
      ...regimens.filter(({ id }) => id !== draft.id),
      draft,
    ]);
}

/** The previous regimen extends over the gap. The only regimen cannot be deleted. */
export function deleteRegimen(regimenId: string): Action {
  return ({ regimens }) =>
    replaceRegimens(
      regimens,
      regimens.filter(({ id }) => id !== regimenId),
    );
}
