import { expect, test } from './fixtures';

const pictureOf = (frame) => frame.locator('canvas').evaluate((canvas) => canvas.toDataURL());

test('"Use daily shoe" opens exactly the shoe on the card', async ({ app, page }) => {
  const onCard = await pictureOf(app.id('daily-shoe'));
  const { width } = await app.id('daily-shoe').boundingBox();
  await app.tap('use-daily');
  // At the card's width, the preview of the opened design is the same file, byte for byte.
  await page.setViewportSize({ width, height: 844 });
  await app.tap('design-menu');
  await app.button('Preview').tap();
  expect((await pictureOf(app.id('preview-shoe'))) === onCard).toBe(true);
});

test('Daily copies a hex, shuffles, and lays its palette on any shoe in one step', async ({ app, page }) => {
  await app.tap('tab-daily');
  const swatches = app.button(/, #\w{6}\. Copy$/);
  await expect(swatches).toHaveCount(5);
  const hexes = (await swatches.allTextContents()).map((text) => text.match(/#\w{6}/)[0]);
  await swatches.first().tap();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(hexes[0]);
  const picture = () => pictureOf(app.id('daily-shoe').last());
  const first = await picture();
  await app.button('Shuffle').tap();
  await expect.poll(async () => (await picture()) === first).toBe(false);

  await app.button('Last layout').tap();
  await expect.poll(async () => (await picture()) === first).toBe(true);
  await app.tap('daily-runnerB', 'start-daily');
  await expect(app.id('panel-shank')).toBeAttached();

  await app.tap('back', 'tab-home');
  await app.newDesign('highTop');
  await app.tap('open-mixer', 'wear-daily');
  for (const hex of hexes) await expect(app.id('shoe-colors').getByLabel(hex)).toHaveCount(1);
  await app.tap('undo');
  await expect(app.id('undo')).toBeDisabled();
});

test.describe(() => {
  test.use({ timezoneId: 'Pacific/Kiritimati' });

  test('the shoe turns over at local midnight, with the app open', async ({ page, openApp }) => {
    await page.clock.install({ time: '2027-03-15T23:50:00+14:00' });
    const app = await openApp(page);
    const before = await pictureOf(app.id('daily-shoe'));
    await page.clock.fastForward('11:00');
    await expect(app.text('Today’s shoe · Court high-top')).toBeVisible();
    await expect.poll(async () => (await pictureOf(app.id('daily-shoe'))) === before).toBe(false);
  });
});
