import type { Settings } from '@/domain/logbook/settings';

import type { Action } from './action';

export function updateSettings(settings: Partial<Settings>): Action {
  return () => ({ settings });
}
