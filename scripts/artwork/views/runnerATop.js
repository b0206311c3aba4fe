import { teeth } from '../geometry/figures';
import { shape } from '../geometry/spline';
import { throatEdge, topLacing } from './topLacing';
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

const lacing = topLacing(
  [
    [640, 90],
    [710, 89],
    [780, 88],
    [850, 87],
    [920, 86],
    [990, 84],
  ],
  24,
);

const sole = shape(
  whole('98,0 118,92 190,160 320,186 480,188 660,199 860,228 1060,246 1240,232 1390,172 1468,88 1490,0'),
);

const pinking = teeth('704,112 610,156 420,188', 24, [
  [0, -3],
  [6, 3],
]);

export default {
  last: shape(whole('126,0 143,80 206,142 324,167 480,175 660,187 860,216 1060,233 1236,219 1380,161 1455,82 1476,0')),
  groundShadow: topGroundShadow(sole),
  pieces: [
    { panelId: 'midsole', group: 'base', padding: 6, shape: sole },
    { panelId: 'heelClip', group: 'base', shape: shape(whole('113,0 131,86 198,151 322,177 396,178!8 410,0')) },
    { panelId: 'quarter', thickness: 1.4, shape: shape(whole('60,300! 980,300!')) },
    { panelId: 'vamp', thickness: 0.6, shape: shape(whole('960,310! 1550,310!')), folds: flexCreases(1156) },
    { panelId: 'sideUnderlay', thickness: 0.6, shape: shape(paired(`${pinking} 600,224! 780,120!`)) },
    {
      panelId: 'sideOverlay',
      stitchRows: [7, 13],
      shape: shape(paired('750,110! 880,110! 800,174 690,230! 440,204! 650,162')),
      holes: pairedHoles(
        [
          [768, 152],
          [750, 160],
          [732, 167],
          [713, 173],
          [694, 178],
        ],
        2.8,
      ),
    },
    { panelId: 'collar', padding: 14, stitchRows: [7], shape: shape(whole('180,0 220,104 330,142 450,148 620,128!')) },
    { panelId: 'heelTab', stitchRows: [7], shape: shape(whole('130,0 150,110 380,166! 296,130 244,88 224,0')) },
    {
      panelId: 'heelCounter',
      stitchRows: [7],
      shape: shape(whole('60,210! 470,210! 400,160 300,145 212,116 164,62 150,0')),
    },
    ...ankleOpening({
      rim: '204,0 218,50 268,89 364,107 470,106 580,90 660,60!',
      footbed: '240,0 252,38 292,66 370,80 470,79 580,67 650,46!',
    }),
    {
      panelId: 'mudguard',
      stitchRows: [8, 15],
      shape: shape(paired('770,264! 880,182 970,110! 1060,110! 1036,150 1066,180 1170,184 1330,156! 1330,290!')),
    },
    {
      panelId: 'toe',
      stitchRows: [8, 15],
      shape: shape(whole('1366,0 1352,72 1300,136 1212,182 1130,216 1080,280! 1560,280!')),
    },
    {
      panelId: 'tongue',
      thickness: 2,
      padding: 16,
      stitchRows: [10],
      airbrush: tongueShade(590),
      shape: shape(whole('534,0 540,52 566,92 630,104 1060,80!')),
    },
    { panelId: 'tongueLabel', stitchRows: [5], shape: shape(whole('556,38!5 618,38!5')) },
    {
      panelId: 'eyestay',
      stitchRows: [7],
      holes: lacing.holes,
      shape: shape(
        whole(
          `1104,0 1096,66 1050,116 970,132 904,130!10 876,138!10 730,134!10 700,142!10 584,134!18 ${throatEdge(600, 1040)}`,
        ),
      ),
    },
    ...lacing.strands,
    {
      panelId: 'outsole',
      group: 'base',
      padding: 5,
      shape: shape(whole('1495,0 1488,48 1470,90!6 1448,70!14 1454,0')),
    },
  ],
  light: TOP_LIGHT,
};
