import { scryptSync } from 'node:crypto';
import { readFileSync } from 'node:fs';

import sodium from 'libsodium-wrappers';

import { buildLogbook, buildShot } from '@test/builders';
import fixturePlaintext from '@test/fixtures/transfer-v1-plaintext.json';
import { nodeRandom } from '@test/test-device';

import { parseEnvelope } from '../envelope';
import { createTransferFile, openTransferFile } from '../transfer-file';

const services = {
  random: nodeRandom,
  clock: { now: () => Date.parse('2027-01-07T12:00Z') },
};

test('the version 1 fixture opens whole', async () => {
  const { logbook } = await openTransferFile(
    parseEnvelope(readFileSync('test/fixtures/transfer-v1.json')),
    { passphrase: 'orchard-7' },
  );

  const { exportedAt, settings, ...tables } = fixturePlaintext;
  expect(logbook).toMatchObject({
    ...tables,
    settings: { ...settings, healthSync: false, lastExportAt: exportedAt },
  });
});

test("Node's scrypt and libsodium open an exported file", async () => {
  const shots = [buildShot('2027-01-04T09:00', { note: 'Café ☕' })];
  const { text } = await createTransferFile(buildLogbook({ shots }), services, {
    passphrase: 'ｃafe\u0301-orchard',
  });

  const [salt, nonce, ciphertext] = ['salt', 'nonce', 'ciphertext'].map(
    (field) => new Uint8Array(Buffer.from(JSON.parse(text)[field], 'base64')),
  );
  const key = new Uint8Array(
    scryptSync('caf\u00e9-orchard', salt!, 32, {
      N: 32_768,
      r: 8,
      p: 1,
      maxmem: 2 ** 26,
    }),
  );
  await sodium.ready;
  const plaintext = sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(
    null,
    ciphertext!,
    null,
    nonce!,
    key,
  );

  expect(JSON.parse(Buffer.from(plaintext).toString()).shots).toEqual(shots);
});

test('a timer can cancel key derivation', async () => {
  let isCancelled = false;
  setTimeout(() => (isCancelled = true));
  function throwIfCancelled(): void {
    if (isCancelled) throw new Error('cancelled');
  }

  await expect(
    createTransferFile(buildLogbook(), services, {
      passphrase: 'orchard-7',
      onProgress: throwIfCancelled,
    }),
  ).rejects.toThrow('cancelled');
});

test.each([
  ['text', 'Date,Weight', /not a Sennight transfer file/],
  ['other JSON', '{"name":"x"}', /not a Sennight transfer file/],
  [
    'a large array',
    `[${'{},'.repeat(1000)}{}]`,
    /not a Sennight transfer file/,
  ],
  ['deep nesting', '['.repeat(100_000), /not a Sennight transfer file/],
  ['version 2', '{"v":2,"kdf":"argon2"}', /newer version/],
])(
  '%s is refused before any key is derived',
  (_name, text, expectedMessage) => {
    expect(() => parseEnvelope(new TextEncoder().encode(text))).toThrow(
      expectedMessage,
    );
  },
);
