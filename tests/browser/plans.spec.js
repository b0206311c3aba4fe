import { decodePng } from '../support/pixels';
import { expect, test } from './fixtures';

test('a trial item can be used but not exported, until a video or a replacement', async ({ app }) => {
  await app.newDesign();
  await app.tap('open-picker', 'pattern-camo', 'watch-video');
  await app.button('Dismiss').tap();
  await expect(app.id('pattern-camo')).toHaveAttribute('aria-label', /locked/);
  await app.tap('pattern-camo', 'watch-video', 'finish-video');
  await expect(app.id('pattern-camo')).toHaveAttribute('aria-pressed', 'true');

  await app.tap('close-sheet', 'open-export', 'export-story', 'watch-video', 'finish-video');
  await app.id('export-done').tap({ timeout: 90_000 });
  await app.tap('export-story', 'use-reward');
  const file = await app.download(() => app.id('export-save').tap({ timeout: 90_000 }));
  expect(decodePng(file.buffer).width).toBe(3840);
  await app.tap('export-done', 'export-4k');
  await app.button('Not now').tap();

  await app.tap('back', 'back', 'tab-gallery');
  await app.galleryAction('Retro jogger', 'Export .kicks');
  await app.tap('replace-items');
  expect((await app.exportedDesign()).panels[0].patternId).toBeNull();
  await app.tap('undo', 'open-picker');
  await expect(app.id('pattern-camo')).toHaveAttribute('aria-pressed', 'true');
});

test('Share replaces a trial item on a copy, and the first design keeps it', async ({ app }) => {
  await app.newDesign();
  await app.tap('open-picker', 'pattern-camo', 'watch-video', 'finish-video', 'close-sheet');
  await app.tap('panel-quarter', 'tool-brush');
  await app.tapAt(await app.pointOn('quarter'));
  await app.tap('open-share', 'share-kicks', 'replace-on-copy');
  await app.text('Replaced Camo in “Retro jogger copy”').waitFor();
  const { design } = JSON.parse((await app.download(() => app.tap('share-kicks'))).buffer);
  expect([design.name, design.panels[0].patternId]).toEqual(['Retro jogger copy', null]);
  await app.tap('back', 'back', 'tab-gallery');
  await app.galleryAction('Retro jogger', 'Export .kicks');
  await expect(app.text(/replace Camo with the plain finish/)).toBeVisible();
});

test('Pro lasts across a restart, and shows the design from the top and the heel', async ({ app, page }) => {
  await app.goPro();
  await page.reload();
  await expect(app.id('pro-badge')).toBeVisible();
  await app.newDesign('runnerB');
  await app.fill('heelCounter', '#FF0000');
  await app.tap('view-heel');
  await app.expectHueAt(await app.pointOn('heelCounter', 'Heel'), 'red');
  await app.tap('design-menu');
  await app.button('Preview').tap();
  await app.tap('preview-top');
  await expect(app.id('preview-shoe').locator('canvas')).toHaveCount(1);
  await expect(app.id('locked-view')).toHaveCount(0);
});

test('going Pro from the picker returns to it, unlocked, with the shoe and its history', async ({ app }) => {
  await app.newDesign();
  await app.fill('heelCounter', '#FF0000');
  await app.tap('open-picker', 'material-carbon', 'go-pro', 'plan-annual', 'subscribe');
  await app.text('You have Pro').waitFor();
  await app.tap('back', 'material-carbon');
  await expect(app.id('material-carbon')).toHaveAttribute('aria-pressed', 'true');
  await app.tap('close-sheet');
  await app.expectHue('heelCounter', 'red');
  await app.tap('undo', 'undo');
  await app.expectHue('heelCounter', 'neutral');
});

test('a store that refuses changes nothing', async ({ app, page }) => {
  await page.goto('/?billing=fail');
  await app.tap('tab-pro', 'plan-monthly', 'subscribe');
  await expect(app.text('The store couldn’t complete that')).toBeVisible();
  await expect(app.id('subscribe')).toBeVisible();
});
