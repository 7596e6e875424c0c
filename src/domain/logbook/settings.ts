import { SITE_IDS, type SiteId } from '@/domain/sites/sites';
import type { Instant, LocalDate } from '@/domain/time/local-date';
import type { LocalDateTime, LocalTime } from '@/domain/time/wall-clock';
import type { Weekday } from '@/domain/time/weekday';
import type { WeightUnit } from '@/domain/weight/weight-units';

export type ScheduleSettings = Readonly<{
  shotWeekday: Weekday;
  shotTime: LocalTime;
  /** No slot at or before this is due. Set by a skip, a resume or a schedule change. */
  dueAfter: LocalDateTime | null;
  /** Replaces the next slot while `movedAfterShotId` is still the latest shot. */
  movedTo: LocalDateTime | null;
  movedAfterShotId: string | null;
  paused: boolean;
}>;

/** Settings that belong to one phone. A transfer import resets them. */
type DeviceSettings = Readonly<{
  notifId: string | null;
  healthSync: boolean;
  appLock: boolean;
  /** The anonymous identifier. Null while diagnostics are off. */
  telemetryId: string | null;
  lastExportAt: Instant | null;
  exportNoticeSnoozedUntil: LocalDate | null;
}>;

/** Settings that travel in a transfer file. */
type PortableSettings = ScheduleSettings &
  Readonly<{
    /** Equals the active regimen's `medName`. */
    medName: string;
    weightUnit: WeightUnit;
    /** Null until onboarding is complete. */
    disclaimerAcceptedAt: Instant | null;
    enabledSiteIds: readonly SiteId[];
    reportName: string;
    reportBirthDate: LocalDate | null;
    reportQuestions: string;
    lastReportOn: LocalDate | null;
  }>;

export type Settings = PortableSettings & DeviceSettings;

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  notifId: null,
  healthSync: false,
  appLock: false,
  telemetryId: null,
  lastExportAt: null,
  exportNoticeSnoozedUntil: null,
};

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_DEVICE_SETTINGS,
  shotWeekday: 1,
  shotTime: '09:00',
  dueAfter: null,
  movedTo: null,
  movedAfterShotId: null,
  paused: false,
  medName: '',
  weightUnit: 'kg',
  disclaimerAcceptedAt: null,
  enabledSiteIds: SITE_IDS,
  reportName: '',
  reportBirthDate: null,
  reportQuestions: '',
  lastReportOn: null,
};
