import { fonts } from '../../constants/theme';
import { loadNameTypesetter } from '../nameTypesetter';
import { paintText } from '../text';

// As a share of the type's size, generously.
const LETTER_WIDTH = 0.7;

/** A design's name, in any script. It shrinks by up to half before it breaks a word. */
export async function paintName(canvas, name, { size, ...style }, box) {
  const longestWord = Math.max(...name.split(' ').map((word) => [...word].length));
  const fitted = Math.max(size / 2, Math.min(size, box.width / longestWord / LETTER_WIDTH));
  paintText(
    canvas,
    await loadNameTypesetter(),
    name,
    { family: fonts.bold, leading: 1.1, size: fitted, ...style },
    box,
  );
}
