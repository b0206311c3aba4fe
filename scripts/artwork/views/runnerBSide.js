import { crease, floorShade, gathers, glow, shade, swell } from '../geometry/airbrush';
import { taper, teeth } from '../geometry/figures';
import { laceKnot } from '../geometry/laceKnot';
import { sideLacing } from '../geometry/sideLacing';
import { knot, line, shape } from '../geometry/spline';

const FLOOR_Y = 800;
const LACE_WIDTH = 27;

const lacing = sideLacing({
  eyeletLine: '676,284 846,376 1002,444',
  ridgeLine: '590,150 694,222 800,284 930,348 1090,420',
  width: LACE_WIDTH,
  pulls: [
    { lean: 0.5, slack: 6, belly: -2 },
    { lean: 0.42, slack: 7, belly: 1, isTwisted: true },
    { lean: 0.32, slack: 12, belly: -5 },
    { lean: 0.44, slack: 6, belly: 2 },
    { lean: 0.05, slack: 9, belly: -3 },
  ],
});

const tie = laceKnot({
  seat: '698,216 738,240',
  width: LACE_WIDTH,
  ends: [
    { course: '716,228 672,244 640,286 616,340', hang: 'flat' },
    { course: '718,230 716,280 704,336 716,392', hang: 'twisted' },
  ],
});

const tread = (spine, count) =>
  teeth(
    spine,
    count,
    [
      [-9, 0],
      [-8, -10],
      [1, -10],
      [10, 0],
    ],
    '!3',
  );

const turned = ([x, y], angle) => [
  x * Math.cos(angle) - y * Math.sin(angle),
  x * Math.sin(angle) + y * Math.cos(angle),
];

/** Lozenge windows that swell towards the middle of the cage. */
function vents() {
  const windows = [];
  for (let row = -3; row <= 3; row++) {
    for (let column = -4; column <= 4; column++) {
      const [along, across] = [(column + Math.abs(row % 2) / 2) * 56, row * 21];
      const remoteness = Math.hypot(along / 215, across / 66);
      if (remoteness > 0.97 || along * Math.sign(row) < -150) continue;
      const size = 1.05 - 0.72 * remoteness ** 2;
      const [x, y] = turned([along, across - along ** 2 / 4200], -0.1);
      const corners = [
        [-22, 0],
        [2, -10],
        [22, 0],
        [-2, 10],
      ].map((corner) => turned(corner, -0.42));
      windows.push(corners.map(([dx, dy]) => knot([738 + x + dx * size, 524 + y + dy * size], '!4')).join(' '));
    }
  }
  return windows.join('|');
}

const FLEX_GROOVES = [
  '170,806 214,748 280,704',
  '310,830 354,766 424,712',
  '925,830 965,770 1030,718',
  '1065,826 1105,766 1166,716',
  '1200,800 1238,738 1290,694',
  '1330,762 1358,702 1398,656',
];

