import { colors } from '../../../constants/theme';
import { html } from '../../../utils/html';

export const SPEC_SHEET_STYLE = html`<style>
  @page {
    margin: 13mm;
  }
  * {
    box-sizing: border-box;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    margin: 0;
    color: ${colors.text};
    font:
      9pt/1.35 -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
  }
  header {
    border-bottom: 2pt solid ${colors.brand};
    padding-bottom: 5pt;
  }
  h1 {
    margin: 0;
    font-size: 22pt;
    line-height: 1.15;
    overflow-wrap: anywhere;
  }
  h2 {
    margin: 12pt 0 4pt;
    font-size: 11pt;
    break-after: avoid;
  }
  p,
  figure {
    margin: 0;
  }
  section,
  tr,
  figure {
    break-inside: avoid;
    page-break-inside: avoid;
  }
  .muted,
  th,
  figcaption {
    color: ${colors.muted};
  }
  .mono {
    font-family: Menlo, Consolas, monospace;
  }
  .callouts {
    display: block;
    width: 100%;
    margin: 10pt 0 4pt;
  }
  .callouts path {
    stroke: ${colors.text};
    stroke-width: 1.6;
  }
  .callouts .halo {
    stroke: #fff;
    stroke-width: 4;
    opacity: 0.6;
  }
  .callouts circle {
    fill: ${colors.text};
  }
  .callouts .pin {
    stroke: #fff;
    stroke-width: 3;
  }
  .callouts text {
    fill: #fff;
    font-size: 23px;
    font-weight: 700;
    text-anchor: middle;
  }
  .views {
    display: flex;
    width: 84%;
    margin: auto;
  }
  .views figure {
    flex: 1;
    text-align: center;
  }
  .views img {
    display: block;
    width: 100%;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    break-before: page;
    page-break-before: always;
    font-size: 8pt;
    line-height: 1.25;
  }
  th {
    text-align: left;
  }
  th,
  td {
    padding: 3pt 6pt 3pt 0;
    border-bottom: 0.5pt solid ${colors.outline};
    vertical-align: middle;
  }
  .tight,
  .color {
    white-space: nowrap;
  }
  .note {
    color: ${colors.muted};
    font-size: 8pt;
  }
  .color {
    display: inline-block;
    margin-right: 6pt;
  }
  .color i {
    display: inline-block;
    width: 22pt;
    height: 13pt;
    margin: 1pt 4pt 1pt 0;
    vertical-align: middle;
    border: 0.5pt solid ${colors.outline};
    border-radius: 2pt;
  }
  .share {
    display: flex;
    align-items: center;
  }
  .share svg {
    flex: none;
    width: 48mm;
    height: 48mm;
    margin-right: 10pt;
  }
  .share .mono {
    margin: 4pt 0 8pt;
    font-size: 7.5pt;
    word-break: break-all;
    font-variant-ligatures: none;
  }
</style>`;
