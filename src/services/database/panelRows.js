// A PanelStyle as a row of the `panels` table.
import { EXTRA_KEYS, STYLE_KEYS } from '../../design/panelStyle';
import { parseOrNothing } from '../../utils/text';

const columnOf = (key) => key.replace(/[A-Z]/g, '_$&').toLowerCase();
const isJson = (key) => EXTRA_KEYS.includes(key);

export const PANEL_COLUMNS = STYLE_KEYS.map(columnOf).join(', ');

export const rowOfStyle = (style) =>
  STYLE_KEYS.map((key) => (isJson(key) && style[key] ? JSON.stringify(style[key]) : (style[key] ?? null)));

export const styleOfRow = (row) =>
  Object.fromEntries(
    STYLE_KEYS.map((key) => [key, isJson(key) ? parseOrNothing(row[columnOf(key)]) : row[columnOf(key)]]),
  );
