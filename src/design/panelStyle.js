// What a PanelStyle holds. History, the database, both formats and a design's colours all follow from this list.
import * as v from 'valibot';
import { findFace, LETTERED_PANELS } from '../catalog/lettering';
import { findMaterial } from '../catalog/materials';
import { findPattern } from '../catalog/patterns';
import { FADE_COLORS, LETTERING_LENGTH, PATTERN_SCALE } from '../constants/limits';
import { HEX_COLOR, standoutTint } from '../utils/color';
import { lackedBy } from './lettering';

export const hexSchema = v.pipe(v.string(), v.regex(HEX_COLOR), v.toUpperCase());

const wholeNumber = (min, max) => v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

const fadeSchema = v.object({
  colors: v.pipe(v.array(hexSchema), v.minLength(1), v.maxLength(FADE_COLORS)),
  angle: wholeNumber(0, 359),
});

const letteringSchema = v.object({
  text: v.pipe(
    v.string(),
    v.normalize('NFC'),
    v.regex(/^[^\p{Cc}\p{Cs}]+$/u),
    v.check((text) => [...text].length <= LETTERING_LENGTH),
  ),
  faceId: v.string(),
  colorHex: hexSchema,
});

function unknownInLettering({ text, faceId }, { panelId }) {
  if (!findFace(faceId)) return 'lettering faces';
  if (!LETTERED_PANELS.includes(panelId)) return 'places for lettering';
  const lack = lackedBy(faceId, text);
  return lack && `letters (${lack}) and their lettering`;
}

const catalogueItem = (word, find) => ({
  word,
  schema: v.nullable(v.string()),
  none: null,
  find,
  unknownIn: (id) => (find(id) ? null : `${word}s`),
});

const oneColor = (hex, change) => change(hex);

/**
 * In the order that a code lists them. Each has a column in the `panels` table, named for its key.
 * - `word` names it in messages, and `schema` checks it in an import.
 * - `none` is its value when it is taken off, and on a new shoe unless the catalogue gives one.
 * - `find` looks up a catalogue item's id, and `partOf` names a property without which it means nothing.
 * - `unknownIn(value, style)` names what this version can't show in a value, which an import then drops.
 * - One that `isExtra` is an object or absent. It is JSON in its column, and goes under a code's `x`.
 * - `mapColors(value, change)` passes each colour in a value through `change`.
 */
export const PANEL_PROPERTIES = [
  { key: 'colorHex', word: 'colour', schema: hexSchema, mapColors: oneColor },
  { key: 'materialId', ...catalogueItem('material', findMaterial) },
  { key: 'patternId', ...catalogueItem('pattern', findPattern) },
  {
    key: 'patternTintHex',
    word: 'pattern tint',
    schema: v.nullable(hexSchema),
    none: null,
    partOf: 'patternId',
    mapColors: oneColor,
  },
  {
    key: 'patternScale',
    word: 'pattern scale',
    schema: wholeNumber(PATTERN_SCALE.min, PATTERN_SCALE.max),
    none: PATTERN_SCALE.initial,
    partOf: 'patternId',
  },
  {
    key: 'fade',
    word: 'fade',
    schema: v.nullish(fadeSchema),
    isExtra: true,
    mapColors: (fade, change) => ({ ...fade, colors: fade.colors.map(change) }),
  },
  {
    key: 'lettering',
    word: 'lettering',
    schema: v.nullish(letteringSchema),
    isExtra: true,
    unknownIn: unknownInLettering,
    mapColors: (lettering, change) => ({ ...lettering, colorHex: change(lettering.colorHex) }),
  },
];

export const ITEM_PROPERTIES = PANEL_PROPERTIES.filter(({ find }) => find);

const COLORED_PROPERTIES = PANEL_PROPERTIES.filter(({ mapColors }) => mapColors);

const valuesFor = (properties, valueOf) =>
  Object.fromEntries(properties.map((property) => [property.key, valueOf(property)]));

/** The schema of each key, the panel's id first. */
export const STYLE_SCHEMAS = { panelId: v.string(), ...valuesFor(PANEL_PROPERTIES, ({ schema }) => schema) };

export const STYLE_KEYS = Object.keys(STYLE_SCHEMAS);

export const EXTRA_KEYS = PANEL_PROPERTIES.filter(({ isExtra }) => isExtra).map(({ key }) => key);

/** A catalogue panel's style: what is `given`, or else what a new shoe has. */
export function completeStyle(panel, given = {}) {
  const present = PANEL_PROPERTIES.filter(({ key, isExtra }) => !isExtra || given[key]);
  return {
    panelId: panel.panelId,
    ...valuesFor(present, ({ key, none }) => (key in given ? given[key] : (panel[key] ?? none))),
  };
}

/** The change that takes a property off a panel, with its parts. */
export const takenOff = (name) =>
  valuesFor(
    PANEL_PROPERTIES.filter(({ key, partOf }) => name === key || name === partOf),
    ({ none }) => none,
  );

/** Without the properties for which `isUnwanted(value, property)` holds. */
export const withoutProperties = (style, isUnwanted) =>
  PANEL_PROPERTIES.filter(
    (property) => (style[property.key] ?? null) !== null && isUnwanted(style[property.key], property),
  ).reduce((rest, { key }) => ({ ...rest, ...takenOff(key) }), style);

/** It compares every key, listed here or not, so that no edit is ever dropped. */
export const isSameStyle = (a, b) =>
  a === b ||
  Object.keys({ ...a, ...b }).every((key) => a[key] === b[key] || JSON.stringify(a[key]) === JSON.stringify(b[key]));

/** Release 1.0 stored the automatic tint as if it had been chosen. */
export const withAutomaticTint = (style) =>
  style.patternTintHex && style.patternTintHex === standoutTint(style.colorHex)
    ? { ...style, patternTintHex: null }
    : style;

/** Passes each colour that was chosen for the panel, and shows, through `change`. */
export function recolorStyle(stored, change) {
  const style = withAutomaticTint(stored);
  const shown = COLORED_PROPERTIES.filter(({ key, partOf = key }) => style[key] && style[partOf]);
  const recolored = { ...style, ...valuesFor(shown, ({ key, mapColors }) => mapColors(style[key], change)) };
  return isSameStyle(style, recolored) ? stored : recolored;
}

export function colorsOfStyle(style) {
  const found = [];
  recolorStyle(style, (hex) => found.push(hex));
  return found;
}

/** A pattern with no tint of its own takes one that stands out. */
export const tintOf = ({ colorHex, patternTintHex }) => patternTintHex ?? standoutTint(colorHex);
