import { faults } from '../../scripts/headless/sqlite';
import { readKicks } from '../../src/design/formats/kicks';
import { allDesigns, databaseBytes, freshInstall, installDatabase, launch, mendDisk, sql } from '../support/app';
import { fixture } from '../support/samples';

const SCHEMA_1 = fixture('schema-1.db');

beforeEach(freshInstall);

test.each([
  [1, 'clean.kicks'],
  [2, 'fade-and-lettering.kicks'],
])('a database of schema %i opens whole', async (schema, design) => {
  installDatabase(fixture(`schema-${schema}.db`));
  const { database, getState } = await launch();
  const [{ id }] = await database.designs.list({ limit: 9 });
  expect(await database.designs.load(id)).toMatchObject(readKicks(fixture(`kicks/${design}`)).fields);
  expect(await database.plan.load('2027-01-06')).toEqual({
    entitlement: { isPro: true, plan: 'monthly', expiresAt: '2027-02-06T00:00:00.000Z' },
    quota: { date: '2027-01-06', freeExportsUsed: 1, rewardsUsed: 1, hasRewardExport: false },
    trials: [{ designId: id, itemId: 'camo', isUsable: true }],
  });
  expect(getState().tools.recentColors).toEqual(['#006EB7']);
});

test('a trial from before a subscription, which schema 1 kept, has ended', async () => {
  installDatabase(SCHEMA_1);
  sql("UPDATE trial_unlocks SET granted_at = '2026-12-01T00:00:00.000Z'");
  expect((await launch()).getState().plan.trials).toEqual([]);
});

test('a newer database is refused and left untouched', async () => {
  const newer = SCHEMA_1.slice().fill(99, 63, 64);
  installDatabase(newer);
  await expect(launch()).rejects.toMatchObject({ problem: 'newer' });
  expect(Buffer.compare(databaseBytes(), newer)).toBe(0);
});

test('a migration that is interrupted at any statement changes nothing, and the next start completes it', async () => {
  installDatabase(SCHEMA_1);
  const [whole] = await allDesigns(await launch());
  installDatabase(SCHEMA_1);
  sql("UPDATE designs SET name = 'Rider’s Blue', search_key = 'rider’s blue'");

  let app;
  let interruptions = 0;
  for (; !app; interruptions++) {
    expect([sql('PRAGMA user_version'), sql('SELECT search_key FROM designs')]).toEqual([[[1]], [['rider’s blue']]]);
    let left = interruptions;
    let hasBegun = false;
    faults.beforeStatement = (statement) => {
      hasBegun ||= statement.startsWith('BEGIN');
      if (hasBegun && left-- === 0) throw new Error('disk I/O error');
      hasBegun &&= statement !== 'COMMIT';
    };
    app = await launch().catch(() => null);
  }
  mendDisk();
  expect(interruptions).toBeGreaterThan(5);
  expect(await allDesigns(app)).toEqual([{ ...whole, name: 'Rider’s Blue' }]);
  expect(await app.database.designs.list({ search: "rider's", limit: 9 })).toHaveLength(1);
});
