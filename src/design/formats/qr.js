import { encodeQR } from 'qr';

/** Modules of white on each side. */
export const QR_MARGIN = 4;

/** A code's QR at level M: its side in modules, margin included, and its dark modules as an SVG path. */
export function qrOf(code) {
  const rows = encodeQR(code, 'raw', { ecc: 'medium', border: QR_MARGIN });
  const runs = rows.flatMap((row, y) =>
    [...row.map(Number).join('').matchAll(/1+/g)].map(
      ({ 0: { length }, index }) => `M${index} ${y}h${length}v1h-${length}z`,
    ),
  );
  return { modules: rows.length, path: runs.join('') };
}
