import { decodePng, hueAt } from '../support/pixels';
import { expect, test } from './fixtures';

const QUARTER_AT_1080P = { x: 630, y: 535 };

test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    window.contexts = new Set();
    window.loseContext = () => [...window.contexts].pop().getExtension('WEBGL_lose_context').loseContext();
    HTMLCanvasElement.prototype.getContext = function (kind, options) {
      const context = getContext.call(this, kind, options);
      if (kind === 'webgl2') window.contexts.add(context);
      return context;
    };
  }),
);

test('the shoe comes back after the context is lost, and an export that loses it is whole', async ({ app, page }) => {
  await app.newDesign();
  await app.fill('quarter', '#FF0000');
  await app.expectHue('quarter', 'red');
  await page.evaluate(() => window.loseContext());
  await app.fill('toe', '#0000FF');
  await app.expectHue('toe', 'blue');
  await app.expectHue('quarter', 'red');

  await app.tap('open-export');
  await page.getByRole('img', { name: 'Retro jogger', exact: true }).locator('canvas').waitFor();
  await page.evaluate(() => {
    [...window.contexts].pop().flush = window.loseContext;
  });
  expect(hueAt(decodePng((await app.exportFile('1080p')).buffer), QUARTER_AT_1080P)).toBe('red');
  await app.tap('back');
  await app.expectHue('quarter', 'red');
  expect(await page.evaluate(() => window.contexts.size)).toBe(3);
});

test('every visit to the Editor uses the same context', async ({ app, page }) => {
  for (let visit = 0; visit < 3; visit++) {
    await app.newDesign();
    await app.tap('back');
  }
  expect(await page.evaluate(() => window.contexts.size)).toBe(1);
});
