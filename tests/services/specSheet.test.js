import { MATERIALS } from '../../src/catalog/materials';
import { MESSAGES } from '../../src/constants/messages';
import { colorName } from '../../src/design/colorName';
import { createDesign } from '../../src/design/design';
import { writeCode } from '../../src/design/formats/colorwayCode';
import { readKicks } from '../../src/design/formats/kicks';
import { paintListOf } from '../../src/design/paintList';
import { loadArtwork } from '../../src/rendering/artwork';
import { pinsOn } from '../../src/rendering/exports/calloutPins';
import { writeSpecSheet } from '../../src/services/outgoing/specSheet';
import { html } from '../../src/utils/html';
import { fixture, QUARTER, scribbles } from '../support/samples';

const designIn = (name) => createDesign(readKicks(fixture(`kicks/${name}.kicks`)).fields);

test('the sheet lists everything, each material’s note once, and a name stays text', async () => {
  const design = designIn('name-markup');
  const page = await writeSpecSheet(design);

  expect(design.name).toContain('<');
  expect(page).not.toContain(design.name);
  const colors = [...design.panels, ...design.strokes].map(({ colorHex }) => colorHex);
  for (const text of [...colors, 'Dots, 186%', MESSAGES.noAffiliation, await writeCode(design)])
    expect(page).toContain(text);
  for (const { id, specNote } of MATERIALS) {
    const isUsed = design.panels.some(({ materialId }) => materialId === id);
    expect(page.split(html`${specNote}`.text)).toHaveLength(isUsed ? 2 : 1);
  }
  expect(page.match(/data:image\/png/g)).toHaveLength(3);
});

test('the sheet gives every fade’s colours and every lettering', async () => {
  const design = designIn('fade-and-lettering');
  const page = await writeSpecSheet(design);
  const texts = design.panels.flatMap(({ fade, lettering }) => [
    ...(fade?.colors ?? []),
    ...(lettering ? [`“${lettering.text}” in`] : []),
  ]);
  expect(texts.length).toBeGreaterThan(1);
  for (const text of ['Fade, ', ...texts]) expect(page).toContain(text);
});

test('the paint list has each colour once, most used first, with where it goes', () => {
  const [stroke] = scribbles(QUARTER, 1, 3);
  const panels = [
    { panelId: 'toe', colorHex: '#000000' },
    { panelId: 'vamp', colorHex: '#1D17D9', patternId: 'dots', patternTintHex: '#000000' },
    { panelId: 'quarter', colorHex: '#1D17D9', fade: { colors: ['#F2A541'], angle: 0 } },
  ];
  expect(paintListOf({ panels, strokes: [{ ...stroke, colorHex: '#000000' }] })).toEqual([
    { hex: '#1D17D9', name: 'Blue', where: 'on 2, 3' },
    { hex: '#000000', name: 'Black', where: 'on 1; pattern on 2; brushed on 3' },
    { hex: '#F2A541', name: 'Orange', where: 'on 3' },
  ]);
});

test.each([
  ['#E7839A', 'Pink'],
  ['#14224A', 'Deep navy'],
  ['#FFE000', 'Yellow'],
  ['#C9A987', 'Tan'],
  ['#C19A6B', 'Tan'],
  ['#B07B45', 'Brown'],
  ['#8B4513', 'Brown'],
  ['#F2B632', 'Gold'],
])('%s is called %s', (hex, name) => expect(colorName(hex)).toBe(name));

test.each(['runnerA', 'runnerB', 'highTop'])(
  'each of the %s’s numbers points inside its panel',
  async (silhouetteId) => {
    const [art, { panels }] = [await loadArtwork(silhouetteId), createDesign({ silhouetteId })];
    const pins = await pinsOn(art, panels);
    expect(panels.filter(({ panelId }, at) => !art.panelsById[panelId].path.contains(pins[at].x, pins[at].y))).toEqual(
      [],
    );
  },
);
