import { colors, fonts } from '../../constants/theme';
import { paintText } from '../text';
import { paintBox } from './shapes';

const SHARE_OF_WIDTH = 0.08;

/** A badge that carries its own ground, so that it reads on any backdrop. `corner` is its bottom right. */
export function paintWatermark(canvas, typeset, imageWidth, corner) {
  const width = imageWidth * SHARE_OF_WIDTH;
  const height = width * 0.46;
  const box = { x: corner.x - width, y: corner.y - height, width, height };
  paintBox(canvas, box, colors.brand, width * 0.07);
  const style = {
    family: fonts.bold,
    size: width * 0.165,
    color: colors.onAccent,
    spacing: 0.04,
    leading: 1.08,
    align: 'Center',
  };
  paintText(canvas, typeset, 'SNEAKER\nDESIGN', style, box);
}
