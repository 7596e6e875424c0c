export const INITIAL_SCHEMA_SQL = `
CREATE TABLE settings (
  id TEXT PRIMARY KEY CHECK (id = 'singleton'),
  medName TEXT NOT NULL,
  shotWeekday INTEGER NOT NULL CHECK (shotWeekday BETWEEN 1 AND 7),
  shotTime TEXT NOT NULL,
  dueAfter TEXT,
  movedTo TEXT,
  movedAfterShotId TEXT,
  paused INTEGER NOT NULL,
  weightUnit TEXT NOT NULL CHECK (weightUnit IN ('kg', 'lb', 'st')),
  disclaimerAcceptedAt INTEGER,
  enabledSiteIds TEXT NOT NULL,
  reportName TEXT NOT NULL,
  reportBirthDate TEXT,
  reportQuestions TEXT NOT NULL,
  lastReportOn TEXT,
  notifId TEXT,
  healthSync INTEGER NOT NULL,
  appLock INTEGER NOT NULL,
  telemetryId TEXT,
  lastExportAt INTEGER,
  exportNoticeSnoozedUntil TEXT
) STRICT;

CREATE TABLE entitlement (
  id TEXT PRIMARY KEY CHECK (id = 'singleton'),
  pro INTEGER NOT NULL,
  expiresAt INTEGER,
  inTrial INTEGER NOT NULL,
  checkedAt INTEGER NOT NULL
) STRICT;

CREATE TABLE regimens (
  id TEXT PRIMARY KEY,
  medName TEXT NOT NULL,
  doseMcg INTEGER NOT NULL CHECK (doseMcg > 0),
  startedOn TEXT NOT NULL UNIQUE,
  endedOn TEXT CHECK (endedOn > startedOn)
) STRICT;

CREATE TABLE pens (
  id TEXT PRIMARY KEY,
  label TEXT NOT NULL,
  medName TEXT NOT NULL,
  doseMcg INTEGER NOT NULL CHECK (doseMcg > 0),
  totalDoses INTEGER NOT NULL CHECK (totalDoses > 0),
  initialDosesUsed INTEGER NOT NULL CHECK (initialDosesUsed >= 0),
  finishedManually INTEGER NOT NULL,
  openedOn TEXT NOT NULL,
  useBy TEXT
) STRICT;

CREATE TABLE shots (
  id TEXT PRIMARY KEY,
  takenAt INTEGER NOT NULL,
  utcOffsetMinutes INTEGER NOT NULL,
  localDate TEXT NOT NULL,
  medName TEXT NOT NULL,
  doseMcg INTEGER NOT NULL CHECK (doseMcg > 0),
  siteId TEXT,
  penId TEXT REFERENCES pens (id) DEFERRABLE INITIALLY DEFERRED,
  note TEXT NOT NULL,
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX shotsByTime ON shots (takenAt, id);

CREATE TABLE checkIns (
  localDate TEXT PRIMARY KEY,
  id TEXT NOT NULL,
  effects TEXT NOT NULL,
  mood INTEGER CHECK (mood BETWEEN 1 AND 5),
  note TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE weights (
  id TEXT PRIMARY KEY,
  measuredAt INTEGER NOT NULL,
  utcOffsetMinutes INTEGER NOT NULL,
  localDate TEXT NOT NULL,
  kg REAL NOT NULL CHECK (kg > 0),
  source TEXT NOT NULL CHECK (source IN ('manual', 'health')),
  healthUuid TEXT UNIQUE,
  note TEXT NOT NULL
) STRICT;
CREATE INDEX weightsByTime ON weights (measuredAt, id);

CREATE TABLE deletedHealthSamples (
  healthUuid TEXT PRIMARY KEY,
  measuredAt INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE stepDays (
  localDate TEXT PRIMARY KEY,
  steps INTEGER NOT NULL CHECK (steps >= 0)
) STRICT, WITHOUT ROWID;
`;
