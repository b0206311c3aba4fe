import { glow, shade } from '../geometry/airbrush';
import { taper } from '../geometry/figures';
import { knot, line, shape, stationsAlong } from '../geometry/spline';
import { throatEdge, topLacing } from './topLacing';
import { ankleOpening, tongueLining } from './topOpening';
import {
  flexCreases,
  paired,
  pairedTapers,
  spanning,
  placed,
  tongueShade,
  TOP_LIGHT,
  topGroundShadow,
  whole,
} from './topView';

const lacing = topLacing({
  eyelets: [
    [676, 89],
    [756, 88],
    [838, 87],
    [920, 86],
    [1002, 84],
  ],
  widthAt: () => 28,
  twisted: [[2, -1]],
  ends: ['2,-8 -8,-52 -26,-98 -66,-132', '0,8 32,50 48,102 92,138'],
});

const sole = shape(
  whole('70,0 92,106 176,190 320,222 480,218 660,214 860,242 1060,264 1240,249 1396,186 1479,94 1502,0'),
);

const LOZENGE = [
  [-19, -3],
  [1, 5.5],
  [19, 3],
  [-1, -5.5],
];

/** A row of the cage's windows, foreshortened, that swell towards the middle. */
const vents = (spine, count) =>
  stationsAlong(spine, count)
    .map(({ at, progress }) => {
      const size = 0.5 + 0.5 * Math.sin(Math.PI * progress);
      return LOZENGE.map(([ahead, left]) => knot(at(ahead * size, left * size), '!3')).join(' ');
    })
    .join('|');

const cage = [
  '760,110! 1070,100! 1010,190 940,270! 400,230! 420,170! 590,152',
  vents('690,146 790,151 890,161', 5),
  vents('615,162 765,166 915,182', 7),
  vents('640,177 740,181 840,191', 5),
];

// A keyhole: a notch for the tendon, then a pad on each side that grips the heel.
const collarSeam = whole('212,0 224,38 272,74 346,104 440,126 530,122 612,96 690,60!');

const opening = ankleOpening({
  seam: whole('204,0 217,43 267,81 343,112 440,134 532,130 616,104 700,66!'),
  mouth: whole('232,0 243,28 282,48 336,58 388,82 452,103 530,100 604,78 680,46!'),
  depth: 58,
  tongueX: 566,
  wallSeams: paired('452,108 454,86 460,56').split('|'),
  footbed: {
    outline: placed('268,5 288,-42 356,-72 430,-72 500,-58 580,-52 700,-60! 700,90! 520,86 366,78 290,54'),
    channel: placed('620,-22 500,-26 430,-36 366,-38 320,-22 308,5 322,32 368,46 500,46 620,50'),
    heelCup: placed('332,5 368,-20 430,-12 456,7 430,24 368,30'),
  },
});

const acrossWebbing = (x, width) => taper(spanning(`${x},0 ${x},50`), width);

export default {
  last: shape(whole('156,0 172,78 230,140 340,169 490,179 660,191 860,217 1060,232 1236,219 1384,162 1463,82 1484,0')),
  groundShadow: topGroundShadow(sole),
  pieces: [
    { panelId: 'lowerMidsole', group: 'base', padding: 6, shape: sole },
    {
      panelId: 'midsole',
      group: 'base',
      padding: 12,
      shape: shape(
        whole('84,0 104,100 184,180 322,211 480,209 660,207 860,234 1060,255 1238,241 1392,179 1473,90 1496,0'),
      ),
      scoops: [{ area: pairedTapers('116,40 200,160 380,195 600,197', 16), depth: 6 }],
    },
    { panelId: 'quarter', thickness: 1.6, shape: shape(whole('60,300! 1050,300!')) },
    { panelId: 'vamp', thickness: 0.6, shape: shape(whole('1000,100! 900,310! 1550,310!')), folds: flexCreases(1172) },
    ...opening,
    {
      panelId: 'collar',
      padding: 12,
      shape: shape(`${whole('190,0 230,92 340,138 460,156 580,146 720,100!')} | ${collarSeam}`),
      stitchLines: line(paired('236,87 342,131 460,149 580,139 660,116')),
    },
    {
      panelId: 'heelTab',
      padding: 6,
      stitchRows: [7],
      shape: shape(whole('150,0 160,130 450,182! 400,160 316,128 262,88 242,50!8 224,26 218,0')),
    },
    { panelId: 'sideOverlay', thickness: 1.1, shape: shape(paired(cage.join('|'))) },
    {
      panelId: 'heelCounter',
      thickness: 1.2,
      shape: shape(whole('60,220! 510,220! 420,165 320,148 234,115 189,62 177,0')),
    },
    {
      panelId: 'mudguard',
      stitchRows: [7],
      shape: shape(paired('790,240! 900,200 1000,178 1090,175 1220,170 1370,112! 1400,290!')),
    },
    {
      panelId: 'toe',
      thickness: 0.7,
      shape: shape(whole('1390,0 1377,68 1322,138 1228,192 1110,254! 1560,300!')),
      grooves: [{ along: line(spanning('1416,0 1402,74 1342,150 1236,206')), width: 2, strength: 0.6 }],
    },
    tongueLining(spanning('572,0 565,36 574,64 608,86'), 14),
    {
      panelId: 'tongue',
      thickness: 2,
      padding: 16,
      airbrush: tongueShade(620),
      shape: shape(whole('572,0 562,36 570,66 606,88 666,98 1070,80!')),
    },
    {
      panelId: 'tonguePull',
      group: 'webbing',
      thickness: 1.6,
      padding: 5,
      shape: shape(whole('544,19!10 660,19!3')),
      stitchLines: line(`${spanning('620,0 620,16')}|${spanning('630,0 630,16')}`),
      airbrush: [shade(acrossWebbing(608, 22), 0.34, 7), glow(acrossWebbing(568, 20), 0.3, 6)],
    },
    {
      panelId: 'eyestay',
      thickness: 0.8,
      stitchRows: [7],
      holes: lacing.holes,
      shape: shape(whole(`1122,0 1114,62 1070,114 990,132 800,127 690,127 596,136!18 ${throatEdge(634, 1054)}`)),
    },
    ...lacing.strands,
    {
      panelId: 'pullLoop',
      group: 'webbing',
      thickness: 2,
      padding: 6,
      shape: shape(whole('136,23!12 208,21!4')),
      airbrush: [shade(acrossWebbing(210, 40), 0.55, 9), glow(acrossWebbing(154, 20), 0.3, 6)],
    },
    {
      panelId: 'outsole',
      group: 'base',
      padding: 5,
      shape: shape(whole('1508,0 1500,52 1478,102!6 1459,78!14 1468,0')),
    },
  ],
  light: TOP_LIGHT,
};
