import * as fc from 'fast-check';

import type { Logbook } from '@/domain/logbook/logbook';
import { DEFAULT_DEVICE_SETTINGS } from '@/domain/logbook/settings';
import { InputError } from '@/domain/shared/input-error';
import { createSqliteStorage } from '@/infrastructure/database/sqlite-storage';
import { logbookArbitrary } from '@test/arbitraries';
import { buildLogbook } from '@test/builders';
import fixturePlaintext from '@test/fixtures/transfer-v1-plaintext.json';
import { createNodeSqlDriver } from '@test/node-sql-driver';
import { nodeRandom } from '@test/test-device';

import { parseEnvelope } from '../envelope';
import { parsePayload } from '../payload';
import { createTransferFile, openTransferFile } from '../transfer-file';

// Real scrypt at a low cost. transfer-file.test.ts holds the real parameters.
jest.mock('@noble/hashes/scrypt.js', () => ({
  scryptAsync: (passphrase: Uint8Array, salt: Uint8Array, options: object) =>
    jest
      .requireActual('@noble/hashes/scrypt.js')
      .scryptAsync(passphrase, salt, { ...options, N: 2 }),
}));

const NOW = Date.parse('2027-01-07T12:00Z');
const KEY_OPTIONS = { passphrase: 'orchard-7' };

async function createEnvelope(logbook: Logbook) {
  const { text } = await createTransferFile(
    logbook,
    { random: nodeRandom, clock: { now: () => NOW } },
    KEY_OPTIONS,
  );
  return parseEnvelope(new TextEncoder().encode(text));
}

/** Every object and key inside `value`. */
function listProperties(value: unknown): [Record<string, unknown>, string][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [value as Record<string, unknown>, key],
    ...listProperties(child),
  ]);
}

test('any logbook survives export and import unchanged', () =>
  fc.assert(
    fc.asyncProperty(logbookArbitrary, async (logbook) => {
      const contents = await openTransferFile(
        await createEnvelope(logbook),
        KEY_OPTIONS,
      );

      expect(contents.logbook).toEqual({
        ...logbook,
        settings: { ...logbook.settings, lastExportAt: NOW },
      });
    }),
  ));

test("import resets the old phone's own settings", async () => {
  const envelope = await createEnvelope(
    buildLogbook({
      settings: {
        notifId: 'old',
        healthSync: true,
        appLock: true,
        telemetryId: 'old',
      },
    }),
  );

  expect(
    (await openTransferFile(envelope, KEY_OPTIONS)).logbook.settings,
  ).toMatchObject({ ...DEFAULT_DEVICE_SETTINGS, lastExportAt: NOW });
});

test('any changed character of salt, nonce or ciphertext is detected', async () => {
  const envelope = await createEnvelope(buildLogbook());

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('salt', 'nonce', 'ciphertext'),
      fc.nat(),
      fc.constantFrom(...'AB/=! '),
      async (field, position, character) => {
        const changedText = [...envelope[field]]
          .with(position % envelope[field].length, character)
          .join('');
        fc.pre(changedText !== envelope[field]);

        await expect(
          openTransferFile({ ...envelope, [field]: changedText }, KEY_OPTIONS),
        ).rejects.toThrow('Passphrase incorrect or file damaged');
      },
    ),
    { numRuns: 200 },
  );
});

test('mutated contents are refused, or else are stored whole', async () => {
  const storage = createSqliteStorage(createNodeSqlDriver());
  const existingValues = listProperties(fixturePlaintext).map(
    ([object, key]) => object[key],
  );
  const valueArbitrary = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom(undefined, ...existingValues),
  );

  await fc.assert(
    fc.asyncProperty(
      fc.nat({ max: existingValues.length - 1 }),
      valueArbitrary,
      async (propertyIndex, value) => {
        const payload = JSON.parse(JSON.stringify(fixturePlaintext));
        const [object, key] = listProperties(payload)[propertyIndex]!;
        object[key] = value;

        let logbook: Logbook;
        try {
          ({ logbook } = parsePayload(JSON.stringify(payload)));
        } catch (error) {
          expect(error).toBeInstanceOf(InputError);
          return;
        }
        await storage.replace(logbook);
        expect(await storage.load()).toEqual(logbook);
      },
    ),
    { numRuns: 500 },
  );
});

test('a malformed third shot refuses the whole file', () => {
  const shots = fixturePlaintext.shots.map((shot, index) =>
    index === 2 ? { ...shot, doseMcg: '500' } : shot,
  );

  expect(() =>
    parsePayload(JSON.stringify({ ...fixturePlaintext, shots })),
  ).toThrow(/not a valid logbook/);
});
