export const TOOLS = [
  { id: 'fill', title: 'Fill', icon: 'format-color-fill' },
  { id: 'brush', title: 'Brush', icon: 'brush' },
  { id: 'pencil', title: 'Pencil', icon: 'pencil' },
  { id: 'eraser', title: 'Eraser', icon: 'eraser' },
  { id: 'eyedropper', title: 'Pick', label: 'Eyedropper', icon: 'eyedropper' },
];

/** These work on strokes, which only the side view has. */
export const STROKE_TOOLS = ['brush', 'pencil', 'eraser'];

export const SAVE_STATES = {
  saved: { text: 'Saved', icon: 'content-save-check-outline', tone: 'muted' },
  saving: { text: 'Saving…', icon: 'content-save-outline', tone: 'muted' },
  failed: { text: 'Not saved', icon: 'content-save-alert-outline', tone: 'danger' },
};

export const STAGE_BAR_HEIGHT = 56;
/** What the bar above the shoe and the hint below it take from the canvas. */
export const STAGE_INSETS = { top: 48, bottom: 22 };
export const SHEET_HEIGHT = 440;
/** On a short screen, a sheet takes this share at most, and scrolls. */
export const SHEET_SHARE = 0.6;

export const COLORS_LISTED = 24;
