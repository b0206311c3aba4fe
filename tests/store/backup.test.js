import * as fc from 'fast-check';
import { BACKUP_BYTES, KICKS_BYTES } from '../../src/constants/limits';
import { MESSAGES } from '../../src/constants/messages';
import { openSource } from '../../src/design/formats/designFiles';
import { writeKicks } from '../../src/design/formats/kicks';
import { backUpAll } from '../../src/store/library/backupThunks';
import { importOpenedFile, importPickedFiles } from '../../src/store/library/importThunks';
import { closeDesign, openDesign, startDesign } from '../../src/store/library/libraryThunks';
import { taskStopped } from '../../src/store/library/taskSlice';
import { checkPlan, refreshPlan } from '../../src/store/plan/planThunks';
import { allDesigns, failWrites, freshInstall, launch, mendDisk, sql } from '../support/app';
import { fullDesign } from '../support/fullDesign';
import { storage } from '../support/phone/fileSystem';
import { phone } from '../support/phone/modules';
import { fixture, QUARTER, scribbles } from '../support/samples';

let app;
let designs;

const report = () => app.getState().libraryTask;

async function newPhone() {
  freshInstall();
  app = await launch();
}

async function add(fields) {
  await app.dispatch(startDesign({ silhouetteId: 'runnerA', ...fields }));
  await app.dispatch(closeDesign());
  designs = await allDesigns(app);
}

async function backUp() {
  await app.dispatch(backUpAll());
  return phone.shared.at(-1).bytes;
}

function restore(picked) {
  phone.picked = picked;
  return app.dispatch(importPickedFiles());
}

beforeEach(async () => {
  await newPhone();
  for (const name of ['桜 "format":"kicks"', 'Line\u2028two', 'Three'])
    await add({ name, strokes: scribbles(QUARTER, 5, 5) });
  sql("UPDATE designs SET updated_at = '2026-0' || rowid || '-01T10:00:00.000Z'");
  designs = await allDesigns(app);
});

test('every design comes back identical on a new phone, also one at the size limit', async () => {
  await add(fullDesign());
  const backup = await backUp();
  expect([backup.length > KICKS_BYTES, app.told]).toEqual([true, ['Backup made: 4 designs']]);
  await newPhone();
  expect(await restore(backup)).toEqual({ added: 4 });
  expect(report()).toEqual({ title: '4 designs added', lines: [] });
  expect((await allDesigns(app)).slice(0, 3)).toEqual(designs.slice(0, 3));
  expect((await backUp()).equals(backup)).toBe(true);
});

test('restoring adds no twin of an unchanged design, and never overwrites a changed one', async () => {
  const backup = await backUp();
  await app.dispatch(openDesign(designs[0].id));
  app.restyle('toe', { colorHex: '#FF0000' });
  const changed = app.design();
  await app.dispatch(closeDesign());

  await restore(backup);
  expect(report()).toEqual({ title: '1 design added', lines: ['2 designs were already here.'] });
  await restore([backup, backup]);
  expect(report().title).toBe('No designs added');
  expect(await allDesigns(app)).toEqual([changed, ...designs.slice(1), { ...designs[0], id: expect.any(String) }]);
});

test('two designs that are alike both come back', async () => {
  await restore([writeKicks(designs[0]), writeKicks(designs[0])]);
  const backup = await backUp();
  await newPhone();
  expect([await restore(backup), await restore(backup)]).toEqual([{ added: 5 }, { added: 0 }]);
});

test('several .kicks files import at once, and a bad one is named with its cause', async () => {
  await restore(['clean', 'cut-short', 'bom-crlf-indented'].map((name) => fixture(`kicks/${name}.kicks`)));
  expect(report()).toEqual({
    title: '2 designs added',
    lines: ['1 couldn’t be read:', 'file-2.kicks: This file is damaged or incomplete'],
  });
  expect(storage.files.size).toBe(0);
});

test('a backup that an editor saved again, opened from another app, restores', async () => {
  const resaved = Buffer.from(`\ufeff${(await backUp()).toString().replaceAll('\n', '\r\n\r\n').trim()}`);
  await newPhone();
  storage.files.set('content://mail/1', resaved);
  await app.dispatch(importOpenedFile('content://mail/1'));
  expect([await allDesigns(app), [...storage.files.keys()]]).toEqual([designs, ['content://mail/1']]);
});

