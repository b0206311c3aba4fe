import { seededRandom } from '../support/samples';
import { shifted } from './driver';
import { expect, test } from './fixtures';

// Test ids, or the names of buttons. Between them they use every control that opens or closes something.
const JOURNEYS = {
  'the Editor': [
    'new-highTop',
    'panel-quarter',
    'open-mixer',
    'mixer-apply',
    'tool-fill',
    'open-mixer',
    'mixer-apply',
    'open-mixer',
    'wear-daily',
    'open-mixer',
    'close-sheet',
    'open-palette',
    /^#/,
    'mixer-apply',
    'palette-today',
    'palette-apply',
    'open-palette',
    'close-sheet',
    'open-picker',
    'pattern-dots',
    'mix-tint',
    'mixer-apply',
    'mix-tint',
    'close-sheet',
    'close-sheet',
    'design-menu',
    /^Rename$/,
    'rename-submit',
    'design-menu',
    /^Save as a copy/,
    'design-menu',
    /^Preview/,
    'back',
    'design-menu',
    /^Cancel/,
    'view-top',
    /^Upgrade to Pro/,
    'back',
    'view-side',
    'open-share',
    /^Import a code/,
    'back',
    'back',
    'back',
  ],
  'exports and rewards': [
    'use-daily',
    'open-export',
    'export-1080p',
    'export-save',
    'export-done',
    'back',
    'open-picker',
    'material-knit',
    /^Not now/,
    'material-knit',
    'watch-video',
    /^Dismiss/,
    'material-knit',
    'watch-video',
    'finish-video',
    'close-sheet',
    'open-export',
    'export-1080p',
    'go-pro',
    'back',
    'export-4k',
    'watch-video',
    'finish-video',
    'export-done',
    'back',
    'back',
    'tab-gallery',
    /^Actions for/,
    /^Export .kicks/,
    'replace-items',
  ],
  'the Gallery': [
    /^About/,
    'back',
    'open-import',
    'back',
    /^Gallery$/,
    /^New design/,
    'pick-runnerB',
    'back',
    /^Actions for/,
    /^Duplicate/,
    /^Actions for/,
    /^Duplicate/,
    /^Actions for/,
    /^Duplicate/,
    /^Actions for/,
    /^Delete/,
    'confirm-delete',
    /^Actions for/,
    /^Open/,
    'back',
    'gallery-item',
    'back',
    'tab-daily',
    'start-daily',
    'back',
    'tab-home',
    'recent-item',
    'back',
    /^Upgrade$/,
    'subscribe',
  ],
};

/** Every control's name and state, which hold the design's colours, and all text but the time and the notices. */
function readScreen() {
  const isShown = (element) => element.checkVisibility() && !element.closest('[role=alert]');
  const describe = (element) =>
    [element.ariaLabel ?? element.textContent, element.ariaPressed, element.ariaDisabled, element.ariaBusy].join();
  const lines = [...document.querySelectorAll('button, [role], [dir]')].filter(isShown).map(describe);
  return lines
    .join('\n')
    .replace(/Saving…/g, 'Saved')
    .replace(/\d+:\d\d\s[AP]M/g, '');
}

/** Without waiting for the page in between, as a finger doesn't. */
async function tapsAt(app, points, gap) {
  const sent = [];
  for (const point of points) {
    sent.push(app.touch('Start', [point]), app.touch('End'));
    await new Promise((resolve) => setTimeout(resolve, gap));
  }
  await Promise.all(sent);
}

for (const [name, steps] of Object.entries(JOURNEYS)) {
  test(`double taps through ${name} end as single ones do`, async ({ app: hurried, freshInstall }) => {
    test.slow();
    const careful = await freshInstall();
    const random = seededRandom(steps.length);
    for (const step of steps) {
      const controlOn = (app) => (typeof step === 'string' ? app.id(step) : app.button(step)).first();
      await controlOn(careful).tap({ timeout: 90_000 });
      const middle = await hurried.middleOf(controlOn(hurried));
      await tapsAt(hurried, [middle, shifted(middle, 12 * random() - 6, 12 * random() - 6)], 100 + 200 * random());
      await hurried.page.waitForTimeout(200);
      await expect(async () => {
        const [seen, wanted] = await Promise.all([hurried, careful].map(({ page }) => page.evaluate(readScreen)));
        expect(seen, `after ${step}`).toBe(wanted);
      }).toPass({ timeout: 30_000 });
    }
  });
}

test('quick taps on swatches, panels and Undo all count', async ({ app }) => {
  await app.newDesign();
  await app.tap('panel-toe');
  const swatches = [];
  for (const color of [/^Red,/, /^Gold,/, /^Pine,/]) swatches.push(await app.middleOf(app.button(color)));
  await tapsAt(app, swatches, 100);
  await app.tap('tool-fill');
  await tapsAt(app, [await app.pointOn('quarter'), await app.pointOn('sideOverlay')], 100);
  await app.expectColor('sideOverlay', '#24603F');
  await tapsAt(app, Array(4).fill(await app.middleOf(app.id('undo'))), 100);
  await app.expectColor('toe', '#C8202F');
});
