import { getProEndsAt } from '@/domain/pro/entitlement';
import { MINUTE_MS } from '@/domain/time/local-date';
import { toTimeState } from '@/state/app-store';

import type { SyncContext } from './sync-context';

/** The app's one timer. It advances `now` on each minute and at the instant Pro expires or lapses. */
export function startClockTicker({ services: { clock }, store }: SyncContext) {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function updateTime(): void {
    store.setState(toTimeState(clock.now()));
  }

  const unsubscribe = store.subscribe(({ now, logbook: { entitlement } }) => {
    const nextMinute = now - (now % MINUTE_MS) + MINUTE_MS;
    const deadlines = [
      nextMinute,
      entitlement.expiresAt ?? Infinity,
      getProEndsAt(entitlement),
    ];
    const nextDeadline = Math.min(
      ...deadlines.filter((deadline) => deadline > now),
    );
    clearTimeout(timeoutId);
    // The cap keeps the ticks coming after the system clock is set back.
    timeoutId = setTimeout(
      updateTime,
      Math.min(nextDeadline - clock.now(), MINUTE_MS),
    );
  });

  return {
    updateTime,
    stop() {
      unsubscribe();
      clearTimeout(timeoutId);
    },
  };
}
