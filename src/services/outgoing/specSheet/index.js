import { findSilhouette } from '../../../catalog/silhouettes';
import { MESSAGES } from '../../../constants/messages';
import { VIEW_NAMES } from '../../../constants/views';
import { writeCode } from '../../../design/formats/colorwayCode';
import { qrOf } from '../../../design/formats/qr';
import { paintListOf } from '../../../design/paintList';
import { calloutsFor, FIGURE } from '../../../rendering/exports/callouts';
import { drawShoePicture } from '../../../rendering/shoePicture';
import { formatDay } from '../../../utils/dates';
import { html } from '../../../utils/html';
import { brushNotes, letteringNotes, materialNotes, panelTable } from './details';
import { SPEC_SHEET_STYLE } from './style';

const OTHER_WIDTH = 900;
const ROOMY_PAINTS = 15;

async function numberedShoe(design) {
  const { svg, above, below } = await calloutsFor(design);
  return html`<div class="shoe">
    <figure style="margin: ${-100 * above}% 0 ${-100 * below}%">
      <img alt="" src="${await drawShoePicture(design, FIGURE)}" />${svg}
    </figure>
  </div>`;
}

const paint = ({ hex, name, where }) =>
  html`<li>
    <i style="background: ${hex}"></i>
    <p><b>${name}</b><span class="mono">${hex}</span>${where}</p>
  </li>`;

const paintList = (paints) =>
  html`<h2>Paint list <span class="note">with panel numbers</span></h2>
    <ul class="paints ${paints.length > ROOMY_PAINTS ? 'many' : ''}">
      ${paints.map(paint)}
    </ul>`;

const otherView = async (design, view) =>
  html`<figure>
    <img alt="" src="${await drawShoePicture(design, { view, width: OTHER_WIDTH })}" />
    <figcaption class="note">${VIEW_NAMES[view]}</figcaption>
  </figure>`;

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

/** A table, since its head is repeated if the content runs on to another sheet. */
const page = ({ name, silhouetteId, updatedAt }, content) =>
  html`<table class="page">
    <thead>
      <tr>
        <td>
          <header>
            <h1>${name}</h1>
            <p class="note">Spec sheet · ${findSilhouette(silhouetteId).name} · edited ${formatDay(updatedAt)}</p>
          </header>
        </td>
      </tr>
    </thead>
    <tbody>
      <tr>
        <td>${content}</td>
      </tr>
    </tbody>
  </table>`;

/** HTML that needs nothing from outside. Its first page is enough for the paint bench. */
export async function writeSpecSheet(design) {
  const views = html`<div class="views">${await otherView(design, 'top')}${await otherView(design, 'heel')}</div>`;
  const pages = [
    [await numberedShoe(design), paintList(paintListOf(design))],
    [panelTable(design), letteringNotes(design), materialNotes(design)],
    [views, brushNotes(design), shareSection(await writeCode(design))],
  ];
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${design.name}</title>
        ${SPEC_SHEET_STYLE}
      </head>
      <body>
        ${pages.map((content) => page(design, content))}
      </body>
    </html>`.text;
}
