import { glow, shade } from '../geometry/airbrush';
import { taper } from '../geometry/figures';
import { knot, line, shape, stationsAlong } from '../geometry/spline';
import { throatEdge, topLacing } from './topLacing';
import {
  ankleOpening,
  flexCreases,
  paired,
  pairedTapers,
  spanning,
  tongueShade,
  TOP_LIGHT,
  topGroundShadow,
  whole,
} from './topView';

const lacing = topLacing(
  [
    [676, 89],
    [756, 88],
    [838, 87],
    [920, 86],
    [1002, 84],
  ],
  23,
);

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
    { panelId: 'collar', padding: 16, stitchRows: [7], shape: shape(whole('196,0 234,98 340,135 460,141 650,122!')) },
    { panelId: 'heelTab', stitchRows: [7], shape: shape(whole('150,0 160,130 450,178! 400,156 316,127 258,84 236,0')) },
    { panelId: 'sideOverlay', thickness: 1.1, shape: shape(paired(cage.join('|'))) },
    {
      panelId: 'heelCounter',
      thickness: 1.2,
      shape: shape(whole('60,220! 510,220! 420,165 320,148 234,115 189,62 177,0')),
    },
    ...ankleOpening({
      rim: '218,0 232,48 282,86 378,104 490,103 600,88 690,60!',
      footbed: '252,0 264,36 304,63 384,77 490,77 600,65 680,46!',
    }),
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
    {
      panelId: 'tongue',
      thickness: 2,
      padding: 16,
      airbrush: tongueShade(620),
      shape: shape(whole('566,0 574,50 602,88 666,102 1070,80!')),
    },
    {
      panelId: 'tonguePull',
      group: 'webbing',
      thickness: 1.6,
      padding: 5,
      shape: shape(whole('548,19!10 676,19!3')),
      stitchLines: line(`${spanning('640,0 640,16')}|${spanning('650,0 650,16')}`),
      airbrush: [shade(acrossWebbing(626, 22), 0.34, 7), glow(acrossWebbing(568, 20), 0.3, 6)],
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
