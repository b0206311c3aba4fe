import { expect, kicksFixture, test } from './fixtures';

/** Closes the app, lets `spoil(bytes)` give the database's new bytes, and opens the app again. */
async function spoilDatabase(page, spoil) {
  await page.goto('/metadata.json');
  await expect(() =>
    page.evaluate(`(async () => {
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      for await (const handle of pool.values()) {
        const file = await handle.getFile();
        if (!(await file.slice(0, 99).text()).startsWith('/sneaker-design.db\\0')) continue;
        const bytes = new Uint8Array(await file.arrayBuffer());
        await new Blob([bytes.slice(0, 4096), (${spoil})(bytes.slice(4096))]).stream().pipeTo(await handle.createWritable());
      }
    })()`),
  ).toPass();
  await page.goto('/');
}

async function quotaOf(page, origin) {
  const session = await page.context().newCDPSession(page);
  return {
    used: async () => (await session.send('Storage.getUsageAndQuota', { origin })).usage,
    set: (quotaSize) => session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize }),
  };
}

const DAMAGE = {
  'a damaged header': (bytes) => bytes.fill(7, 0, 100),
  'a zeroed date index': (bytes) => bytes.fill(0, 3 * 16384, 4 * 16384),
  'a file that was cut': (bytes) => bytes.slice(0, -50_000),
};

for (const [name, spoil] of Object.entries(DAMAGE)) {
  test(`${name} is rescued, and the app goes on`, async ({ app, page }) => {
    await app.importFile(kicksFixture('clean.kicks'));
    const design = await app.exportedDesign();
    await spoilDatabase(page, spoil);
    await app.tap('rescue');
    await expect(app.text('1 design rescued')).toBeVisible();
    await app.button('Done').tap();
    await app.newDesign();
    await expect(app.id('save-status')).toHaveText('Saved');
    await page.reload();
    await expect(app.id('recent-item')).toHaveCount(2);
    await app.id('recent-item').last().tap();
    expect(await app.exportedDesign()).toEqual(design);
  });
}

test.describe('with storage full', () => {
  test.use({ expectedNoise: /quota|no space|disk I\/O|cannot create file/i });

  test('a design can be deleted, which makes room for another', async ({ app, page, baseURL }) => {
    const file = JSON.parse(kicksFixture('clean.kicks'));
    const withStrokes = (name, count) =>
      Buffer.from(
        JSON.stringify({
          ...file,
          design: { ...file.design, name, strokes: Array(count).fill(file.design.strokes[0]) },
        }),
      );
    await app.importFile(withStrokes('Heavy', 9000));
    await expect(app.id('save-status')).toHaveText('Saved');
    // The browser keeps spare room for a file that is open.
    await page.goto('/metadata.json');
    await page.waitForTimeout(1000);
    const quota = await quotaOf(page, baseURL);
    await quota.set(await quota.used());
    await page.goto('/');

    await app.importFile(withStrokes('Light', 1000));
    await expect(app.text('free up space')).toBeVisible();
    await app.tap('back', 'tab-gallery');
    await app.galleryAction('Heavy', 'Delete');
    await app.tap('confirm-delete');
    await expect(app.id('gallery-item')).toHaveText([/^LightToday/]);
  });

  for (const kilobytes of [6, 14, 60]) {
    test(`a first start with ${kilobytes} KB works once space is freed`, async ({ page, openApp, baseURL }) => {
      await page.goto('/metadata.json');
      const quota = await quotaOf(page, baseURL);
      await quota.set(kilobytes * 1000);
      const app = await openApp(page);
      await expect(app.text('Free up space')).toBeVisible();
      await quota.set();
      await app.button('Try again').tap();
      await app.newDesign();
      await expect(app.id('save-status')).toHaveText('Saved');
    });
  }
});
