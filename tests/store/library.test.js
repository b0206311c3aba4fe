import { faults } from '../../scripts/headless/sqlite';
import {
  closeDesign,
  continueInCopy,
  deleteDesign,
  duplicateDesign,
  findThumbnail,
  listDesigns,
  openDesign,
  renameDesign,
  startDesign,
} from '../../src/store/library/libraryThunks';
import { commitStroke } from '../../src/store/openDesign/editThunks';
import { freshInstall, launch, sql } from '../support/app';
import { storage } from '../support/phone/fileSystem';
import { decodePng } from '../support/pixels';
import { QUARTER, scribbles } from '../support/samples';

let app;
const list = (query) => app.dispatch(listDesigns({ limit: 50, ...query }));
const names = async (query) => (await list(query)).map(({ name }) => name);
const thumbnail = async (signal = new AbortController().signal) =>
  app.dispatch(findThumbnail((await list())[0], signal));

async function add(fields) {
  const design = await app.dispatch(startDesign({ silhouetteId: 'runnerA', ...fields }));
  await app.dispatch(closeDesign());
  return design;
}

beforeEach(async () => {
  freshInstall();
  app = await launch();
});

test('sorts as people do, and searches for plain text', async () => {
  for (const name of ['shoe 10', 'Zed', 'Shoe 2', 'Élan', '100% "wool"']) await add({ name });
  expect(await names({ sort: 'name' })).toEqual(['100% "wool"', 'Élan', 'Shoe 2', 'shoe 10', 'Zed']);
  expect(await names({ sort: 'date', limit: 2 })).toEqual(['100% "wool"', 'Élan']);
  expect(await names({ search: ' ELA' })).toEqual(['Élan']);
  expect(await names({ search: '%' })).toEqual(['100% "wool"']);
  expect(await names({ search: "' OR 1 --" })).toEqual([]);
});

test('a list reads no strokes or panels', async () => {
  await add({ strokes: scribbles(QUARTER, 5, 5) });
  const statements = [];
  faults.beforeStatement = (statement) => statements.push(statement);
  await list();
  expect(statements).toEqual([expect.not.stringMatching(/strokes|panels/)]);
});

test('new designs and copies get distinct names that fit', async () => {
  await add();
  await add();
  const { id } = await add({ name: 'x'.repeat(40) });
  const copy = await app.dispatch(duplicateDesign(id));
  await app.dispatch(duplicateDesign(copy.id));
  expect((await names()).reverse()).toEqual([
    'Retro jogger',
    'Retro jogger 2',
    'x'.repeat(40),
    `${'x'.repeat(35)} copy`,
    `${'x'.repeat(33)} copy 2`,
  ]);
});

test('a copy goes its own way', async () => {
  const { id } = await add({ strokes: scribbles(QUARTER, 3, 3) });
  await app.dispatch(openDesign(id));
  app.restyle('toe', { colorHex: '#FF0000' });
  await app.dispatch(continueInCopy());
  app.restyle('toe', { colorHex: '#0000FF' });
  const copy = app.design();
  await app.dispatch(closeDesign());
  await app.dispatch(renameDesign(id, 'First'));

  const original = await app.database.designs.load(id);
  expect([original.name, original.panels[0].colorHex]).toEqual(['First', '#FF0000']);
  await app.dispatch(deleteDesign(id));
  expect(await app.database.designs.load(copy.id)).toEqual(copy);
});

test('a thumbnail is drawn once, and again when it is stale or missing', async () => {
  const { id } = await add();
  const first = await thumbnail();
  const picture = storage.files.get(first);
  expect(decodePng(picture).width).toBe(480);
  expect(storage.files.get(await thumbnail())).toBe(picture);

  await app.dispatch(openDesign(id));
  app.restyle('toe', { colorHex: '#FF0000' });
  await app.dispatch(closeDesign());
  const second = await thumbnail();
  expect([...storage.files.keys()]).toEqual([second]);
  expect(storage.files.get(second).equals(picture)).toBe(false);

  storage.files.clear();
  expect(await thumbnail(AbortSignal.abort())).toBeNull();
  expect(storage.files.has(await thumbnail())).toBe(true);

  storage.files.clear();
  storage.isFull = true;
  expect(await thumbnail()).toMatch(/^data:image\/png/);
});

test('a stroke outdates the thumbnail, and a new name only the date', async () => {
  const { id } = await add();
  const first = await thumbnail();
  await app.dispatch(openDesign(id));
  app.dispatch(commitStroke(scribbles(QUARTER, 1, 9)[0]));
  await app.dispatch(closeDesign());
  const second = await thumbnail();
  expect(second).not.toBe(first);

  sql("UPDATE designs SET updated_at = '2001-01-01T00:00:00.000Z'");
  await app.dispatch(renameDesign(id, 'Other'));
  expect(await thumbnail()).toBe(second);
  expect((await list())[0].updatedAt).not.toMatch(/^2001/);
});

test('deleting removes the record, strokes, thumbnail and trials', async () => {
  const { id } = await add({ strokes: scribbles(QUARTER, 3, 3) });
  await thumbnail();
  await app.database.plan.countReward('2027-01-06', { designId: id, itemId: 'camo', grantedAt: 'now' });
  await app.dispatch(deleteDesign(id));
  expect(['designs', 'panels', 'strokes', 'trial_unlocks'].flatMap((table) => sql(`SELECT * FROM ${table}`))).toEqual(
    [],
  );
  expect(storage.files.size).toBe(0);
});
