import { shifted } from './driver';
import { expect, test } from './fixtures';

/** As in a crash: the app never hears that it is leaving. */
const endWithoutWarning = (page) =>
  page.evaluate(() => window.addEventListener('visibilitychange', (event) => event.stopPropagation(), true));

test('reloading in the middle of continuous drawing, 20 times, loses nothing older than 3 s', async ({ app, page }) => {
  test.setTimeout(900_000);
  await page.setViewportSize({ width: 320, height: 568 });
  await app.newDesign();
  let kept = 0;
  for (let round = 0; round < 20; round++) {
    await app.tap('panel-quarter', 'tool-pencil');
    const quarter = await app.pointOn('quarter');
    await endWithoutWarning(page);
    const finishedAt = [];
    while (finishedAt.length === 0 || Date.now() < finishedAt[0] + 3300 + round * 110) {
      await app.swipe([[quarter, shifted(quarter, 12, round - 10)]], 2);
      finishedAt.push(Date.now());
    }
    const owed = finishedAt.filter((time) => time < Date.now() - 3000).length;
    await page.reload();

    await app.tap('recent-item');
    const { strokes } = await app.exportedDesign();
    expect(owed).toBeGreaterThan(0);
    expect(strokes.length).toBeGreaterThanOrEqual(kept + owed);
    kept = strokes.length;
  }
});

test('a fill is kept by a reload that follows at once', async ({ app, page }) => {
  await app.newDesign();
  await app.tap('panel-toe');
  await endWithoutWarning(page);
  await page.evaluate(() => {
    const schedule = window.setTimeout;
    window.setTimeout = (task, delay) => (delay >= 2000 ? 0 : schedule(task, delay));
  });
  await app.button(/^Red,/).tap();
  await expect(app.id('save-status')).toHaveText('Saved');
  await page.reload();
  await app.tap('recent-item');
  await app.expectHue('toe', 'red');
});

test('shading that never lifts is kept, as one stroke', async ({ app, page }) => {
  await app.newDesign();
  await app.tap('panel-quarter', 'tool-pencil');
  const quarter = await app.pointOn('quarter');
  await endWithoutWarning(page);
  await app.touch('Start', [quarter]);
  const turnedAt = [];
  for (let turn = 0; Date.now() < (turnedAt[0] ?? Infinity) + 6000; turn++) {
    await app.touch('Move', [shifted(quarter, turn % 2 ? -20 : 20, turn % 7)]);
    turnedAt.push(Date.now());
  }
  await expect(app.id('save-status')).toHaveText('Editing…');
  const owed = turnedAt.filter((time) => time < Date.now() - 3000).length;
  await page.reload();
  await app.touch('Cancel');
  await app.tap('recent-item');
  const { strokes } = await app.exportedDesign();
  expect(strokes).toHaveLength(1);
  expect(strokes[0].points.length).toBeGreaterThan(owed);
});

test('a second tab says so, and takes over when the first closes', async ({ app, context, openApp }) => {
  await app.newDesign();
  await expect(app.id('save-status')).toHaveText('Saved');
  const second = await openApp(await context.newPage());
  await expect(second.text('open in another tab')).toBeVisible();
  await app.page.close();
  await expect(second.id('recent-item')).toBeVisible();
});
