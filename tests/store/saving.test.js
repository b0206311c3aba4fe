import { faults } from '../../scripts/headless/sqlite';
import { MESSAGES } from '../../src/constants/messages';
import { removeStrokes } from '../../src/design/edits';
import { selectSaveStatus } from '../../src/store/library/draftsSlice';
import { closeDesign, deleteDesign, listDesigns, openDesign, startDesign } from '../../src/store/library/libraryThunks';
import { saveAndReport, saveNow } from '../../src/store/library/saveThunks';
import { redone, renamed, undone } from '../../src/store/openDesign/designSlice';
import { checkpointStroke, commitStroke, edit } from '../../src/store/openDesign/editThunks';
import { failWrites, freshInstall, launch, mendDisk, sql } from '../support/app';
import { QUARTER, scribbles } from '../support/samples';

let app;
let id;
const stored = () => app.database.designs.load(id);
const status = () => selectSaveStatus(app.getState());
const wait = jest.advanceTimersByTimeAsync;

beforeEach(async () => {
  jest.useFakeTimers();
  freshInstall();
  app = await launch();
  ({ id } = await app.dispatch(startDesign({ silhouetteId: 'runnerA', strokes: scribbles(QUARTER, 20, 5) })));
  await app.dispatch(saveNow());
});
afterEach(() => jest.clearAllTimers());

function editEverything() {
  app.restyle('toe', { colorHex: '#FF0000' });
  app.dispatch(edit(removeStrokes(({ position }) => position === 3)));
  app.dispatch(commitStroke(scribbles(QUARTER, 1, 5, 2)[0]));
}

test('an edit is saved at once', async () => {
  editEverything();
  expect(status()).toBe('saving');
  await wait(0);
  expect(status()).toBe('saved');
  expect(await stored()).toEqual(app.design());
});

test('a stroke under way is saved, and is one stroke with one undo entry when it ends', async () => {
  const before = app.design();
  const [whole] = scribbles(QUARTER, 1, 30, 2);
  for (const length of [10, 20]) {
    app.dispatch(checkpointStroke({ ...whole, points: whole.points.slice(0, length) }));
    await wait(0);
    expect((await stored()).strokes.slice(20).map(({ points }) => points.length)).toEqual([length]);
    expect([app.design(), status()]).toEqual([before, 'previewing']);
  }
  app.dispatch(commitStroke(whole));
  await wait(0);
  expect((await stored()).strokes.slice(20)).toMatchObject([whole]);
  app.dispatch(undone());
  await wait(0);
  expect((await stored()).strokes).toEqual(before.strokes);
});

test('a stroke that is cancelled after it was saved leaves nothing', async () => {
  app.dispatch(checkpointStroke(scribbles(QUARTER, 1, 30, 2)[0]));
  await wait(1000);
  app.dispatch(checkpointStroke(null));
  await wait(0);
  expect([await stored(), status()]).toEqual([app.design(), 'saved']);
});

test('an edit, an undo, a redo and a new name each date the design', async () => {
  for (const act of [() => edit(removeStrokes(() => true)), undone, redone, () => renamed('Other')]) {
    await wait(60_000);
    app.dispatch(act());
    await app.dispatch(saveNow());
    expect((await stored()).updatedAt).toBe(new Date().toISOString());
  }
});

test('a save writes only what changed, and undoing an erase restores the order', async () => {
  const rowsWritten = async (change) => {
    const [[before]] = sql('SELECT total_changes()');
    app.dispatch(change);
    await app.dispatch(saveNow());
    return sql('SELECT total_changes()')[0][0] - before;
  };
  expect(await rowsWritten(edit(removeStrokes(({ position }) => position === 0)))).toBe(2);
  expect(await rowsWritten(undone())).toBe(2);
  expect(await stored()).toEqual(app.design());
});

test('a save that fails at any statement leaves the old design whole, and the next stores the new', async () => {
  const old = await stored();
  failWrites();
  editEverything();
  await wait(0);

  let failures = 0;
  for (;;) {
    let seen = 0;
    const failAt = failures;
    faults.beforeStatement = (statement) => {
      if (statement.startsWith('BEGIN')) seen = 0;
      if (seen++ === failAt) throw new Error('disk I/O error');
    };
    const isSaved = await app.dispatch(saveNow());
    mendDisk();
    if (isSaved) break;
    failures++;
    expect(await stored()).toEqual(old);
  }
  expect(failures).toBe(6);
  expect(await stored()).toEqual(app.design());
});

test('a full database keeps the design in memory, past the Editor, and saves it once there is room', async () => {
  const old = await stored();
  sql(`PRAGMA max_page_count = ${sql('PRAGMA page_count')[0][0]}`);
  for (const stroke of scribbles(QUARTER, 50, 60, 2)) app.dispatch(commitStroke(stroke));
  const wanted = app.design();
  await app.dispatch(closeDesign());
  await wait(20_000);

  expect(app.told).toEqual([MESSAGES.saveFailed]);
  expect(await stored()).toEqual(old);
  expect(await app.dispatch(listDesigns({ limit: 9 }))).toMatchObject([{ id, unsaved: wanted }]);
  await app.dispatch(openDesign(id));
  expect([app.design(), status()]).toEqual([wanted, 'failed']);

  sql('PRAGMA max_page_count = 100000');
  await wait(5000);
  expect([await stored(), status()]).toEqual([wanted, 'saved']);
});

test('Save tells the truth every time', async () => {
  editEverything();
  failWrites();
  await app.dispatch(saveAndReport());
  app.told.length = 0;
  await app.dispatch(saveAndReport());
  mendDisk();
  await app.dispatch(saveAndReport());
  expect(app.told).toEqual([MESSAGES.saveFailed, 'Saved to your gallery']);
});

test('a design that cannot be saved does not hold back another', async () => {
  faults.beforeStatement = (statement) => {
    if (statement.includes('strokes')) throw new Error('database or disk is full');
  };
  editEverything();
  const other = await app.dispatch(startDesign({ silhouetteId: 'highTop' }));
  expect(await app.dispatch(saveNow())).toBe(false);
  mendDisk();
  expect(await app.database.designs.load(other.id)).toEqual(other);
});

test('an edit made during a save is not lost', async () => {
  app.restyle('toe', { colorHex: '#FF0000' });
  faults.beforeStatement = (statement) => {
    if (statement !== 'COMMIT') return;
    mendDisk();
    app.dispatch(undone());
  };
  await app.dispatch(saveNow());
  await wait(0);
  expect(app.getState().openDesign.future).toHaveLength(1);
  expect(await stored()).toEqual(app.design());
});

test('opening without editing leaves the date alone', async () => {
  const { updatedAt } = await stored();
  await app.dispatch(closeDesign());
  await wait(60_000);
  await app.dispatch(openDesign(id));
  await app.dispatch(closeDesign());
  expect((await stored()).updatedAt).toBe(updatedAt);
});

test('no late autosave brings back a deleted design, saved before or not', async () => {
  failWrites();
  editEverything();
  const neverSaved = await app.dispatch(startDesign({ silhouetteId: 'highTop' }));
  await app.dispatch(closeDesign());
  mendDisk();
  await Promise.all([
    app.dispatch(deleteDesign(id)),
    app.dispatch(deleteDesign(neverSaved.id)),
    app.dispatch(saveNow()),
  ]);
  await wait(20_000);
  expect(['designs', 'panels', 'strokes'].flatMap((table) => sql(`SELECT * FROM ${table}`))).toEqual([]);
});
