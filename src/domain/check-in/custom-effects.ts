import type { CheckIn } from '@/domain/logbook/logbook';

import { getEffectKey, STANDARD_EFFECT_TYPES } from './side-effects';

const MAX_CUSTOM_EFFECT_COUNT = 8;

/** The user's own effect types, most recently used first. */
export function listCustomEffectTypes(checkIns: readonly CheckIn[]): string[] {
  const typeByKey = new Map<string, string>();
  for (
    let index = checkIns.length - 1;
    index >= 0 && typeByKey.size < MAX_CUSTOM_EFFECT_COUNT;
    index--
  ) {
    for (const { type } of checkIns[index]?.effects ?? []) {
      if (!STANDARD_EFFECT_TYPES.includes(type))
        typeByKey.set(getEffectKey(type), type);
    }
  }
  return [...typeByKey.values()];
}
