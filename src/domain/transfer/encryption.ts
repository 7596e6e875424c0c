import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';

import type { Random } from '@/domain/ports/device';
import { InputError } from '@/domain/shared/input-error';

import { decodeBase64, encodeBase64 } from './base64';
import { TRANSFER_MESSAGES, type Envelope } from './envelope';

/** Fixed by the format version and never read from a file. */
const SCRYPT_PARAMETERS = { N: 2 ** 15, r: 8, p: 1, dkLen: 32 };
const SALT_BYTE_COUNT = 16;
const NONCE_BYTE_COUNT = 24;

/** Each yield can wait a whole frame on a phone, so shorter slices make scrypt much slower. */
const TIME_SLICE_MS = 30;

type EncryptedFields = Pick<Envelope, 'salt' | 'nonce' | 'ciphertext'>;

export type KeyOptions = Readonly<{
  passphrase: string;
  /** Receives 0 to 1 during key derivation. Throwing from it cancels the operation. */
  onProgress?: (fraction: number) => void;
}>;

function deriveKey(
  salt: Uint8Array,
  { passphrase, onProgress }: KeyOptions,
): Promise<Uint8Array> {
  const passphraseBytes = new TextEncoder().encode(
    passphrase.normalize('NFKC'),
  );
  return scryptAsync(passphraseBytes, salt, {
    ...SCRYPT_PARAMETERS,
    asyncTick: TIME_SLICE_MS,
    onProgress,
  });
}

export async function encryptText(
  plaintext: string,
  random: Random,
  options: KeyOptions,
): Promise<EncryptedFields> {
  const salt = random.createBytes(SALT_BYTE_COUNT);
  const nonce = random.createBytes(NONCE_BYTE_COUNT);
  const ciphertext = xchacha20poly1305(
    await deriveKey(salt, options),
    nonce,
  ).encrypt(new TextEncoder().encode(plaintext));
  return {
    salt: encodeBase64(salt),
    nonce: encodeBase64(nonce),
    ciphertext: encodeBase64(ciphertext),
  };
}

function runDecryptionStep(step: () => Uint8Array): Uint8Array {
  try {
    return step();
  } catch {
    throw new InputError(TRANSFER_MESSAGES.decryptionFailed);
  }
}

/** Throws InputError for a wrong passphrase or any changed byte. */
export async function decryptText(
  fields: EncryptedFields,
  options: KeyOptions,
): Promise<string> {
  const salt = runDecryptionStep(() => decodeBase64(fields.salt));
  const key = await deriveKey(salt, options);
  const plaintext = runDecryptionStep(() =>
    xchacha20poly1305(key, decodeBase64(fields.nonce)).decrypt(
      decodeBase64(fields.ciphertext),
    ),
  );
  return new TextDecoder().decode(plaintext);
}
