import { crease, floorShade, gathers, glow, shade, swell } from '../geometry/airbrush';
import { dots, ribbon, taper, ticks } from '../geometry/figures';
import { laceKnot } from '../geometry/laceKnot';
import { sideLacing } from '../geometry/sideLacing';
import { line, shape } from '../geometry/spline';

const FLOOR_Y = 800;
const LACE_WIDTH = 27;

const lacing = sideLacing({
  eyeletLine: '622,196 694,316 836,428 1008,504',
  ridgeLine: '668,96 692,176 754,270 868,368 980,426 1090,472',
  width: LACE_WIDTH,
  pulls: [
    { lean: 0.5, slack: 6, belly: -2 },
    { lean: 0.44, slack: 7, belly: 2 },
    { lean: 0.32, slack: 11, belly: -4 },
    { lean: 0.46, slack: 6, belly: 0, isTwisted: true },
    { lean: 0.34, slack: 10, belly: -3 },
    { lean: 0.44, slack: 5, belly: 2 },
    { lean: 0.3, slack: 9, belly: -4 },
    { lean: 0.06, slack: 7, belly: -1 },
  ],
});

const tie = laceKnot({
  seat: '686,146 702,186',
  width: LACE_WIDTH,
  ends: [
    { course: '692,166 648,160 602,184 582,246', hang: 'flat' },
    { course: '696,168 686,222 680,280 660,346', hang: 'twisted' },
  ],
});

const QUILTING = ['140,330 290,322 430,274 590,238', '130,386 290,378 430,326 600,280'];

const cupsoleSeam = line('106,668 200,676 380,680 434,686 494,707 600,713 900,721 1150,719 1340,701 1496,666');

const quarterPerforations = [0, 1, 2, 3, 4]
  .map((row) => dots(`${622 + row * 24},${400 + row * 22} ${446 + row * 24},${506 + row * 22}`, 9, 2.8))
  .join('');

