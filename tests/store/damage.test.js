import { faults } from '../../scripts/headless/sqlite';
import { readKicks, writeKicks } from '../../src/design/formats/kicks';
import { PAGE_SIZE } from '../../src/services/database/opening';
import { rescueDatabase } from '../../src/services/database/rescue';
import { closeDesign, deleteDesign, openDesign, startDesign } from '../../src/store/library/libraryThunks';
import { rescueLibrary } from '../../src/store/library/rescueThunks';
import { saveNow } from '../../src/store/library/saveThunks';
import { allDesigns, databaseBytes, freshInstall, grantPro, installDatabase, launch, sql } from '../support/app';
import { fixture, QUARTER, scribbles } from '../support/samples';

let app;
let designs;

beforeEach(async () => {
  freshInstall();
  app = await launch();
  await grantPro(app);
  for (let seed = 1; seed <= 8; seed++) {
    await app.dispatch(startDesign({ silhouetteId: 'runnerA', strokes: scribbles(QUARTER, 60, 30, seed) }));
    app.restyle('toe', { colorHex: `#00000${seed}` });
  }
  await app.dispatch(closeDesign());
  designs = await allDesigns(app);
});

const zeroPage = (bytes, page) => bytes.fill(0, (page - 1) * PAGE_SIZE, page * PAGE_SIZE);
const zeroRootOf = (name) => (bytes) =>
  zeroPage(bytes, sql(`SELECT rootpage FROM sqlite_master WHERE name = '${name}'`)[0][0]);
const zeroPageOf = (stroke) => (bytes) =>
  zeroPage(bytes, Math.ceil(Buffer.from(bytes).lastIndexOf(stroke.id) / PAGE_SIZE));

async function rescueAtStart(spoil) {
  const damaged = spoil(databaseBytes());
  installDatabase(damaged);
  await expect(launch()).rejects.toMatchObject({ problem: 'damaged' });
  const outcome = await rescueDatabase();
  app = await launch();
  expect(Buffer.compare(databaseBytes(), damaged)).toBe(0);
  return outcome;
}

test.each([
  ['the recent colours', zeroRootOf('recent_colors')],
  ['the date index', zeroRootOf('designs_by_date')],
  ['the header', (bytes) => bytes.fill(7, 0, 100)],
  ['the version', (bytes) => bytes.fill(0, 60, 64)],
  ['the whole first page', (bytes) => zeroPage(bytes, 1)],
])('damage to %s costs no design, and the damaged file is kept', async (_place, spoil) => {
  expect(await rescueAtStart(spoil)).toEqual({ count: 8, isWhole: true });
  const added = await app.dispatch(startDesign({ silhouetteId: 'highTop' }));
  await app.dispatch(closeDesign());
  app = await launch();
  expect([await allDesigns(app), app.getState().plan.isPro]).toEqual([[...designs, added], true]);
});

test('a damaged database of the first release is rescued', async () => {
  await rescueAtStart(() => fixture('schema-1.db').fill(0, 0, 4096));
  expect(await allDesigns(app)).toMatchObject([readKicks(fixture('kicks/clean.kicks')).fields]);
});

test('a file that is cut gives back all that lay before the cut', async () => {
  const cut = (bytes) => bytes.slice(0, Buffer.from(bytes).indexOf(designs[5].strokes[40].id));
  expect(await rescueAtStart(cut)).toEqual({ count: 8, isWhole: false });
  const rescued = await allDesigns(app);
  expect(rescued.slice(0, 5)).toEqual(designs.slice(0, 5));
  expect(rescued.map(({ panels }) => panels)).toEqual(designs.map(({ panels }) => panels));
});

test.each([
  [50, 0],
  [7 * PAGE_SIZE, 8],
])(
  'a file cut to %i bytes gives back %i designs, says that it is not all, and the app goes on',
  async (length, count) => {
    expect(await rescueAtStart((bytes) => bytes.slice(0, length))).toEqual({ count, isWhole: false });
  },
);

