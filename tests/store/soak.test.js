import { faults } from '../../scripts/headless/sqlite';
import { SILHOUETTES } from '../../src/catalog/silhouettes';
import { SWATCHES } from '../../src/catalog/swatches';
import { removeStrokes, recolor, setItem } from '../../src/design/edits';
import { writeCode } from '../../src/design/formats/colorwayCode';
import { importCode } from '../../src/store/library/importThunks';
import {
  closeDesign,
  deleteDesign,
  duplicateDesign,
  listDesigns,
  openDesign,
  renameDesign,
  startDesign,
} from '../../src/store/library/libraryThunks';
import { saveNow } from '../../src/store/library/saveThunks';
import { redone, undone } from '../../src/store/openDesign/designSlice';
import { commitStroke, edit } from '../../src/store/openDesign/editThunks';
import { earnReward, tryItem } from '../../src/store/plan/rewardThunks';
import { deliverExport, prepareExport } from '../../src/store/sharing/exportThunks';
import { freshInstall, launch, mendDisk, sql, whileTimePasses } from '../support/app';
import { QUARTER, scribbles, seededRandom } from '../support/samples';

const HOUR = 60 * 60 * 1000;

test('2,000 random actions, with restarts, failed saves and date changes, lose nothing and break no quota', async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 6) });
  freshInstall();
  const random = seededRandom(2027);
  // The last version of each design that a save said it had stored.
  const promised = new Map();
  const seen = { restarts: 0, failedSaves: 0 };
  let app;

  async function restart() {
    jest.clearAllTimers();
    mendDisk();
    // Painting is tested elsewhere, and would take most of the time.
    app = await launch({ makeExportFile: async () => ({ uri: await app.sender.write('a.png', 'picture') }) });
    app.ads.script.outcome = 'complete';
    const { save, remove } = app.database.designs;
    app.database.designs.save = (design, stored) =>
      save(design, stored).then(
        () => promised.set(design.id, design),
        (error) => {
          seen.failedSaves++;
          throw error;
        },
      );
    app.database.designs.remove = (id) => remove(id).then((path) => (promised.delete(id), path));

    expect(sql('SELECT id FROM designs').flat().sort()).toEqual([...promised.keys()].sort());
    for (const [id, design] of promised) expect(await app.database.designs.load(id)).toEqual(design);
    seen.restarts++;
  }

  const withAny = (thunkFor) => async () => {
    const summary = random.pick(await app.dispatch(listDesigns({ limit: 99 })));
    if (summary) await app.dispatch(thunkFor(summary.id));
  };
  const stroke = () => app.dispatch(commitStroke(scribbles(QUARTER, 1, 4, 1 + Math.floor(random() * 1e6))[0]));
  const inEditor = [
    stroke,
    stroke,
    stroke,
    () => app.restyle(random.pick(app.design().panels).panelId, { colorHex: random.pick(SWATCHES).hex }),
    () => app.dispatch(edit(removeStrokes(() => random() < 0.2))),
    () => app.dispatch(edit(recolor({ [random.pick(SWATCHES).hex]: random.pick(SWATCHES).hex }))),
    () => app.dispatch(undone()),
    () => app.dispatch(redone()),
    () => app.dispatch(saveNow()),
    () => app.dispatch(closeDesign()),
    async () => app.dispatch(importCode(await writeCode(app.design()))),
    () =>
      whileTimePasses(
        app.dispatch(random() < 0.2 ? tryItem('camo', setItem(['toe'], 'pattern', 'camo')) : earnReward()),
        1000,
      ),
    async () => {
      const { file } = await app.dispatch(prepareExport('1080p', app.design()));
      if (file) await app.dispatch(deliverExport(file, 'share'));
    },
  ];
  const inGallery = [
    () => app.dispatch(startDesign({ silhouetteId: random.pick(SILHOUETTES).id })),
    withAny(openDesign),
    withAny(openDesign),
    withAny(duplicateDesign),
    withAny(deleteDesign),
    withAny(deleteDesign),
    withAny((id) => renameDesign(id, `Name ${random()}`)),
  ];
  const upsets = [
    restart,
    mendDisk,
    () => jest.setSystemTime(Date.now() + (random() - 0.45) * 24 * HOUR),
    () => {
      faults.beforeStatement = (statement) => {
        if (/^(BEGIN|INSERT|UPDATE|REPLACE|DELETE|COMMIT)/.test(statement) && random() < 0.2)
          throw new Error('disk is full');
      };
    },
  ];

  await restart();
  for (let step = 0; step < 2000; step++) {
    await random.pick(random() < 0.06 ? upsets : app.design() ? inEditor : inGallery)();
    await jest.advanceTimersByTimeAsync(random() * 900);
    const open = app.design();
    if (open && !app.getState().drafts[open.id]) expect(promised.get(open.id).updatedAt).toBe(open.updatedAt);
  }
  await restart();

  expect(sql('SELECT max(free_exports_used), max(rewards_used) FROM daily_quota')).toEqual([[3, 5]]);
  expect([sql('PRAGMA integrity_check'), sql('PRAGMA foreign_key_check')]).toEqual([[['ok']], []]);
  expect(Math.min(seen.restarts, seen.failedSaves, promised.size)).toBeGreaterThan(10);
});
