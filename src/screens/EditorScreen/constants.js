export const SAVE_STATES = {
  saved: { text: 'Saved', icon: 'content-save-check-outline', tone: 'muted' },
  saving: { text: 'Saving…', icon: 'content-save-outline', tone: 'muted' },
  previewing: { text: 'Editing…', icon: 'content-save-outline', tone: 'muted' },
  failed: { text: 'Not saved', icon: 'content-save-alert-outline', tone: 'danger' },
};

export const STAGE_BAR_HEIGHT = 56;
/** What the bar above the shoe and the hint below it take from the canvas. */
export const STAGE_INSETS = { top: 48, bottom: 22 };
export const SHEET_HEIGHT = 440;
export const TYPING_SHEET_HEIGHT = 144;
/** On a short screen, a sheet takes this share at most, and scrolls. */
export const SHEET_SHARE = 0.6;

export const COLORS_LISTED = 24;
