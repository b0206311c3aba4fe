// The encoder inside react-native-qrcode-svg, so that a code has one QR on screen and in exports.
import { create } from 'qrcode';

export const QR_LEVEL = 'M';

/** Modules of white on each side. */
export const QR_MARGIN = 4;

/** Without the margin. Choosing a mask is most of the work of encoding, and changes no size. */
export const modulesAcross = (code) => create(code, { errorCorrectionLevel: QR_LEVEL, maskPattern: 0 }).modules.size;

/** A code's QR: its side in modules, margin included, and its dark modules as an SVG path. */
export function qrOf(code) {
  const { size, data } = create(code, { errorCorrectionLevel: QR_LEVEL }).modules;
  const rows = Array.from({ length: size }, (_, y) => data.subarray(y * size, (y + 1) * size).join(''));
  const runs = rows.flatMap((row, y) =>
    [...row.matchAll(/1+/g)].map(
      ({ 0: { length }, index }) => `M${index + QR_MARGIN} ${y + QR_MARGIN}h${length}v1h-${length}z`,
    ),
  );
  return { modules: size + 2 * QR_MARGIN, path: runs.join('') };
}
