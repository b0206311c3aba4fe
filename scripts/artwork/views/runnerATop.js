import { line, shape } from '../geometry/spline';
import { throatEdge, topLacing } from './topLacing';
import { ankleOpening, tongueLining } from './topOpening';
import {
  flexCreases,
  paired,
  pairedHoles,
  placed,
  spanning,
  tongueShade,
  TOP_LIGHT,
  topGroundShadow,
  whole,
} from './topView';

const lacing = topLacing({
  eyelets: [
    [640, 90],
    [710, 89],
    [780, 88],
    [850, 87],
    [920, 86],
    [990, 84],
  ],
  widthAt: () => 28,
  twisted: [[2, 1]],
  ends: ['-2,8 -26,54 -28,112 12,152', '2,-8 26,-52 38,-104 84,-140'],
});

const sole = shape(
  whole('98,0 118,92 190,160 320,186 480,188 660,199 860,228 1060,246 1240,232 1390,172 1468,88 1490,0'),
);

// Narrow at the tendon, and widest where the collar dips under the ankle bones.
const collarSeam = whole('200,0 210,42 256,86 330,116 420,126 510,116 590,92 660,60!');

const opening = ankleOpening({
  seam: whole('192,0 202,46 250,93 328,124 420,134 512,124 594,100 670,66!'),
  mouth: whole('222,0 231,32 272,68 338,95 420,104 506,95 580,74 650,46!'),
  depth: 62,
  tongueX: 534,
  wallSeams: [placed('216,0 256,4'), ...paired('340,100 350,82 362,60').split('|')],
  footbed: {
    outline: placed('250,5 270,-42 336,-72 410,-72 480,-56 560,-50 680,-60! 680,92! 500,90 350,80 274,52'),
    channel: placed('600,-38 478,-43 408,-59 338,-59 280,-34 263,5 283,43 352,67 500,77 600,79'),
    heelCup: placed('296,5 340,-28 400,-24 426,6 398,36 340,39'),
  },
});

export default {
  last: shape(whole('126,0 143,80 206,142 324,167 480,175 660,187 860,216 1060,233 1236,219 1380,161 1455,82 1476,0')),
  groundShadow: topGroundShadow(sole),
  pieces: [
    { panelId: 'midsole', group: 'base', padding: 6, shape: sole },
    { panelId: 'heelClip', group: 'base', shape: shape(whole('113,0 131,86 198,151 322,177 396,178!8 410,0')) },
    { panelId: 'quarter', thickness: 1.4, shape: shape(whole('60,300! 980,300!')) },
    { panelId: 'vamp', thickness: 0.6, shape: shape(whole('960,310! 1550,310!')), folds: flexCreases(1156) },
    {
      panelId: 'sideUnderlay',
      thickness: 0.6,
      stitchRows: [6],
      shape: shape(paired('704,112! 610,156 420,188! 600,224! 780,120!')),
    },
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
    ...opening,
    {
      panelId: 'collar',
      padding: 11,
      shape: shape(`${whole('176,0 214,100 320,146 440,156 560,142 690,100!')} | ${collarSeam}`),
      stitchLines: line(paired('220,95 322,139 440,149 560,135 640,114')),
    },
    {
      panelId: 'heelTab',
      padding: 7,
      stitchRows: [7],
      shape: shape(whole('130,0 150,110 380,172! 296,138 248,102 232,60!8 214,32 207,0')),
    },
    {
      panelId: 'heelCounter',
      stitchRows: [7],
      shape: shape(whole('60,210! 470,210! 400,163 300,147 212,116 164,62 150,0')),
    },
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
    tongueLining(spanning('532,0 529,40 536,68 570,88'), 13),
    {
      panelId: 'tongue',
      thickness: 2,
      padding: 16,
      stitchRows: [10],
      airbrush: tongueShade(590),
      shape: shape(whole('530,0 526,40 532,72 566,90 630,98 1060,80!')),
    },
    { panelId: 'tongueLabel', stitchRows: [5], shape: shape(whole('548,36!5 600,36!5')) },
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