test('damage within any line costs at most that line’s design', async () => {
  const lines = (await backUp()).toString().trim().split('\n');
  const damage = [fc.nat(lines.length - 1), fc.nat(), fc.uint8Array({ min: 14, minLength: 1, maxLength: 30 })];
  await fc.assert(
    fc.asyncProperty(...damage, async (hit, place, noise) => {
      const parts = lines.map((line) => Buffer.from(`${line}\n`));
      parts[hit].set(noise, place % (parts[hit].length - noise.length));
      const bytes = Buffer.concat(parts);
      const { next } = await openSource({ read: async (length, start = 0) => bytes.subarray(start, start + length) });
      for (const [index, { name }] of designs.entries()) {
        const entry = await next();
        if (index + 1 !== hit) expect(entry.fields.name).toBe(name);
      }
    }),
    { seed: 20, numRuns: 200 },
  );
});

test('a backup that was cut says what is missing', async () => {
  const backup = await backUp();
  await newPhone();
  await restore(backup.subarray(0, backup.indexOf('Line')));
  expect(report()).toEqual({
    title: '1 design added',
    lines: [
      'The backup is incomplete: it lacks 1 design.',
      '1 couldn’t be read:',
      expect.stringMatching(/^Design 2: .*damaged/),
    ],
  });
});

test('a newer backup is refused, and one past the limit before it is read', async () => {
  expect(await restore(Buffer.from('{"format":"kicks-backup","version":2}\n'))).toEqual({ error: MESSAGES.newerFile });
  const file = { size: BACKUP_BYTES + 1, read: jest.fn(), release() {} };
  app = await launch({ picker: { pickFiles: async () => [file] } });
  expect(await app.dispatch(importPickedFiles())).toEqual({ error: expect.stringContaining('1 GB') });
  expect(file.read).not.toHaveBeenCalled();
});

test('a design that could not be saved is in the backup', async () => {
  failWrites();
  const unsaved = await app.dispatch(startDesign({ silhouetteId: 'highTop' }));
  const backup = await backUp();
  mendDisk();
  await app.dispatch(closeDesign());
  await newPhone();
  await restore(backup);
  expect(await allDesigns(app)).toEqual([...designs, unsaved]);
});

test('a design with a trial item is backed up, and comes back with the block but not the unlock', async () => {
  await add({ panels: [{ panelId: 'toe', patternId: 'camo' }] });
  const design = designs.at(-1);
  await app.database.plan.countReward('2027-01-01', {
    designId: design.id,
    itemId: 'camo',
    grantedAt: design.createdAt,
  });
  await app.dispatch(refreshPlan());
  const backup = await backUp();
  await newPhone();
  await restore(backup);
  expect(await app.dispatch(checkPlan({ exportKind: 'kicks', design }))).toMatchObject({ itemIds: ['camo'] });
  expect(await app.dispatch(checkPlan({ item: 'camo', design }))).toMatchObject({ allowed: false });
});

test('a cancelled backup shares and leaves nothing, and a cancelled restore keeps what it added', async () => {
  const backup = await backUp();
  const cancelAfter = (step) => {
    const { designs: records } = app.database;
    const work = records[step];
    records[step] = (...values) => work(...values).finally(() => app.dispatch(taskStopped()));
  };
  await newPhone();
  cancelAfter('save');
  await restore(backup);
  expect(report()).toEqual({ title: '1 design added', lines: ['You cancelled before the end.'] });
  cancelAfter('load');
  await app.dispatch(backUpAll());
  expect([report(), phone.shared, storage.files.size]).toEqual([null, [], 0]);
});

test('a full disk is named, on the way out and on the way in', async () => {
  const backup = await backUp();
  const filesBefore = storage.files.size;
  storage.isFull = true;
  await app.dispatch(backUpAll());
  expect(report().lines).toEqual(['Free up space and try again.']);
  expect(storage.files.size).toBe(filesBefore);
  await newPhone();
  failWrites();
  await restore(backup);
  expect(report()).toEqual({ title: 'No designs added', lines: [expect.stringContaining('Free up space')] });
});
