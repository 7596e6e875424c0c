import type { ChangeSet } from '@/domain/logbook/change-set';
import type { Logbook } from '@/domain/logbook/logbook';
import type { Instant } from '@/domain/time/local-date';

type ActionContext = Readonly<{ now: Instant; createId: () => string }>;

/** A use case: a pure function from the current logbook to the changes to write. */
export type Action = (logbook: Logbook, context: ActionContext) => ChangeSet;