export default {
  last: shape(
    '146,720! 124,630 126,540 156,436 184,340 184,262 178,216 204,190 262,196 340,176 430,140 530,122 596,122 626,144 654,200 722,298 846,396 960,452 1034,480!6 1052,455!8 1104,479 1190,511 1330,540 1424,562 1472,606 1476,700! 1200,750 600,750',
  ),
  floorY: FLOOR_Y,
  pieces: [
    {
      panelId: 'lining',
      spine: '200,200 380,160 560,130',
      group: 'back',
      thickness: 0,
      padding: 8,
      shape: shape('190,204! 206,180 262,176 336,154 426,120 520,104 584,106! 600,200! 220,260!'),
      airbrush: [shade(taper('220,206 400,158 600,120', 26), 0.75, 7)],
    },
    {
      panelId: 'tongue',
      bias: 52,
      group: 'back',
      padding: 16,
      shape: shape(
        '560,220! 540,130 548,88 594,62 644,54!18 668,110 692,176 754,270 868,368 980,426 1046,456! 1040,580! 700,450!',
      ),
      airbrush: [
        shade(taper('610,120 760,326 1090,500', 54), 0.65, 10),
        shade(taper('520,136 590,120 660,160', 30), 0.35, 8),
      ],
      stitchLines: line('554,124 560,96 598,75 650,68'),
    },
    {
      panelId: 'tongueLabel',
      bias: 64,
      group: 'back',
      within: 'tongue',
      stitchRows: [5],
      shape: shape('690,76! 710,140! 654,146!5 628,86!5'),
    },
    ...lacing.under,
    {
      panelId: 'quarter',
      bias: -8,
      folds: [crease('690,400 640,395 570,410', 14, 1.6), crease('420,500 470,560 560,610', 44, 3.5)],
      thickness: 0.6,
      shape: shape('100,100! 1000,100! 1000,780! 100,780!'),
      holes: quarterPerforations,
    },
    {
      panelId: 'vamp',
      spine: '1000,490 1200,545 1420,580',
      thickness: 0.6,
      shape: shape('960,400! 1550,400! 1550,780! 780,780!'),
      holes:
        dots('1160,520 1240,541 1320,556', 8, 2.6) +
        dots('1160,543 1230,561 1298,574', 7, 2.6) +
        dots('1158,566 1205,578 1252,587', 5, 2.6),
      folds: [crease('1138,470 1138,535 1112,596', 11, 2.4), crease('1112,548 1098,580 1070,604', 9, 1.4)],
    },
    {
      panelId: 'anklePanel',
      spine: '220,350 380,310 560,250',
      padding: 12,
      shape: shape('100,180! 640,100! 640,280! 300,490! 100,480!'),
      stitchLines: line(QUILTING.join('|')),
      airbrush: QUILTING.map((seam) =>
        shade(
          ribbon(seam, () => 12),
          0.26,
          6,
          -5,
        ),
      ),
      folds: QUILTING.map((seam) => ({ area: ribbon(seam, () => 12), blur: 8, height: -22 })),
    },
    {
      panelId: 'collar',
      spine: '170,236 280,232 420,182 570,156',
      folds: gathers('250,268 350,248 440,210 530,190', 8, 40),
      padding: 18,
      stitchRows: [7],
      shape: shape('100,80! 640,80! 600,186! 520,194 430,216 340,256 260,272 100,262!'),
    },
    {
      panelId: 'sideOverlay',
      bias: 24,
      stitchRows: [8, 15],
      shape: shape('900,420! 1010,500! 790,668! 900,760! 300,760! 300,612! 640,626!46'),
    },
    {
      panelId: 'ankleStrap',
      bias: 40,
      stitchRows: [8, 15],
      shape: shape('560,90! 554,190 540,266!40 200,470! 240,560! 650,312!10 760,240! 680,90!'),
    },
    {
      panelId: 'heelCounter',
      bias: 8,
      stitchRows: [8, 15],
      shape: shape('80,440! 200,448 330,462!50 410,590 470,760! 80,760!'),
    },
    {
      panelId: 'heelTab',
      bias: -78,
      stitchRows: [7],
      shape: shape('120,226! 232,232!16 232,330 208,430 190,500!16 90,500!'),
    },
    {
      panelId: 'mudguard',
      spine: '740,650 1000,655 1300,660',
      stitchRows: [8, 15],
      folds: [swell('420,730 880,658 1400,704', 80, 36)],
      shape: shape('640,760! 836,594!50 1060,610 1220,626 1340,630! 1400,760!'),
    },
    {
      panelId: 'toe',
      spine: '1140,672 1340,642 1490,596',
      stitchRows: [8, 15],
      folds: [swell('860,720 1240,672 1500,640', 76, 24)],
      shape: shape('1392,490! 1384,560 1344,598 1260,612 1170,614!30 1030,730! 1560,760! 1560,490!'),
    },
    {
      panelId: 'eyestay',
      spine: '670,310 790,430 920,490 1100,520',
      stitchRows: [8],
      shape: shape('740,250! 640,318!12 690,388 780,460 900,520 1030,560 1086,544 1114,502 1116,440! 900,200!'),
    },
    { panelId: 'eyelets', bias: 0, ...lacing.eyelets },
    ...lacing.over,
    ...tie,
    {
      panelId: 'midsole',
      spine: '100,700 500,722 1000,735 1300,715 1500,675',
      group: 'sole',
      shape: shape(
        '116,642!10 200,650 380,654 440,660 500,682 600,688 900,696 1150,694 1340,676 1484,642!10 1498,690 1482,738!14 1340,774 1150,790 600,790 200,790 116,780!16 104,716',
      ),
      stitchLines: cupsoleSeam,
      grooves: [{ along: cupsoleSeam, width: 6, strength: 0.35 }],
      scoops: [{ area: taper('60,722 400,734 700,744 930,742', 22), depth: 6, strength: 0.7 }],
    },
    {
      panelId: 'outsole',
      spine: '100,780 600,788 1100,780 1340,755 1500,710',
      group: 'sole',
      thickness: 0.6,
      shape: shape(
        '104,752!4 200,762 600,768 900,768!20 960,744!20 1160,742 1340,724 1499,688!4 1496,718 1485,748!20 1340,784 1150,800 600,800 220,800 114,792!20',
      ),
      grooves: [
        { along: ticks('1010,790 1170,788 1340,772 1470,740', 24, 2, 34, 4), width: 3, strength: 0.8 },
        { along: ticks('170,800 900,800', 18, 0, 9), width: 5 },
      ],
    },
  ],
  light: {
    upper: [
      shade(taper('230,400 480,480 800,640', 170), 0.14, 45),
      shade(taper('190,160 136,460 130,720', 100), 0.3, 26),
      shade(taper('1440,530 1490,620 1450,720', 70), 0.2, 20),
      glow(taper('170,570 260,515 400,550', 90), 0.34, 26),
      glow(taper('260,310 380,270 540,230', 80), 0.2, 24),
      glow(taper('560,260 760,470 1060,590', 80), 0.26, 24),
      glow(taper('1090,510 1280,560 1470,600', 44), 0.42, 12),
    ],
    sole: [
      floorShade(FLOOR_Y),
      shade(taper('110,560 98,700 120,840', 110), 0.3, 26),
      shade(taper('420,760 650,750 900,780', 70), 0.1, 24),
      shade(taper('1490,600 1500,700 1460,800', 80), 0.26, 20),
      glow(taper('130,662 600,700 1100,706 1470,660', 14), 0.3, 5),
      glow(taper('230,600 220,700 226,790', 70), 0.2, 22),
    ],
  },
};
