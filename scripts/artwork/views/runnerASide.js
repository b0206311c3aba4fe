import { crease, floorShade, gathers, glow, shade, swell } from '../geometry/airbrush';
import { dots, taper, teeth } from '../geometry/figures';
import { laceKnot } from '../geometry/laceKnot';
import { sideLacing } from '../geometry/sideLacing';
import { line, shape } from '../geometry/spline';

const FLOOR_Y = 800;
const LACE_WIDTH = 27;

const lacing = sideLacing({
  eyeletLine: '640,318 820,416 990,492',
  ridgeLine: '560,190 660,256 780,324 900,384 1070,462',
  width: LACE_WIDTH,
  pulls: [
    { lean: 0.5, slack: 6, belly: -2 },
    { lean: 0.36, slack: 11, belly: -5 },
    { lean: 0.46, slack: 6, belly: 1, isTwisted: true },
    { lean: 0.3, slack: 9, belly: -3 },
    { lean: 0.42, slack: 5, belly: 3 },
    { lean: 0.06, slack: 8, belly: -2 },
  ],
});

const tie = laceKnot({
  seat: '660,246 700,270',
  width: LACE_WIDTH,
  ends: [
    { course: '678,258 634,272 606,320 596,384', hang: 'flat' },
    { course: '680,260 676,310 660,366 664,424', hang: 'twisted' },
  ],
});

const lugs = teeth(
  '1456,698 1350,750 1180,787 960,800 600,800 260,799 150,787',
  36,
  [
    [-17, -8],
    [-10, 0],
    [14, 0],
    [17, -8],
  ],
  '!2',
);

