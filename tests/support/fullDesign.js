import { fitsInKicks } from '../../src/design/formats/kicks';
import { strokeBytes } from '../../src/design/strokes';
import { fullestPanels } from './busyPanels';
import { QUARTER, scribbles } from './samples';

/** The fields of a design at the size limit. */
export function fullDesign(seed) {
  const panels = fullestPanels('runnerA');
  let bytes = 0;
  const strokes = scribbles(QUARTER, 13_000, 20, seed).filter((stroke) =>
    fitsInKicks(panels, (bytes += strokeBytes([stroke]))),
  );
  return { silhouetteId: 'runnerA', name: '👟'.repeat(40), panels, strokes };
}