test('a rescue that fails changes nothing, and can be tried again', async () => {
  installDatabase(zeroPage(databaseBytes(), 1));
  faults.beforeStatement = (statement) => {
    if (statement === 'COMMIT') throw new Error('database or disk is full');
  };
  await expect(rescueDatabase()).rejects.toThrow('full');
  faults.beforeStatement = null;
  expect(await rescueAtStart((bytes) => bytes)).toEqual({ count: 8, isWhole: true });
});

test('damage that shows only in use offers the rescue, which keeps the strokes on either side of it', async () => {
  installDatabase(zeroPageOf(designs[3].strokes[30])(databaseBytes()));
  app = await launch();
  expect(await app.dispatch(openDesign(designs[3].id))).toBeNull();
  expect([app.getState().libraryTask, app.told]).toEqual([{ offersRescue: true }, []]);

  await app.dispatch(rescueLibrary());
  expect(app.getState().libraryTask.lines[0]).toMatch('Some work couldn’t be read');
  const rescued = await allDesigns(app);
  expect(rescued.toSpliced(3, 1)).toEqual(designs.toSpliced(3, 1));
  expect(rescued[3].strokes).toEqual(expect.arrayContaining([designs[3].strokes[0], designs[3].strokes[59]]));
});

test('work that damage kept from being saved is saved by the rescue', async () => {
  installDatabase(zeroRootOf('sqlite_autoindex_strokes_1')(databaseBytes()));
  app = await launch();
  const added = await app.dispatch(startDesign({ silhouetteId: 'highTop', strokes: scribbles(QUARTER, 2, 3) }));
  expect(await app.dispatch(saveNow())).toBe(false);
  expect([app.getState().libraryTask, app.told]).toEqual([{ offersRescue: true }, []]);
  await app.dispatch(rescueLibrary());
  expect([await allDesigns(app), app.getState().drafts]).toEqual([[...designs, added], {}]);
});

test.each([
  ["UPDATE strokes SET panel_id = 'wing' WHERE position = 0", 59],
  ["UPDATE strokes SET points = '[[0.1,' WHERE position = 59", 59],
  ["UPDATE strokes SET color_hex = 'red' WHERE position < 2", 58],
  ["UPDATE panels SET color_hex = 'red', pattern_scale = 0, fade = '{' WHERE panel_id = 'vamp'", 60],
  ["UPDATE panels SET material_id = 'gold'", 60],
  ["UPDATE designs SET created_at = 'long ago'", 60],
])('after %s, the rest opens, says so, and exports a file that imports', async (spoil, strokeCount) => {
  sql(spoil);
  const design = await app.dispatch(openDesign(designs[0].id));
  expect([design.panels, design.strokes.length]).toMatchObject([
    designs[0].panels.map(({ colorHex }) => ({ colorHex })),
    strokeCount,
  ]);
  expect(app.told).toEqual([expect.stringContaining('Part of this design')]);
  expect(design).toMatchObject(readKicks(writeKicks(design)).fields);
});

test.each(['9999-12-31T23:59:59-05:00', '+010000-01-01T04:59:59.000Z'])(
  'a design made on %s goes out and in',
  (createdAt) => {
    const roundTrip = (design) => readKicks(writeKicks(design)).fields;
    expect(roundTrip(roundTrip({ ...designs[0], createdAt })).createdAt).toBe('9999-12-31T23:59:59.999Z');
  },
);

test('with no room for a journal, a design can still be deleted', async () => {
  let hasJournalOnDisk = true;
  faults.beforeStatement = (statement) => {
    if (statement.includes('journal_mode')) hasJournalOnDisk = !statement.includes('journal_mode = MEMORY');
    if (hasJournalOnDisk && statement.startsWith('DELETE')) throw new Error('database or disk is full');
  };
  await app.dispatch(deleteDesign(designs[0].id));
  expect([await allDesigns(app), hasJournalOnDisk]).toEqual([designs.slice(1), true]);
});