export default {
  last: shape(
    '146,700! 124,620 124,540 150,440 176,366 178,304 196,272 234,276 284,322 346,364 420,374 494,344 554,294 598,274 636,284 770,362 910,428 1016,468!6 1034,446!8 1090,472 1180,503 1320,530 1424,550 1476,590 1474,670! 1200,745 600,735',
  ),
  floorY: FLOOR_Y,
  pieces: [
    {
      panelId: 'lining',
      spine: '250,290 400,350 540,290',
      group: 'back',
      thickness: 0,
      padding: 10,
      shape: shape('206,270! 262,282 340,322 420,332 500,304 570,256!20 640,300! 500,430! 220,430!'),
      airbrush: [shade(taper('240,320 410,385 590,290', 60), 0.8, 14)],
    },
    {
      panelId: 'tongue',
      bias: 36,
      group: 'back',
      padding: 14,
      shape: shape('590,360! 566,286 540,226 546,196 580,194 660,256 780,324 900,384 1030,446! 1040,560!'),
      airbrush: [shade(taper('570,280 800,375 1080,490', 54), 0.65, 10)],
      stitchLines: line('580,290 554,228 558,208 578,208'),
    },
    {
      panelId: 'tongueLabel',
      bias: 44,
      group: 'back',
      within: 'tongue',
      stitchRows: [5],
      shape: shape('590,176! 680,240! 634,266!5 574,222!5'),
    },
    ...lacing.under,
    {
      panelId: 'quarter',
      bias: -10,
      folds: [crease('380,450 470,500 520,590', 50, 6), crease('850,480 810,570 780,660', 34, 4)],
      thickness: 0.6,
      shape: shape('100,200! 1000,200! 1000,780! 100,780!'),
    },
    {
      panelId: 'vamp',
      spine: '1030,520 1220,560 1400,570',
      thickness: 0.6,
      shape: shape('1000,400! 1550,400! 1550,780! 880,780! 960,580!'),
      folds: [crease('1146,480 1142,530 1116,588', 14, 3.5), crease('1190,492 1188,535 1170,580', 11, 2.2)],
    },
    {
      panelId: 'collar',
      spine: '230,320 320,385 430,392 580,310',
      folds: gathers('290,404 420,424 540,380', 8, 34),
      padding: 16,
      stitchRows: [7],
      shape: shape('150,200! 640,200! 610,330! 530,392 420,428 310,416 150,350!'),
    },
    {
      panelId: 'sideUnderlay',
      bias: 36,
      thickness: 0.6,
      stitchRows: [7],
      shape: shape('706,390! 630,500 530,600 400,690! 600,740! 800,420!'),
    },
    {
      panelId: 'sideOverlay',
      bias: 12,
      stitchRows: [8, 15],
      shape: shape('760,370! 900,430! 800,540 724,650 690,760! 340,760! 540,630 662,510'),
      holes: dots('748,478 680,556 596,634', 10, 3.2) + dots('770,490 702,570 626,641', 10, 3.2),
    },
    {
      panelId: 'heelTab',
      bias: -20,
      stitchRows: [7],
      shape: shape('120,240! 222,236! 226,310 250,372 306,432 380,540! 100,500!'),
    },
    {
      panelId: 'heelCounter',
      bias: 10,
      stitchRows: [8, 15],
      shape: shape('80,446! 190,454 310,484 400,548 450,640 470,760! 80,760!'),
    },
    {
      panelId: 'mudguard',
      spine: '820,670 1000,650 1300,650',
      stitchRows: [8, 15],
      folds: [swell('640,670 1000,668 1400,700', 80, 30)],
      shape: shape('790,760! 850,650 930,562 990,510! 1060,520! 1030,572 1050,606 1170,620 1340,620! 1400,760!'),
    },
    {
      panelId: 'toe',
      spine: '1140,660 1320,632 1470,578',
      stitchRows: [8, 15],
      shape: shape('1366,490! 1356,546 1310,584 1220,608 1140,648 1080,760! 1560,760! 1560,490!'),
    },
    {
      panelId: 'eyestay',
      spine: '590,330 760,385 920,455 1080,500',
      stitchRows: [7],
      shape: shape(
        '590,240! 580,300 584,356!22 700,420!12 730,412!12 790,448 876,490!12 904,484!12 960,520 1030,540 1078,524 1102,486 1104,440! 900,300!',
      ),
    },
    { panelId: 'eyestay', ...lacing.eyelets },
    ...lacing.over,
    ...tie,
    {
      panelId: 'midsole',
      spine: '100,690 500,715 1000,740 1300,712 1490,640',
      group: 'sole',
      shape: shape(
        '124,640!10 170,648 300,656 600,678 900,704 1100,710 1300,688 1482,630!6 1484,664! 1350,736 1180,772 960,784 600,784 260,784 130,770!14 98,748!14',
      ),
      grooves: [
        {
          along: line('112,654 170,662 300,669 600,690 900,716 1100,722 1300,700 1486,642'),
          width: 1.5,
          strength: 0.4,
        },
      ],
    },
    {
      panelId: 'wedge',
      bias: 3,
      group: 'sole',
      within: 'midsole',
      thickness: 0.35,
      shape: shape('60,680! 170,692 300,700 600,718 860,744 1060,780! 800,762 600,754 300,746 170,738 60,724!'),
    },
    {
      panelId: 'heelClip',
      bias: 6,
      group: 'sole',
      thickness: 0.8,
      shape: shape('121,604!4 200,616 300,625 350,630!20 396,665!2 300,659 170,651 122,643!2'),
      scoops: [{ area: shape('140,620!4 200,628 330,639!4 342,649!3 200,641 140,632!4'), depth: 4 }],
    },
    {
      panelId: 'outsole',
      spine: '100,780 600,790 1100,785 1340,740 1490,660',
      group: 'sole',
      thickness: 0.6,
      shape: shape(
        `97,746!6 160,765 270,773 600,775 960,775 1170,763 1330,727 1430,680 1468,632 1464,592 1450,560!5 1478,578 1493,616 1486,664!10 ${lugs} 102,766!8`,
      ),
    },
  ],
  light: {
    upper: [
      shade(taper('330,440 520,520 800,630', 170), 0.16, 45),
      shade(taper('190,280 124,520 130,720', 100), 0.3, 26),
      shade(taper('1440,530 1490,620 1440,700', 70), 0.2, 20),
      glow(taper('170,560 260,510 400,540', 90), 0.34, 26),
      glow(taper('600,390 820,490 1060,580', 80), 0.26, 24),
      glow(taper('900,630 1040,610 1200,630', 60), 0.2, 20),
      glow(taper('1080,505 1280,555 1470,590', 44), 0.42, 12),
    ],
    sole: [
      floorShade(FLOOR_Y),
      shade(taper('110,560 96,700 120,840', 110), 0.3, 26),
      shade(taper('420,760 650,750 900,780', 70), 0.12, 24),
      shade(taper('1480,560 1490,640 1420,740', 60), 0.2, 18),
      glow(taper('140,672 600,698 1100,728 1470,655', 22), 0.3, 7),
      glow(taper('220,600 206,700 216,790', 70), 0.2, 22),
    ],
  },
};
