// The one way that a palette is laid on a shoe, for the daily shoe and the Editor.
import { COLOR_BLOCKING, NEUTRALS, PAPER } from '../../catalog/schemes';
import { PANEL_GROUPS } from '../../catalog/silhouettes';
import { chromaOf, differenceOf, hslOf, lightnessOf } from '../../utils/color';
import { inTurn, lowest } from '../../utils/lists';

const GREYEST = 30;
// A colour that has no role goes where it will change the least. A change shows this much more in each group.
const PROMINENCE = { trim: 1, overlays: 2.5, sole: 3, upper: 4.5 };

const isGum = (hex) => hex === NEUTRALS.gum;
const isWarm = (hue) => hue < 110 || hue >= 320;

export const isNeutral = (hex) => chromaOf(hex) <= GREYEST || isGum(hex);

/** In the order that they choose: which colours suit each role, and a score by which it takes the lowest. */
const ROLES = {
  paper: [(hex) => isNeutral(hex) && lightnessOf(hex) > 80, (hex) => -lightnessOf(hex)],
  gum: [isGum, () => 0],
  ink: [(hex) => isNeutral(hex) && lightnessOf(hex) < 35, lightnessOf],
  anchor: [(hex) => lightnessOf(hex) < 55, lightnessOf],
  base: [(hex) => lightnessOf(hex) > 60 && chromaOf(hex) < 100, (hex) => -lightnessOf(hex)],
  overlay: [() => true, () => 0],
  accent: [() => true, (hex) => -chromaOf(hex)],
  detail: [() => true, () => 0],
};

/** A colour for every role. Roles that are left over share with the others. */
function castRoles(colors, addsNeutrals) {
  const cast = Object.fromEntries(colors.filter(({ role }) => role).map(({ role, hex }) => [role, hex]));
  const hexes = colors.map(({ hex }) => hex);
  for (const [role, [suits, scoreOf]] of Object.entries(ROLES)) {
    // A second white in a colour's role would only make the shoe blander.
    const isFree = (hex) => !Object.values(cast).some((taken) => taken && differenceOf(taken, hex) < 4);
    cast[role] ??= lowest(
      hexes.filter((hex) => suits(hex) && isFree(hex)),
      scoreOf,
    );
  }
  if (addsNeutrals) {
    const lead = colors.find(({ hex }) => hex === cast.base) ?? colors[0];
    cast.paper ??= isWarm(lead.hue ?? hslOf(lead.hex).h) ? PAPER.warm : PAPER.cool;
    cast.ink ??= NEUTRALS.ink;
    cast.gum ??= NEUTRALS.gum;
  }
  cast.paper ??= lowest(hexes, (hex) => -lightnessOf(hex));
  const strongest = cast.anchor ?? cast.overlay ?? cast.base ?? lowest(hexes, lightnessOf);
  cast.anchor ??= strongest;
  cast.overlay ??= strongest;
  cast.accent ??= cast.overlay;
  cast.detail ??= cast.accent;
  cast.base ??= cast.paper;
  cast.ink ??= cast.paper;
  cast.gum ??= cast.anchor;
  return cast;
}

export const timesWorn = (worn, hex) => Object.values(worn).filter((other) => other === hex).length;

/**
 * Each panel's colour, by its id, in the scheme whose `turn` it is. `colors` are `{ hex, role? }`, most important
 * first. All are worn, if the shoe has panels enough. With `addsNeutrals`, so may white, black and gum be.
 */
export function layPalette(silhouetteId, colors, { turn, addsNeutrals }) {
  const cast = castRoles(colors, addsNeutrals);
  const scheme = Object.entries(inTurn(COLOR_BLOCKING[silhouetteId], turn));
  const worn = Object.fromEntries(
    scheme.flatMap(([role, panelIds]) => panelIds.split(' ').map((panelId) => [panelId, cast[role]])),
  );
  const prominence = (panelId) => PROMINENCE[PANEL_GROUPS.find(({ panelIds }) => panelIds.includes(panelId)).id];

  for (const { hex } of colors) {
    if (timesWorn(worn, hex) > 0) continue;
    const spare = Object.keys(worn).filter(
      (panelId) => timesWorn(worn, worn[panelId]) > 1 || !colors.some((color) => color.hex === worn[panelId]),
    );
    const panelId = lowest(spare, (id) => differenceOf(worn[id], hex) * prominence(id));
    if (panelId) worn[panelId] = hex;
  }
  return worn;
}
