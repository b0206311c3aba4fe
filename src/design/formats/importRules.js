// What a code and a .kicks file have in common.
import * as v from 'valibot';
import { findPanel, SILHOUETTES } from '../../catalog/silhouettes';
import { listed } from '../../utils/text';
import { completePanels } from '../design';
import { withoutProperties } from '../panelStyle';

/** A refusal whose message is fit to show. */
export class ImportError extends Error {}

export const causeOf = (error) => (error instanceof ImportError ? error.message : "This file couldn't be read");

export const silhouetteSchema = v.picklist(SILHOUETTES.map(({ id }) => id));

export const panelListOf = (panelSchema) =>
  v.pipe(
    v.array(panelSchema),
    v.check((panels) => new Set(panels.map(({ panelId }) => panelId)).size === panels.length),
  );

/** Keeps what this version of the app knows, fills in missing panels, and says in `notice` what was left out. */
export function keepKnown({ silhouetteId, panels, strokes = [] }) {
  const dropped = new Set();
  const drops = (kind) => kind && dropped.add(kind);
  const isOnShoe = ({ panelId }) => !drops(!findPanel(silhouetteId, panelId) && 'panels');

  const styles = panels
    .filter(isOnShoe)
    .map((style) => withoutProperties(style, (value, { unknownIn }) => drops(unknownIn?.(value, style))));
  const fields = { silhouetteId, panels: completePanels(silhouetteId, styles), strokes: strokes.filter(isOnShoe) };
  return { fields, notice: dropped.size > 0 ? `Unknown ${listed([...dropped])} were dropped` : null };
}
