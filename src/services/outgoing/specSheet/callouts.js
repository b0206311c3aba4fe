import { html } from '../../../utils/html';
import { fitInto } from '../../../utils/rects';

const RADIUS = 21;
/** Room above and below the picture for the numbers. */
const BAND = 52;

/** Spreads numbers along a row, each as near to its panel as its neighbours allow. */
function spread(marks, width) {
  const gap = RADIUS * 3;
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

/** The side view as SVG, with a numbered line to each panel from whichever edge of the shoe is nearer. */
export function calloutFigure({ art, panels, pictureUri, layout: { width, height, box } }) {
  const { x, y, scale } = fitInto(art.bounds, box);
  const marks = panels.map(({ panelId }, index) => {
    const [anchorX, anchorY] = art.panelsById[panelId].anchor;
    const isLow = anchorY > art.bounds.y + art.bounds.height * 0.62;
    return { number: index + 1, x: x + anchorX * scale, y: y + anchorY * scale, isLow };
  });
  const top = y + art.bounds.y * scale - BAND;
  const bottom = y + (art.bounds.y + art.bounds.height) * scale + BAND;

  const row = (isLow, labelY) =>
    spread(
      marks.filter((mark) => mark.isLow === isLow),
      width,
    ).map((mark) => {
      const line = `M${mark.labelX} ${labelY}L${mark.x} ${mark.y}`;
      return html`<path class="halo" d="${line}" /><path d="${line}" /><circle
          class="pin"
          cx="${mark.x}"
          cy="${mark.y}"
          r="6"
        />
        <circle cx="${mark.labelX}" cy="${labelY}" r="${RADIUS}" /><text x="${mark.labelX}" y="${labelY + 8}"
          >${mark.number}</text
        >`;
    });

  return html`<svg class="callouts" viewBox="0 ${top - RADIUS} ${width} ${bottom - top + 2 * RADIUS}">
    <image href="${pictureUri}" width="${width}" height="${height}" />
    ${row(false, top)}${row(true, bottom)}
  </svg>`;
}
