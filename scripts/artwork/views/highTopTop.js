import { crease, gathers, shade } from '../geometry/airbrush';
import { taper } from '../geometry/figures';
import { line, shape } from '../geometry/spline';
import { smoothstep } from '../lighting/fields';
import { THROAT, throatEdge, topLacing } from './topLacing';
import { ankleOpening, tongueLining } from './topOpening';
import {
  flexCreases,
  mirroredOn,
  onFoot,
  paired,
  pairedHoles,
  placed,
  tongueShade,
  TOP_LIGHT,
  topGroundShadow,
  whole,
} from './topView';

// The eye is a little to the outer side. That hardly shows on a low shoe, but it sets this collar off the centre line,
// over the sole's edge, and shows the ankle's wall: outside on the near side, and inside on the far one.
const COLLAR_LEAN = 50;

const upInstep = ([x, offset]) => onFoot([x, offset - COLLAR_LEAN * smoothstep(1000, 440, x)]);
const instep = mirroredOn(upInstep);
const atHeight = (share) => mirroredOn(([x, offset]) => onFoot([x, offset - share * COLLAR_LEAN]));
const top = atHeight(1.14);

// The top eyelets climb towards the eye, so they crowd together and their lace looks wider.
const lacing = topLacing({
  eyelets: [
    [608, 98],
    [660, 95],
    [716, 92],
    [772, 90],
    [830, 88],
    [889, 87],
    [948, 86],
    [1008, 84],
  ],
  widthAt: (x) => 24 + 3 * smoothstep(860, 600, x),
  twisted: [[4, 1]],
  ends: ['-2,8 -24,60 -22,124 14,176', '2,-8 -16,-54 -14,-108 34,-138'],
  place: upInstep,
});

const collarOutline = atHeight(1).whole('98,0 116,72 186,134 304,164 424,162 520,142 610,90!');
const collarSeam = top.whole('138,0 153,54 210,101 312,124 420,123 510,106 590,70!');

const opening = ankleOpening({
  seam: top.whole('130,0 146,58 206,108 311,132 421,131 513,114 600,76!'),
  mouth: top.whole('164,0 177,42 226,80 316,100 418,99 502,84 580,54!'),
  depth: 128,
  tongueX: 500,
  wallSeams: [
    atHeight(0.7).spanning('198,0 211,42 256,76 332,93 430,92 540,76'),
    atHeight(0.28).spanning('234,0 245,36 284,66 348,80 430,78 540,66'),
    placed('150,-62 210,-30 276,4'),
  ],
  footbed: {
    outline: placed('270,6 286,-34 340,-58 406,-58 470,-46 540,-44 640,-50! 640,90! 480,80 350,68 290,46'),
    channel: placed('600,-34 470,-35 405,-47 342,-47 294,-26 281,6 298,38 352,57'),
  },
});

const QUILTING = [
  placed('124,-10 160,62 230,112 330,134 440,128 560,100'),
  placed('130,20 170,90 240,133 330,154 440,148 560,120'),
];

const ankleShadow = shape(placed('170,120! 270,226 470,260 660,242 860,170!'));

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
  groundShadow: [...topGroundShadow(sole), shade(ankleShadow, 0.24, 22)],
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
    {
      panelId: 'anklePanel',
      shape: shape(whole('110,0 150,120 300,176 440,172 590,130!')),
      stitchLines: line(QUILTING.join('|')),
      folds: QUILTING.map((seam) => crease(seam, 10, 9)),
      airbrush: QUILTING.map((seam) => shade(taper(seam, 8), 0.5, 2.5)),
    },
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
      panelId: 'heelCounter',
      stitchRows: [7],
      shape: shape(whole('60,210! 370,210! 330,168 280,154 204,122 152,66 136,0')),
    },
    ...opening,
    {
      panelId: 'collar',
      group: 'collar',
      thickness: 2,
      padding: 12,
      shape: shape(`${collarOutline} | ${collarSeam}`),
      stitchLines: line(atHeight(1).placed('122,68 190,126 305,155 424,153 520,133')),
      folds: gathers(atHeight(1).placed('170,118 304,158 500,142'), 9, 26),
    },
    {
      panelId: 'heelTab',
      group: 'collar',
      thickness: 1.4,
      stitchRows: [6],
      shape: shape(atHeight(1).whole('88,0 98,54!8 124,46!8 117,0')),
    },
    tongueLining(instep.spanning('504,0 497,44 490,78 512,108'), 20),
    {
      panelId: 'tongue',
      thickness: 2.4,
      padding: 18,
      stitchRows: [10],
      airbrush: [...tongueShade(570, instep.paired), shade(taper(instep.spanning('590,0 580,130'), 60), 0.26, 14)],
      shape: shape(instep.whole('502,0 494,46 485,90!26 530,112 612,108 800,90 1070,80!')),
    },
    { panelId: 'tongueLabel', stitchRows: [5], shape: shape(instep.whole('530,0 526,40!5 560,38!5 564,0')) },
    {
      panelId: 'ankleStrap',
      stitchRows: [7],
      shape: shape(
        [
          `${instep.placed(`572,${THROAT}!16 640,${THROAT} 706,${THROAT + 1}!`)} ${placed('700,116! 570,156 440,180 300,196! 320,170! 440,146 516,104!20 524,50!14')}`,
          instep.placed(
            `572,-${THROAT}!16 640,-${THROAT} 706,-${THROAT + 1}! 700,-132! 610,-132 526,-124!18 532,-92!14`,
          ),
        ].join('|'),
      ),
    },
    {
      panelId: 'eyestay',
      stitchRows: [8],
      shape: shape(instep.whole(`1116,0 1108,66 1062,118 980,136 820,138 684,138!12 ${throatEdge(690, 1058)}`)),
    },
    { panelId: 'eyelets', thickness: 0.5, shape: lacing.rings, holes: lacing.holes },
    ...lacing.strands,
  ],
  light: {
    ...TOP_LIGHT,
    upper: [
      ...TOP_LIGHT.upper,
      shade(shape(collarOutline), 0.5, 9, 12),
      shade(taper(placed('420,160 640,150 900,190'), 110), 0.26, 26),
    ],
  },
};
