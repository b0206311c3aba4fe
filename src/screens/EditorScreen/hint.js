import { SIDE_ONLY_BRUSHWORK } from '../../constants/views';
import { STROKE_TOOLS } from './constants';

/** One line on what a touch will do next. */
export function hintFor({ tool, isBucketLoaded, panelName, view, hasStrokes }) {
  if (view !== 'side' && (hasStrokes || STROKE_TOOLS.includes(tool))) return SIDE_ONLY_BRUSHWORK;
  if (tool === 'eyedropper') return 'Tap the shoe to take a colour';
  if (tool === 'eraser') return 'Tap or swipe strokes to erase them';
  if (tool !== 'fill') return panelName ? `Drawing on ${panelName} · pinch to zoom` : 'Draw on any panel';
  if (panelName) return `${panelName} · tap a colour to fill it`;
  return isBucketLoaded ? 'Tap panels to fill them' : 'Tap a panel, then a colour';
}
