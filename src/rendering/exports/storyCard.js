import { Skia } from '@shopify/react-native-skia';
import { findSilhouette } from '../../catalog/silhouettes';
import { colors, fonts } from '../../constants/theme';
import { backdropFor } from '../../design/backdrops';
import { colorsIn } from '../../design/design';
import { findExportKind } from '../../design/exportKinds';
import { writeCode } from '../../design/formats/colorwayCode';
import { qrOf } from '../../design/formats/qr';
import { paintDesign } from '../shoePicture';
import { drawPng } from '../surfaces/offscreen';
import { loadTypesetter, paintText } from '../text';
import { paintBackdrop } from './backdrop';
import { paintBox } from './shapes';
import { paintWatermark } from './watermark';

const SIZE = findExportKind('story').size;
// Social apps put their own controls over the top and bottom 250 px.
const TOP = 254;
const BOTTOM = 1666;
const LEFT = 64;
const WIDTH = SIZE.width - 2 * LEFT;
const FOOTER = 56;
const MODULE = 5;
const MOST_SWATCHES = 9;

const band = (y, height) => ({ x: LEFT, y, width: WIDTH, height });

function paintSwatches(canvas, design, { ink }, y) {
  const hexes = colorsIn({ ...design, strokes: [] }).slice(0, MOST_SWATCHES);
  const [size, gap] = [56, 16];
  const left = (SIZE.width - hexes.length * (size + gap) + gap) / 2;
  hexes.forEach((hex, index) => {
    const x = left + index * (size + gap);
    paintBox(canvas, { x: x - 2, y: y - 2, width: size + 4, height: size + 4 }, `${ink}40`, size);
    paintBox(canvas, { x, y, width: size, height: size }, hex, size);
  });
}

function paintQr(canvas, qr, { x, y }) {
  const path = Skia.Path.MakeFromSVGString(qr.path);
  const paint = Skia.Paint();
  paint.setAntiAlias(false);
  canvas.save();
  canvas.translate(x, y);
  canvas.scale(MODULE, MODULE);
  canvas.drawPath(path, paint);
  canvas.restore();
  paint.dispose();
  path.dispose();
}

/** The white ticket, with the QR on its left and the code as text on its right. */
function paintTicket(canvas, typeset, code, qr, box) {
  paintBox(canvas, box, '#FFFFFF', 24);
  paintQr(canvas, qr, { x: box.x + 8, y: box.y + 8 });

  const column = { x: box.x + box.height + 4, width: box.width - box.height - 32 };
  const heading = { family: fonts.bold, size: 26, color: colors.text };
  paintText(canvas, typeset, 'Make it yours', heading, { ...column, y: box.y + 22, height: 36 });
  const hint = { family: fonts.medium, size: 18, color: colors.muted };
  paintText(canvas, typeset, 'Save this card, then import it in the app.', hint, {
    ...column,
    y: box.y + 58,
    height: 28,
  });

  // Broken by hand into even lines, or they would break at every hyphen.
  const height = box.height - 124;
  const perLine = Math.ceil(Math.sqrt((code.length * column.width * 1.3) / (height * 0.6)));
  const style = { family: fonts.mono, size: (column.width - 2) / perLine / 0.6, color: colors.text, leading: 1.3 };
  paintText(canvas, typeset, code.match(new RegExp(`.{1,${perLine}}`, 'g')).join('\n'), style, {
    ...column,
    y: box.y + 98,
    height,
  });
}

export async function drawStoryCard(design, { backdrop, watermark }) {
  const [code, typeset] = await Promise.all([writeCode(design), loadTypesetter()]);
  const tones = backdropFor(backdrop, design);
  const qr = qrOf(code);
  const ticketHeight = qr.modules * MODULE + 16;
  const ticket = band(BOTTOM - FOOTER - ticketHeight, ticketHeight);
  const swatchesTop = ticket.y - 88;
  const centred = { color: tones.ink, align: 'Center' };

  return drawPng({ ...SIZE, isOpaque: true }, async (canvas) => {
    paintBackdrop(canvas, SIZE, tones, swatchesTop - 160);
    const kicker = `${findSilhouette(design.silhouetteId).name} · custom colorway`.toUpperCase();
    paintText(canvas, typeset, kicker, { ...centred, family: fonts.medium, size: 24, spacing: 0.2 }, band(TOP, 34));
    paintText(
      canvas,
      typeset,
      design.name,
      { ...centred, family: fonts.bold, size: 116, spacing: -0.03, leading: 1.08 },
      band(TOP + 40, 136),
    );
    await paintDesign(canvas, design, band(TOP + 190, swatchesTop - TOP - 190 - 44));
    paintSwatches(canvas, design, tones, swatchesTop);
    paintTicket(canvas, typeset, code, qr, ticket);
    if (watermark) paintWatermark(canvas, typeset, SIZE.width, { x: LEFT + WIDTH, y: BOTTOM });
  });
}
