import * as v from 'valibot';

import { getEffectKey } from '@/domain/check-in/side-effects';
import { applyChangeSet } from '@/domain/logbook/change-set';
import {
  EMPTY_LOGBOOK,
  type Logbook,
  type Regimen,
} from '@/domain/logbook/logbook';
import { DEFAULT_DEVICE_SETTINGS } from '@/domain/logbook/settings';
import { sortRows } from '@/domain/logbook/table-order';
import { InputError } from '@/domain/shared/input-error';
import type { Instant } from '@/domain/time/local-date';

import { TRANSFER_MESSAGES } from './envelope';
import { payloadSchema, type TransferPayload } from './payload-schema';

export type TransferContents = Readonly<{
  /** The settings that belong to the old phone are reset. */
  logbook: Logbook;
  exportedAt: Instant;
  /** Whether to ask this phone for health access. */
  hadHealthSync: boolean;
}>;

function hasNoDuplicates(values: readonly string[]): boolean {
  return new Set(values).size === values.length;
}

function isRegimenChain(regimens: readonly Regimen[]): boolean {
  return (
    regimens.length > 0 &&
    sortRows('regimens', regimens).every(
      ({ endedOn }, index, sorted) =>
        endedOn === (sorted[index + 1]?.startedOn ?? null),
    )
  );
}

/** The rules that span rows: unique keys, references to pens, and gapless regimens. */
function isConsistent({
  regimens,
  pens,
  shots,
  checkIns,
  weights,
  deletedHealthSamples,
}: TransferPayload): boolean {
  const penIds = new Set(pens.map(({ id }) => id));
  const uniqueColumns = [
    ...[regimens, pens, [...shots, ...checkIns, ...weights]].map((rows) =>
      rows.map(({ id }) => id),
    ),
    regimens.map(({ startedOn }) => startedOn),
    checkIns.map(({ localDate }) => localDate),
    weights.flatMap(({ healthUuid }) => healthUuid ?? []),
    deletedHealthSamples.map(({ healthUuid }) => healthUuid),
  ];
  return (
    uniqueColumns.every(hasNoDuplicates) &&
    checkIns.every(({ effects }) =>
      hasNoDuplicates(effects.map(({ type }) => getEffectKey(type))),
    ) &&
    shots.every(({ penId }) => penId === null || penIds.has(penId)) &&
    isRegimenChain(regimens)
  );
}

const plaintextSchema = v.pipe(
  v.string(),
  v.parseJson(),
  payloadSchema,
  v.check(isConsistent),
);

/** Leaves out the entitlement, the step cache and the settings of this phone. */
export function serializePayload(
  logbook: Logbook,
  exportedAt: Instant,
): string {
  const { regimens, pens, shots, checkIns, weights, deletedHealthSamples } =
    logbook;
  const settings = v.parse(payloadSchema.entries.settings, logbook.settings);
  return JSON.stringify({
    exportedAt,
    settings,
    regimens,
    pens,
    shots,
    checkIns,
    weights,
    deletedHealthSamples,
  });
}

/** Throws InputError at the first invalid value. */
export function parsePayload(plaintext: string): TransferContents {
  const result = v.safeParse(plaintextSchema, plaintext, { abortEarly: true });
  if (!result.success) throw new InputError(TRANSFER_MESSAGES.invalidContents);

  const { exportedAt, settings, ...tables } = result.output;
  const logbook = applyChangeSet(EMPTY_LOGBOOK, {
    ...Object.fromEntries(
      Object.entries(tables).map(([name, rows]) => [name, { put: rows }]),
    ),
    settings: {
      ...settings,
      ...DEFAULT_DEVICE_SETTINGS,
      lastExportAt: exportedAt,
    },
  });
  return { logbook, exportedAt, hadHealthSync: settings.healthSync };
}
