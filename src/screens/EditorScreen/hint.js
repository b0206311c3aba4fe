import { SIDE_ONLY_BRUSHWORK } from '../../constants/views';
import { nameOfSelection } from '../../design/selection';

/** One line on what a touch will do next. */
export function hintFor({ silhouetteId, strokes }, tool, { view, outlined }) {
  if (view !== 'side' && (strokes.length > 0 || tool.isForStrokes)) return SIDE_ONLY_BRUSHWORK;
  return tool.hint(nameOfSelection(silhouetteId, outlined));
}
