import { readFileSync } from 'node:fs';
import { disk, faults } from '../../scripts/headless/sqlite';
import { readKicks } from '../../src/design/formats/kicks';
import { connect, DATABASE_NAME } from '../../src/services/database/connection';
import { MIGRATIONS } from '../../src/services/database/migrations';
import { DATABASE_PATH, freshInstall, launch, sql } from '../support/app';

const SCHEMA_1 = new Uint8Array(readFileSync('tests/fixtures/schema-1.db'));
const install = (bytes) => disk.set(DATABASE_PATH, new globalThis.SQL.Database(bytes.slice()));

beforeEach(freshInstall);

test('a database of schema 1 opens whole', async () => {
  install(SCHEMA_1);
  const { database, getState } = await launch();
  const [{ id }] = await database.designs.list({ limit: 9 });
  expect(await database.designs.load(id)).toMatchObject(
    readKicks(new Uint8Array(readFileSync('tests/fixtures/kicks/clean.kicks'))).fields,
  );
  expect(await database.plan.load('2027-01-06')).toEqual({
    entitlement: { isPro: true, plan: 'monthly', expiresAt: '2027-02-06T00:00:00.000Z' },
    quota: { date: '2027-01-06', freeExportsUsed: 1, rewardsUsed: 1, hasRewardExport: false },
    trials: [{ designId: id, itemId: 'camo' }],
  });
  expect(getState().tools.recentColors).toEqual(['#006EB7']);
});

test.each([
  ['newer', (bytes) => bytes.fill(99, 63, 64)],
  ['damaged', (bytes) => bytes.fill(7, 0, 16)],
  ['damaged', (bytes) => bytes.fill(7, 100, 4096)],
])('a %s database is refused and left untouched', async (problem, spoil) => {
  install(spoil(SCHEMA_1.slice()));
  const statements = [];
  faults.beforeStatement = (statement) => statements.push(statement);
  await expect(launch()).rejects.toMatchObject({ problem });
  expect(statements.filter((statement) => !/^(SELECT .*|PRAGMA user_version)$/.test(statement))).toEqual([]);
});

test('a migration that fails halfway changes nothing', async () => {
  install(SCHEMA_1);
  await expect(connect(DATABASE_NAME, [...MIGRATIONS, 'DELETE FROM strokes; SELECT nonsense'])).rejects.toThrow();
  expect(sql('PRAGMA user_version')).toEqual([[MIGRATIONS.length]]);
  expect(sql('SELECT count(*) FROM strokes')).toEqual([[3]]);
});
