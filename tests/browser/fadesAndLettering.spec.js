import { shifted } from './driver';
import { expect, test } from './fixtures';

const styleIn = (design, id) => design.panels.find(({ panelId }) => panelId === id);

test.beforeEach(({ app }) => app.newDesign());

test('a sunset over the whole upper takes eight taps, and Fill changes its first colour', async ({ app }) => {
  const fadeColor = (name) => app.id('fade-colors').getByLabel(name).tap();
  await app.tap('group-upper');
  await app.button(/^Purple,/).tap();
  await app.tap('open-picker', 'picker-fade');
  await fadeColor('Red,');
  await app.tap('fade-count');
  await fadeColor('Gold,');
  await app.tap('close-sheet');

  await app.fill('tongue', '#000000');
  const design = await app.exportedDesign();
  const fade = { colors: ['#C8202F', '#F2B632'], angle: 0 };
  expect(['vamp', 'quarter', 'tongue'].map((id) => styleIn(design, id))).toMatchObject(
    ['#5E3A96', '#5E3A96', '#000000'].map((colorHex) => ({ colorHex, fade })),
  );
});

test('one drag of the angle is one step, and a fade that is removed leaves no trace', async ({ app }) => {
  await app.tap('open-picker', 'picker-fade', 'fade-90');
  const middle = await app.middleOf(app.id('fade-angle'));
  await app.swipe([[middle, shifted(middle, 160)]]);
  await expect(app.id('fade-angle')).toHaveAttribute('aria-valuenow', '359');
  await app.tap('undo');
  await expect(app.id('fade-90')).toBeChecked();
  await app.tap('mix-fade', 'mixer-apply', 'fade-toggle', 'close-sheet');
  expect(Object.keys(styleIn(await app.exportedDesign(), 'toe'))).toHaveLength(6);
});

test('a heel name takes four taps and is one step, names what it cannot set, and is kept', async ({ app, page }) => {
  const field = app.id('lettering-text');
  await app.tap('open-picker', 'picker-lettering', 'lettering-text');
  await page.keyboard.type('Zoe\u0308 23');
  await app.tap('undo');
  await expect(app.id('undo')).toBeDisabled();
  await expect(field).toHaveValue('');
  await app.tap('redo');
  for (const [text, message] of [
    ['Zoë 🔥', 'Block has no “🔥”'],
    ['A'.repeat(13), 'up to 12 characters'],
  ]) {
    await field.fill(text);
    await expect(app.text(message)).toBeVisible();
  }
  await app.tap('close-sheet', 'save');
  await expect(app.id('save-status')).toHaveText('Saved');
  await page.reload();
  await app.tap('recent-item');
  expect(styleIn(await app.exportedDesign(), 'heelCounter').lettering).toMatchObject({
    text: 'Zoë 23',
    faceId: 'block',
  });
});
