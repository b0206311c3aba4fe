import { faults } from '../../scripts/headless/sqlite';
import { SILHOUETTES } from '../../src/catalog/silhouettes';
import { SWATCHES } from '../../src/catalog/swatches';
import { recolor, removeStrokes, setFade, setItem } from '../../src/design/edits';
import { writeCode } from '../../src/design/formats/colorwayCode';
import { readKicks, writeKicks } from '../../src/design/formats/kicks';
import { paletteOf, shuffleColors, turning, wearPalette } from '../../src/design/palette/edits';
import { inventPalette } from '../../src/design/palette/invent';
import { groupsOf } from '../../src/design/selection';
import { strokeBytes } from '../../src/design/strokes';
import { backUpAll } from '../../src/store/library/backupThunks';
import { importCode, importPickedFiles } from '../../src/store/library/importThunks';
import {
  closeDesign,
  continueInCopy,
  deleteDesign,
  duplicateDesign,
  listDesigns,
  openDesign,
  renameDesign,
  startDesign,
} from '../../src/store/library/libraryThunks';
import { saveNow } from '../../src/store/library/saveThunks';
import {
  checkpointStroke,
  commitStroke,
  edit,
  keepWhatIsShown,
  preview,
  previewRecoloring,
  redo,
  undo,
} from '../../src/store/openDesign/editThunks';
import { chooseColor, choosePanels, togglePanel } from '../../src/store/openDesign/toolThunks';
import { replaceItems } from '../../src/store/plan/replaceThunks';
import { earnReward, tryItem } from '../../src/store/plan/rewardThunks';
import { deliverExport, prepareExport } from '../../src/store/sharing/exportThunks';
import { freshInstall, launch, mendDisk, sql, whileTimePasses } from '../support/app';
import { phone } from '../support/phone/modules';
import { QUARTER, scribbles, seededRandom } from '../support/samples';

const HOUR = 60 * 60 * 1000;

test('2,000 random actions, with restarts, failed saves and date changes, lose nothing and break no quota', async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 6) });
  freshInstall();
  const random = seededRandom(2027);
  // The last version of each design that a save said it had stored.
  const promised = new Map();
  const seen = { restarts: 0, failedSaves: 0, restored: 0 };
  let app;

  async function restart() {
    jest.clearAllTimers();
    mendDisk();
    // Painting is tested elsewhere, and would take most of the time.
    app = await launch({ makeExportFile: async () => ({ uri: await app.sender.write('a.png', 'picture') }) });
    app.ads.script.outcome = 'complete';
    const { save, remove } = app.database.designs;
    app.database.designs.save = (design, ...rest) =>
      save(design, ...rest).then(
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
  const anyHex = () => random.pick(SWATCHES).hex;
  const anyPanel = () => random.pick(app.design().panels).panelId;
  const anyGroup = () => random.pick(groupsOf(app.design().silhouetteId)).panelIds;
  const upTo = (limit) => Math.floor(random() * limit);

  async function stroke() {
    const [drawn] = scribbles(QUARTER, 1, 4, 1 + upTo(1e6));
    app.dispatch(checkpointStroke({ ...drawn, points: drawn.points.slice(0, 2) }));
    await jest.advanceTimersByTimeAsync(0);
    app.dispatch(random() < 0.8 ? commitStroke(drawn) : checkpointStroke(null));
  }
  const inEditor = [
    stroke,
    stroke,
    stroke,
    () => app.restyle(anyPanel(), { colorHex: anyHex() }),
    () =>
      [choosePanels(anyGroup()), togglePanel(anyPanel()), chooseColor(anyHex())].forEach((act) => app.dispatch(act)),
    () => app.dispatch(edit(setFade(anyGroup(), Array.from({ length: 1 + upTo(3) }, anyHex), upTo(360)))),
    () => app.restyle('midsole', { lettering: { text: `Zoë ${upTo(99)}`, faceId: 'script', colorHex: anyHex() } }),
    () =>
      app.dispatch(
        preview(
          random() < 0.5
            ? shuffleColors(upTo(9))
            : wearPalette(inventPalette([], null, random), { locked: [], turn: upTo(9) }),
        ),
      ),
    () => app.dispatch(previewRecoloring(app.design(), turning(paletteOf(app.design()), upTo(360)))),
    () => app.dispatch(keepWhatIsShown()),
    () =>
      random() < 0.3 &&
      app.dispatch(random() < 0.5 ? continueInCopy() : replaceItems({ itemIds: ['camo'], onCopy: true })),
    () => app.dispatch(edit(removeStrokes(() => random() < 0.2))),
    () => app.dispatch(edit(recolor({ [anyHex()]: anyHex() }))),
    () => app.dispatch(undo()),
    () => app.dispatch(redo()),
    () => app.dispatch(saveNow()),
    () => app.dispatch(closeDesign()),
    () => app.dispatch(closeDesign()),
    async () => app.dispatch(importCode(await writeCode(app.design()))),
    () =>
      whileTimePasses(
        app.dispatch(random() < 0.6 ? tryItem('camo', setItem(['toe'], 'pattern', 'camo')) : earnReward()),
        1000,
      ),
    async () => {
      const { file } = await app.dispatch(prepareExport(random.pick(['1080p', '4k']), app.design()));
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
    async () => {
      if (random() < 0.7) return;
      phone.picked = phone.shared.findLast(({ uri }) => uri.includes('-backup-'))?.bytes;
      const { added = 0 } = await whileTimePasses(app.dispatch(importPickedFiles()), 5000);
      seen.restored += added;
      await whileTimePasses(app.dispatch(backUpAll()), 5000);
    },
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
    expect(app.getState().openDesign.strokeBytes).toBe(strokeBytes(open?.strokes ?? []));
    if (open && !app.getState().drafts[open.id]) expect(promised.get(open.id).updatedAt).toBe(open.updatedAt);
  }
  await restart();

  for (const design of promised.values()) expect(readKicks(writeKicks(design)).fields.panels).toEqual(design.panels);
  expect(sql('SELECT max(free_exports_used), max(rewards_used) FROM daily_quota')).toEqual([[3, 5]]);
  expect([sql('PRAGMA integrity_check'), sql('PRAGMA foreign_key_check')]).toEqual([[['ok']], []]);
  expect(Math.min(seen.restarts, seen.failedSaves, seen.restored, promised.size)).toBeGreaterThan(10);
});
