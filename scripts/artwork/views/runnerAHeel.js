import { taper } from '../geometry/figures';
import { line, shape } from '../geometry/spline';
import {
  backSeam,
  beyondHeel,
  heelGroundShadow,
  heelLight,
  liningRoll,
  spanning,
  treadNotches,
  whole,
} from './heelView';

export default {
  last: shape(whole('0,274 38,279 70,302 102,334 134,352!18 140,410 160,484 174,560 170,620 156,680!')),
  groundShadow: heelGroundShadow(204),
  pieces: [
    ...beyondHeel({
      collar: '70,264! 102,274 126,312 133,390!',
      lining: '66,271! 96,280 116,314 121,380!',
      tongue: '0,192 48,199 80,226 88,276 70,370!',
      tongueStitchRows: [10],
      shadeY: 300,
    }),
    liningRoll('0,267 41,272 75,296 106,327 128,348! 100,396!'),
    { panelId: 'quarter', thickness: 0.6, shape: shape(whole('220,200! 220,740!')) },
    { panelId: 'collar', padding: 16, stitchRows: [7], shape: shape(whole('200,240! 200,412! 140,414 80,394 0,360')) },
    {
      panelId: 'heelTab',
      padding: 6,
      stitchRows: [7],
      shape: shape(whole('52,230! 56,316 78,396 126,464 190,516! 170,580!')),
    },
    {
      panelId: 'heelCounter',
      stitchRows: [8, 15],
      ...backSeam(456, 630),
      shape: shape(whole('0,456 80,463 140,486 204,550! 204,760!')),
    },
    {
      panelId: 'midsole',
      group: 'sole',
      shape: shape(whole('0,654 100,650 177,634!14 193,694 202,758!10 110,778 0,782')),
      grooves: [{ along: line(spanning('0,672 104,667 186,650')), width: 1.5, strength: 0.4 }],
    },
    {
      panelId: 'wedge',
      group: 'sole',
      within: 'midsole',
      thickness: 0.35,
      shape: shape(whole('0,700 104,695 220,670! 224,714! 110,739 0,744')),
    },
    {
      panelId: 'heelClip',
      group: 'sole',
      thickness: 0.8,
      shape: shape(whole('0,620 100,616 174,602!8 178,638!6 100,654 0,659')),
      scoops: [{ area: taper(spanning('0,639 90,636 166,622'), 15), depth: 4 }],
    },
    {
      panelId: 'outsole',
      group: 'sole',
      thickness: 0.6,
      shape: shape(whole('0,769 110,764 204,744!6 204,776!20 110,796 0,800')),
      grooves: [
        treadNotches([
          [24, 800],
          [72, 798],
          [116, 795],
          [152, 789],
          [180, 783],
        ]),
      ],
    },
  ],
  light: heelLight({ top: 280, bulgeY: 510, soleHalfWidth: 204 }),
};
