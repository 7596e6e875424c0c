import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import type { Lifecycle } from '@/domain/ports/device';

/**
 * Hermes caches the UTC offset for the life of the runtime, and React Native
 * never resets that cache (facebook/hermes#1751). Without a new runtime, `Date`
 * would keep the old zone after travel, and so would the countdown and reminder.
 */
export function reloadOnZoneChange(lifecycle: Lifecycle): void {
  const launchTimeZone = getCalendars()[0].timeZone;
  lifecycle.subscribe((state) => {
    if (state === 'active' && getCalendars()[0].timeZone !== launchTimeZone) {
      void reloadAppAsync('The device time zone changed');
    }
  });
}
