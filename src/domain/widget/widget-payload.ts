import { isSetUp, type Logbook } from '@/domain/logbook/logbook';
import { getProEndsAt, isProActive } from '@/domain/pro/entitlement';
import type { Schedule } from '@/domain/schedule/next-shot';
import type { Instant } from '@/domain/time/local-date';

/** Stored outside the database, so it holds no medicine, dose, site or weight. */
export type WidgetPayload =
  | Readonly<{ status: 'empty' }>
  | Readonly<{ status: 'pro-needed' }>
  | Readonly<{
      status: 'active';
      /** Lets the widget run Home's own next-shot rule while the app is closed. */
      schedule: Schedule;
      /** Null for lifetime. */
      proEndsAt: Instant | null;
    }>;

export function buildWidgetPayload(
  logbook: Logbook,
  now: Instant,
): WidgetPayload {
  if (!isSetUp(logbook)) return { status: 'empty' };
  if (!isProActive(logbook.entitlement, now)) return { status: 'pro-needed' };

  const { shotWeekday, shotTime, dueAfter, movedTo, movedAfterShotId, paused } =
    logbook.settings;
  const proEndsAt = getProEndsAt(logbook.entitlement);
  return {
    status: 'active',
    schedule: {
      settings: {
        shotWeekday,
        shotTime,
        dueAfter,
        movedTo,
        movedAfterShotId,
        paused,
      },
      shots: logbook.shots
        .slice(-1)
        .map(({ id, takenAt }) => ({ id, takenAt })),
    },
    proEndsAt: Number.isFinite(proEndsAt) ? proEndsAt : null,
  };
}
