// A PanelStyle as a row of the `panels` table.
import { STYLE_KEYS } from '../../design/panelStyle';

const columnOf = (key) => key.replace(/[A-Z]/g, '_$&').toLowerCase();

export const PANEL_COLUMNS = STYLE_KEYS.map(columnOf).join(', ');

export const rowOfStyle = (style) => STYLE_KEYS.map((key) => style[key]);

export const styleOfRow = (row) => Object.fromEntries(STYLE_KEYS.map((key) => [key, row[columnOf(key)]]));
