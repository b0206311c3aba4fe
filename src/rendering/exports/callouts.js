// The spec sheet's numbers, which stand above and below the shoe.
import { colors } from '../../constants/theme';
import { html } from '../../utils/html';
import { fitInto } from '../../utils/rects';
import { loadArtwork } from '../artwork';
import { pictureLayout } from '../shoePicture';
import { pinsOn } from './calloutPins';

export const FIGURE = { width: 1600, aspect: 1.5 };

const RADIUS = 21;
// From the shoe to its numbers.
const BAND = 64;

/** Spreads numbers along a row, each as near to its panel as its neighbours allow. */
function spread(marks, width) {
  const gap = RADIUS * 2.5;
  const row = [...marks].sort((a, b) => a.x - b.x).map((mark) => ({ ...mark, labelX: mark.x }));
  for (let pass = 0; pass < 40; pass++) {
    row.forEach((mark, index) => {
      const push = index > 0 ? Math.max(0, gap - (mark.labelX - row[index - 1].labelX)) / 2 : 0;
      mark.labelX = Math.min(width - RADIUS, mark.labelX + push);
      if (push) row[index - 1].labelX = Math.max(RADIUS, row[index - 1].labelX - push);
    });
  }
  return row;
}

/**
 * Resolves to an `svg` to lay over a picture of the side view that has FIGURE's shape, and the shares of that picture's
 * width that are left empty `above` and `below` the numbers.
 */
export async function calloutsFor({ silhouetteId, panels }) {
  const art = await loadArtwork(silhouetteId);
  const { width, height, box } = pictureLayout(FIGURE.width, FIGURE.aspect);
  const { x, y, scale } = fitInto(art.bounds, box);
  const pins = await pinsOn(art, panels);
  const marks = pins.map((pin, index) => ({ ...pin, number: index + 1, x: x + pin.x * scale, y: y + pin.y * scale }));
  const [top, bottom] = [art.bounds.y, art.bounds.y + art.bounds.height].map((edge) => y + edge * scale);

  const row = (isLow, edge, away) =>
    spread(
      marks.filter((mark) => mark.isLow === isLow),
      width,
    ).map((mark) => {
      const labelY = edge + away * BAND;
      const line = `M${mark.x} ${mark.y}V${edge + away * 8}L${mark.labelX} ${labelY - away * RADIUS}`;
      return html`<path d="${line}" fill="none" stroke="#FFF" stroke-width="4" opacity="0.6" />
        <path d="${line}" fill="none" stroke="${colors.text}" stroke-width="1.5" />
        <circle cx="${mark.x}" cy="${mark.y}" r="4.5" stroke="#FFF" stroke-width="2" />
        <circle cx="${mark.labelX}" cy="${labelY}" r="${RADIUS}" />
        <text x="${mark.labelX}" y="${labelY + 8}" fill="#FFF">${mark.number}</text>`;
    });

  return {
    svg: html`<svg viewBox="0 0 ${width} ${height}">
      <g
        fill="${colors.text}"
        font-family="Helvetica, Arial, sans-serif"
        font-size="23"
        font-weight="700"
        text-anchor="middle"
      >
        ${row(false, top, -1)}${row(true, bottom, 1)}
      </g>
    </svg>`,
    above: (top - BAND - RADIUS) / width,
    below: (height - bottom - BAND - RADIUS) / width,
  };
}
