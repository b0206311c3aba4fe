import { shifted } from './driver';
import { expect, kicksFixture, test } from './fixtures';

test('reloading in the middle of continuous drawing, 20 times, loses nothing older than 3 s', async ({ app, page }) => {
  test.setTimeout(900_000);
  await page.setViewportSize({ width: 320, height: 568 });
  await app.newDesign();
  let kept = 0;
  for (let round = 0; round < 20; round++) {
    await app.tap('panel-quarter', 'tool-pencil');
    const quarter = await app.pointOn('quarter');
    // The page ends with no warning, as in a crash, so only the timed autosave can have kept anything.
    await page.evaluate(() => {
      window.addEventListener('visibilitychange', (event) => event.stopPropagation(), true);
    });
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

test('going to the background saves, with no timer to help', async ({ app, page }) => {
  await app.newDesign();
  await app.tap('panel-toe');
  await page.evaluate(() => {
    const schedule = window.setTimeout;
    window.setTimeout = (task, delay) => (delay >= 2000 ? 0 : schedule(task, delay));
  });
  await app.button(/^Red,/).tap();
  await expect(app.id('save-status')).toHaveText('Saving…');
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(app.id('save-status')).toHaveText('Saved');
  await page.reload();
  await app.tap('recent-item');
  await app.expectHue('toe', 'red');
});

test('a second tab says so, and takes over when the first closes', async ({ app, context, openApp }) => {
  await app.newDesign();
  await expect(app.id('save-status')).toHaveText('Saved');
  const second = await openApp(await context.newPage());
  await expect(second.text('open in another tab')).toBeVisible();
  await app.page.close();
  await expect(second.id('recent-item')).toBeVisible();
});

test('the Gallery renames, duplicates, sorts, searches and deletes', async ({ app }) => {
  const items = app.id('gallery-item');
  await app.importFile(kicksFixture('clean.kicks'));
  await app.tap('design-menu');
  await app.button('Save as a copy').tap();
  await expect(app.id('design-name')).toHaveText('Harbour Fog copy');
  await app.tap('back', 'tab-gallery');

  await app.galleryAction('Harbour Fog copy', 'Rename');
  for (const name of [' ', 'x'.repeat(41)]) {
    await app.id('rename-text').fill(name);
    await app.tap('rename-submit');
    await expect(app.text('Use 1–40 characters')).toBeVisible();
  }
  await app.id('rename-text').fill('take 10');
  await app.tap('rename-submit');
  await app.galleryAction('take 10', 'Duplicate');
  await expect(items).toHaveText([/^take 10 copy/, /^take 10/, /^Harbour Fog/]);
  await expect(items.locator('img')).toHaveCount(3);
  await app.button('Sort by name').tap();
  await expect(items).toHaveText([/^Harbour Fog/, /^take 10Today/, /^take 10 copy/]);

  await app.id('gallery-search').fill('FOG');
  await expect(items).toHaveCount(1);
  await app.galleryAction('Harbour Fog', 'Delete');
  await app.button('Cancel').tap();
  await app.galleryAction('Harbour Fog', 'Delete');
  await app.tap('confirm-delete');
  await expect(app.text('No matches')).toBeVisible();
});
