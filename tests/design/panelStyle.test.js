import * as fc from 'fast-check';
import { colorsIn, createDesign } from '../../src/design/design';
import { applyDiff, diffDesigns, isEmptyDiff, reverseDiff } from '../../src/design/diff';
import { removeItems, recolor, restylePanel } from '../../src/design/edits';
import { STYLE_KEYS } from '../../src/design/panelStyle';
import { openDatabase } from '../../src/services/database';
import { anyDesign } from '../support/arbitraries';

const DOTS = { panelId: 'toe', patternId: 'dots', patternTintHex: '#123456', patternScale: 150 };

test('the property tests’ designs have every property', () => {
  expect(new Set(fc.sample(anyDesign, 5).flatMap(({ panels }) => panels.flatMap(Object.keys)))).toEqual(
    new Set(STYLE_KEYS),
  );
});

test('any design comes back from the database as it went in', async () => {
  const { designs } = await openDatabase();
  await fc.assert(
    fc.asyncProperty(anyDesign, async (design) => {
      await designs.save(design, null);
      expect(await designs.load(design.id)).toEqual(design);
    }),
  );
});

test('history holds an edit to a property that nothing lists', () => {
  const emboss = () => restylePanel('toe', { embossing: { depth: 2 } });
  const before = createDesign({ silhouetteId: 'runnerA' });
  const after = emboss()(before);
  const diff = diffDesigns(before, after);
  expect([applyDiff(before, diff), applyDiff(after, reverseDiff(diff))]).toEqual([after, before]);
  expect(isEmptyDiff(diffDesigns(after, emboss()(after)))).toBe(true);
});

test('a tint is one of the shoe’s colours only while it has a pattern, and leaves with it', () => {
  const design = createDesign({
    silhouetteId: 'runnerA',
    panels: [DOTS, { panelId: 'vamp', patternTintHex: '#654321' }],
  });
  expect(colorsIn(design)).toEqual(['#ECEBE7', '#F7F7F5', '#123456']);
  expect(recolor({ '#123456': '#ABCDEF' })(design).panels[0].patternTintHex).toBe('#ABCDEF');
  expect(removeItems(['dots'])(design).panels[0]).toEqual(createDesign({ silhouetteId: 'runnerA' }).panels[0]);
});
