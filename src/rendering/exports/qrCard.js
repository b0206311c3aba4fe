import { colors, fonts } from '../../constants/theme';
import { writeCode } from '../../design/formats/colorwayCode';
import { qrOf } from '../../design/formats/qr';
import { paintDesign } from '../shoePicture';
import { drawPng } from '../surfaces/offscreen';
import { loadTypesetter, paintText } from '../text';
import { paintName } from './name';
import { paintBox, paintQr } from './shapes';

const HEADING = 290;
const FOOTER = 70;

/** The QR, as large as it can be, under a small view of what it holds: the shoe without its brushwork. */
export async function drawQrCard(design, { size }) {
  const qr = qrOf(await writeCode(design));
  const room = size.height - HEADING - FOOTER;
  const module = Math.floor(room / qr.modules);
  const inset = (length) => Math.round((length - module * qr.modules) / 2);
  const hint = { family: fonts.medium, size: 28, color: colors.muted, align: 'Center' };

  return drawPng({ ...size, isOpaque: true }, async (canvas) => {
    paintBox(canvas, { x: 0, y: 0, ...size }, colors.card);
    paintBox(canvas, { x: 0, y: 0, width: size.width, height: HEADING }, colors.stage);
    await paintDesign(canvas, { ...design, strokes: [] }, { x: 72, y: 36, width: 400, height: 210 });
    await paintName(canvas, design.name, { size: 68, color: colors.text }, { x: 520, y: 40, width: 500, height: 210 });
    paintQr(canvas, qr, { x: inset(size.width), y: HEADING + inset(room) }, module);
    paintText(canvas, await loadTypesetter(), 'Import this picture in Sneaker Design', hint, {
      x: 0,
      y: HEADING + room,
      width: size.width,
      height: 40,
    });
  });
}
