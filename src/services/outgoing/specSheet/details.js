// The spec sheet's second page: each panel, and what is on it.
import { findFace } from '../../../catalog/lettering';
import { findFinish, findMaterial, MATERIALS } from '../../../catalog/materials';
import { findPattern } from '../../../catalog/patterns';
import { findPanel } from '../../../catalog/silhouettes';
import { FADE_DIRECTIONS, stopsOf } from '../../../design/fade';
import { brushColorsOf } from '../../../design/paintList';
import { tintOf } from '../../../design/panelStyle';
import { html } from '../../../utils/html';

const color = (hex) => html`<span class="color mono"><i style="background: ${hex}"></i>${hex}</span>`;

function colorsCell(style) {
  const swatches = stopsOf(style).map(color);
  if (!style.fade) return swatches;
  const { angle } = style.fade;
  const direction =
    FADE_DIRECTIONS.find((ready) => ready.angle === angle)?.name.toLowerCase() ?? `${angle}° from heel to toe`;
  return html`${swatches}
    <p class="note">Fade, ${direction}</p>`;
}

function panelRow(silhouetteId, style, index) {
  const { panelId, materialId, patternId, patternScale } = style;
  const { name, finish } = findPanel(silhouetteId, panelId);
  const pattern = findPattern(patternId);
  return html`<tr>
    <th>${index + 1}</th>
    <th>${name}</th>
    <td>${colorsCell(style)}</td>
    <td class="tight">${findMaterial(materialId)?.name ?? `Plain ${findFinish(finish).name}`}</td>
    <td class="tight">${pattern ? html`${color(tintOf(style))}${pattern.name}, ${patternScale}%` : '–'}</td>
  </tr>`;
}

export const panelTable = ({ silhouetteId, panels }) =>
  html`<table class="rows">
    <tr class="note">
      ${['No.', 'Panel', 'Colour', 'Material', 'Pattern'].map((title) => html`<td>${title}</td>`)}
    </tr>
    ${panels.map((style, index) => panelRow(silhouetteId, style, index))}
  </table>`;

/** `rows` are `[name, content]`. Those with no content are left out, and so is an empty section. */
function section(title, rows) {
  const shown = rows.filter(([, content]) => content?.length !== 0 && content);
  if (shown.length === 0) return null;
  return html`<h2>${title}</h2>
    <table class="rows named">
      ${shown.map(
        ([name, content]) =>
          html`<tr>
            <th>${name}</th>
            <td>${content}</td>
          </tr>`,
      )}
    </table>`;
}

const byPanel = ({ silhouetteId, panels }, contentOf) =>
  panels.map((style, index) => [`${index + 1} ${findPanel(silhouetteId, style.panelId).name}`, contentOf(style)]);

export const materialNotes = ({ panels }) =>
  section(
    'Materials',
    MATERIALS.map(({ id, name, specNote }) => [name, panels.some(({ materialId }) => materialId === id) && specNote]),
  );

const letteringText = ({ text, faceId, colorHex }) => html`${color(colorHex)}“${text}” in ${findFace(faceId).name}`;

export const letteringNotes = (design) =>
  section(
    'Lettering',
    byPanel(design, ({ lettering }) => lettering && letteringText(lettering)),
  );

export function brushNotes(design) {
  const brushColors = brushColorsOf(design);
  return section(
    'Brush colours, on the side view',
    byPanel(design, ({ panelId }) => [...brushColors[panelId]].map(color)),
  );
}
