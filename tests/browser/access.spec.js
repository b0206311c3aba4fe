import { AxeBuilder } from '@axe-core/playwright';
import { expect, kicksFixture, test } from './fixtures';

/** Controls that are too small for a thumb, or that stick out of the screen with no way to scroll to them. */
const findAwkwardControls = (page) =>
  page
    .locator('[role=button], button, [role=tab], [role=radio], [role=slider], input, textarea')
    .evaluateAll((controls) => {
      const scrolls = (element) =>
        element && (/auto|scroll/.test(getComputedStyle(element).overflow) || scrolls(element.parentElement));
      return controls
        .filter((control) => {
          const { width, height, left, right, bottom } = control.getBoundingClientRect();
          const sticksOut = left < -1 || right > window.innerWidth + 1 || bottom > window.innerHeight + 1;
          return width > 0 && (width < 43.9 || height < 43.9 || (sticksOut && !scrolls(control)));
        })
        .map((control) => control.ariaLabel ?? control.textContent);
    });

for (const [width, height] of [
  [320, 568],
  [820, 1180],
]) {
  test(`every screen at ${width}×${height} passes axe, with thumb-sized controls in reach`, async ({ app, page }) => {
    await page.setViewportSize({ width, height });
    const check = async (...taps) => {
      await app.tap(...taps);
      await expect.poll(() => findAwkwardControls(page)).toEqual([]);
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
      expect.soft(serious.map(({ id, nodes }) => `${taps} ${id}: ${nodes[0].html}`)).toEqual([]);
    };

    await check('tab-gallery');
    await check('tab-daily');
    await check('tab-pro');
    await check('tab-home');
    await check('open-import');
    await app.choose('import-file', { name: 'a.kicks', buffer: kicksFixture('clean.kicks') });
    await check('panel-tongue');
    await check('tool-brush', 'view-top');
    await check('view-side', 'open-mixer');
    await check('close-sheet', 'open-palette');
    await check('close-sheet', 'open-picker');
    await check('material-knit');
    await app.button('Not now').tap();
    await check('close-sheet', 'open-share');
    await check('back', 'open-export');
    await check('export-story', 'export-result');
    await check('back', 'back', 'tab-gallery');
  });
}

test('a shoe can be coloured by names alone, with the keyboard', async ({ app }) => {
  await app.newDesign('highTop');
  await app.button(/^Eyelets,/).press('Enter');
  await app.button(/^Gold,/).press('Enter');
  await expect(app.button('Eyelets, #F2B632')).toBeVisible();
  await app.button(/^Mix a colour/).press('Enter');
  await app.page.getByRole('slider', { name: 'Lightness' }).press('PageDown');
  await expect(app.id('mixer-l')).toHaveValue('47');
});
