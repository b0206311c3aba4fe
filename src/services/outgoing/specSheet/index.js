import { findFace } from '../../../catalog/lettering';
import { findFinish, findMaterial } from '../../../catalog/materials';
import { findPattern } from '../../../catalog/patterns';
import { findPanel, findSilhouette } from '../../../catalog/silhouettes';
import { MESSAGES } from '../../../constants/messages';
import { SIDE_ONLY_BRUSHWORK, VIEW_NAMES } from '../../../constants/views';
import { colorsIn } from '../../../design/design';
import { FADE_DIRECTIONS, stopsOf } from '../../../design/fade';
import { writeCode } from '../../../design/formats/colorwayCode';
import { qrOf } from '../../../design/formats/qr';
import { tintOf } from '../../../design/panelStyle';
import { loadArtwork } from '../../../rendering/artwork';
import { drawShoePicture, pictureLayout } from '../../../rendering/shoePicture';
import { formatDay } from '../../../utils/dates';
import { html } from '../../../utils/html';
import { calloutFigure } from './callouts';
import { SPEC_SHEET_STYLE } from './style';

const SIDE_WIDTH = 1600;
const OTHER_WIDTH = 900;

const color = (hex) => html`<span class="color mono"><i style="background: ${hex}"></i>${hex}</span>`;

function colorsCell(style) {
  const swatches = stopsOf(style).map((hex) => html`<div>${color(hex)}</div>`);
  if (!style.fade) return swatches;
  const { angle } = style.fade;
  const direction =
    FADE_DIRECTIONS.find((ready) => ready.angle === angle)?.name.toLowerCase() ?? `${angle}° from heel to toe`;
  return html`${swatches}<span class="note">Fade, ${direction}</span>`;
}

function letteringSection({ silhouetteId, panels }) {
  const lines = panels
    .filter(({ lettering }) => lettering)
    .map(
      ({ panelId, lettering: { text, faceId, colorHex } }) =>
        html`<p>
          <b>${findPanel(silhouetteId, panelId).name}:</b> “${text}” in ${findFace(faceId).name} ${color(colorHex)}
        </p>`,
    );
  return lines.length > 0
    ? html`<section>
        <h2>Lettering</h2>
        ${lines}
      </section>`
    : null;
}

function panelRow(silhouetteId, style, index) {
  const { panelId, materialId, patternId, patternScale } = style;
  const { name, finish } = findPanel(silhouetteId, panelId);
  const material = findMaterial(materialId);
  const pattern = findPattern(patternId);
  return html`<tr>
    <td><b>${index + 1}</b></td>
    <td class="tight"><b>${name}</b></td>
    <td>${colorsCell(style)}</td>
    <td>
      ${material ? html`<b>${material.name}.</b> <span class="note">${material.specNote}</span>` : `Plain ${findFinish(finish).name}`}
    </td>
    <td class="tight">${pattern ? html`${pattern.name}, ${patternScale}%<br />${color(tintOf(style))}` : '–'}</td>
  </tr>`;
}

function brushColors(strokes) {
  if (strokes.length === 0) return null;
  return html`<section>
    <h2>Brush colours</h2>
    <p>${colorsIn({ panels: [], strokes }).map(color)}</p>
    <p class="note">${SIDE_ONLY_BRUSHWORK}.</p>
  </section>`;
}

function shareSection(code) {
  const { modules, path } = qrOf(code);
  return html`<section class="share">
    <svg viewBox="0 0 ${modules} ${modules}" shape-rendering="crispEdges"><path d="${path}" /></svg>
    <div>
      <h2>Colorway code</h2>
      <p class="mono">${code}</p>
      <p class="note">Screens and printers shift colour, so mix paint to the hex. ${MESSAGES.noAffiliation}</p>
    </div>
  </section>`;
}

/** A page of HTML that needs nothing from outside. */
export async function writeSpecSheet(design) {
  const { name, silhouetteId, panels, strokes, updatedAt } = design;
  const picture = (view, width) => drawShoePicture(design, { view, width });
  const otherView = async (view) =>
    html`<figure>
      <img alt="" src="${await picture(view, OTHER_WIDTH)}" />
      <figcaption>${VIEW_NAMES[view]}</figcaption>
    </figure>`;
  const pictureUri = await picture('side', SIDE_WIDTH);
  const art = await loadArtwork(silhouetteId);

  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${name}</title>
        ${SPEC_SHEET_STYLE}
      </head>
      <body>
        <header>
          <h1>${name}</h1>
          <p class="muted">Spec sheet · ${findSilhouette(silhouetteId).name} · edited ${formatDay(updatedAt)}</p>
        </header>
        ${calloutFigure({ art, panels, pictureUri, layout: pictureLayout(SIDE_WIDTH) })}
        <div class="views">${await Promise.all(['top', 'heel'].map(otherView))}</div>
        ${shareSection(await writeCode(design))}
        <table>
          <thead>
            <tr>
              <th>No.</th>
              <th>Panel</th>
              <th>Colour</th>
              <th>Material</th>
              <th>Pattern</th>
            </tr>
          </thead>
          <tbody>
            ${panels.map((style, index) => panelRow(silhouetteId, style, index))}
          </tbody>
        </table>
        ${letteringSection(design)} ${brushColors(strokes)}
      </body>
    </html>`;
  return page.text;
}
