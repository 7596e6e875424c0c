import * as v from 'valibot';

import { InputError } from '@/domain/shared/input-error';

export const TRANSFER_VERSION = 1;
export const MAX_TRANSFER_BYTE_COUNT = 32 * 1024 * 1024;

export const TRANSFER_MESSAGES = {
  tooLarge: 'That file is over 32 MiB, too large to be a transfer file.',
  notTransferFile:
    'That is not a Sennight transfer file, or only part of one arrived.',
  newerVersion:
    'That file was made by a newer version of Sennight. Update the app, then try again.',
  decryptionFailed: 'Passphrase incorrect or file damaged',
  invalidContents:
    'The file opened, but what it holds is not a valid logbook. Nothing was changed.',
} as const;

/** An envelope is flat. The limit keeps a large JSON array from exhausting memory in JSON.parse. */
const MAX_COMMA_COUNT = 32;

const envelopeSchema = v.object({
  v: v.literal(TRANSFER_VERSION),
  kdf: v.literal('scrypt'),
  salt: v.string(),
  nonce: v.string(),
  ciphertext: v.string(),
  createdAt: v.string(),
});

const newerEnvelopeSchema = v.object({
  v: v.pipe(v.number(), v.gtValue(TRANSFER_VERSION)),
});

export type Envelope = v.InferOutput<typeof envelopeSchema>;

function parseFlatJson(bytes: Uint8Array): unknown {
  const text = new TextDecoder().decode(bytes);
  if (text.split(',', MAX_COMMA_COUNT + 2).length > MAX_COMMA_COUNT + 1)
    return null;
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Throws InputError. Derives no key, so a wrong file is refused at once. */
export function parseEnvelope(bytes: Uint8Array): Envelope {
  const json = parseFlatJson(bytes);
  if (v.is(envelopeSchema, json)) return json;
  throw new InputError(
    v.is(newerEnvelopeSchema, json)
      ? TRANSFER_MESSAGES.newerVersion
      : TRANSFER_MESSAGES.notTransferFile,
  );
}
