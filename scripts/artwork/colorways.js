// Colorways for the contact sheet and the app's icon. A look is "colour [material [pattern tint [scale]]]", with
// "-" for the plain finish; one that names no material keeps the panel's own.
import { findSilhouette } from '../../src/catalog/silhouettes';

/** PanelStyles from looks keyed by space-separated panel ids. `rest` dresses the panels that no key names. */
export function dress(silhouetteId, looks) {
  return findSilhouette(silhouetteId).panels.map((panel) => {
    const key = Object.keys(looks).find((ids) => ids.split(' ').includes(panel.panelId)) ?? 'rest';
    const [colorHex, materialId = panel.materialId, patternId = null, patternTintHex = null, scale = 100] =
      looks[key].split(' ');
    return {
      panelId: panel.panelId,
      colorHex,
      materialId: materialId === '-' ? null : materialId,
      patternId,
      patternTintHex,
      patternScale: Number(scale),
    };
  });
}

export const COLORWAYS = {
  runnerA: {
    Orchard: {
      rest: '#ECE3CF',
      'lining tongueLabel sideUnderlay heelTab': '#DD702B',
      'sideOverlay heelCounter': '#24503F',
      'mudguard eyestay toe': '#C4B99E',
      'laces midsole collar': '#FBF7EC',
      wedge: '#E2A73A',
      outsole: '#A56C35',
    },
    Survey: {
      rest: '#1F3550',
      'quarter vamp': '#DCE6EA canvas topo #3F6C8C 70',
      'sideOverlay heelTab': '#B9C3CC metallic',
      'lining tongueLabel sideUnderlay wedge': '#F2B632',
      laces: '#F7F7F5',
      midsole: '#F7F7F5 - speckle #1F3550 70',
    },
    Safari: {
      rest: '#1C1A19',
      'quarter vamp': '#D8A866 suede leopard #24170F 85',
      sideOverlay: '#B3202A patent',
      'lining tongueLabel heelTab': '#B3202A',
      'midsole wedge sideUnderlay': '#F3EAD7',
      outsole: '#A56C35',
    },
  },
  runnerB: {
    Glacier: {
      rest: '#F4F5F7',
      'pullLoop tonguePull lining outsole': '#FF5A36',
      'quarter tongue': '#56678A',
      'collar heelCounter eyestay': '#222C44',
      vamp: '#E6E9EE knit',
      heelTab: '#C3CAD6 metallic',
      mudguard: '#97A6BD',
      lowerMidsole: '#BCD0E2',
      shank: '#222630 carbon',
    },
    Circuit: {
      rest: '#17181B',
      'vamp quarter tongue': '#34373D knit',
      'sideOverlay shank': '#24262B carbon',
      'toe heelTab': '#17181B patent',
      'pullLoop tonguePull lining laces outsole': '#C8F031',
      midsole: '#2A2C31 - speckle #C8F031',
    },
    Woodland: {
      rest: '#4A5236',
      sideOverlay: '#A9A67A canvas camo #222B1A 80',
      'collar eyestay heelCounter outsole shank': '#26291F',
      'pullLoop tonguePull lining': '#F0741F',
      'midsole laces': '#E9E0C8',
      'lowerMidsole mudguard toe': '#B49A6C',
    },
  },
  highTop: {
    Varsity: {
      rest: '#F8F4EA',
      'lining ankleStrap sideOverlay heelTab': '#7A1C2B',
      'collar tongueLabel': '#D19A34',
      'heelCounter toe': '#CDBD9E',
      mudguard: '#EBE1CC',
      eyelets: '#D8C08A metallic',
      outsole: '#B9834C',
    },
    Tailor: {
      rest: '#191919',
      'quarter vamp': '#F1EDE4 canvas houndstooth #191919 60',
      'toe mudguard heelCounter ankleStrap': '#141414 patent',
      'eyelets heelTab tongueLabel': '#D4A843 metallic',
      'midsole laces': '#F7F4EC',
    },
    Dragster: {
      rest: '#18171A',
      'quarter vamp anklePanel': '#1B1416 leather flames #FF7A1A',
      'sideOverlay ankleStrap': '#B81F24 metallic',
      'lining tongueLabel outsole': '#E2401C',
      eyelets: '#C9CDD2 metallic',
      midsole: '#F5F1E8',
    },
  },
};
