import { COLORWAYS } from '../../scripts/artwork/colorways';
import { LETTERED_PANELS, LETTERING_PLACES } from '../../src/catalog/lettering';
import { findFinish, findMaterial, MATERIALS } from '../../src/catalog/materials';
import { PATTERNS } from '../../src/catalog/patterns';
import { COLOR_BLOCKING, MATERIAL_SETS } from '../../src/catalog/schemes';
import { PANEL_GROUPS, SILHOUETTES } from '../../src/catalog/silhouettes';
import { findView } from '../../src/catalog/views';
import { backdropFor } from '../../src/design/backdrops';
import { HEX_COLOR } from '../../src/utils/color';

const idsOf = (panels) => panels.map(({ panelId }) => panelId).sort();
const listedIn = (groups) => Object.values(groups).join(' ').split(' ').sort();

describe.each(SILHOUETTES)('the $name', ({ id, panels }) => {
  const ids = idsOf(panels);

  test('has three views, with every panel in the side view', () => {
    expect(idsOf(findView(id, 'side').panels)).toEqual(ids);
    for (const view of ['top', 'heel']) expect(ids).toEqual(expect.arrayContaining(idsOf(findView(id, view).panels)));
  });

  test('has schemes that each colour every panel once, and materials for them', () => {
    expect(COLOR_BLOCKING[id].length).toBeGreaterThan(1);
    for (const scheme of COLOR_BLOCKING[id]) expect(listedIn(scheme)).toEqual(ids);
    expect(MATERIAL_SETS[id].length).toBeGreaterThan(0);
    for (const set of MATERIAL_SETS[id]) expect(ids).toEqual(expect.arrayContaining(listedIn(set)));
  });

  test('has a place for lettering on each panel that takes it', () => {
    expect(Object.keys(LETTERING_PLACES[id].side)).toEqual(LETTERED_PANELS);
  });

  test('has each panel in one group', () => {
    expect(PANEL_GROUPS.flatMap(({ panelIds }) => panelIds.filter((panelId) => ids.includes(panelId))).sort()).toEqual(
      ids,
    );
  });

  test('starts with known finishes and free materials', () => {
    expect(panels.filter(({ finish }) => !findFinish(finish))).toEqual([]);
    expect(panels.filter(({ materialId }) => materialId && findMaterial(materialId).isPro)).toEqual([]);
  });

  test('has a tinted backdrop, and sample colorways for the contact sheet', () => {
    expect(backdropFor('tint', { panels }).glow).toMatch(HEX_COLOR);
    expect(Object.keys(COLORWAYS[id]).length).toBeGreaterThan(0);
  });
});

test('the agreed items, and no others, need Pro', () => {
  const proIds = (items) => items.filter(({ isPro }) => isPro).map(({ id }) => id);
  expect(proIds(MATERIALS)).toEqual(['knit', 'patent', 'metallic', 'carbon']);
  expect(proIds(PATTERNS)).toEqual(['camo', 'leopard', 'topo', 'flames', 'houndstooth']);
});
