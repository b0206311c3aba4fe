export const MATERIALS = [
  { id: 'leather', name: 'Leather', isPro: false, specNote: '' },
  { id: 'canvas', name: 'Canvas', isPro: false, specNote: '' },
  { id: 'mesh', name: 'Mesh', isPro: false, specNote: '' },
  { id: 'suede', name: 'Suede', isPro: false, specNote: '' },
  { id: 'knit', name: 'Knit', isPro: true, specNote: '' },
  { id: 'patent', name: 'Patent', isPro: true, specNote: '' },
  { id: 'metallic', name: 'Metallic', isPro: true, specNote: '' },
  { id: 'carbon', name: 'Carbon', isPro: true, specNote: '' },
];

export const findMaterial = (id) => MATERIALS.find((material) => material.id === id);
