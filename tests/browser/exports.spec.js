import { decodePng, differenceBetween } from '../support/pixels';
import { expect, kicksFixture, test } from './fixtures';

const sizeOf = ({ buffer }) => (({ width, height }) => [width, height])(decodePng(buffer));

function named(name) {
  const file = JSON.parse(kicksFixture('clean.kicks'));
  return Buffer.from(JSON.stringify({ ...file, design: { ...file.design, name } }));
}

test('Export starts from the Editor’s view, and makes it square', async ({ app }) => {
  await app.goPro();
  await app.newDesign('highTop');
  await app.tap('view-heel', 'open-export', 'shape-square');
  const file = await app.exportFile('1080p');
  expect([file.name, sizeOf(file)]).toEqual(['Court-high-top-heel-square-1080p.png', [1920, 1920]]);
});

test('designs chosen in the Gallery make one picture, which counts once and can be sent again', async ({ app }) => {
  for (const silhouetteId of ['runnerA', 'highTop']) {
    await app.newDesign(silhouetteId);
    await app.tap('back');
  }
  await app.tap('tab-gallery', 'gallery-menu', 'compare');
  for (const index of [0, 1]) await app.id('gallery-item').nth(index).tap();
  await app.tap('export-chosen', 'export-view-top');
  await app.button('Not now').tap();
  const file = await app.exportFile('1080p');
  expect([file.name, sizeOf(file)]).toEqual(['Colorways-1080p.png', [1920, 1080]]);

  await app.tap('back', 'tab-home');
  await app.newDesign();
  await app.tap('open-export');
  expect((await app.exportFile('again')).buffer.equals(file.buffer)).toBe(true);
  await expect(app.text('2 of 3 left')).toBeVisible();
});

test('a long file name stays on its card', async ({ app, page }) => {
  await app.importFile(named('W'.repeat(40)));
  await app.tap('open-export', 'export-kicks');
  const name = app.text(/^W+\.kicks$/);
  const { x, width } = await name.boundingBox();
  expect(x + width).toBeLessThan(page.viewportSize().width - 16);
  expect(await name.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
});

test('a story card tells apart names in a script that the bundled fonts lack', async ({ app }) => {
  const cards = [];
  // Hebrew is in the fonts that come with Chromium. Missing letters would all be drawn as the same box.
  for (const name of ['אבג', 'דהו']) {
    await app.importFile(named(name));
    await app.tap('open-export');
    cards.push(decodePng((await app.exportFile('story')).buffer));
    await app.tap('back', 'back');
  }
  expect(differenceBetween(...cards, 40).count).toBeGreaterThan(500);
});

test('the spec sheet prints as real text, headed on every page, with all the paints on the first', async ({
  app,
  page,
  context,
}) => {
  const { panels, strokes } = JSON.parse(kicksFixture('name-markup.kicks')).design;
  await app.goPro();
  await app.importFile(kicksFixture('name-markup.kicks'));
  await app.tap('open-export', 'export-pdf', 'export-save');
  const html = await page.evaluate(async () => (await fetch(document.getElementById('print-frame').src)).text());
  const sheet = await context.newPage();
  await sheet.setContent(html);
  const rows = await sheet.locator('.rows tr').allInnerTexts();
  expect(rows.length).toBeGreaterThan(18);

  const { extractText } = await import('unpdf');
  const squeeze = (text) => text.normalize('NFKC').replace(/\s/g, '');
  for (const format of ['A4', 'Letter']) {
    const pages = (await extractText(new Uint8Array(await sheet.pdf({ format })))).text.map(squeeze);
    expect(pages).toEqual(Array(3).fill(expect.stringContaining('<b>Café</b>')));
    for (const { colorHex } of [...panels, ...strokes]) expect(pages[0]).toContain(colorHex);
    for (const text of ['not affiliated', 'Brush colours', 'CW1-', ...rows]) {
      expect(pages).toContainEqual(expect.stringContaining(squeeze(text)));
    }
  }
});

test('an export is made even if the browser never reports the GPU’s work as done', async ({ page, openApp }) => {
  await page.addInitScript(() => {
    WebGL2RenderingContext.prototype.getSyncParameter = () => WebGL2RenderingContext.UNSIGNALED;
  });
  const app = await openApp(page);
  await app.tap('use-daily', 'open-export');
  expect(decodePng((await app.exportFile('1080p')).buffer).width).toBe(1920);
});
