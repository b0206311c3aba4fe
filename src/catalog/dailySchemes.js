const scheme = (materials, colors) => ({ materials, colors });

export const SCHEMES = {
  runnerA: [
    scheme(
      {},
      {
        paper: 'vamp quarter tongue collar laces midsole heelClip',
        base: 'toe mudguard eyestay',
        anchor: 'sideOverlay heelCounter',
        overlay: 'heelTab lining wedge',
        accent: 'sideUnderlay',
        detail: 'tongueLabel',
        gum: 'outsole',
      },
    ),
    scheme(
      {},
      {
        overlay: 'vamp quarter tongue',
        anchor: 'toe mudguard eyestay heelCounter collar',
        base: 'sideOverlay lining wedge',
        accent: 'sideUnderlay heelTab',
        detail: 'tongueLabel',
        paper: 'laces midsole heelClip',
        gum: 'outsole',
      },
    ),
    scheme(
      {},
      {
        base: 'vamp quarter tongue collar',
        overlay: 'toe mudguard eyestay heelCounter',
        anchor: 'sideOverlay heelTab lining outsole',
        accent: 'wedge',
        detail: 'tongueLabel',
        paper: 'laces midsole heelClip sideUnderlay',
      },
    ),
    scheme(
      {},
      {
        ink: 'vamp quarter tongue collar outsole laces',
        anchor: 'toe mudguard eyestay heelCounter',
        overlay: 'sideOverlay wedge',
        base: 'sideUnderlay lining',
        accent: 'heelTab',
        detail: 'tongueLabel',
        paper: 'midsole heelClip',
      },
    ),
    scheme(
      {},
      {
        paper: 'vamp quarter tongue laces midsole',
        stone: 'toe mudguard eyestay',
        overlay: 'sideOverlay heelCounter',
        anchor: 'collar heelTab sideUnderlay outsole',
        base: 'wedge lining',
        accent: 'heelClip',
        detail: 'tongueLabel',
      },
    ),
    scheme(
      {},
      {
        anchor: 'vamp quarter tongue collar toe mudguard eyestay heelCounter',
        base: 'sideOverlay heelTab laces',
        overlay: 'lining wedge',
        accent: 'sideUnderlay',
        detail: 'tongueLabel',
        paper: 'midsole heelClip',
        gum: 'outsole',
      },
    ),
  ],
  runnerB: [
    scheme(
      {},
      {
        overlay: 'quarter tongue',
        anchor: 'collar eyestay heelCounter',
        paper: 'sideOverlay laces midsole heelTab vamp toe',
        base: 'mudguard lowerMidsole',
        accent: 'lining pullLoop outsole',
        detail: 'tonguePull shank',
      },
    ),
    scheme(
      {},
      {
        anchor: 'quarter tongue vamp collar toe outsole heelTab',
        overlay: 'sideOverlay heelCounter',
        ink: 'eyestay mudguard laces',
        base: 'lowerMidsole lining',
        paper: 'midsole',
        accent: 'pullLoop tonguePull',
        detail: 'shank',
      },
    ),
    scheme(
      {},
      {
        base: 'quarter vamp tongue collar',
        paper: 'sideOverlay eyestay laces midsole toe',
        overlay: 'mudguard heelTab lowerMidsole',
        anchor: 'heelCounter lining outsole',
        accent: 'pullLoop tonguePull',
        detail: 'shank',
      },
    ),
    scheme(
      {},
      {
        ink: 'quarter vamp tongue collar eyestay laces outsole toe',
        anchor: 'sideOverlay heelTab',
        overlay: 'mudguard heelCounter',
        base: 'lowerMidsole',
        paper: 'midsole',
        accent: 'lining pullLoop tonguePull',
        detail: 'shank',
      },
    ),
    scheme(
      {},
      {
        paper: 'quarter vamp tongue laces midsole collar',
        base: 'sideOverlay toe lowerMidsole',
        anchor: 'eyestay heelCounter lining',
        overlay: 'mudguard heelTab',
        accent: 'pullLoop tonguePull',
        detail: 'shank',
        gum: 'outsole',
      },
    ),
    scheme(
      {},
      {
        overlay: 'quarter vamp tongue collar',
        anchor: 'sideOverlay mudguard toe heelCounter eyestay outsole',
        base: 'laces heelTab lowerMidsole',
        paper: 'midsole',
        accent: 'pullLoop lining tonguePull',
        detail: 'shank',
      },
    ),
  ],
  highTop: [
    scheme(
      {},
      {
        paper: 'vamp quarter eyestay laces tongue anklePanel midsole',
        base: 'toe mudguard heelCounter',
        anchor: 'sideOverlay ankleStrap heelTab lining',
        overlay: 'collar',
        accent: 'tongueLabel',
        detail: 'eyelets',
        gum: 'outsole',
      },
    ),
    scheme(
      {},
      {
        anchor: 'toe mudguard eyestay heelCounter ankleStrap outsole lining',
        base: 'vamp quarter tongue',
        overlay: 'anklePanel sideOverlay collar',
        paper: 'laces midsole',
        accent: 'heelTab',
        detail: 'tongueLabel eyelets',
      },
    ),
    scheme(
      {},
      {
        paper: 'vamp quarter laces tongue midsole',
        overlay: 'toe mudguard eyestay heelCounter outsole',
        anchor: 'sideOverlay ankleStrap collar',
        base: 'anklePanel',
        accent: 'heelTab lining',
        detail: 'tongueLabel eyelets',
      },
    ),
    scheme(
      {},
      {
        ink: 'toe mudguard eyestay laces tongue heelCounter collar',
        anchor: 'vamp quarter anklePanel',
        overlay: 'sideOverlay ankleStrap outsole',
        base: 'lining eyelets',
        accent: 'heelTab',
        detail: 'tongueLabel',
        paper: 'midsole',
      },
    ),
    scheme(
      {},
      {
        base: 'toe mudguard eyestay heelCounter ankleStrap',
        paper: 'vamp quarter anklePanel laces tongue midsole',
        overlay: 'sideOverlay heelTab',
        anchor: 'collar outsole',
        accent: 'lining tongueLabel',
        detail: 'eyelets',
      },
    ),
    scheme(
      {},
      {
        anchor: 'vamp quarter anklePanel toe mudguard eyestay heelCounter tongue',
        base: 'sideOverlay ankleStrap',
        overlay: 'collar lining',
        accent: 'heelTab',
        detail: 'tongueLabel eyelets',
        paper: 'laces midsole',
        gum: 'outsole',
      },
    ),
  ],
};
