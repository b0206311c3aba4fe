import { taper } from '../geometry/figures';
import { line, shape } from '../geometry/spline';
import {
  backSeam,
  collarWings,
  heelGroundShadow,
  heelLight,
  liningRoll,
  paired,
  placed,
  spanning,
  tongueFromBehind,
  whole,
} from './heelView';

/** The tread's lower edge from the outside in. Its gaps, at [offset, y, width], narrow as the heel turns away. */
const LUGS = [
  [174, 786, 9],
  [138, 793, 12],
  [88, 798, 15],
  [30, 800, 16],
]
  .map(([offset, y, width]) => {
    const [outer, inner] = [offset + width / 2, offset - width / 2];
    return `${outer},${y - 1}!2 ${outer - 2},${y - 11}!2 ${inner + 2},${y - 10}!2 ${inner},${y}!2`;
  })
  .join(' ');

const light = heelLight({ top: 280, bulgeY: 510, soleHalfWidth: 204 });

export default {
  last: shape(whole('0,274 38,279 70,302 102,334 134,352!18 140,410 160,484 174,560 170,620 156,680!')),
  groundShadow: heelGroundShadow(204),
  pieces: [
    ...tongueFromBehind({
      outline: placed('-72,370! -84,280 -93,212!36 -40,195 14,197 56,203 100,220!34 86,284 72,370!'),
      face: placed('-60,380! -70,280 -79,222!24 -38,209 13,211 54,217 85,229!22 72,284 60,380!'),
      seams: placed('-42,204 -33,250 -30,310|38,210 30,252 27,310'),
      shadeY: 304,
    }),
    ...collarWings({
      collar: '62,300! 70,262!12 102,272 126,310 133,390! 70,390!',
      lining: '50,340! 58,296 70,275!10 98,285 116,316 121,380! 60,380!',
      shadeY: 330,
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
      panelId: 'heelClip',
      group: 'clip',
      thickness: 1.2,
      padding: 4,
      shape: shape(whole('0,598 66,601 124,611 164,624!8 160,680!')),
      scoops: [{ area: taper(spanning('0,621 64,622 130,629'), 15), depth: 5 }],
    },
    {
      panelId: 'midsole',
      group: 'sole',
      padding: 7,
      shape: shape(whole('0,648 96,646 150,637 172,626!12 186,664 198,716 202,762!14 110,782 0,786')),
    },
    {
      panelId: 'wedge',
      group: 'sole',
      within: 'midsole',
      thickness: 0,
      shape: shape(whole('0,684 80,687 150,696 224,710! 224,726! 150,739 80,742 0,742')),
    },
    {
      panelId: 'outsole',
      group: 'sole',
      thickness: 0.9,
      padding: 4,
      shape: shape(whole(`0,728 56,729!20 92,765!22 150,762 205,746!6 205,776!10 ${LUGS} 0,800`)),
      scoops: [{ area: shape(whole('0,744 46,745!8 64,772!8 0,774')), depth: 5, strength: 0.8 }],
      grooves: [
        {
          along: line([6, 18, 30, 42].map((offset) => paired(`${offset},750 ${1.2 * offset},769`)).join('|')),
          width: 2.4,
          strength: 0.6,
        },
      ],
    },
  ],
  light: { ...light, clip: light.upper },
};
