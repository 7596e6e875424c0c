import type { ChangeSet } from '@/domain/logbook/change-set';
import type { Logbook } from '@/domain/logbook/logbook';
import type { Settings } from '@/domain/logbook/settings';

/** A change set whose `settings`, if present, is the complete row. */
export type StoredChanges = ChangeSet & Readonly<{ settings?: Settings }>;

/** The database was written by a later release and is left untouched. */
export class NewerDatabaseError extends Error {}

/** Calls must not overlap: the logbook writer queues them. */
export interface LogbookStorage {
  /** Opens and migrates the database if needed. A failure never resets it. */
  load(): Promise<Logbook>;
  /** Like `load`, but with only the latest entries: enough for Home. */
  loadRecent(): Promise<Logbook>;
  /** One transaction. */
  write(changes: StoredChanges): Promise<void>;
  /** Replaces every table in one transaction. */
  replace(logbook: Logbook): Promise<void>;
  /** Drops every table and leaves no deleted row readable in the database files. */
  erase(): Promise<void>;
  /** Deletes a database that `load` cannot open. Call only after the user confirms. */
  discardUnreadable(): Promise<void>;
}
