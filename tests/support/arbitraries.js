import * as fc from 'fast-check';
import { LETTERED_PANELS } from '../../src/catalog/lettering';
import { MATERIALS } from '../../src/catalog/materials';
import { PATTERNS } from '../../src/catalog/patterns';
import { SILHOUETTES } from '../../src/catalog/silhouettes';
import { PENS } from '../../src/catalog/tools';
import { createDesign } from '../../src/design/design';
import { fitName } from '../../src/design/names';

fc.configureGlobal({ seed: 20270106, numRuns: 100 });

export const anyHex = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0').toUpperCase()}`);

export const idOrNone = (items) => fc.constantFrom(null, ...items.map(({ id }) => id));

const maybe = (fields) => fc.option(fc.record(fields), { nil: undefined, freq: 2 });

export const anyFade = maybe({ colors: fc.array(anyHex, { minLength: 1, maxLength: 2 }), angle: fc.nat(359) });

export const anyLettering = maybe({
  text: fc.string({ unit: fc.constantFrom(...'Az07 éŁ<"\\&’€'), minLength: 1, maxLength: 12 }),
  faceId: fc.constantFrom('block', 'script', 'sans'),
  colorHex: anyHex,
});

const anyStyle = (panelId) =>
  fc.record({
    panelId: fc.constant(panelId),
    colorHex: anyHex,
    materialId: idOrNone(MATERIALS),
    patternId: idOrNone(PATTERNS),
    patternTintHex: fc.option(anyHex),
    patternScale: fc.integer({ min: 50, max: 200 }),
    fade: anyFade,
    lettering: LETTERED_PANELS.includes(panelId) ? anyLettering : fc.constant(undefined),
  });

const fraction = fc.nat(10_000).map((value) => value / 10_000);

export const anyStroke = (panelIds) =>
  fc.constantFrom(...PENS).chain(({ id, widths }) =>
    fc.record({
      id: fc.uuid(),
      panelId: fc.constantFrom(...panelIds),
      tool: fc.constant(id),
      colorHex: anyHex,
      width: fc.integer(widths),
      points: fc.array(fc.tuple(fraction, fraction), { minLength: 1, maxLength: 6 }),
    }),
  );

export const anyDesign = fc.constantFrom(...SILHOUETTES).chain(({ id, panels }) => {
  const panelIds = panels.map(({ panelId }) => panelId);
  return fc
    .record({
      name: fc.string({ unit: 'binary', maxLength: 40 }).map(fitName).filter(Boolean),
      panels: fc.tuple(...panelIds.map(anyStyle)),
      strokes: fc.array(anyStroke(panelIds), { maxLength: 5 }),
    })
    .map((fields) => createDesign({ ...fields, silhouetteId: id }));
});