export default {
  last: shape(
    '180,660! 156,560 164,470 196,380 208,304 196,236 210,208 246,220 304,280 374,322 456,328 530,298 590,254 634,238 672,250 806,326 936,386 1030,422!6 1050,402!8 1104,425 1190,453 1330,482 1432,506 1484,552 1480,620! 1200,700 600,700',
  ),
  floorY: FLOOR_Y,
  pieces: [
    {
      panelId: 'pullLoop',
      bias: 68,
      group: 'back',
      shape: shape('204,384! 166,290 140,226 146,192 178,194 216,250! 224,320! | 190,272! 172,222 161,212 161,230'),
    },
    {
      panelId: 'lining',
      spine: '260,240 420,312 560,250',
      group: 'back',
      thickness: 0,
      padding: 10,
      shape: shape('220,206! 286,234 366,280 454,288 536,258 600,214!20 680,270! 520,400! 240,400!'),
      airbrush: [shade(taper('250,270 440,338 620,250', 60), 0.8, 14)],
    },
    {
      panelId: 'tongue',
      bias: 38,
      group: 'back',
      padding: 16,
      shape: shape('624,330! 596,250 568,186 576,152 612,154 694,222 800,284 930,348 1046,403! 1050,520!'),
      airbrush: [shade(taper('600,240 830,340 1100,445', 54), 0.65, 10)],
    },
    {
      panelId: 'tonguePull',
      bias: 44,
      group: 'back',
      shape: shape('696,219!3 640,170 596,128 572,120 566,140 612,182 682,236!3 | 616,166! 580,134!3 578,139!3'),
      stitchLines: line('653,183 640,198|661,190 648,205'),
    },
    ...lacing.under,
    { panelId: 'quarter', bias: -12, thickness: 0.6, shape: shape('100,150! 1050,150! 1050,780! 100,780!') },
    {
      panelId: 'vamp',
      spine: '1020,460 1200,500 1400,520',
      folds: [crease('1166,430 1162,490 1136,548', 15, 3.5), crease('1212,446 1210,495 1192,545', 12, 2.2)],
      thickness: 0.6,
      shape: shape('1000,360! 1550,360! 1550,780! 860,780!'),
    },
    {
      panelId: 'collar',
      spine: '230,260 340,334 450,350 600,270',
      folds: gathers('310,350 446,382 570,336', 8, 36),
      padding: 18,
      stitchRows: [7],
      shape: shape('150,150! 680,150! 640,290! 556,350 446,386 330,364 150,260!'),
    },
    {
      panelId: 'heelTab',
      bias: -24,
      stitchRows: [7],
      shape: shape('150,170! 228,170! 244,280 290,364 366,430 430,490 470,580! 300,600! 120,520!'),
    },
    {
      panelId: 'sideOverlay',
      bias: 7,
      thickness: 1.1,
      shape: shape(`760,320! 1100,440! 1020,530 900,700! 300,700! 330,560! 490,482 640,414 | ${vents()}`),
    },
    {
      panelId: 'heelCounter',
      bias: 14,
      thickness: 1.4,
      shape: shape('120,408! 230,420 340,462 430,520 520,620! 120,700!'),
      scoops: [{ area: taper('150,452 280,478 420,556', 34), depth: 9 }],
    },
    {
      panelId: 'mudguard',
      spine: '860,620 1040,580 1300,590',
      stitchRows: [7],
      folds: [swell('800,680 1040,612 1380,640', 70, 24)],
      shape: shape('780,690! 890,600 990,546 1080,538 1210,562 1380,546! 1400,700!'),
    },
    {
      panelId: 'toe',
      spine: '1240,600 1380,565 1480,515',
      thickness: 0.7,
      shape: shape('1396,460! 1380,512 1320,552 1220,584 1110,650! 1200,720! 1560,720! 1560,460!'),
      grooves: [{ along: line('1418,500 1390,538 1320,574 1230,604 1180,634'), width: 2, strength: 0.6 }],
    },
    {
      panelId: 'eyestay',
      spine: '620,290 780,350 920,425 1110,450',
      thickness: 0.8,
      stitchRows: [7],
      shape: shape('636,200! 622,262 596,336!22 690,352 780,394 900,452 1010,490 1074,484 1118,448 1128,390! 900,250!'),
    },
    { panelId: 'eyestay', ...lacing.eyelets },
    ...lacing.over,
    ...tie,
    {
      panelId: 'midsole',
      spine: '80,620 500,640 1000,675 1300,650 1500,590',
      group: 'sole',
      thickness: 1.3,
      shape: shape(
        '150,540!22 280,534 420,534 590,578 790,630 920,624 1050,608 1190,618 1330,612 1420,588 1488,556!8 1502,596 1468,650 1340,728 1130,778 900,784 700,764 500,784 300,784 160,756 70,700!30 92,620',
      ),
      scoops: [
        {
          area: shape('104,640!6 220,596 400,584 560,618 720,682!4 540,664 380,680 240,664'),
          depth: 18,
          strength: 1.15,
        },
        { area: shape('830,680!4 1040,646 1200,654 1400,624!4 1200,684 1020,684'), depth: 11, strength: 1.1 },
      ],
    },
    {
      panelId: 'lowerMidsole',
      spine: '80,710 500,735 1000,740 1300,710 1500,630',
      group: 'sole',
      within: 'midsole',
      padding: 13,
      shape: shape('40,660! 200,682 380,700 560,690 780,716 1000,708 1180,706 1340,672 1520,580! 1520,820! 40,820!'),
      scoops: FLEX_GROOVES.map((spine) => ({ area: taper(spine, 38), depth: 11, strength: 1.15 })),
    },
    {
      panelId: 'shank',
      bias: 0,
      group: 'sole',
      within: 'midsole',
      shape: shape('540,800! 630,734!24 740,738!40 860,800!'),
    },
    {
      panelId: 'outsole',
      spine: '100,760 500,785 1000,785 1300,745 1500,640',
      group: 'sole',
      thickness: 0.6,
      shape: shape(
        `96,716!5 190,752 310,770 440,768 530,756!10 580,782!6 540,797 ${tread('470,800 330,799 196,779', 3)} 150,762 | 810,790!6 850,762!10 980,768 1130,764 1320,720 1446,644 1486,584 1466,524!5 1498,556 1508,602 1478,662 ${tread('1350,741 1330,750 1130,794 936,800', 4)}`,
      ),
    },
  ],
  light: {
    upper: [
      shade(taper('360,400 550,470 830,570', 170), 0.16, 45),
      shade(taper('220,220 160,460 160,640', 100), 0.3, 26),
      shade(taper('1440,490 1495,570 1440,660', 70), 0.2, 20),
      glow(taper('200,500 290,450 430,490', 90), 0.3, 28),
      glow(taper('640,360 850,450 1080,530', 80), 0.26, 24),
      glow(taper('1090,455 1280,508 1470,550', 44), 0.42, 12),
    ],
    sole: [
      floorShade(FLOOR_Y),
      shade(taper('530,790 700,764 870,794', 40), 0.4, 10),
      shade(taper('150,500 72,680 130,840', 100), 0.28, 26),
      shade(taper('480,770 700,730 900,780', 70), 0.14, 22),
      shade(taper('1490,520 1500,610 1420,720', 60), 0.2, 18),
      glow(taper('130,580 420,556 800,660', 30), 0.36, 8),
      glow(taper('860,655 1020,626 1400,612', 18), 0.3, 6),
    ],
  },
};
