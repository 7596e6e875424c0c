import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import * as fc from 'fast-check';

import { EMPTY_LOGBOOK } from '@/domain/logbook/logbook';
import { NewerDatabaseError } from '@/domain/ports/logbook-storage';
import { KG_PER_LB } from '@/domain/weight/weight-units';
import { logbookArbitrary } from '@test/arbitraries';
import { buildLogbook, buildPen, buildShot, buildWeight } from '@test/builders';
import { createNodeSqlDriver } from '@test/node-sql-driver';

import { migrateDatabase, MIGRATION_SCRIPTS } from '../migrate-database';
import { createSqliteStorage } from '../sqlite-storage';

function openStorage() {
  const driver = createNodeSqlDriver();
  return { driver, storage: createSqliteStorage(driver) };
}

test('any logbook loads as it was stored', async () => {
  const { storage } = openStorage();

  await fc.assert(
    fc.asyncProperty(logbookArbitrary, async (logbook) => {
      await storage.replace(logbook);

      expect(await storage.load()).toEqual(logbook);
    }),
  );
});

test('every weight typed in pounds loads as the same double', async () => {
  const { storage } = openStorage();
  const weights = Array.from({ length: 8378 }, (_, index) =>
    buildWeight('2027-01-01T07:00', ((441 + index) / 10) * KG_PER_LB),
  );
  await storage.write({ weights: { put: weights } });

  expect(
    (await storage.load()).weights.filter(
      ({ kg }, index) => kg !== weights[index]?.kg,
    ),
  ).toEqual([]);
});

test('a recent load holds the last shot of each site and the latest weight', async () => {
  const { storage } = openStorage();
  const shots = [
    buildShot('2020-01-06T09:00'),
    buildShot('2021-01-04T09:00', { siteId: 'thigh_right' }),
    buildShot('2026-12-28T09:00'),
    buildShot('2027-01-04T09:00', { siteId: null }),
  ];
  const weights = [
    buildWeight('2027-01-01T07:00', 91),
    buildWeight('2027-01-02T07:00', 90),
  ];
  await storage.replace(buildLogbook({ shots, weights }));

  expect(await storage.loadRecent()).toMatchObject({
    shots: shots.slice(1),
    weights: weights.slice(1),
  });
});

test('a replacement that fails at any statement changes nothing', async () => {
  const { driver, storage } = openStorage();
  const original = buildLogbook({ shots: [buildShot('2027-01-04T09:00')] });
  const replacement = buildLogbook({
    pens: [buildPen()],
    weights: [buildWeight('2027-01-01T07:00', 90)],
  });
  await storage.load();
  const statements: string[] = [];
  driver.onStatement = (sql) => statements.push(sql);
  await storage.replace(replacement);
  driver.onStatement = undefined;
  await storage.replace(original);

  for (const failingSql of statements) {
    driver.onStatement = (sql) => {
      if (sql === failingSql) throw new Error('simulated');
    };
    await expect(storage.replace(replacement)).rejects.toThrow('simulated');
    expect(await storage.load()).toEqual(original);
  }
});

test('erasing leaves no entry readable in the database files', async () => {
  const { driver, storage } = openStorage();
  const pen = buildPen({ label: 'MARKER' });
  const shots = Array.from({ length: 300 }, () =>
    buildShot('2027-01-04T09:00', { note: 'MARKER', penId: pen.id }),
  );
  await storage.replace(buildLogbook({ shots, pens: [pen] }));
  await storage.write({
    shots: { remove: shots.slice(100).map(({ id }) => id) },
  });

  await storage.erase();

  const directory = dirname(driver.filePath);
  expect(
    readdirSync(directory).filter((name) =>
      readFileSync(join(directory, name)).includes('MARKER'),
    ),
  ).toEqual([]);
  expect(await createSqliteStorage(driver).load()).toEqual(EMPTY_LOGBOOK);
});

test('a database from a newer release is refused', async () => {
  const { driver, storage } = openStorage();
  await migrateDatabase(await driver.openConnection(), [
    ...MIGRATION_SCRIPTS,
    'CREATE TABLE future (id TEXT);',
  ]);

  await expect(storage.load()).rejects.toBeInstanceOf(NewerDatabaseError);
});

test('a failing migration leaves the database as it was', async () => {
  const { driver, storage } = openStorage();
  const logbook = buildLogbook({ shots: [buildShot('2027-01-04T09:00')] });
  await storage.replace(logbook);

  await expect(
    migrateDatabase(await driver.openConnection(), [
      ...MIGRATION_SCRIPTS,
      'DROP TABLE shots;',
      'NOT SQL',
    ]),
  ).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
  expect(await createSqliteStorage(driver).load()).toEqual(logbook);
});
