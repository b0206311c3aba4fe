export const PATTERNS = [
  { id: 'stripes', name: 'Stripes', isPro: false },
  { id: 'dots', name: 'Dots', isPro: false },
  { id: 'checker', name: 'Checker', isPro: false },
  { id: 'grid', name: 'Grid', isPro: false },
  { id: 'chevron', name: 'Chevron', isPro: false },
  { id: 'speckle', name: 'Speckle', isPro: false },
  { id: 'waves', name: 'Waves', isPro: false },
  { id: 'camo', name: 'Camo', isPro: true },
  { id: 'leopard', name: 'Leopard', isPro: true },
  { id: 'topo', name: 'Topo', isPro: true },
  { id: 'flames', name: 'Flames', isPro: true },
  { id: 'houndstooth', name: 'Houndstooth', isPro: true },
];

export const findPattern = (id) => PATTERNS.find((pattern) => pattern.id === id);
