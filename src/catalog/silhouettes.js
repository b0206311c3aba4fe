const WHITE = '#F7F7F5';
const BONE = '#ECEBE7';

/** `finish` is how the panel looks with no material; `colorHex` and `materialId` are what a new design starts with. */
const panel = (panelId, name, materialId, finish = 'smooth', colorHex = WHITE) => ({
  panelId,
  name,
  materialId,
  finish,
  colorHex,
});

/** Panels are in the order that people read a shoe: the upper from toe to heel, trim, then the sole. */
export const SILHOUETTES = [
  {
    id: 'runnerA',
    name: 'Retro jogger',
    shortName: 'Jogger',
    panels: [
      panel('toe', 'Toe', 'suede', 'smooth', BONE),
      panel('vamp', 'Vamp', 'mesh'),
      panel('mudguard', 'Mudguard', 'suede', 'smooth', BONE),
      panel('quarter', 'Quarter', 'mesh'),
      panel('sideOverlay', 'Side overlay', 'suede', 'smooth', BONE),
      panel('sideUnderlay', 'Side underlay', 'leather'),
      panel('eyestay', 'Eyestay', 'suede', 'smooth', BONE),
      panel('laces', 'Laces', null, 'lace'),
      panel('tongue', 'Tongue', 'canvas'),
      panel('tongueLabel', 'Tongue label', null, 'lace'),
      panel('collar', 'Collar', 'leather'),
      panel('lining', 'Lining', null, 'lace'),
      panel('heelTab', 'Heel tab', 'leather'),
      panel('heelCounter', 'Heel counter', 'suede', 'smooth', BONE),
      panel('heelClip', 'Heel clip', null, 'rubber'),
      panel('midsole', 'Midsole', null, 'foam'),
      panel('wedge', 'Wedge', null, 'foam', BONE),
      panel('outsole', 'Outsole', null, 'rubber', BONE),
    ],
  },
  {
    id: 'runnerB',
    name: 'Sculpted runner',
    shortName: 'Runner',
    panels: [
      panel('toe', 'Toe', null),
      panel('vamp', 'Vamp', 'mesh'),
      panel('mudguard', 'Mudguard', 'suede', 'smooth', BONE),
      panel('quarter', 'Quarter', 'mesh', 'smooth', BONE),
      panel('sideOverlay', 'Side overlay', null),
      panel('eyestay', 'Eyestay', 'leather'),
      panel('laces', 'Laces', null, 'lace'),
      panel('tongue', 'Tongue', 'mesh'),
      panel('tonguePull', 'Tongue pull', null, 'lace'),
      panel('collar', 'Collar', 'leather'),
      panel('lining', 'Lining', null, 'lace'),
      panel('pullLoop', 'Pull loop', null, 'lace'),
      panel('heelTab', 'Heel tab', 'leather'),
      panel('heelCounter', 'Heel counter', null, 'rubber', BONE),
      panel('midsole', 'Midsole', null, 'foam'),
      panel('lowerMidsole', 'Lower midsole', null, 'foam', BONE),
      panel('shank', 'Shank', null, 'rubber', BONE),
      panel('outsole', 'Outsole', null, 'rubber', BONE),
    ],
  },
  {
    id: 'highTop',
    name: 'Court high-top',
    shortName: 'High-top',
    panels: [
      panel('toe', 'Toe', 'suede', 'smooth', BONE),
      panel('vamp', 'Vamp', 'leather'),
      panel('mudguard', 'Mudguard', 'leather'),
      panel('quarter', 'Quarter', 'leather'),
      panel('sideOverlay', 'Side overlay', 'leather', 'smooth', BONE),
      panel('eyestay', 'Eyestay', 'leather'),
      panel('eyelets', 'Eyelets', null, 'smooth', BONE),
      panel('laces', 'Laces', null, 'lace'),
      panel('tongue', 'Tongue', 'canvas'),
      panel('tongueLabel', 'Tongue label', null, 'lace'),
      panel('ankleStrap', 'Ankle strap', 'leather', 'smooth', BONE),
      panel('anklePanel', 'Ankle panel', 'leather'),
      panel('collar', 'Collar', 'leather'),
      panel('lining', 'Lining', null, 'lace'),
      panel('heelTab', 'Heel tab', 'leather'),
      panel('heelCounter', 'Heel counter', 'suede', 'smooth', BONE),
      panel('midsole', 'Midsole', null, 'foam'),
      panel('outsole', 'Outsole', null, 'rubber', BONE),
    ],
  },
];

export const findSilhouette = (id) => SILHOUETTES.find((silhouette) => silhouette.id === id);

export const findPanel = (silhouetteId, panelId) =>
  findSilhouette(silhouetteId).panels.find((candidate) => candidate.panelId === panelId);

const group = (id, name, panelIds) => ({ id, name, panelIds: panelIds.split(' ') });

/** Every panel of every shoe is in one of these. */
export const PANEL_GROUPS = [
  group('upper', 'Upper', 'vamp quarter anklePanel tongue collar'),
  group('overlays', 'Overlays', 'toe mudguard sideOverlay sideUnderlay eyestay ankleStrap heelTab heelCounter'),
  group('sole', 'Sole', 'heelClip midsole wedge lowerMidsole shank outsole'),
  group('trim', 'Trim', 'laces eyelets tongueLabel tonguePull lining pullLoop'),
];
