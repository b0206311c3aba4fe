// What a code and a .kicks file have in common.
import * as v from 'valibot';
import { findPanel, SILHOUETTES } from '../../catalog/silhouettes';
import { completePanels } from '../design';
import { withoutItems } from '../panelStyle';

/** A refusal whose message is fit to show. */
export class ImportError extends Error {}

export const silhouetteSchema = v.picklist(SILHOUETTES.map(({ id }) => id));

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

  const styles = panels
    .filter(isOnShoe)
    .map((style) => withoutItems(style, (id, { find, word }) => !isKnown(find(id), `${word}s`)));
  const fields = { silhouetteId, panels: completePanels(silhouetteId, styles), strokes: strokes.filter(isOnShoe) };
  return { fields, notice: dropped.size > 0 ? `Unknown ${[...dropped].join(' and ')} were dropped` : null };
}
