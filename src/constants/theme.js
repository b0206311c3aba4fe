export const colors = {
  page: '#F8F9FA',
  card: '#FFFFFF',
  stage: '#ECEEF1',
  divider: '#E9ECEF',
  outline: '#C4CAD1',
  hairline: 'rgba(44, 62, 80, 0.18)',
  text: '#2C3E50',
  muted: '#5A6C7D',
  onAccent: '#FFFFFF',
  brand: '#C0392B',
  brandWash: '#FBEDEB',
  action: '#1565C0',
  actionWash: '#E3F2FD',
  selected: '#0D47A1',
  success: '#2E7D32',
  danger: '#C62828',
  badge: '#FFD93D',
  scrim: 'rgba(0, 0, 0, 0.5)',
  veil: 'rgba(236, 238, 241, 0.55)',
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { swatch: 8, button: 10, tile: 12, card: 16, dialog: 20, pill: 999 };

export const TOUCH_TARGET = 44;

export const CONTENT_WIDTH = 520;

export const fonts = { regular: 'Inter', medium: 'InterSemiBold', bold: 'InterBold', mono: 'IBMPlexMono' };

const textStyle = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const type = {
  display: { ...textStyle(fonts.bold, 28, 34), letterSpacing: -0.5 },
  title: { ...textStyle(fonts.bold, 22, 28), letterSpacing: -0.3 },
  heading: textStyle(fonts.medium, 18, 24),
  body: textStyle(fonts.regular, 16, 22),
  strong: textStyle(fonts.medium, 16, 22),
  small: textStyle(fonts.regular, 14, 20),
  label: textStyle(fonts.medium, 14, 20),
  caption: textStyle(fonts.regular, 12, 16),
  tag: textStyle(fonts.medium, 11, 14),
  mono: textStyle(fonts.mono, 13, 18),
};

export const shadows = {
  card: { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.08)' },
  handle: { boxShadow: '0 1px 4px rgba(0, 0, 0, 0.45)' },
  floating: { boxShadow: '0 -4px 16px rgba(0, 0, 0, 0.14)' },
};

/** Bars of controls have no room to grow further; running text scales without limit. */
export const BAR_FONT_SCALE = 1.3;
