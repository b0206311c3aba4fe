// The spec sheet's numbers. They stand above and below the shoe, and their lines cross as little of it as they can.
import { colors } from '../../constants/theme';
import { html } from '../../utils/html';
import { lowest } from '../../utils/lists';
import { ringAround } from '../../utils/points';
import { fitInto } from '../../utils/rects';
import { loadArtwork } from '../artwork';
import { pictureLayout } from '../shoePicture';

export const FIGURE = { width: 1600, aspect: 1.5 };

const RADIUS = 21;
// From the shoe to its numbers.
const BAND = 64;
// In artboard units.
const STEP = 6;
const PIN_INSET = 5;
const LINES_APART = 26;
const COLUMNS = 15;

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

/** The first point inside a panel on the way down, or up, at `x`, and how much of the shoe was `crossed` to reach it. */
function approach(art, { path, bounds }, x, isLow) {
  const [start, step] = isLow ? [bounds.y + bounds.height, -STEP] : [bounds.y, STEP];
  for (let y = start; Math.abs(y - start) < bounds.height; y += step) {
    if (!path.contains(x, y) || !ringAround({ x, y }, PIN_INSET, 4).every((near) => path.contains(near.x, near.y)))
      continue;
    let edge = y;
    while (art.outline.contains(x, edge)) edge -= 2 * step;
    return { x, y, isLow, crossed: Math.abs(edge - y) };
  }
  return null;
}

function pinFor(art, panel, placed) {
  const [x, y] = panel.anchor;
  const columns = Array.from(
    { length: COLUMNS },
    (_, index) => panel.bounds.x + (panel.bounds.width * (index + 0.5)) / COLUMNS,
  );
  const ways = [x, ...columns].flatMap((column) => [false, true].map((isLow) => approach(art, panel, column, isLow)));
  const isCrowded = (way) =>
    placed.some((other) => other.isLow === way.isLow && Math.abs(other.x - way.x) < LINES_APART);
  const costOf = (way) => way.crossed + 0.1 * Math.abs(way.x - x) + (isCrowded(way) ? 500 : 0);
  return lowest(ways.filter(Boolean), costOf) ?? { x, y, isLow: false };
}

/**
 * Resolves to an `svg` to lay over a picture of the side view that has FIGURE's shape, and the shares of that picture's
 * width that are left empty `above` and `below` the numbers.
 */
export async function calloutsFor({ silhouetteId, panels }) {
  const art = await loadArtwork(silhouetteId);
  const { width, height, box } = pictureLayout(FIGURE.width, FIGURE.aspect);
  const { x, y, scale } = fitInto(art.bounds, box);
  const pins = panels.reduce((placed, { panelId }) => [...placed, pinFor(art, art.panelsById[panelId], placed)], []);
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
