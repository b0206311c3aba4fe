import overlays from './baked/patterns.json';

/** `overlayAsset` is one vector repeat, drawn by `npm run art:textures`. */
export const PATTERNS = [
  { id: 'stripes', name: 'Stripes', isPro: false, overlayAsset: overlays.stripes },
  { id: 'dots', name: 'Dots', isPro: false, overlayAsset: overlays.dots },
  { id: 'checker', name: 'Checker', isPro: false, overlayAsset: overlays.checker },
  { id: 'grid', name: 'Grid', isPro: false, overlayAsset: overlays.grid },
  { id: 'chevron', name: 'Chevron', isPro: false, overlayAsset: overlays.chevron },
  { id: 'speckle', name: 'Speckle', isPro: false, overlayAsset: overlays.speckle },
  { id: 'waves', name: 'Waves', isPro: false, overlayAsset: overlays.waves },
  { id: 'camo', name: 'Camo', isPro: true, overlayAsset: overlays.camo },
  { id: 'leopard', name: 'Leopard', isPro: true, overlayAsset: overlays.leopard },
  { id: 'topo', name: 'Topo', isPro: true, overlayAsset: overlays.topo },
  { id: 'flames', name: 'Flames', isPro: true, overlayAsset: overlays.flames },
  { id: 'houndstooth', name: 'Houndstooth', isPro: true, overlayAsset: overlays.houndstooth },
];

export const findPattern = (id) => PATTERNS.find((pattern) => pattern.id === id);
