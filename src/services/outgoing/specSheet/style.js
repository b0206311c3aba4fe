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
  table {
    width: 100%;
    border-collapse: collapse;
  }
  .page {
    table-layout: fixed;
  }
  .page + .page {
    break-before: page;
    page-break-before: always;
  }
  header {
    margin-bottom: 10pt;
    padding-bottom: 5pt;
    border-bottom: 2pt solid ${colors.brand};
  }
  h1 {
    margin: 0;
    font-size: 18pt;
    line-height: 1.2;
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
  img {
    display: block;
    width: 100%;
  }
  section,
  li,
  .rows tr,
  .views {
    break-inside: avoid;
    page-break-inside: avoid;
  }
  .mono {
    font-family: Menlo, Consolas, monospace;
  }
  .note {
    color: ${colors.muted};
    font-size: 8pt;
    font-weight: normal;
  }
  .shoe {
    overflow: hidden;
    padding: 2pt 0;
  }
  .shoe figure {
    position: relative;
  }
  .shoe svg {
    position: absolute;
    top: 0;
    left: 0;
    width: 100%;
    height: 100%;
  }
  .paints {
    display: flex;
    flex-wrap: wrap;
    margin: 0;
    padding: 0;
  }
  .paints li {
    display: flex;
    width: 33.3%;
    padding: 3pt 8pt 4pt 0;
  }
  .paints i {
    flex: none;
    width: 14mm;
    height: 14mm;
    margin-right: 7pt;
    border: 0.5pt solid ${colors.outline};
    border-radius: 4pt;
  }
  .paints b,
  .paints span {
    display: block;
  }
  .paints b {
    font-size: 10pt;
  }
  .many li {
    width: 25%;
    padding: 2pt 4pt 2pt 0;
    font-size: 7.5pt;
    line-height: 1.2;
  }
  .many i {
    width: 10mm;
    height: 10mm;
    margin-right: 5pt;
  }
  .many b {
    font-size: 8pt;
  }
  .views {
    display: flex;
  }
  .views figure {
    flex: 1;
    text-align: center;
  }
  .rows {
    font-size: 8pt;
    line-height: 1.25;
    text-align: left;
  }
  .rows th,
  .rows td {
    padding: 2pt 6pt 2pt 0;
    border-bottom: 0.5pt solid ${colors.outline};
  }
  .named th {
    width: 34mm;
  }
  th,
  .tight,
  .color {
    white-space: nowrap;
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
    margin-top: 12pt;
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
