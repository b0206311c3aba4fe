import { findSilhouette } from '../../catalog/silhouettes';
import { MESSAGES } from '../../constants/messages';
import { fonts } from '../../constants/theme';
import { backdropFor, haloFor } from '../../design/backdrops';
import { findExportKind } from '../../design/exportKinds';
import { writeCode } from '../../design/formats/colorwayCode';
import { qrOf } from '../../design/formats/qr';
import { searchKey } from '../../design/names';
import { paletteOf } from '../../design/palette/edits';
import { centerOf, rectAround } from '../../utils/rects';
import { paintDesign } from '../shoePicture';
import { drawPng, withImage } from '../surfaces/offscreen';
import { loadTypesetter, paintText } from '../text';
import { paintBackdrop } from './backdrop';
import { paintName } from './name';
import { paintBox, paintQr } from './shapes';
import { paintWatermark } from './watermark';

const SIZE = findExportKind('story').size;
// Social apps put their own controls over the top and bottom 250 px.
const TOP = 254;
const BOTTOM = 1666;
const LEFT = 64;
const RIGHT = SIZE.width - LEFT;
const GAP = 32;
// The least that scans when the card is shown at a third of its size.
const MODULE = 5;
// The watermark stands beside the code. IBM Plex Mono's letters are 0.6 of its size wide.
const CODE = { size: 12, leading: 1.3, lettersPerLine: 116, width: 840 };
const SWATCH = { size: 40, step: 52 };

function paintSwatches(canvas, design, ink, { x, y, width }) {
  const radius = SWATCH.size / 2;
  paletteOf({ ...design, strokes: [] })
    .slice(0, width / SWATCH.step)
    .forEach((hex, index) => {
      const centre = { x: x + radius + index * SWATCH.step, y: y + radius };
      paintBox(canvas, rectAround(centre, radius + 2), `${ink}40`, SWATCH.size);
      paintBox(canvas, rectAround(centre, radius), hex, SWATCH.size);
    });
}

function kickerFor({ name, silhouetteId }) {
  const shoe = findSilhouette(silhouetteId).name;
  return (searchKey(name).includes(searchKey(shoe)) ? 'Custom colorway' : shoe).toUpperCase();
}

/** What stands beside the QR. */
async function paintCaption(canvas, typeset, design, ink, box) {
  const band = (y, height) => ({ ...box, y: box.y + (y < 0 ? box.height + y : y), height });
  const quiet = { family: fonts.medium, size: 22, color: `${ink}C0` };
  const hints = ['Import this card in Sneaker Design.', design.strokes.length > 0 && MESSAGES.strokesStay];
  paintText(canvas, typeset, kickerFor(design), { ...quiet, spacing: 0.18 }, band(0, 30));
  await paintName(canvas, design.name, { size: 92, color: ink }, band(38, box.height - 210));
  paintSwatches(canvas, design, ink, band(-156));
  paintText(canvas, typeset, hints.filter(Boolean).join(' '), { ...quiet, leading: 1.3 }, band(-90, 90));
}

export async function drawStoryCard(design, { backdrop, watermark, view = 'side' }) {
  const [code, typeset] = await Promise.all([writeCode(design), loadTypesetter()]);
  const tones = backdropFor(backdrop, design);
  const qr = qrOf(code);
  // Broken into even lines here, or they would break at every hyphen.
  const lines = code.match(new RegExp(`.{1,${CODE.lettersPerLine}}`, 'g'));
  const codeHeight = lines.length * Math.ceil(CODE.size * CODE.leading);
  const side = qr.modules * MODULE;
  const qrTop = BOTTOM - codeHeight - GAP / 2 - side;
  const stage = { x: GAP, y: TOP, width: SIZE.width - 2 * GAP, height: qrTop - 1.5 * GAP - TOP };

  async function paintFooter(canvas) {
    canvas.translate(0, -qrTop);
    await paintCaption(canvas, typeset, design, tones.ink, {
      x: LEFT,
      y: qrTop,
      width: RIGHT - side - GAP - LEFT,
      height: side,
    });
    paintQr(canvas, qr, { x: RIGHT - side, y: qrTop }, MODULE);
    paintText(
      canvas,
      typeset,
      lines.join('\n'),
      { ...CODE, family: fonts.mono, color: `${tones.ink}B0` },
      { x: LEFT, y: BOTTOM - codeHeight, width: CODE.width, height: codeHeight },
    );
    if (watermark) paintWatermark(canvas, typeset, SIZE.width, { x: RIGHT, y: BOTTOM });
  }

  return drawPng({ ...SIZE, isOpaque: true }, async (canvas) => {
    paintBackdrop(canvas, SIZE, tones, centerOf(stage).y);
    paintBox(canvas, rectAround(centerOf(stage), stage.height / 2), haloFor(design), stage.height);
    await paintDesign(canvas, design, { ...stage, y: TOP + GAP, height: stage.height - 3 * GAP }, { view });
    // On the CPU, since the GPU would first compile a program for each kind of mark.
    await withImage({ ...SIZE, height: BOTTOM + GAP - qrTop }, paintFooter, (footer) =>
      canvas.drawImage(footer, 0, qrTop),
    );
  });
}
