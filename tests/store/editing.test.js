import * as fc from 'fast-check';
import { MATERIALS } from '../../src/catalog/materials';
import { PATTERNS } from '../../src/catalog/patterns';
import { KICKS_BYTES } from '../../src/constants/limits';
import { MESSAGES } from '../../src/constants/messages';
import { colorsIn, styleOf } from '../../src/design/design';
import { addStroke, clearPanel, removeStrokes, recolor, restylePanel, setItem } from '../../src/design/edits';
import { readKicks, writeKicks } from '../../src/design/formats/kicks';
import { tintOf } from '../../src/design/panelStyle';
import { closeDesign, openDesign, startDesign } from '../../src/store/library/libraryThunks';
import { saveNow } from '../../src/store/library/saveThunks';
import { opened, redone, undone } from '../../src/store/openDesign/designSlice';
import { commitStroke, edit } from '../../src/store/openDesign/editThunks';
import { chooseColor, choosePanels } from '../../src/store/openDesign/toolThunks';
import { freshInstall, launch } from '../support/app';
import { anyFade, anyHex, anyLettering, anyStroke, idOrNone } from '../support/arbitraries';
import { fullestPanels } from '../support/busyPanels';
import { QUARTER, scribbles } from '../support/samples';

let app;
const artwork = () => ({ panels: app.design().panels, strokes: app.design().strokes });
const colorOf = (panelId) => styleOf(app.design(), panelId).colorHex;

beforeEach(async () => {
  jest.useFakeTimers();
  freshInstall();
  app = await launch();
  await app.dispatch(startDesign({ silhouetteId: 'runnerA' }));
});
afterEach(async () => {
  expect(await app.dispatch(saveNow())).toBe(true);
  jest.clearAllTimers();
});

test('any run of edits undoes and redoes exactly, 50 deep', async () => {
  const panelIds = ['toe', 'vamp', 'laces'];
  const panel = fc.constantFrom(...panelIds);
  const anyEdit = fc.oneof(
    fc.tuple(panel, anyHex).map(([id, colorHex]) => restylePanel(id, { colorHex })),
    fc.tuple(panel, idOrNone(MATERIALS)).map(([id, item]) => setItem([id], 'material', item)),
    fc.tuple(panel, idOrNone(PATTERNS)).map(([id, item]) => setItem([id], 'pattern', item)),
    { arbitrary: anyStroke(panelIds).map(addStroke), weight: 4 },
    fc.integer({ min: 2, max: 5 }).map((nth) => removeStrokes(({ position }) => position % nth === 1)),
    panel.map(clearPanel),
    fc.record({ fade: anyFade, lettering: anyLettering }).map((change) => restylePanel('quarter', change)),
    fc.tuple(fc.nat(), anyHex).map(
      ([at, hex]) =>
        (design) =>
          recolor({ [colorsIn(design).at(at % colorsIn(design).length)]: hex })(design),
    ),
  );
  const step = fc.oneof({ arbitrary: anyEdit, weight: 5 }, fc.constant('undo'), fc.constant('redo'));

  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 140, size: 'max' }), async (steps) => {
      await app.dispatch(startDesign({ silhouetteId: 'runnerA' }));
      // The model keeps whole snapshots.
      let [snapshots, at] = [[JSON.stringify(artwork())], 0];
      for (const action of [...steps, ...Array(55).fill('undo'), ...Array(55).fill('redo')]) {
        if (typeof action === 'string') {
          app.dispatch(action === 'undo' ? undone() : redone());
          at = action === 'undo' ? Math.max(0, at - 1) : Math.min(snapshots.length - 1, at + 1);
        } else {
          const next = JSON.stringify(action(artwork()));
          app.dispatch(edit(action));
          if (next !== snapshots[at]) {
            snapshots = [...snapshots.slice(0, at + 1), next].slice(-51);
            at = snapshots.length - 1;
          }
        }
        expect(JSON.stringify(artwork())).toBe(snapshots[at]);
      }
    }),
    { numRuns: 40 },
  );
});

test('closing the Editor clears both histories', async () => {
  const { id } = app.design();
  app.restyle('toe', { colorHex: '#FF0000' });
  app.restyle('toe', { colorHex: '#00FF00' });
  app.dispatch(undone());
  await app.dispatch(closeDesign());
  await app.dispatch(openDesign(id));
  expect(app.getState().openDesign).toMatchObject({ past: [], future: [] });
  expect(colorOf('toe')).toBe('#FF0000');
});

test('a tint that the first release chose goes on standing out, and one that the user chose stays', () => {
  const stripes = (patternTintHex) => ({ colorHex: '#FFFFFF', patternId: 'stripes', patternTintHex });
  app.restyle('toe', stripes('#262626'));
  app.restyle('vamp', stripes('#333333'));
  for (const panelId of ['toe', 'vamp']) app.restyle(panelId, { colorHex: '#000000' });
  expect(app.design().panels.slice(0, 2).map(tintOf)).toEqual(['#EDEDED', '#333333']);
});

test('the last 16 colours are stored, newest first, each once', async () => {
  app.dispatch(choosePanels(['toe']));
  const hexes = Array.from({ length: 20 }, (_, index) => `#0000${10 + index}`);
  for (const hex of [...hexes, hexes[10]]) app.dispatch(chooseColor(hex));
  await app.dispatch(closeDesign());
  const expected = [hexes[10], ...hexes.filter((hex) => hex !== hexes[10]).reverse()].slice(0, 16);
  expect(app.getState().tools.recentColors).toEqual(expected);
  expect((await launch()).getState().tools.recentColors).toEqual(expected);
});

test('the largest design that the Editor allows imports again, and erasing makes room', async () => {
  const longestPanels = fullestPanels('runnerB').map((style) => ({
    ...style,
    materialId: 'metallic',
    patternId: 'houndstooth',
    patternScale: 200,
  }));
  await app.dispatch(startDesign({ silhouetteId: 'runnerB', name: '👟'.repeat(40), panels: longestPanels }));
  for (const stroke of [...scribbles(QUARTER, 1700, 200), ...scribbles(QUARTER, 150, 1, 2)])
    app.dispatch(commitStroke(stroke));

  expect(app.told).toContain(MESSAGES.designFull);
  const bytes = writeKicks(app.design());
  expect(bytes.length).toBeGreaterThan(KICKS_BYTES - 4096);
  expect(readKicks(bytes).fields.strokes).toHaveLength(app.design().strokes.length);

  const [long] = scribbles(QUARTER, 1, 100, 3);
  app.dispatch(opened(app.design()));
  app.dispatch(commitStroke(long));
  expect(app.design().strokes.at(-1).id).not.toBe(long.id);
  app.dispatch(edit(removeStrokes(({ position }) => position === 0)));
  app.dispatch(commitStroke(long));
  expect(app.design().strokes.at(-1).id).toBe(long.id);
});
