import type { Logbook } from '@/domain/logbook/logbook';
import type { TextFile } from '@/domain/ports/file-gateway';
import type { Services } from '@/domain/ports/services';
import { InputError } from '@/domain/shared/input-error';
import { toLocalDate } from '@/domain/time/local-date';

import { decryptText, encryptText, type KeyOptions } from './encryption';
import {
  MAX_TRANSFER_BYTE_COUNT,
  TRANSFER_VERSION,
  type Envelope,
} from './envelope';
import {
  parsePayload,
  serializePayload,
  type TransferContents,
} from './payload';

export const MIN_PASSPHRASE_LENGTH = 8;

/** Throws InputError instead of writing a file that import would refuse as too large. */
export async function createTransferFile(
  logbook: Logbook,
  { clock, random }: Pick<Services, 'clock' | 'random'>,
  options: KeyOptions,
): Promise<TextFile> {
  const now = clock.now();
  const envelope: Envelope = {
    v: TRANSFER_VERSION,
    kdf: 'scrypt',
    ...(await encryptText(serializePayload(logbook, now), random, options)),
    createdAt: new Date(now).toISOString(),
  };
  const text = JSON.stringify(envelope);
  if (text.length > MAX_TRANSFER_BYTE_COUNT) {
    throw new InputError(
      'This logbook is too large for a transfer file, which holds up to 32 MiB. Export it as CSV instead.',
    );
  }
  return {
    name: `Sennight-transfer-${toLocalDate(now)}.json`,
    mimeType: 'application/json',
    text,
  };
}

/** Decrypts and validates. Throws InputError. */
export async function openTransferFile(
  envelope: Envelope,
  options: KeyOptions,
): Promise<TransferContents> {
  return parsePayload(await decryptText(envelope, options));
}
