import { shape } from '../geometry/spline';
import { THROAT, throatEdge, topLacing } from './topLacing';
import {
  ankleOpening,
  flexCreases,
  paired,
  pairedHoles,
  tongueShade,
  TOP_LIGHT,
  topGroundShadow,
  whole,
} from './topView';

// The top eyelets climb the ankle, so from above they crowd together.
const lacing = topLacing(
  [
    [616, 92],
    [662, 91],
    [713, 90],
    [768, 89],
    [826, 88],
    [886, 87],
    [947, 86],
    [1008, 84],
  ],
  21,
);

const sole = shape(
  whole('104,0 122,92 192,160 320,190 480,196 660,206 860,232 1060,248 1240,237 1390,182 1475,94 1498,0'),
);

const perforations = (x, offset, count, [ahead, outwards]) =>
  Array.from({ length: count }, (_, index) => [x + index * ahead, offset + index * outwards]);

const vampPerforations = [8, 8, 7, 5].flatMap((count, row) =>
  perforations(1176 - 2 * row ** 2, 36 * row, count, [23, -0.7 * row]),
);

const quarterPerforations = [...perforations(640, 157, 6, [20, -0.6]), ...perforations(590, 172, 7, [20, 0])];

export default {
  last: shape(whole('122,0 139,84 204,146 324,175 480,182 660,192 860,218 1060,233 1236,222 1380,169 1458,87 1480,0')),
  groundShadow: topGroundShadow(sole),
  pieces: [
    { panelId: 'midsole', group: 'base', padding: 6, shape: sole },
    {
      panelId: 'quarter',
      thickness: 1.4,
      shape: shape(whole('60,300! 1000,300!')),
      holes: pairedHoles(quarterPerforations, 2.3),
    },
    {
      panelId: 'vamp',
      thickness: 0.6,
      shape: shape(whole('950,110! 790,260! 790,310! 1550,310!')),
      holes: pairedHoles(vampPerforations, 2.9),
      folds: flexCreases(1142),
    },
    {
      panelId: 'sideOverlay',
      stitchRows: [7],
      shape: shape(paired('870,110! 1010,110! 860,200! 800,250! 520,220! 560,190! 730,184!30')),
    },
    { panelId: 'anklePanel', shape: shape(whole('140,0 176,112 300,160 440,164 570,144!')) },
    {
      panelId: 'collar',
      thickness: 1.6,
      padding: 16,
      stitchRows: [7],
      shape: shape(whole('170,0 184,62 238,114 340,141 450,143 580,126!')),
    },
    ...ankleOpening({
      rim: '208,0 220,46 266,84 352,104 450,106 560,94 640,60!',
      footbed: '244,0 255,34 292,61 364,76 450,78 560,68 630,46!',
    }),
    {
      panelId: 'mudguard',
      stitchRows: [8, 15],
      shape: shape(paired('670,230! 836,188!40 1060,188 1220,178 1350,142! 1350,300!')),
    },
    {
      panelId: 'toe',
      stitchRows: [8, 15],
      shape: shape(whole('1390,0 1377,72 1328,136 1250,175 1170,188!24 1030,256! 1560,290!')),
    },
    {
      panelId: 'tongue',
      thickness: 2.4,
      padding: 18,
      stitchRows: [10],
      airbrush: tongueShade(570),
      shape: shape(whole('506,0 514,56 544,96 612,108 1070,80!')),
    },
    { panelId: 'tongueLabel', stitchRows: [5], shape: shape(whole('534,36!5 590,36!5')) },
    {
      panelId: 'ankleStrap',
      stitchRows: [7],
      shape: shape(
        paired(
          `580,${THROAT}!26 706,${THROAT + 1}! 700,130! 560,164 400,184! 300,180! 300,160! 470,150 540,134!14 550,98`,
        ),
      ),
    },
    {
      panelId: 'heelCounter',
      stitchRows: [7],
      shape: shape(whole('60,210! 460,210! 400,171 300,156 208,122 160,64 146,0')),
    },
    { panelId: 'heelTab', thickness: 1.4, stitchRows: [7], shape: shape(whole('134,0 145,56!10 194,52!10 184,0')) },
    {
      panelId: 'eyestay',
      stitchRows: [8],
      shape: shape(whole(`1116,0 1108,66 1062,118 980,136 820,138 680,136!12 ${throatEdge(690, 1058)}`)),
    },
    { panelId: 'eyelets', thickness: 0.5, shape: lacing.rings, holes: lacing.holes },
    ...lacing.strands,
  ],
  light: TOP_LIGHT,
};
