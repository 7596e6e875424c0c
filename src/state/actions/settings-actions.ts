import type { Settings } from '@/domain/logbook/settings';
import { SITE_IDS, type SiteId } from '@/domain/sites/sites';

import type { Action } from './action';

export function updateSettings(settings: Partial<Settings>): Action {
  return () => ({ settings });
}

/** The last enabled site stays enabled. */
export function toggleSite(toggledId: SiteId): Action {
  return ({ settings }) => {
    const enabledSiteIds = SITE_IDS.filter(
      (siteId) =>
        settings.enabledSiteIds.includes(siteId) !== (siteId === toggledId),
    );
    return enabledSiteIds.length > 0 ? { settings: { enabledSiteIds } } : {};
  };
}

/** Switching off forgets the identifier, so a later opt-in cannot be linked to this one. */
export function setTelemetryEnabled(isEnabled: boolean): Action {
  return (_logbook, { createId }) => ({
    settings: { telemetryId: isEnabled ? createId() : null },
  });
}
