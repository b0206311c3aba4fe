import { PNG } from 'pngjs';
import { hueAt } from '../support/pixels';
import { shifted } from './driver';
import { expect, test } from './fixtures';

const hexesIn = async (list) =>
  await list.getByLabel(/^#\w{6}$/).evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel));
const palette = (app) => hexesIn(app.id('palette-colors'));

/** A navy shirt with a gold badge, on a green wall. */
function shirtPhoto() {
  const png = new PNG({ width: 300, height: 300 });
  for (let pixel = 0; pixel < 300 * 300; pixel++) {
    const out = Math.max(Math.abs((pixel % 300) - 150), Math.abs(pixel / 300 - 150));
    png.data.set(out < 14 ? [242, 182, 50, 255] : out < 90 ? [28, 39, 69, 255] : [120, 190, 130, 255], 4 * pixel);
  }
  return { name: 'shirt.png', mimeType: 'image/png', buffer: PNG.sync.write(png) };
}

test.beforeEach(({ app }) => app.newDesign());

test('three taps finish a blank shoe as one step, Back retraces, and closing changes nothing', async ({ app }) => {
  await app.tap('open-palette', 'palette-new');
  const first = await palette(app);
  await app.tap('palette-today', 'palette-shuffle', 'palette-back', 'palette-back');
  expect(await palette(app)).toEqual(first);
  await app.tap('close-sheet');
  await expect(app.id('undo')).toBeDisabled();

  await app.tap('open-palette', 'palette-new', 'palette-apply');
  expect((await hexesIn(app.id('shoe-colors'))).length).toBeGreaterThan(3);
  await app.tap('undo');
  await expect(app.id('undo')).toBeDisabled();
});

test('a marker takes its panels and strokes with it, live, and locked colours stay', async ({ app }) => {
  await app.fill('toe', '#FF0000');
  await app.tap('panel-quarter', 'tool-brush');
  await app.tapAt(await app.pointOn('quarter'));
  await app.tap('open-palette');
  const middle = await app.middleOf(app.id('palette-wheel'));
  const huesOnShoe = async () => {
    const screen = await app.screenshot();
    return [
      ...new Set(
        Array.from({ length: 390 * 250 }, (_, at) => hueAt(screen, { x: at % 390, y: 120 + Math.floor(at / 390) })),
      ),
    ].sort();
  };

  await app.touch('Start', [shifted(middle, 99)]);
  await app.touch('Move', [shifted(middle, -50, -86)]);
  await expect.poll(huesOnShoe).toEqual(['blue', 'neutral']);
  await app.touch('End');
  await app.swipe([[shifted(middle, 80), shifted(middle, -40, -69)]]);
  await expect.poll(huesOnShoe).toEqual(['green', 'neutral']);
  await app.tap('palette-apply');
  const { panels, strokes } = await app.exportedDesign();
  expect([strokes[0].colorHex, panels[1].colorHex]).toEqual([panels[0].colorHex, '#F7F7F5']);
});

test('colours swap, mix exactly and lock, with no wheel', async ({ app, page }) => {
  await app.fill('toe', '#FF0000');
  await app.fill('vamp', '#0000FF');
  await app.tap('open-palette', 'palette-swap');
  for (const hex of ['#FF0000', '#0000FF', '#0000FF']) await app.button(hex).tap();
  await expect(app.id('sheet-title')).toHaveText('Change #0000FF everywhere');
  await app.id('mixer-hex').fill('FFFF00');
  await page.keyboard.press('Escape');
  await app.button('#0000FF').tap();
  await app.id('mixer-hex').fill('006EB7');
  await app.tap('mixer-apply');
  await app.button('Lock #006EB7').tap();
  await app.tap('palette-new');
  expect(await palette(app)).toContain('#006EB7');
  expect(await palette(app)).not.toContain('#FF0000');
  await app.tap('palette-back', 'palette-apply');
  await app.expectColor('toe', '#006EB7');
  await app.expectColor('vamp', '#FF0000');
});

test('a photo dresses the shoe, a touch takes an exact colour, and a bad picture changes nothing', async ({ app }) => {
  await app.tap('open-palette');
  await app.choose('palette-photo', { name: 'a.png', mimeType: 'image/png', buffer: Buffer.from('no picture') });
  await expect(app.text("This picture can't be opened")).toBeVisible();
  await expect(app.id('undo')).toBeDisabled();

  await app.choose('palette-photo', shirtPhoto());
  await expect.poll(() => palette(app)).toEqual(expect.arrayContaining(['#1C2745', '#F2B632']));
  expect(await palette(app)).not.toContain('#78BE82');
  await app.id('palette-picture').tap({ position: { x: 20, y: 20 } });
  await app.tap('palette-apply');
  expect(await hexesIn(app.id('shoe-colors'))).toEqual(expect.arrayContaining(['#1C2745', '#F2B632', '#78BE82']));
});
