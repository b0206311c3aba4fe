// What a PanelStyle holds. History, the database, both formats and a design's colours all follow from this list.
import * as v from 'valibot';
import { findMaterial } from '../catalog/materials';
import { findPattern } from '../catalog/patterns';
import { PATTERN_SCALE } from '../constants/limits';
import { HEX_COLOR, standoutTint } from '../utils/color';

export const hexSchema = v.pipe(v.string(), v.regex(HEX_COLOR), v.toUpperCase());

const oneColor = (hex, change) => change(hex);

/**
 * In the order that a code lists them. Each has a column in the `panels` table, named for its key.
 * - `word` names it in messages, and `schema` checks it in an import.
 * - `none` is its value when it is taken off, and on a new shoe unless the catalogue gives one.
 * - `find` looks up a catalogue item's id, and `partOf` names a property without which it means nothing.
 * - `mapColors(value, change)` passes each colour in a value through `change`.
 */
export const PANEL_PROPERTIES = [
  { key: 'colorHex', word: 'colour', schema: hexSchema, mapColors: oneColor },
  { key: 'materialId', word: 'material', schema: v.nullable(v.string()), none: null, find: findMaterial },
  { key: 'patternId', word: 'pattern', schema: v.nullable(v.string()), none: null, find: findPattern },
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
    schema: v.pipe(v.number(), v.integer(), v.minValue(PATTERN_SCALE.min), v.maxValue(PATTERN_SCALE.max)),
    none: PATTERN_SCALE.initial,
    partOf: 'patternId',
  },
];

export const ITEM_PROPERTIES = PANEL_PROPERTIES.filter(({ find }) => find);

const COLORED_PROPERTIES = PANEL_PROPERTIES.filter(({ mapColors }) => mapColors);

const valuesFor = (properties, valueOf) =>
  Object.fromEntries(properties.map((property) => [property.key, valueOf(property)]));

/** The schema of each key, the panel's id first. */
export const STYLE_SCHEMAS = { panelId: v.string(), ...valuesFor(PANEL_PROPERTIES, ({ schema }) => schema) };

export const STYLE_KEYS = Object.keys(STYLE_SCHEMAS);

/** The style of a catalogue panel on a new shoe. */
export const initialStyle = (panel) => ({
  panelId: panel.panelId,
  ...valuesFor(PANEL_PROPERTIES, ({ key, none }) => panel[key] ?? none),
});

/** The change that takes a property off a panel, with its parts. */
export const takenOff = (name) =>
  valuesFor(
    PANEL_PROPERTIES.filter(({ key, partOf }) => name === key || name === partOf),
    ({ none }) => none,
  );

/** Without the materials and patterns for which `isUnwanted(id, property)` holds. */
export const withoutItems = (style, isUnwanted) =>
  ITEM_PROPERTIES.filter(
    (property) => style[property.key] !== null && isUnwanted(style[property.key], property),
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
