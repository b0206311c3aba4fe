// What a code and a .kicks file have in common.
import * as v from 'valibot';
import { findMaterial } from '../../catalog/materials';
import { findPattern } from '../../catalog/patterns';
import { findPanel, SILHOUETTES } from '../../catalog/silhouettes';
import { PATTERN_SCALE } from '../../constants/limits';
import { HEX_COLOR } from '../../utils/color';
import { completePanels, NO_PATTERN } from '../design';

/** A refusal whose message is fit to show. */
export class ImportError extends Error {}

export const hexSchema = v.pipe(v.string(), v.regex(HEX_COLOR), v.toUpperCase());

export const silhouetteSchema = v.picklist(SILHOUETTES.map(({ id }) => id));

/** In the order that a code lists them. */
export const PANEL_FIELDS = {
  panelId: v.string(),
  colorHex: hexSchema,
  materialId: v.nullable(v.string()),
  patternId: v.nullable(v.string()),
  patternTintHex: v.nullable(hexSchema),
  patternScale: v.pipe(v.number(), v.integer(), v.minValue(PATTERN_SCALE.min), v.maxValue(PATTERN_SCALE.max)),
};

export const panelListOf = (panelSchema) =>
  v.pipe(
    v.array(panelSchema),
    v.check((panels) => new Set(panels.map(({ panelId }) => panelId)).size === panels.length),
  );

/** Keeps what this version of the app knows, fills in missing panels, and says in `notice` what was left out. */
export function keepKnown({ silhouetteId, panels, strokes = [] }) {
  const dropped = new Set();
  const isKnown = (found, kind) => {
    if (!found) dropped.add(kind);
    return Boolean(found);
  };
  const isOnShoe = ({ panelId }) => isKnown(findPanel(silhouetteId, panelId), 'panels');

  const styles = panels.filter(isOnShoe).map((style) => ({
    ...style,
    ...(style.materialId !== null && !isKnown(findMaterial(style.materialId), 'materials') && { materialId: null }),
    ...(style.patternId !== null && !isKnown(findPattern(style.patternId), 'patterns') && NO_PATTERN),
  }));
  const fields = { silhouetteId, panels: completePanels(silhouetteId, styles), strokes: strokes.filter(isOnShoe) };
  return { fields, notice: dropped.size > 0 ? `Unknown ${[...dropped].join(' and ')} were dropped` : null };
}
